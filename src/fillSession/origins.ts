// React Native's `URL.origin` keeps credentials, letter case and default ports, unlike a browser's.
const WEB_URL = /^(https?):\/\/(?:[^/?#\\]*@)?([^/?#\\]+)/i;
const DEFAULT_PORTS: Record<string, RegExp> = { http: /:80$/, https: /:443$/ };

/** Returns what `location.origin` is at `url`, or null if its scheme is not http or https. */
export function parseOrigin(url: string): string | null {
  const [, scheme, host] = WEB_URL.exec(url.toLowerCase()) ?? [];
  return host ? `${scheme}://${host.replace(DEFAULT_PORTS[scheme], '')}` : null;
}

export function parseHost(url: string): string {
  return parseOrigin(url)?.split('://')[1] ?? '';
}

/** Returns the origin of `applyUrl`, and the https origin that an http link normally redirects to. */
export function listJobOrigins(applyUrl: string): string[] {
  const origin = parseOrigin(applyUrl);
  return origin
    ? [...new Set([origin, origin.replace('http:', 'https:')])]
    : [];
}
