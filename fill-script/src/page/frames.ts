/** What the page embeds from other origins: captchas and application forms. */
import { getAttributeText } from '../dom/text';
import {
  CAPTCHA_FRAME_SELECTOR,
  findClosest,
  getAncestry,
  queryAll,
} from '../dom/tree';
import { isTransparent, isVisible } from '../dom/visibility';

const INVISIBLE_CAPTCHA = /size=invisible|checkbox-invisible/;
const CAPTCHA_WIDGET_SELECTOR = '.cf-turnstile, .frc-captcha, altcha-widget';
const CAPTCHA_RESPONSE_SELECTOR =
  '[name$=captcha-response], [name=cf-turnstile-response]';
const APPLICATION_FRAME =
  /appl(y|ica)|job|career|recruit|candidat|bewerb|greenhouse|lever\.co|ashby|workable|icims|bamboohr|personio|jotform|\/forms?\//i;
const UNRELATED_FRAME =
  /youtube|vimeo|maps|linkedin|indeed|facebook|chat|messenger|alert/i;
const MINIMUM_WIDGET_HEIGHT = 40;
const MINIMUM_CHALLENGE_HEIGHT = 250;
const MINIMUM_FORM_HEIGHT = 140;

function describeFrame(frame: HTMLElement): string {
  return ['src', 'title', 'id']
    .map(name => getAttributeText(frame, name).split('?')[0])
    .join(' ');
}

function isShown(element: HTMLElement, minimumHeight: number): boolean {
  return (
    isVisible(element) &&
    element.getBoundingClientRect().height >= minimumHeight &&
    !getAncestry(element).some(isTransparent)
  );
}

/** True for a puzzle that covers the page, as opposed to a checkbox in the form. */
export function hasBlockingCaptcha(): boolean {
  return queryAll(CAPTCHA_FRAME_SELECTOR).some(frame =>
    isShown(frame, MINIMUM_CHALLENGE_HEIGHT),
  );
}

export function hasUnsolvedCaptchaWidget(): boolean {
  const frames = queryAll(CAPTCHA_FRAME_SELECTOR).filter(
    frame =>
      !INVISIBLE_CAPTCHA.test(getAttributeText(frame, 'src')) &&
      !findClosest(frame, '.grecaptcha-badge'),
  );
  const responses = queryAll(CAPTCHA_RESPONSE_SELECTOR) as HTMLInputElement[];
  return (
    [...frames, ...queryAll(CAPTCHA_WIDGET_SELECTOR)].some(widget =>
      isShown(widget, MINIMUM_WIDGET_HEIGHT),
    ) && !responses.some(response => response.value)
  );
}

export function findEmbeddedFormUrl(): string | null {
  const frame = (queryAll('iframe[src]') as HTMLIFrameElement[]).find(
    candidate => {
      if (candidate.contentDocument || !/^https?:\/\/./.test(candidate.src)) {
        return false;
      }
      return (
        APPLICATION_FRAME.test(describeFrame(candidate)) &&
        !UNRELATED_FRAME.test(candidate.src.split('/', 4).join('/')) &&
        isShown(candidate, MINIMUM_FORM_HEIGHT)
      );
    },
  );
  return frame?.src ?? null;
}
