import { CONTROL_FORMS } from './controlForms';
import { FLOW_FORMS } from './flowForms';
import { QUESTION_FORMS } from './questionForms';
import { TRANSLATED_FORMS } from './translatedForms';

export const FORMS = new Map(
  Object.entries({
    ...CONTROL_FORMS,
    ...TRANSLATED_FORMS,
    ...QUESTION_FORMS,
    ...FLOW_FORMS,
  }),
);
