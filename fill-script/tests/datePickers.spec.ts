/** Date inputs that do not state their format. */
import { expect, test } from './support/employerPage';
import { renderInput } from './support/markup';

const CLEAR_UNLESS_VALID = `onblur="if (!new RegExp(dataset.format).test(value)) value = ''"`;

const PICKERS: Record<string, [attributes: string, expectedText: string]> = {
  'a month-first picker gets the month first': [
    `data-format="^(0.|1[0-2])/../" ${CLEAR_UNLESS_VALID}`,
    '03/04/2027',
  ],
  'a day-first picker gets the day first': [
    `data-format="^../(0.|1[0-2])/" ${CLEAR_UNLESS_VALID}`,
    '04/03/2027',
  ],
  'a picker that accepts both orders stays empty': [
    `data-format="^../../" ${CLEAR_UNLESS_VALID}`,
    '',
  ],
  'a mask that regroups the digits stays empty': [
    `oninput="value = value.replace(/[^0-9]/g, '').replace(/(..)(..)/, '$1/$2/')"`,
    '',
  ],
  'a picker that substitutes another date stays empty': [
    `onblur="value &&= '20/07/2027'"`,
    '',
  ],
  'a read-only calendar input stays empty': ['class="datepicker" readonly', ''],
};

for (const [behavior, [attributes, expectedText]] of Object.entries(PICKERS)) {
  test(behavior, async ({ employer }) => {
    await employer.openForm(
      renderInput('Available from', `name="date" ${attributes}`),
    );

    const statuses = await employer.fill({ 'Available from': '2027-03-04' });

    expect(statuses).toEqual([expectedText ? 'filled' : 'rejected']);
    expect(await employer.readPayload()).toEqual({ date: expectedText });
  });
}
