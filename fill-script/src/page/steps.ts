import { getButtonText, getTextLines } from '../dom/text';
import { findClosest, getDocumentIndex, queryAll } from '../dom/tree';
import { isRendered } from '../dom/visibility';
import { normalizeText } from '../text/normalize';
import { BUTTON_PHRASES } from '../vocabulary';

type StepPosition = 'intermediate' | 'last' | 'unknown';

const STEP_COUNTER =
  /(current )?(?:step|page|schritt|seite|[ée]tape|paso|passo|etapa|p[áa]gina) (\d+) ?(?:of|von|sur|de|\/) ?(\d+)/gi;
const CURRENT_STEP_SELECTOR =
  '[aria-current=step], [class*=step i] > li[class*=active i]:not([class*=inactive i]), [class*=step i] > li[class*=current i], [class*=progress i] > li[class*=current i]';

function readStepCounter(): boolean | undefined {
  const text = getTextLines(document.documentElement).join(' ');
  const counters = [...text.matchAll(STEP_COUNTER)];
  const stepNumbers = new Set(counters.map(counter => counter[2]));
  const counter =
    stepNumbers.size === 1 ? counters[0] : counters.find(match => match[1]);
  return counter && Number(counter[2]) < Number(counter[3]);
}

function readStepList(): boolean | undefined {
  const currentStep = queryAll(CURRENT_STEP_SELECTOR).pop();
  const item = currentStep && (findClosest(currentStep, 'li') ?? currentStep);
  return item && item.nextElementSibling !== null;
}

/** A wizard that is one form keeps its real submit button hidden until the end. */
function hasHiddenLaterStep(button: HTMLElement): boolean {
  const form = findClosest(button, 'form');
  const findHidden = (selector: string) =>
    form
      ? queryAll(selector, form).filter(element => !isRendered(element))
      : [];
  return (
    findHidden('input:not([type=hidden]), select, textarea').length > 0 &&
    findHidden('[type=submit], button:not([type])').some(
      other =>
        getDocumentIndex(other) > getDocumentIndex(button) &&
        BUTTON_PHRASES.submit.occursIn(normalizeText(getButtonText(other))),
    )
  );
}

/** Tells whether the page announces more steps after the one of `button`. */
export function findStepPosition(button: HTMLElement): StepPosition {
  const hasLaterStep = readStepCounter() ?? readStepList();
  if (hasLaterStep === undefined) {
    return hasHiddenLaterStep(button) ? 'intermediate' : 'unknown';
  }
  return hasLaterStep ? 'intermediate' : 'last';
}
