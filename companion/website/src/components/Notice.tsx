import {
  mdiAlertCircleOutline,
  mdiCheckCircle,
  mdiInformationOutline,
} from '@mdi/js';
import type { ReactNode } from 'react';
import { Icon } from './Icon';

const ICONS = {
  primary: mdiInformationOutline,
  success: mdiCheckCircle,
  warning: mdiAlertCircleOutline,
  error: mdiAlertCircleOutline,
};

export interface NoticeProps {
  tone: keyof typeof ICONS;
  title?: string | null;
  message: string;
  children?: ReactNode;
}

export function Notice({ tone, title, message, children }: NoticeProps) {
  const isProblem = tone === 'warning' || tone === 'error';
  return (
    <div
      className="notice"
      data-tone={tone}
      role={isProblem ? 'alert' : undefined}
    >
      <Icon path={ICONS[tone]} />
      <div className="grow">
        {title && <strong>{title}</strong>}
        <p>{message}</p>
        {children}
      </div>
    </div>
  );
}
