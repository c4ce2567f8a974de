import { educationSchema, linkSchema, skillListSchema } from './profile';

test.each([
  ['2020-06', '2020', true],
  ['2020', '2020-01', true],
  [null, '2020', true],
  ['2020-06', '2020-05', false],
  ['20', null, false],
  ['-06', null, false],
])('the range from %s to %s is valid: %s', (start, end, expected) => {
  const education = { school: 'Lakeside', degree: '', field: '', start, end };

  expect(educationSchema.safeParse(education).success).toBe(expected);
});

test.each([
  ['example.com/maya', true],
  ['https://www.example.com?tab=work', true],
  ['my portfolio', false],
  ['maya@example.com', false],
  ['ftp://example.com', false],
])('the link %s is valid: %s', (link, expected) => {
  expect(linkSchema.safeParse(link).success).toBe(expected);
});

test('skills are split at commas and trimmed', () => {
  expect(skillListSchema.parse(' Triage, Wound care,, ')).toEqual([
    'Triage',
    'Wound care',
  ]);
});
