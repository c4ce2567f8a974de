export const resume = {
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  emptyTitle: 'No resume yet',
  emptyMessage: 'A PDF or Word file, 5 MB at most.',
  introduction:
    'This file goes out with your applications. Replacing it changes your profile only if you say so.',
  uploading: 'Uploading… {{percent}}%',
  reading: 'Reading your resume…',
  progressLabel: 'Resume upload',
  read: 'Read',
  notRead: 'Not read',
  parseFailed: "We couldn't read your details",
  accessDenied:
    "We couldn't open your files. You can still enter your details by hand.",
  replace: 'Replace resume',
  saveCopy: 'Save a copy',
  copySaved: 'Copy saved',
  saved: 'Resume saved',
  generate: {
    action: 'Create one from my profile',
    message: 'A plain PDF of your roles, education and skills as they are now.',
    done: 'Resume created',
  },
  remove: {
    action: 'Remove resume',
    title: 'Remove your resume?',
    message:
      'Forms that need a resume will wait until you add one. Your profile stays as it is.',
    done: 'Resume removed',
  },
  review: {
    title: 'Update your profile too?',
    message:
      'Your new resume is saved. Turn on a section to replace it with what we read.',
    apply: 'Update profile',
    keep: 'Keep my profile as it is',
  },
} as const;
