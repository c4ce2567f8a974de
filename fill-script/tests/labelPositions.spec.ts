/** Labels that the markup does not associate with their inputs, or associates wrongly. */
import { expect, test } from './support/employerPage';

/** Each of these is a first name, then a last name. */
const LAYOUTS = {
  'small print below each wrapped input':
    '<div><input><br><small>First name</small></div><div><input><br><small>Last name</small></div>',
  'a line below each bare input':
    '<h2>About you</h2><input><div>First name</div><input><div>Last name</div>',
  'the text before them, when a hint follows each':
    'First name <input><small>no initials</small><br>Last name <input><small>all of them</small>',
  'the second of two labels that `aria-labelledby` lists': `<b id="a">Name</b>
    <span><input aria-labelledby="a b"><i id="b">Vorname</i></span><span><input aria-labelledby="a c"><i id="c">Nachname</i></span>`,
  'the table row below':
    '<table><tr><td>Name:</td><td><input></td><td><input></td></tr><tr><td></td><td>First</td><td>Last</td></tr></table>',
  'the grid row above':
    '<div style="display:grid;grid-template-columns:1fr 1fr"><label>First name</label><label>Last name</label><input><input></div>',
  'one label that names both inputs':
    '<div><label>Vorname / Nachname</label><input><input></div>',
  'one label and the names of the inputs':
    '<div><label>Name</label><input name="first"><input name="last"></div>',
  'text above an example':
    '<div><div>First name</div><div>Example: Ana</div><input></div><div><div>Last name</div><div>Example: Rivera</div><input></div>',
  'labels whose `for` points to the other input':
    '<div><label for="b">First name</label><input id="a"></div><div><label for="a">Last name</label><input id="b"></div>',
  'placeholders, when the form title shares a wrapper':
    '<div><h2>Join us!</h2><input placeholder="First name"></div><div><input placeholder="Last name"></div>',
};

for (const [layout, markup] of Object.entries(LAYOUTS)) {
  test(`tells inputs apart by ${layout}`, async ({ employer }) => {
    await employer.openForm(markup);

    expect(await employer.scanKinds()).toEqual(['first_name', 'last_name']);
  });
}

test('two inputs that only share the label "Name" are left to the user', async ({
  employer,
}) => {
  await employer.openForm('<div><label>Name</label><input><input></div>');

  expect(await employer.scanKinds()).toEqual(['question', 'question']);
});

test('the second input under one street label is another line', async ({
  employer,
}) => {
  await employer.openForm('<div><label>Street</label><input><br><input></div>');

  expect(await employer.scanKinds()).toEqual(['street_address', 'question']);
});

test('labels below bare inputs hold when the last input has a placeholder instead', async ({
  employer,
}) => {
  await employer.openForm(
    '<input><div>Name</div><input><div>Phone</div><input placeholder="Email">',
  );

  expect(await employer.scanKinds()).toEqual(['full_name', 'phone', 'email']);
});

test('the first option labels a select that has no label', async ({
  employer,
}) => {
  await employer.openForm(
    '<select><option value="">Select your country</option><option>Peru</option></select>',
  );

  expect(await employer.scanKinds()).toEqual(['country']);
});
