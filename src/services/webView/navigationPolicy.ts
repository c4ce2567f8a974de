import { parseOrigin } from '../../fillSession/origins';

const INLINE_DOCUMENT_URL = /^(about|blob|data):/i;
const CONTACT_URL = /^(mailto|tel):/i;

interface NavigationRequest {
  url: string;
  /** Only iOS reports the frame and the type. */
  isTopFrame?: boolean;
  navigationType?: string;
}

type NavigationDecision =
  'load' | 'loadWithoutBody' | 'openExternally' | 'block';

export function decideNavigation({
  url,
  isTopFrame,
  navigationType = 'click',
}: NavigationRequest): NavigationDecision {
  if (parseOrigin(url)) {
    // iOS repeats a POST on reload without asking, which would send the application twice.
    return navigationType === 'formresubmit' ? 'loadWithoutBody' : 'load';
  }
  if (INLINE_DOCUMENT_URL.test(url)) {
    // Captchas and editors use such frames. As a top document it would have no host to show.
    return isTopFrame ? 'block' : 'load';
  }
  return CONTACT_URL.test(url) && navigationType === 'click'
    ? 'openExternally'
    : 'block';
}
