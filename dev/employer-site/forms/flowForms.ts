import {
  AUTHORIZATION,
  BASIC_FIELDS,
  BASIC_FORM,
  defineForm,
  defineOptional,
  IDENTITY_FIELDS,
  PHONE,
  RESUME,
  SPONSORSHIP,
} from './fields';
import type { Field, FormDefinition } from './types';

function defineMultiStepForm(firstStepFields: Field[]): FormDefinition {
  const questions = [
    defineOptional('current_company', 'Current company'),
    AUTHORIZATION,
    SPONSORSHIP,
  ];
  return {
    renderer: 'react',
    steps: [
      { title: 'My information', sections: [{ fields: firstStepFields }] },
      { title: 'Application questions', sections: [{ fields: questions }] },
      { title: 'Review your application', sections: [] },
    ],
  };
}

/** Forms that differ in what happens before and after the fields are filled. */
export const FLOW_FORMS: Record<string, FormDefinition> = {
  description: { ...BASIC_FORM, entryPage: 'description' },
  popup: { ...BASIC_FORM, entryPage: 'popup' },
  embedded: { ...BASIC_FORM, entryPage: 'embedded' },
  login: { ...BASIC_FORM, entryPage: 'login' },
  cookie: { ...BASIC_FORM, hasCookieDialog: true },
  'multi-step': defineMultiStepForm(BASIC_FIELDS),
  'optional-resume': defineMultiStepForm([
    ...IDENTITY_FIELDS,
    { ...RESUME, required: false },
  ]),
  captcha: { ...BASIC_FORM, captcha: 'checkbox' },
  'invisible-captcha': { ...BASIC_FORM, captcha: 'invisible' },
  'submit-captcha': { ...BASIC_FORM, verification: 'captcha' },
  'emailed-code': { ...BASIC_FORM, verification: 'emailedCode' },
  ambiguous: { ...BASIC_FORM, submitLabel: 'Continue' },
  validation: defineForm([
    ...IDENTITY_FIELDS,
    {
      ...PHONE,
      format: {
        pattern: '^\\d{10}$',
        message: 'Enter 10 digits, with no spaces or symbols.',
      },
    },
    RESUME,
  ]),
  dialogs: { ...BASIC_FORM, script: 'dialogs' },
  spin: { ...BASIC_FORM, script: 'spin' },
  'no-keep-alive': { ...BASIC_FORM, submitFault: 'noKeepAlive' },
  'submit-error': { ...BASIC_FORM, submitFault: 'serverError' },
  'connection-drop': { ...BASIC_FORM, submitFault: 'connectionDrop' },
  'react-connection-drop': {
    ...BASIC_FORM,
    renderer: 'react',
    submitFault: 'connectionDrop',
  },
  unconfirmed: { ...BASIC_FORM, submitFault: 'noConfirmation' },
  'misleading-text': {
    ...BASIC_FORM,
    introduction:
      'Thank you for applying! Once we have received your application, we will be in touch.',
    submitFault: 'introductionOnly',
  },
};
