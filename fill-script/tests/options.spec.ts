import { expect, test } from './support/employerPage';
import { renderSelect } from './support/markup';

const VETERAN_OPTIONS = [
  'I am a protected veteran',
  'I am a veteran, but not a protected one',
  'I do not wish to answer',
];

const MATCHES: [
  label: string,
  value: string,
  expected: string,
  otherOptions: string[],
][] = [
  ['Country', 'United States', 'USA', ['United States Minor Outlying Islands']],
  ['Country', 'South Korea', 'Korea, Republic of', ['North Korea']],
  ['Land', 'Germany', 'Deutschland', ['Dänemark']],
  ['Pays', 'United States', 'États-Unis', ['Royaume-Uni']],
  ['State', 'California', 'CA', ['CO']],
  ['State', 'Virginia', 'VA - Virginia', ['WV - West Virginia']],
  ['Country code', 'Canada (+1)', '🇨🇦 Canada +1', ['🇺🇸 United States +1']],
  ['Country code', 'United States (+1)', '+1', ['+1 684', '+44']],
  ['Country code', 'United Kingdom (+44)', 'GB (+44)', ['GG (+44)']],
  [
    'Degree',
    'B.Sc. in Physics',
    'Bachelor of Science',
    ['Bachelor of Arts', "Bachelor's Degree"],
  ],
  [
    'Degree',
    'Master of Arts',
    "Master's Degree",
    ['Master of Business Administration (M.B.A.)'],
  ],
  ['Month', '2021-03', 'März', ['Mai']],
  ['Month', '2021-09', 'Sept.', ['Oct.']],
  ['Month', '2021-03', '3', ['12']],
  ['Year', '2021-03', '2021', ['2003']],
  ['Years of experience', '4', '3-5 years', ['0-2 years', '6+ years']],
  ['Years of experience', '3', '3 to 5', ['1 to 3']],
  ['Years of experience', '12', 'More than 10', ['5-10']],
  ['Years of experience', '0', '< 1 year', ['1-2 years']],
  ['Expected pay', '$85,000', '$80-90k', ['$70-79k']],
  ['Can you relocate?', 'No', 'No, I cannot', ['Not sure', 'Yes, I can']],
  ['Führerschein?', 'Yes', 'Ja', ['Nein']],
  ['Privacy terms', 'No', 'I do not agree', ['I agree']],
  ['Gender', 'Female', 'Woman', ['Man', 'Trans woman']],
  ['Gender', 'Prefer not to say', 'Decline to self-identify', ['Male']],
  [
    'Veteran status',
    'Not a veteran',
    'I am not a protected veteran',
    VETERAN_OPTIONS,
  ],
  ['Race', 'Asian', 'Asian (Not Hispanic or Latino)', ['Hispanic or Latino']],
];

const NON_MATCHES: [label: string, value: string, options: string[]][] = [
  ['Country', 'Niger', ['Nigeria', 'Other']],
  ['State', 'California', ['Baja California', 'Colorado']],
  ['Country code', 'Canada (+1)', ['United States (+1)', 'Mexico (+52)']],
  ['Degree', 'BSc', ['BA', "Master's Degree"]],
  ['School', 'University of Texas', ['University of Texas at Dallas', 'Other']],
  ['Month', '2021', ['January', 'February']],
  ['Best language', 'C', ['C++', 'C#']],
  ['Best language', 'Java', ['JavaScript', 'Other']],
  ['Notice period', '2 weeks', ['1-3 months', '4-6 months']],
  ['Expected pay', '€85,000', ['$80-90k', '$91-99k']],
  [
    'Can you relocate?',
    'Yes',
    ['Yes, at my own cost', 'Yes, with support', 'No'],
  ],
  ['Can you relocate?', 'Yes, if you pay for it', ['Yes', 'No']],
  ['Which shift?', 'No', ['No preference', 'Nights']],
  ['Veteran status', 'Not a veteran', VETERAN_OPTIONS],
  ['Veteran status', 'Veteran', ['Not a veteran', 'Protected veteran']],
];

for (const [label, value, expected, otherOptions] of MATCHES) {
  test(`${label}: "${value}" selects "${expected}"`, async ({ employer }) => {
    await employer.openForm(renderSelect(label, [...otherOptions, expected]));

    const statuses = await employer.fill({ [label]: value });

    expect(statuses).toEqual(['filled']);
    expect(await employer.readPayload()).toEqual({ answer: expected });
  });
}

for (const [label, value, options] of NON_MATCHES) {
  test(`${label}: "${value}" selects nothing of ${options.join(' | ')}`, async ({
    employer,
  }) => {
    await employer.openForm(renderSelect(label, options));

    const statuses = await employer.fill({ [label]: value });

    expect(statuses).toEqual(['no_matching_option']);
    expect(await employer.readPayload()).toEqual({ answer: '' });
  });
}
