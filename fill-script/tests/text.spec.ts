import { expect, test } from './support/employerPage';
import { renderInput, renderOptions, renderSelect } from './support/markup';

const US_MASK = String.raw`oninput="value = value.replace(/\D/g, '').slice(0, 10).replace(/(...)(...)/, '($1) $2-')"`;
const DIAL_CODES = renderSelect(
  'Country code',
  ['Canada (+1)', 'Germany (+49)'],
  'name="code"',
);

const FORMATS: [
  label: string,
  attributes: string,
  value: string,
  expected: string,
][] = [
  ['Phone', 'type="tel"', '+15035550142', '+15035550142'],
  ['Phone', 'maxlength="10"', '+15035550142', '5035550142'],
  [
    'Phone',
    'pattern="[0-9]{3}-[0-9]{3}-[0-9]{4}"',
    '+15035550142',
    '503-555-0142',
  ],
  ['Phone', 'pattern="[0-9]+"', '+447700900123', '07700900123'],
  ['Phone', US_MASK, '+15035550142', '(503) 555-0142'],
  ['Phone', 'value="+49"', '+447700900123', '+447700900123'],
  ['State', 'maxlength="2"', 'Oregon', 'OR'],
  ['Website', 'type="url"', 'ana.example', 'https://ana.example'],
  ['Salary', 'type="number"', '$85,000', '85000'],
  ['Available', 'type="date"', '2027-03-09', '2027-03-09'],
  ['Available', 'type="month"', '2027-03-09', '2027-03'],
  ['Available', 'placeholder="TT.MM.JJJJ"', '2027-03-09', '09.03.2027'],
  ['Available', 'placeholder="MM/YYYY"', '2027-03', '03/2027'],
];

const MISFITS: Record<
  string,
  [label: string, attributes: string, value: string]
> = {
  'text over the length limit': ['Motto', 'maxlength="5"', 'Too long'],
  'text that a script truncates': [
    'Motto',
    'oninput="value = value.slice(0, 5)"',
    'Too long',
  ],
  'words in a number input': ['Salary', 'type="number"', 'Negotiable'],
  'a decimal whose point the page strips': [
    'Rate',
    `oninput="value = value.replace('.', '')"`,
    '42.50',
  ],
  'a year where a month is needed': [
    'Available',
    'placeholder="MM/YYYY"',
    '2027',
  ],
  'a foreign number in a US mask': ['Phone', US_MASK, '+33612345678'],
  'text that the page clears on blur': [
    'Motto',
    `onblur="value = ''"`,
    'Onward',
  ],
  'text that the page keeps clearing': [
    'Motto',
    `onchange="setTimeout(() => (value = ''))"`,
    'Onward',
  ],
};

for (const [label, attributes, value, expected] of FORMATS) {
  test(`${label}: "${value}" is written as "${expected}"`, async ({
    employer,
  }) => {
    await employer.openForm(renderInput(label, `name="answer" ${attributes}`));

    const statuses = await employer.fill({ [label]: value });

    expect(statuses).toEqual(['filled']);
    expect(await employer.readPayload()).toEqual({ answer: expected });
  });
}

for (const [description, [label, attributes, value]] of Object.entries(
  MISFITS,
)) {
  test(`rejects ${description} and leaves the input empty`, async ({
    employer,
  }) => {
    await employer.openForm(renderInput(label, `name="answer" ${attributes}`));

    const statuses = await employer.fill({ [label]: value });

    expect(statuses).toEqual(['rejected']);
    expect(await employer.readPayload()).toEqual({ answer: '' });
  });
}

test('splits a phone number between the code and number controls', async ({
  employer,
}) => {
  await employer.openForm(DIAL_CODES + renderInput('Phone', 'name="phone"'));

  await employer.fill({
    Phone: '+4915112345678',
    'Country code': 'Germany (+49)',
  });

  expect(await employer.readPayload()).toEqual({
    code: 'Germany (+49)',
    phone: '15112345678',
  });
});

test('keeps the code in the number when the list lacks it', async ({
  employer,
}) => {
  await employer.openForm(DIAL_CODES + renderInput('Phone', 'name="phone"'));

  await employer.fill({
    Phone: '+33612345678',
    'Country code': 'France (+33)',
  });

  expect(await employer.readPayload()).toEqual({
    code: '',
    phone: '+33612345678',
  });
});

test('spreads a phone number over three boxes', async ({ employer }) => {
  await employer.openForm(`<div><label for="a">Phone</label>
    <input id="a" name="area" maxlength="3"> - <input name="prefix" maxlength="3"> - <input name="line" maxlength="4"></div>`);

  const statuses = await employer.fill({ Phone: '+15035550142' });

  expect(statuses).toEqual(['filled']);
  expect(await employer.readPayload()).toEqual({
    area: '503',
    prefix: '555',
    line: '0142',
  });
});

test('gives each control of a split date its part', async ({ employer }) => {
  await employer.openForm(`<fieldset><legend>Start date</legend>
    <select name="month" aria-label="Month">${renderOptions(['Feb', 'Mar'])}</select>
    <input name="year" aria-label="Year"></fieldset>`);

  await employer.fill({
    'Start date (Month)': '2021-03',
    'Start date (Year)': '2021-03',
  });

  expect(await employer.readPayload()).toEqual({ month: 'Mar', year: '2021' });
});

test('writes markup into a rich text editor as plain text', async ({
  employer,
}) => {
  await employer.openForm(
    '<div contenteditable="true" aria-label="Cover letter"></div>',
  );

  await employer.fill({ 'Cover letter': '<b>Hello</b>' });

  await expect(employer.page.getByLabel('Cover letter')).toHaveText(
    '<b>Hello</b>',
  );
});

test('never focuses a text input, which would raise the keyboard', async ({
  employer,
}) => {
  await employer.openForm(
    renderInput(
      'City',
      `onfocus="if (event.isTrusted) document.title = 'focused'"`,
    ),
  );

  await employer.fill({ City: 'Salem' });

  expect(await employer.page.title()).toBe('');
});

test('writes a value again that a later field reset', async ({ employer }) => {
  await employer.openForm(
    renderInput('City', 'name="city"') +
      renderInput('ZIP', `onchange="form.city.value = ''"`),
  );

  await employer.fill({ City: 'Salem', ZIP: '97301' });

  expect(await employer.readPayload()).toEqual({ city: 'Salem' });
});

test('waits for the regions of the chosen country', async ({ employer }) => {
  await employer.openForm(
    renderSelect('State', [], 'name="region"') +
      renderSelect(
        'Country',
        ['Canada'],
        `onchange="setTimeout(() => form.region.add(new Option('Ontario')), 100)"`,
      ),
  );

  await employer.fill({ State: 'Ontario', Country: 'Canada' });

  expect(await employer.readPayload()).toEqual({ region: 'Ontario' });
});

test('a form that submits on change is not sent', async ({ employer }) => {
  await employer.open(
    `<form onchange="requestSubmit()" onsubmit="document.title = 'sent'; return false">${renderInput('City')}</form>`,
  );

  await employer.fill({ City: 'Salem' });

  expect(await employer.page.title()).toBe('');
});

test('an empty mask with a dialing code is not a value to keep', async ({
  employer,
}) => {
  await employer.openForm(renderInput('Phone', 'value="+1 (___) ___-____"'));

  expect(await employer.fill({ Phone: '+12025550147' })).toEqual(['filled']);
});
