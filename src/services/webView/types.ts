import type { ComponentType } from 'react';

export interface WebViewService {
  View: ComponentType<{ url: string }>;
}
