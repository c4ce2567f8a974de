export const onboarding = {
  progress: 'Step {{number}} of {{total}}',
  skip: 'Skip and type it in',
  finish: 'Save and find jobs',
  finished: 'Your profile is ready',
  offline: 'Your progress stays on this phone.',
  resume: {
    title: 'Start with your resume',
    found: 'What we found',
    message:
      "We'll read it and fill in your profile. You check everything before it's saved.",
  },
  contact: {
    title: 'Add your contact details',
    reviewTitle: 'Check your contact details',
  },
  work: {
    title: 'Add your work history',
    reviewTitle: 'Check your work history',
    found_one:
      'We found {{count}} role in your resume. Fix anything that looks wrong.',
    found_other:
      'We found {{count}} roles in your resume. Fix anything that looks wrong.',
  },
  education: {
    title: 'Add your education',
    reviewTitle: 'Check your education',
  },
  skills: {
    title: 'Add skills and links',
    reviewTitle: 'Check your skills and links',
    message:
      'Skills sharpen your matches. Links go into forms that ask for them.',
  },
  authorization: { title: 'Where can you work?' },
} as const;
