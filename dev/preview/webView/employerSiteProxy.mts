import type { Plugin } from 'vite';

const SHARED_PATH = '^/_(assets|cities|parsed-resume)';
/** `/<formType>/<company>/<postingId>` and the pages below it. The preview's own files have extensions. */
const POSTING_PATH = '^/[a-z-]+/[^/.?]+/[^/.?]+(/[a-z-]+)?(\\?|$)';

/**
 * Serves the employer site on the preview's origin, where the web view stand-in can script it.
 * The site's embed origin serves the same pages, so one target covers both. `vite preview`
 * inherits `server.proxy`.
 */
export function createEmployerSiteProxy(employerSiteUrl: string): Plugin {
  return {
    name: 'employer-site-proxy',
    config: () => ({
      define: {
        'import.meta.env.EMPLOYER_SITE_URL': JSON.stringify(employerSiteUrl),
      },
      server: {
        proxy: {
          [SHARED_PATH]: employerSiteUrl,
          [POSTING_PATH]: employerSiteUrl,
        },
      },
    }),
  };
}
