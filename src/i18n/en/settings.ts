export const settings = {
  title: 'Settings',
  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  account: {
    title: 'Account',
    verified: 'Verified',
    changePassword: 'Change password',
    setPassword: 'Set a password',
  },
  data: { title: 'Your data' },
  export: {
    action: 'Export my data',
    description: 'Every record and your resume, in one file',
    fileName: 'rolelane-export.json',
    done: 'Export saved',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      "Your data is removed from this phone. What you've saved stays in your account; anything not yet synced is lost.",
  },
  deleteAccount: {
    action: 'Delete account',
    description: 'Erase everything, for good',
    title: 'Delete your account?',
    message:
      "Your profile, resume, answers and applications are erased at once, and anything still in the queue stops. This can't be undone. Employers keep what you already sent.",
    subscriptionWarning:
      "This doesn't cancel your subscription. Cancel it first under Plan, then Manage.",
    confirm: 'Delete everything',
    done: 'Your account was deleted',
  },
  collected: {
    title: 'What Rolelane collects',
    introduction:
      'All of this is linked to your account, and is used only to find jobs and fill in your applications.',
    contact: {
      title: 'Contact info',
      message: 'Your name, e-mail, phone and address.',
    },
    content: {
      title: 'Your content',
      message:
        'Your resume, work history, education, answers and applications.',
    },
    identifiers: {
      title: 'Identifiers',
      message:
        'An account ID, which keeps you signed in and your devices in sync.',
    },
    sensitive: {
      title: 'Sensitive info',
      message:
        'Work authorization, and any demographic answers you choose to give. Both are stored encrypted.',
    },
    sharing: {
      title: 'Who sees it',
      message:
        'An employer gets only the values that go into its own form. There are no ads and no tracking.',
    },
  },
} as const;
