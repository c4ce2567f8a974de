import { expect, test } from './support/employerPage';
import {
  CONTACT_FIELDS,
  renderInput,
  renderInputs,
  renderSelect,
} from './support/markup';

const LABELS_BY_KIND = {
  first_name: [
    'Legal first name',
    'Given name(s)',
    'Vorname',
    'Prénom / First name',
    'Primeiro nome',
    'Имя',
  ],
  last_name: [
    'Surname',
    'Preferred last name',
    'Nachname',
    'Nom de famille',
    'Apellidos',
    'Sobrenome',
  ],
  full_name: [
    'Your name',
    'First and last name',
    'Vor- und Nachname',
    'Nombre completo',
    'Name, Vorname',
    '1. Full name',
  ],
  preferred_name: ['Nickname', 'What name do you go by?'],
  email: [
    'Confirm e-mail',
    'Email/Username',
    'E-Mail-Adresse',
    'Courriel',
    'Correo electrónico',
  ],
  phone: [
    'Mobile number (with country code)',
    'Best number to reach you',
    'Téléphone portable',
    'Celular',
  ],
  city: [
    'Town/City',
    'Which city do you live in?',
    'Wohnort',
    'Ville',
    'Cidade',
    'In welcher Stadt wohnst du?',
    '¿En qué ciudad vives?',
  ],
  region: ['State / Province', 'Bundesland'],
  postal_code: ['ZIP code', 'PLZ', 'Code postal', 'Código postal'],
  country: ['Country of residence', 'Pays', 'País'],
  location: ['Where are you based?', 'City, State', 'Current location'],
  linkedin_url: [
    'LinkedIn',
    'Drop in a link to your LinkedIn page',
    'LinkedIn (it shows us your experience)',
  ],
  github_url: ['GitHub or portfolio'],
  website_url: ['Portfolio or GitHub', 'Personal site', 'URL', 'Site web'],
  current_company: ['Most recent employer', 'Aktueller Arbeitgeber'],
  current_title: ['Current job title', 'Poste actuel'],
  education_degree: ['Highest level of education completed'],
  work_authorization: [
    'Can you work in Ireland without sponsorship?',
    'We cannot sponsor visas. Do you have the right to work in Spain?',
    'Besitzen Sie eine Arbeitserlaubnis?',
  ],
  visa_sponsorship: [
    'Will you need sponsorship to keep your work authorization?',
    'Do you need a visa?',
  ],
  demographic: [
    'Date of birth',
    'Which best fits you? (ethnicity)',
    'Geschlecht',
  ],
  consent: ['Signature', 'Type your full name to sign'],
  question: [
    'Please state your reason for applying',
    'What does the job title mean to you?',
    'Name a product that you admire',
    'Describe your experience with mobile apps',
    'Describe your experience with event sponsorship',
    'Did you hear about us on your LinkedIn feed?',
    'List your LinkedIn, GitHub and portfolio',
    'Are you over 18? (If not, you need a work permit)',
    'Middle name',
    'Where did you see the advert? (LinkedIn, website)',
    'Link to the GitHub repository of your solution',
    'Correo alternativo',
    'Which country?',
    'Address line 2',
    'Country of citizenship',
    'Preferred location',
    'Phone extension',
    'Portfolio password',
    'Link 2',
    "Your manager's email",
    'Name (of the person who referred you)',
    'Emergency contact phone',
    'Start date',
    'Title',
  ],
};

for (const [kind, labels] of Object.entries(LABELS_BY_KIND)) {
  test(`classifies the labels of ${kind}`, async ({ employer }) => {
    await employer.openForm('');

    // One label at a time, because a form asks for each detail once.
    const fields = await employer.page.evaluate(
      inputs =>
        inputs.flatMap(input => {
          document.forms[0].innerHTML = input;
          return window.FillScript.scanForm();
        }),
      labels.map(label => renderInput(label)),
    );

    expect(fields).toMatchObject(
      labels.map(label => ({ label, fieldKind: kind })),
    );
  });
}

