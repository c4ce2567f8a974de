import { i18n } from '../../../src/i18n';

export const { t } = i18n;

/** Text that only the website shows. */
export const strings = {
  navigation: 'Main',
  signOutMessage:
    "Your data is removed from this browser. What you've saved stays in your account; unsaved edits are lost.",
  codeRequired: 'Enter the six digits from the e-mail.',
  signUpHint: 'New here? Signing in with a code creates your account.',
  backToSignIn: 'Back to sign in',
  profile: {
    sections: 'Profile sections',
    unsaved: 'Unsaved changes',
  },
  resume: {
    replaceTitle: 'Have a newer version?',
    dropHint: 'or drop it here',
    review:
      'Your new resume is saved. Tick a section to replace it with what we read.',
    uploaded: (date: string) => `Uploaded ${date}`,
  },
  answersIntroduction: 'Filled in for you whenever a form asks again.',
  download: 'Download',
  applications: {
    title: 'Applications',
    introduction: 'Where each one stands, and what was sent.',
    emptyTitle: 'No applications yet',
    emptyMessage:
      'Apply to a job in the Rolelane app or with the browser extension, and it appears here.',
    back: 'All applications',
    timeline: 'Timeline',
    continueInApp: 'Open Queue in the Rolelane app for the next step.',
  },
};
