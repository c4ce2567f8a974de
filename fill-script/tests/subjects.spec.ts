/** Fields that are labelled like the applicant's details. */
import { expect, test } from './support/employerPage';
import {
  CONTACT_FIELDS,
  renderInput,
  renderInputs,
  renderSelect,
} from './support/markup';

test.describe("is not the applicant's detail:", () => {
  const FIELDS = {
    'a repeated name and the details after it': `<p>Who knows your work?</p>${renderInputs('Name', 'Company', 'Phone', 'Email')}`,
    'a repeated label under an unknown heading': `${renderInput('Shoe size')}<h3>Ajánló</h3>${renderInput('Email')}`,
    'a phone after a relationship': renderInputs(
      'Relationship to you',
      'Phone',
    ),
    'an address after a former employer': renderInputs(
      'Former employer',
      'City',
      'State',
    ),
    'a place under the heading of a birthplace': `<h3>Place of birth</h3>${renderInputs('City', 'Country')}`,
    'a place under a heading about something else': `<h3>Registration of your vehicle</h3>${renderInput('State')}`,
    'a bare link under a projects heading': `<h3>Projects</h3>${renderInput('URL')}`,
    'a label that names the subject in parentheses': renderInputs(
      'Ville (de naissance)',
      'Telefon (geschäftlich)',
    ),
    'a second e-mail input with an unknown label': renderInput(
      'Invoice inbox',
      'type="email"',
    ),
    'a number that only uses the phone keypad': renderInput(
      'ID number',
      'type="tel"',
    ),
    'a box too short for a phone number': renderInput('Phone', 'maxlength="3"'),
    'a short list of cities': renderSelect('City', ['Leeds', 'York']),
  };
  for (const [description, markup] of Object.entries(FIELDS)) {
    test(description, async ({ employer }) => {
      await employer.openForm(CONTACT_FIELDS + markup);

      const kinds = await employer.scanKinds();

      expect(kinds.slice(0, 2)).toEqual(['full_name', 'email']);
      expect(new Set(kinds.slice(2))).toEqual(new Set(['question']));
    });
  }
});

test.describe("stays the applicant's detail:", () => {
  const FORMS: Record<string, [markup: string, expectedKinds: string[]]> = {
    'a confirmation of the e-mail': [
      renderInputs('Email', 'Phone', 'Confirm email'),
      ['email', 'phone', 'email'],
    ],
    'a confirmation that only its input name announces': [
      '<input name="email"><input name="confirm_email">',
      ['email', 'email'],
    ],
    'an address on a step that the job title heads': [
      `<h2>Office Manager</h2>${renderInputs('Street', 'City')}`,
      ['street_address', 'city'],
    ],
    'a legal name after the name': [
      renderInputs('Name', 'Email', 'Legal name'),
      ['full_name', 'email', 'full_name'],
    ],
    'an e-mail that an account section asked for before': [
      renderInput('Email') + CONTACT_FIELDS,
      ['email', 'full_name', 'email'],
    ],
    'a label that says so, under another heading': [
      `${CONTACT_FIELDS}<h3>Languages</h3>${renderInput('Current location')}`,
      ['full_name', 'email', 'location'],
    ],
    'the only contact details, under an unrelated heading': [
      `<h2>Family Recruiter's Assistant</h2>${CONTACT_FIELDS}`,
      ['full_name', 'email'],
    ],
    'the dialing code of a second phone': [
      renderInputs('Dialing code', 'Phone', 'Dialing code', 'Mobile'),
      ['phone_country_code', 'phone', 'phone_country_code', 'phone'],
    ],
  };
  for (const [description, [markup, expectedKinds]] of Object.entries(FORMS)) {
    test(description, async ({ employer }) => {
      await employer.openForm(markup);

      expect(await employer.scanKinds()).toEqual(expectedKinds);
    });
  }
});

test('a title and location above the name describe the vacancy', async ({
  employer,
}) => {
  await employer.openForm(
    renderInputs('Job title', 'Location') + CONTACT_FIELDS,
  );

  expect(await employer.scanKinds()).toEqual([
    'question',
    'question',
    'full_name',
    'email',
  ]);
});

test('the label of another subject includes its heading', async ({
  employer,
}) => {
  await employer.openForm(
    `${CONTACT_FIELDS}<h3>Coach</h3>${renderInput('Name')}`,
  );

  const fields = await employer.call('scanForm');

  expect(fields[2].label).toBe('Coach: Name');
});
