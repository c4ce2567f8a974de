import { withReadCache } from '../dom/cache';
import { clickWithoutSubmitting, dispatchInputAndChange } from '../dom/events';
import { getAttributeText } from '../dom/text';
import { hasTag } from '../dom/tree';
import { waitUntil } from '../dom/wait';
import { findOptionIndex } from '../match/matchOption';
import { parseLeadingBoolean } from '../match/statements';
import { getChoiceText } from '../scan/choiceText';
import type { ScannedField } from '../scan/model';
import { splitIdentifier } from '../text/normalize';
import type { Widget } from './widget';

const SELECTED_CLASS = /\b(active|selected|checked)\b/;
const STATE_TIMEOUT_MS = 500;

function isChosen(choice: HTMLElement): boolean {
  if (hasTag(choice, 'input')) {
    return choice.checked;
  }
  const state =
    choice.getAttribute('aria-checked') ?? choice.getAttribute('aria-pressed');
  if (state) {
    return state === 'true';
  }
  // A class with a colon, such as Tailwind's "active:underline", is conditional.
  return getAttributeText(choice, 'class')
    .split(' ')
    .some(
      name => !name.includes(':') && SELECTED_CLASS.test(splitIdentifier(name)),
    );
}

/** Returns the choices that `values` ask for; undefined if one has no match. */
function findChoices(
  field: ScannedField,
  values: string[],
): HTMLElement[] | undefined {
  const { options, members, element, label } = field;
  if (options || values.length === 0) {
    const choices = values.map(
      value => members[findOptionIndex(options ?? [], value, field)],
    );
    return choices.every(Boolean) ? choices : undefined;
  }
  const [value] = values;
  const answer = parseLeadingBoolean(value);
  if (answer !== undefined) {
    return answer ? members : [];
  }
  const isAffirmative =
    findOptionIndex([value], 'Yes', field) === 0 ||
    [label, getChoiceText(element)].includes(value);
  return isAffirmative ? members : undefined;
}

function deselectChoice(choice: HTMLElement): void {
  if (hasTag(choice, 'input') && choice.type === 'radio') {
    choice.checked = false;
    dispatchInputAndChange(choice);
  } else {
    clickWithoutSubmitting(choice);
  }
}

export const choicesWidget: Widget = {
  read({ members, options = ['Yes'] }) {
    return options.filter((_, index) => isChosen(members[index]));
  },

  async write(field, values) {
    const choices = withReadCache(() => findChoices(field, values));
    if (!choices) {
      return 'no_matching_option';
    }
    const isExclusive = field.controlType === 'radio' && choices.length > 0;
    for (const member of field.members) {
      if (choices.includes(member) && !isChosen(member)) {
        clickWithoutSubmitting(member);
      } else if (
        !choices.includes(member) &&
        isChosen(member) &&
        !isExclusive
      ) {
        deselectChoice(member);
      }
      await Promise.resolve();
    }
    const isApplied = await waitUntil(
      () =>
        field.members.every(
          member => isChosen(member) === choices.includes(member),
        ),
      STATE_TIMEOUT_MS,
    );
    return isApplied ? 'filled' : 'rejected';
  },
};
