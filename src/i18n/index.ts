import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { answers } from './en/answers';
import { apply } from './en/apply';
import { applyForMe } from './en/applyForMe';
import { auth } from './en/auth';
import { common } from './en/common';
import { jobs } from './en/jobs';
import { onboarding } from './en/onboarding';
import { plan } from './en/plan';
import { profile } from './en/profile';
import { queue } from './en/queue';
import { resume } from './en/resume';
import { settings } from './en/settings';

const translation = {
  answers,
  apply,
  applyForMe,
  auth,
  common,
  jobs,
  onboarding,
  plan,
  profile,
  queue,
  resume,
  settings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
