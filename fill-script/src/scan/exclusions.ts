/** Controls that are on the page but are no question of the application. */
import { findDocumentKind, isPlainDocumentLabel } from '../classify/rules';
import { getIdentifiers, getText } from '../dom/text';
import { getAncestryUpTo } from '../dom/tree';
import { isTransparent } from '../dom/visibility';
import { countWords, normalizeText } from '../text/normalize';
import { LABEL_PHRASES, OPTION_PHRASES } from '../vocabulary';
import type { ClassifiedControl, DescribedControl } from './model';

const HONEYPOT_SELECTOR =
  '[class*=honeypot i], [class*=honey-pot], [class$=honey], [class$=-hp], [class~=hp], [id*=honey i], [name*=honey i], [name^=hp_], [name$="[hp]"], [name=_gotcha], [name=bot-field]';
const MAXIMUM_INSTRUCTION_WORDS = 16;

/** "Leave this blank if you have none" belongs to a real question. */
function warnsHumans(words: string): boolean {
  return (
    LABEL_PHRASES.honeypot.occursIn(words) ||
    (LABEL_PHRASES.leaveBlank.occursIn(words) &&
      !OPTION_PHRASES.condition.occursIn(words))
  );
}

export function isHoneypot(control: DescribedControl): boolean {
  const { element, anchor, container, label, widget, required } = control;
  const wrappers = getAncestryUpTo(anchor, container);
  const isAnnounced =
    wrappers.some(wrapper => wrapper.matches(HONEYPOT_SELECTOR)) ||
    [label, getText(container)]
      .map(normalizeText)
      .some(
        text =>
          countWords(text) <= MAXIMUM_INSTRUCTION_WORDS && warnsHumans(text),
      );
  if (isAnnounced && !required) {
    return true;
  }
  if (widget !== 'text' || element.matches('[role=spinbutton]')) {
    return false;
  }

  const isUnreachable =
    element.matches('[tabindex="-1"]') &&
    wrappers.some(wrapper =>
      wrapper.matches('[aria-hidden=true], [autocomplete=off]'),
    );
  const isInvisible = wrappers.some(
    wrapper => isTransparent(wrapper) && wrapper.getAnimations().length === 0,
  );
  return isUnreachable || isInvisible;
}

export function isOneTimeCode({
  element,
  label,
  groupLabel,
  widget,
}: DescribedControl) {
  return (
    widget === 'text' &&
    (element.matches('[autocomplete=one-time-code]') ||
      LABEL_PHRASES.oneTimeCode.occursIn(
        normalizeText(`${groupLabel} ${label}`),
      ))
  );
}

export function isCaptchaAnswer({ element, label }: DescribedControl): boolean {
  return [normalizeText(label), ...getIdentifiers(element)].some(text =>
    LABEL_PHRASES.captcha.occursIn(text),
  );
}

/** A password that a "Show" button has turned into a text input. */
export function isRevealedPassword({
  element,
  label,
}: DescribedControl): boolean {
  return (
    LABEL_PHRASES.password.coversText(
      normalizeText(label),
      LABEL_PHRASES.filler,
    ) || element.matches('[autocomplete=current-password]')
  );
}

export function isSiteSearch({ label, element }: DescribedControl): boolean {
  const text = label || (element.getAttribute('placeholder') ?? '');
  return LABEL_PHRASES.search.coversText(
    normalizeText(text),
    LABEL_PHRASES.filler,
  );
}

function mentionsParsing({
  anchor,
  container,
  label,
}: DescribedControl): boolean {
  return [
    normalizeText(`${label} ${getText(container)}`),
    ...getAncestryUpTo(anchor, container).flatMap(getIdentifiers),
  ].some(text => LABEL_PHRASES.resumeParser.occursIn(text));
}

/** A form's only resume field stays, even if the site also parses the file. */
export function isResumeParser(
  control: ClassifiedControl,
  controls: ClassifiedControl[],
): boolean {
  if (control.widget !== 'file' || !mentionsParsing(control)) {
    return false;
  }
  const hasAlternative = controls.some(
    other => other.fieldKind === control.fieldKind && !mentionsParsing(other),
  );
  const { required, label, element } = control;
  const ownTexts = [normalizeText(label), ...getIdentifiers(element)];
  const isNamedAsDocument =
    getIdentifiers(element).some(findDocumentKind) &&
    !ownTexts.some(text => LABEL_PHRASES.resumeParser.occursIn(text));
  return (
    hasAlternative ||
    !(required || isNamedAsDocument || isPlainDocumentLabel(label))
  );
}
