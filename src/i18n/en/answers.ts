export const answers = {
  title: 'Answers',
  add: 'Add an answer',
  search: 'Search your answers',
  emptyTitle: 'Answer once, reuse everywhere',
  emptyMessage:
    'What you answer on a form is kept here and filled in the next time it is asked.',
  noResultsTitle: 'No answer matches',
  noResultsMessage: 'Try other words, or add it as a new answer.',
  sources: { user: 'Your answer', ai_draft: 'AI draft' },
  scopes: {
    global: 'Any form',
    country: 'Jobs in {{name}}',
    employer: 'Only {{name}}',
    job: 'Only {{name}}',
  },
  editor: {
    newTitle: 'New answer',
    editTitle: 'Edit answer',
    question: 'Question',
    questionPlaceholder: 'What is your notice period?',
    questionHint: 'We also recognize it when a form uses other words.',
    questionRequired: 'Enter the question.',
    answer: 'Your answer',
    answerRequired: 'Enter your answer.',
    save: 'Save answer',
    saved: 'Answer saved',
    conflictTitle: 'Updated on another device',
    newerAnswer: 'Newer answer',
    conflictMessage:
      'Your edit is still here. Save again to replace the newer answer.',
  },
  deletion: {
    action: 'Delete answer',
    title: 'Delete this answer?',
    message: "We'll ask you the next time a form needs it.",
    done: 'Answer deleted',
  },
} as const;
