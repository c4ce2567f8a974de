/** Presses the page's main button, and waits for the page to settle. */
import { clickElement } from '../dom/events';
import { readPageRevision } from '../dom/revision';
import { getTextLines } from '../dom/text';
import { hasTag, queryAll } from '../dom/tree';
import { isVisible } from '../dom/visibility';
import { createStabilityTimer, waitUntil } from '../dom/wait';
import { normalizeText } from '../text/normalize';
import type { NextAction, PageSnapshot } from '../types';
import { PAGE_PHRASES } from '../vocabulary';
import {
  buildPageSignature,
  hasNewFields,
  inspectPage,
  preparePress,
  type Inspection,
} from './inspect';
import { listBlockingInputs } from './validation';

const BUSY_SELECTOR = '[aria-busy=true]';
const DEFAULT_TIMEOUT_MS = 10_000;
const MAXIMUM_INSPECTION_AGE_MS = 200;
const MAXIMUM_NOTICE_LENGTH = 30;
/** For how long the page must not change, by how sure it is that it has rendered. */
const QUIET_PERIODS_MS = {
  complete: 10,
  recognized: 250,
  loading: 1000,
  unrecognized: 3000,
};

let pendingPress: Inspection | undefined;

export function pressMainButton(expectedAction: NextAction): boolean {
  const inspection = inspectPage();
  const { snapshot, button } = inspection;
  if (
    snapshot.nextAction !== expectedAction ||
    !button ||
    button.matches(':disabled, [aria-disabled=true]')
  ) {
    return false;
  }
  // A host follows one document, so the form must not open in a new window.
  if (hasTag(button, 'a') && button.target === '_blank') {
    button.target = '_self';
  }
  pendingPress = inspection;
  preparePress(snapshot, button);
  clickElement(button);
  return true;
}

export function hasNewErrors(
  before: PageSnapshot,
  after: PageSnapshot,
): boolean {
  const knownErrors = before.validationErrors.map(error =>
    JSON.stringify(error),
  );
  const hasNewError = after.validationErrors.some(
    error => !knownErrors.includes(JSON.stringify(error)),
  );
  // The browser's own validation can stop a press twice with the same message.
  return (
    hasNewError ||
    (after.validationErrors.length > 0 && listBlockingInputs().length > 0)
  );
}

function hasReacted(press: Inspection, current: Inspection): boolean {
  const { snapshot: before } = press;
  const { snapshot: after } = current;
  const hasOtherButton =
    current.button !== undefined &&
    (current.button !== press.button || after.nextAction !== before.nextAction);
  // While it sends, a form may disable its fields or show only a spinner.
  const hasMovedOn =
    before.nextAction !== 'submit' &&
    (hasOtherButton || after.embeddedFormUrl !== null);
  return (
    (after.state !== before.state && after.state !== 'no_form') ||
    (after.hasVisibleCaptcha && !before.hasVisibleCaptcha) ||
    (after.asksForEmailedCode && !before.asksForEmailedCode) ||
    hasNewErrors(before, after) ||
    hasNewFields(before, after) ||
    (hasMovedOn && after.fields.length === 0)
  );
}

function isBusy(): boolean {
  return (
    queryAll(BUSY_SELECTOR).some(isVisible) ||
    getTextLines(document.documentElement).some(
      line =>
        line.length <= MAXIMUM_NOTICE_LENGTH &&
        PAGE_PHRASES.loading.isPrefixOf(normalizeText(line)),
    )
  );
}

function selectQuietPeriod({
  state,
  nextAction,
  embeddedFormUrl,
}: PageSnapshot): number {
  if (state === 'no_form' && nextAction === 'none' && !embeddedFormUrl) {
    const isBlank = getTextLines(document.documentElement).length === 0;
    return isBlank || isBusy() ? Infinity : QUIET_PERIODS_MS.unrecognized;
  }
  // Scripts that are still loading may replace or hydrate the form.
  if (document.readyState !== 'complete' || isBusy()) {
    return QUIET_PERIODS_MS.loading;
  }
  const isComplete =
    state === 'confirmation' || (state === 'form' && nextAction !== 'none');
  return isComplete ? QUIET_PERIODS_MS.complete : QUIET_PERIODS_MS.recognized;
}

/** Inspecting is the main cost of waiting, so an unchanged page is read less often. */
function createInspector(): () => Inspection {
  let latest:
    { inspection: Inspection; revision: string; time: number } | undefined;
  return () => {
    const revision = readPageRevision();
    // Animations and the values of inputs change without a mutation.
    if (
      latest?.revision !== revision ||
      performance.now() - latest.time > MAXIMUM_INSPECTION_AGE_MS
    ) {
      latest = { inspection: inspectPage(), revision, time: performance.now() };
    }
    return latest.inspection;
  };
}

export async function waitForStablePage({
  timeoutMs = DEFAULT_TIMEOUT_MS,
} = {}): Promise<PageSnapshot> {
  const inspectIfChanged = createInspector();
  const measureStability = createStabilityTimer();
  const stableSnapshot = await waitUntil(() => {
    if (document.readyState === 'loading') {
      return false;
    }
    // The page's timers expire during an inspection too, and run before the next poll.
    const readTime = performance.now();
    const inspection = inspectIfChanged();
    const { snapshot } = inspection;
    if (pendingPress && !hasReacted(pendingPress, inspection)) {
      return false;
    }
    return (
      measureStability(buildPageSignature(snapshot), readTime) >=
        selectQuietPeriod(snapshot) && snapshot
    );
  }, timeoutMs);
  pendingPress = undefined;
  return stableSnapshot ?? inspectPage().snapshot;
}
