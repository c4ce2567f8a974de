import { getEventTarget } from '../dom/events';
import { getText } from '../dom/text';
import {
  containsElement,
  getReferencedElements,
  queryAll,
  selectOutermost,
} from '../dom/tree';
import { isVisible } from '../dom/visibility';
import type { ScannedField } from '../scan/model';
import { normalizeText } from '../text/normalize';
import type { ValidationError } from '../types';
import { PAGE_PHRASES } from '../vocabulary';

const ERROR_SELECTOR =
  '[role=alert], [class*=error i], [class*=invalid-feedback], [class*=validation_message], [data-automation-id*=error i]';
const MAXIMUM_MESSAGE_LENGTH = 300;

/** Inputs that stopped a submission through the browser's own validation. */
const blockingInputs = new Set<HTMLInputElement>();

function recordInvalidInput(event: Event): void {
  blockingInputs.add(getEventTarget(event) as HTMLInputElement);
}

/** Call before a press: the browser's validation bubble is not in the DOM. */
export function trackNativeValidation(button: HTMLElement): void {
  blockingInputs.clear();
  button.getRootNode().addEventListener('invalid', recordInvalidInput, true);
}

export function listBlockingInputs(): HTMLInputElement[] {
  return [...blockingInputs].filter(
    input => input.isConnected && !input.validity.valid,
  );
}

function findMessageElements(fields: ScannedField[]): HTMLElement[] {
  const elements = queryAll(ERROR_SELECTOR).filter(
    element =>
      isVisible(element) &&
      queryAll('label, legend, input, select, textarea', element).length ===
        0 &&
      normalizeText(getText(element)) &&
      !fields.some(
        ({ anchor, label }) =>
          containsElement(element, anchor) ||
          label.startsWith(getText(element)),
      ),
  );
  return selectOutermost(elements);
}

function findOwner(
  element: HTMLElement,
  fields: ScannedField[],
): ScannedField | undefined {
  return fields.find(field =>
    [
      field.container,
      ...field.members,
      ...getReferencedElements(field.element, 'aria-describedby'),
      ...getReferencedElements(field.element, 'aria-errormessage'),
    ].some(part => containsElement(part, element)),
  );
}

/**
 * A message about the whole form counts only when it speaks of the input.
 * After "Something went wrong" the application may still have been sent.
 */
function describeMessage(
  element: HTMLElement,
  fields: ScannedField[],
): ValidationError[] {
  const message = getText(element).slice(0, MAXIMUM_MESSAGE_LENGTH);
  const words = normalizeText(message);
  const field = findOwner(element, fields);
  const isFieldError =
    field &&
    (element.matches('[class*=error i], [class*=valid]') ||
      field.element.matches('[aria-invalid=true]'));
  const speaksOfInput =
    PAGE_PHRASES.validation.occursIn(words) &&
    !PAGE_PHRASES.requiredLegend.occursIn(words);
  return isFieldError || speaksOfInput
    ? [{ fieldId: field?.fieldId ?? null, message }]
    : [];
}

export function findValidationErrors(
  fields: ScannedField[],
): ValidationError[] {
  return [
    ...listBlockingInputs().map(input => ({
      fieldId: findOwner(input, fields)?.fieldId ?? null,
      message: input.validationMessage,
    })),
    ...findMessageElements(fields).flatMap(element =>
      describeMessage(element, fields),
    ),
  ];
}
