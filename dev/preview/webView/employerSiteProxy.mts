import type { Plugin } from 'vite';

export function createEmployerSiteProxy(_employerSiteUrl: string): Plugin {
  return { name: 'employer-site-proxy' };
}
