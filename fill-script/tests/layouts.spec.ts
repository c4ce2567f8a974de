/** Whole forms in the markup styles of common form builders. */
import { expect, test } from './support/employerPage';
import { CONTACT_FIELDS, renderInput, renderOptions } from './support/markup';

const YES_NO = renderOptions(['Yes', 'No']);

const LAYOUTS: Record<string, [markup: string, expectedFields: string[]]> = {
  'questions that wrap a Select2 proxy, with an uploader in another form': [
    `<form>
      <div><label for="a">First Name <span>*</span></label><input id="a"></div>
      <div><label>Do you need sponsorship? <span>*</span><br><input type="hidden">
        <div class="select2-container"><a class="select2-choice">Please select</a>
          <input role="button" aria-haspopup="true" style="position:absolute;clip:rect(0 0 0 0)"></div>
        <select hidden>${YES_NO}</select></label></div>
      <fieldset><legend>Resume/CV *</legend><button type="button">Attach</button></fieldset>
      <input type="button" value="Submit Application">
    </form>
    <form id="upload_for_resume" hidden><input type="file" name="file"></form>`,
    ['first_name*', 'visa_sponsorship*', 'resume_file*'],
  ],
  'headings in list items, with generic ARIA names': [
    `<form><div role="list">
      <div role="listitem"><div role="heading">Email <span>*</span></div>
        <div><input aria-label="Your answer"><div aria-hidden="true">Your answer</div></div></div>
      <div role="listitem"><div id="a" role="heading">Country</div>
        <div role="listbox" aria-expanded="false" aria-labelledby="a"><div role="option" aria-selected="true">Choose</div></div></div>
    </div><div role="button">Submit</div></form>`,
    ['email*', 'country'],
  ],
  'compound fields with labels below the inputs': [
    `<form>
      <fieldset><legend>Email <span>(Required)</span></legend>
        <span><input id="a"><label for="a">Enter Email</label></span>
        <span><input id="b"><label for="b">Confirm Email</label></span></fieldset>
      <fieldset><legend>Who should we thank for telling you about us?</legend>
        <span><input id="c"><label for="c">First Name</label></span>
        <span><input id="d"><label for="d">Last Name</label></span></fieldset>
      <fieldset><legend>Previous Address</legend>
        <span><input id="e"><label for="e">Street Address</label></span>
        <span><input id="f"><label for="f">City</label></span></fieldset>
      <div class="field--type-honeypot">${renderInput('Phone')}</div>
      <input type="submit" value="Submit">
    </form>`,
    ['email*', 'email*', 'question', 'question', 'question', 'question'],
  ],
  'custom elements with unassociated labels and no form': [
    `<div><div class="section-title">Basic Info</div>
      <div><label>Last Name <span>*</span></label><x-input><div><input name="f_1"></div></x-input></div>
      <div><label>Mobile</label><div>
        <x-select role="combobox" style="display:inline-block">+1</x-select><x-input><input name="f_2"></x-input></div></div>
      <div><label>First Name</label><div>
        <select>${renderOptions(['Mr.', 'Ms.'])}</select><x-input><input name="f_3"></x-input></div></div>
    </div><button>Submit Application</button>`,
    ['last_name*', 'phone_country_code', 'phone', 'question', 'first_name'],
  ],
  'a table with two fields in each row': [
    `<form><table>
      <tr><td><font>*</font> First name</td><td><input></td><td>Last name</td><td><input></td></tr>
      <tr><td>Home phone</td><td><input> <small>Digits only</small></td><td>E-mail</td><td><input></td></tr>
    </table><input type="submit" value="Send"></form>`,
    ['first_name*', 'last_name', 'phone', 'email'],
  ],
  'a table with labels in the row above': [
    `<form><table>
      <tr><td>First name</td><td>Last name</td></tr><tr><td><input></td><td><input></td></tr>
      <tr><td>City</td><td>Zip</td></tr><tr><td><input></td><td><input></td></tr>
    </table><input type="submit" value="Send"></form>`,
    ['first_name', 'last_name', 'city', 'postal_code'],
  ],
  'placeholders that are examples, below plain text': [
    `<form><div>Full name</div><input placeholder="Jane Doe"><div>Current employer</div><input placeholder="e.g. Acme">
      <div>Who is your line manager?</div><input placeholder="Full name"><button>Apply</button></form>`,
    ['full_name', 'current_company', 'question'],
  ],
  'outlined inputs that repeat their label in a hidden legend': [
    `<form>${['City', 'Phone']
      .map(
        label =>
          `<div><label>${label}</label><div><input><fieldset aria-hidden="true"><legend>${label}</legend></fieldset></div></div>`,
      )
      .join('')}<button>Submit</button></form>`,
    ['city', 'phone'],
  ],
  'a job alert box beside a form without a form element': [
    `<div>${CONTACT_FIELDS}<button>Submit application</button></div>
      <div><h3>Get job alerts</h3>${renderInput('Email')}<button>Subscribe</button></div>`,
    ['full_name', 'email'],
  ],
};

for (const [layout, [markup, expectedFields]] of Object.entries(LAYOUTS)) {
  test(`reads ${layout}`, async ({ employer }) => {
    await employer.open(markup);

    const { fields, nextAction } = await employer.call('inspectPage');

    expect(
      fields.map(field => field.fieldKind + (field.required ? '*' : '')),
    ).toEqual(expectedFields);
    expect(nextAction).toBe('submit');
  });
}
