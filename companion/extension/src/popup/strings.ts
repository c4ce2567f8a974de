/** The texts that only the extension shows. The others come from the app's `i18n`. */
export const strings = {
  signInMessage: 'Fill applications in this browser from your profile.',
  usePassword: 'Use my password instead',
  noAccount: 'New here? Create your account in the Rolelane app.',
  signOut: 'Sign out',
  autofill: 'Autofill this page',
  autofillHint: 'You review every field and press submit yourself.',
  fillAnyway: 'Fill it in anyway',
  duplicateWarning:
    "Don't submit this form, or the employer will get it twice.",
  stop: 'Stop autofill',
  needsYou: 'Needs you',
  drafts: 'Drafted by AI',
  evidence: 'Based on',
  reviewHint: "Check the form, then press the employer's button.",
  unsupportedPage: {
    title: 'Open a job application',
    message: "Go to an employer's form, then press the Rolelane button again.",
  },
  paused: {
    title: 'This tab has moved to another page',
    message: 'We fill it in only if you say so.',
    accessMessage:
      'Close this panel and press the Rolelane button again to continue there.',
    continue: 'Continue this application',
    restart: "It's another job",
  },
  profile: {
    title: 'Your profile',
    loadFailed: "Your profile didn't load",
    synced: 'Synced with the app',
    unnamed: 'No name yet',
    noResume: 'No resume yet. Add one in the app.',
    premium: 'Premium',
    usage: (usedCount: number, limit: number) =>
      `${usedCount} of ${limit} free AI applications used`,
  },
};
