const API_PORT = 8000;
const HTTP_HOSTNAME = /^https?:\/\/([^:/]+)/;

/** The dev API runs on the same host as Metro, which served `bundleUrl`. */
export function buildDevApiUrl(bundleUrl: string): string {
  const hostname = HTTP_HOSTNAME.exec(bundleUrl)?.[1];
  if (!hostname) {
    throw new Error(
      `bundleUrl must be an HTTP URL served by Metro, got ${bundleUrl}.`,
    );
  }
  return `http://${hostname}:${API_PORT}`;
}
