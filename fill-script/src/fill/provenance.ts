/** Tracks whether the page, the script or the user gave each field its value. */
import { getEventTarget } from '../dom/events';
import { containsElement, hasTag } from '../dom/tree';
import type { ScannedField } from '../scan/model';
import { getLatestFields, scanPage } from '../scan/scanPage';
import type { ValueOrigin } from '../types';
import { readField } from '../widgets';
import { isFilling } from './queue';

interface ScriptWrite {
  requested: string[];
  shown: string[];
}

const EDIT_START_EVENTS = ['pointerdown', 'keydown', 'focusin', 'beforeinput'];

const scriptWrites = new Map<string, ScriptWrite>();
/** What each field showed when the user first touched it. */
const valuesBeforeEdit = new Map<string, string[]>();
const wasUsedBeforeInjection = navigator.userActivation?.hasBeenActive ?? false;

export function areListsEqual(first: string[], second: string[]): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

function findFieldAt(target: HTMLElement, fields: ScannedField[]) {
  const control =
    (target.closest?.('label')?.control as HTMLElement | null) ?? target;
  return fields.find(({ container, members }) =>
    [container, ...members].some(part => containsElement(part, control)),
  );
}

function recordEditStart(event: Event): void {
  // A widget that the script operates can focus its own input, which is a trusted event.
  if (!event.isTrusted || (event.type === 'focusin' && isFilling())) {
    return;
  }
  const target = getEventTarget(event);
  const field =
    findFieldAt(target, getLatestFields()) ??
    (event.type === 'focusin'
      ? findFieldAt(target, scanPage().fields)
      : undefined);
  if (field && !valuesBeforeEdit.has(field.fieldId)) {
    valuesBeforeEdit.set(field.fieldId, readField(field));
  }
}

export function trackUserEdits(target: Document): void {
  for (const type of EDIT_START_EVENTS) {
    target.addEventListener(type, recordEditStart, true);
  }
}

export function recordScriptWrite(
  field: ScannedField,
  requested: string[],
): void {
  scriptWrites.set(field.fieldId, { requested, shown: readField(field) });
  valuesBeforeEdit.delete(field.fieldId);
}

/** Returns the values that the script wrote, if `field` still shows them. */
export function findIntactWrite(field: ScannedField): string[] | undefined {
  const write = scriptWrites.get(field.fieldId);
  return write && areListsEqual(write.shown, readField(field))
    ? write.requested
    : undefined;
}

export function wasTouchedByUser({ fieldId }: ScannedField): boolean {
  return valuesBeforeEdit.has(fieldId);
}

export function getValueOrigin(field: ScannedField): ValueOrigin {
  const valueBeforeEdit = valuesBeforeEdit.get(field.fieldId);
  if (valueBeforeEdit && !areListsEqual(valueBeforeEdit, readField(field))) {
    return 'user';
  }
  return findIntactWrite(field) ? 'script' : 'page';
}

function isMarkupDefault({ element, members }: ScannedField): boolean {
  if (hasTag(element, 'select')) {
    return [...element.selectedOptions].every(
      option => option.defaultSelected || option.index === 0,
    );
  }
  return members.every(
    member =>
      hasTag(member, 'input') &&
      member.matches('[type=radio], [type=checkbox]') &&
      member.checked === member.defaultChecked,
  );
}

/** True when the value of `field` is, or could be, the user's own input. */
export function mustKeepValue(field: ScannedField): boolean {
  const origin = getValueOrigin(field);
  if (origin !== 'page' || readField(field).length === 0) {
    return origin === 'user';
  }
  const isChoice = ['select', 'dropdown', 'choices'].includes(field.widget);
  return !isChoice || (wasUsedBeforeInjection && !isMarkupDefault(field));
}
