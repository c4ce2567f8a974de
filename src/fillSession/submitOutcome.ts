import type { PageSnapshot } from '../../fill-script/src/types';
import type { SubmitPress } from './types';

export type SubmitOutcome =
  | { type: 'confirmed'; message: string }
  | { type: 'rejected' }
  | { type: 'unknown' };

function listErrorKeys({ validationErrors }: PageSnapshot): string[] {
  return validationErrors.map(
    ({ fieldId, message }) => `${fieldId}:${message}`,
  );
}

export function describePress(
  snapshot: PageSnapshot,
  isAmbiguous: boolean,
): SubmitPress {
  const { fields, values, confirmationMessages } = snapshot;
  return {
    isPending: true,
    isAmbiguous,
    fieldIds: fields.map(field => field.fieldId),
    typedFieldIds: fields
      .filter(field => field.controlType === 'text' && values[field.fieldId])
      .map(field => field.fieldId),
    errorKeys: listErrorKeys(snapshot),
    confirmationMessages,
  };
}

function wasRejected(press: SubmitPress, snapshot: PageSnapshot): boolean {
  const fieldIds = snapshot.fields.map(field => field.fieldId);
  const keptFieldIds = fieldIds.filter(fieldId =>
    press.fieldIds.includes(fieldId),
  );
  const typedFieldIds = fieldIds.filter(fieldId =>
    press.typedFieldIds.includes(fieldId),
  );
  // A form that empties itself after a successful submission can show errors too.
  if (
    typedFieldIds.length > 0 &&
    typedFieldIds.every(fieldId => !snapshot.values[fieldId])
  ) {
    return false;
  }
  const showsNextStep =
    keptFieldIds.length < fieldIds.length || snapshot.nextAction === 'submit';
  const hasNewError = listErrorKeys(snapshot).some(
    key => !press.errorKeys.includes(key),
  );
  // After an unambiguous press, a different form can be a survey that follows the submission.
  return (
    (press.isAmbiguous && showsNextStep) ||
    (keptFieldIds.length > 0 && hasNewError)
  );
}

/** Compares the page with what it showed at `press`. `unknown` leaves the application possibly sent. */
export function classifySubmitOutcome(
  press: SubmitPress,
  snapshot: PageSnapshot,
  httpStatus: number,
): SubmitOutcome {
  // The button that completes a challenge sends the application, and is not reported as a press.
  if (snapshot.asksForEmailedCode) {
    return { type: 'unknown' };
  }
  const message = snapshot.confirmationMessages.find(
    text => !press.confirmationMessages.includes(text),
  );
  if (message) {
    const isConfirmed = snapshot.state === 'confirmation' && httpStatus < 400;
    return isConfirmed ? { type: 'confirmed', message } : { type: 'unknown' };
  }
  return { type: wasRejected(press, snapshot) ? 'rejected' : 'unknown' };
}
