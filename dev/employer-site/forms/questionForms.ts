import {
  AUTHORIZATION,
  BASIC_FIELDS,
  defineForm,
  defineOptional,
  defineRequired,
  IDENTITY_FIELDS,
  RESUME,
  YES_NO,
} from './fields';
import type { FormDefinition } from './types';

/** Forms that ask for more than a profile holds. */
export const QUESTION_FORMS: Record<string, FormDefinition> = {
  'open-question': defineForm([
    ...IDENTITY_FIELDS,
    RESUME,
    defineRequired(
      'project',
      "Tell us about a project you're proud of",
      'textarea',
      { maxLength: 500 },
    ),
  ]),
  'cover-letter': defineForm([
    ...BASIC_FIELDS,
    defineRequired('cover_letter', 'Cover letter', 'file'),
  ]),
  screening: defineForm([
    ...BASIC_FIELDS,
    defineRequired('notice_period', 'What is your notice period?', 'select', {
      options: [
        'Available immediately',
        'Two weeks',
        'One month',
        'Two months',
        'Three months or more',
      ],
    }),
    defineRequired('salary', 'What are your salary expectations?'),
  ]),
  conditional: {
    ...defineForm([
      ...BASIC_FIELDS,
      defineRequired('relocation', 'Are you willing to relocate?', 'radio', {
        options: YES_NO,
      }),
      defineRequired(
        'relocation_support',
        'What relocation support would you need?',
        'text',
        { condition: { name: 'relocation', value: 'Yes' } },
      ),
    ]),
    renderer: 'react',
  },
  consent: defineForm([
    ...BASIC_FIELDS,
    defineRequired(
      'privacy_notice',
      'I have read and agree to the candidate privacy notice',
      'checkbox',
    ),
    defineOptional(
      'marketing',
      'Send me news and marketing emails',
      'checkbox',
    ),
  ]),
  survey: defineForm(
    [
      ...BASIC_FIELDS,
      {
        ...AUTHORIZATION,
        label:
          'Are you able to work in the United States without visa sponsorship?',
      },
      defineOptional('reason', 'Please state your reason for leaving'),
      defineOptional(
        'essay',
        'What does the job title mean to you, and why?',
        'textarea',
      ),
      defineOptional(
        'team_size',
        'How many people have you managed?',
        'select',
        { options: ['None', '1-3', '4-9', '10 or more'] },
      ),
      defineOptional('shifts', 'Which shifts can you work?', 'checkboxes', {
        options: ['Mornings', 'Evenings', 'Weekends'],
      }),
    ],
    {
      title: 'Voluntary self-identification',
      fields: [
        defineOptional('veteran_status', 'Veteran status', 'select', {
          options: [
            'I am a protected veteran',
            'I am not a protected veteran',
            'I decline to answer',
          ],
        }),
      ],
    },
  ),
};