const FORMS: Record<string, [markup: string, expectedKinds: string[]]> = {
  '"Nom" beside "Prénom" is the last name': [
    renderInputs('Nom', 'Prénom'),
    ['last_name', 'first_name'],
  ],
  '"Nombre" beside "Apellidos" is the first name': [
    renderInputs('Nombre', 'Apellidos'),
    ['first_name', 'last_name'],
  ],
  'an address beside a city is the street': [
    renderInputs('Address', 'City'),
    ['street_address', 'city'],
  ],
  'an address on its own is the whole location': [
    renderInputs('Address'),
    ['location'],
  ],
  'attributes decide in an unknown language': [
    renderInput('Keresztnév', 'autocomplete="given-name"') +
      renderInput('Vezetéknév', 'name="candidate[lastName]"'),
    ['first_name', 'last_name'],
  ],
  'a question outranks an attribute': [
    renderInput('What salary do you expect per year?', 'type="tel"') +
      renderInput('Middle name', 'autocomplete="given-name"'),
    ['question', 'question'],
  ],
  'labels below the inputs combine with their legend': [
    `<fieldset><legend>Name</legend>
      <span><input id="a"><label for="a">First</label></span>
      <span><input id="b"><label for="b">Last</label></span>
    </fieldset>`,
    ['first_name', 'last_name'],
  ],
  'a country inside the phone group is the dialing code': [
    `<fieldset><legend>Phone</legend>${renderSelect('Country', ['Chile', 'Peru'])}${renderInput('Number')}</fieldset>`,
    ['phone_country_code', 'phone'],
  ],
  'a country that only shares a row with the phone stays a country': [
    `<div>${renderSelect('Country', ['Chile', 'Peru'])}${renderInput('Phone')}</div>`,
    ['country', 'phone'],
  ],
  'a list of offices is not where the applicant lives': [
    renderSelect('Location', ['Leeds', 'York']),
    ['question'],
  ],
  'an input name tells the site of a bare link': [
    renderInput('Profile link', 'name="acme-github"'),
    ['github_url'],
  ],
  'a legend marks an emergency contact': [
    `<fieldset><legend>Emergency contact</legend>${renderInputs('Name', 'Phone')}</fieldset>${renderInput('Email')}`,
    ['question', 'question', 'email'],
  ],
  'a references heading applies until the next heading': [
    `<h3>References</h3>${renderInput('Email', 'autocomplete="email"')}<h3>Reaching you</h3>${renderInput('Phone')}`,
    ['question', 'phone'],
  ],
  'a table row marks a referee': [
    `<table><tr><td>Name</td><td><input></td></tr>
      <tr><td colspan="2"><b>Referee 1</b></td></tr><tr><td>Name</td><td><input></td></tr></table>`,
    ['full_name', 'question'],
  ],
  'a job title is not a section': [
    `<h1>Reference Librarian</h1>${CONTACT_FIELDS}`,
    ['full_name', 'email'],
  ],
  'a name in a signature section is a signature': [
    `${CONTACT_FIELDS}<h3>Electronic signature</h3>${renderInput('Full name')}`,
    ['full_name', 'email', 'consent'],
  ],
  "a city in a work row is the employer's": [
    `<h3>Employment history</h3>${renderInputs('Employer', 'City', 'Title')}`,
    ['work_company', 'question', 'work_title'],
  ],
  'dates belong to the row before them, even without headings': [
    renderInputs('School', 'From', 'To', 'Company', 'From', 'To'),
    [
      'education_school',
      'education_start_date',
      'education_end_date',
      'work_company',
      'work_start_date',
      'work_end_date',
    ],
  ],
  'column headers label a grid of rows': [
    `<h3>Work history</h3><table><tr><th>Employer</th><th>Position</th></tr>${'<tr><td><input></td><td><input></td></tr>'.repeat(2)}</table>`,
    ['work_company', 'work_title', 'work_company', 'work_title'],
  ],
  'uploaders are told apart by the text around them': [
    ['Photo', 'Lebenslauf', 'Cover letter']
      .map(
        title =>
          `<div><h4>${title}</h4><label>Attach <input type="file" hidden></label></div>`,
      )
      .join(''),
    ['question', 'resume_file', 'cover_letter'],
  ],
};

for (const [behavior, [markup, expectedKinds]] of Object.entries(FORMS)) {
  test(behavior, async ({ employer }) => {
    await employer.openForm(markup);

    expect(await employer.scanKinds()).toEqual(expectedKinds);
  });
}
