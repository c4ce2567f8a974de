/** A North American phone number that is typed into three boxes. */
import { commitText } from '../dom/events';
import { parsePhoneNumber } from '../match/phones';
import type { Control } from '../scan/model';
import { getDigits } from '../text/normalize';
import type { Widget } from './widget';

const SEGMENT_LENGTHS = [3, 3, 4];
const SEGMENTED_NUMBER = /^(\d{3})(\d{3})(\d{4})$/;

/** Replaces each run of such boxes in `textControls` with one control. */
export function mergePhoneSegments(textControls: Control[]): Control[] {
  const controls = [...textControls];
  for (let index = 0; index < controls.length; index++) {
    const members = controls
      .slice(index, index + SEGMENT_LENGTHS.length)
      .map(({ element }) => element as HTMLInputElement);
    if (
      SEGMENT_LENGTHS.every(
        (length, offset) => members[offset]?.maxLength === length,
      )
    ) {
      controls.splice(index, members.length, {
        ...controls[index],
        widget: 'segments',
        members,
      });
    }
  }
  return controls;
}

function readDigits({ members }: Control): string {
  return members.map(member => (member as HTMLInputElement).value).join('');
}

export const segmentsWidget: Widget = {
  read: field => [readDigits(field)].filter(Boolean),

  async write(field, [value = '']) {
    const phone = parsePhoneNumber(value);
    const digits = phone?.nationalNumber ?? getDigits(value);
    const segments = SEGMENTED_NUMBER.exec(digits)?.slice(1);
    if (value && (!segments || (phone && phone.dialCode !== '1'))) {
      return 'rejected';
    }
    for (const [index, member] of field.members.entries()) {
      await commitText(member, segments?.[index] ?? '');
    }
    return readDigits(field) === digits ? 'filled' : 'rejected';
  },
};
