export const apply = {
  title: 'Application',
  reload: 'Reload page',
  previousPage: 'Previous page',
  secure: 'Secure connection to {{host}}',
  notSecure: 'Unencrypted connection to {{host}}',
  offline: "We'll sync when you're back.",
  filled: '{{filled}} of {{total}} filled',
  drafts_one: '{{count}} AI draft',
  drafts_other: '{{count}} AI drafts',
  missing_one: '{{count}} needs you',
  missing_other: '{{count}} need you',
  readyToReview: 'Ready to review',
  editAnswer: 'Edit answer',
  editRefused:
    "We saved this, but the form didn't take it. Enter it on the page.",
  captchaHint: 'Pass the robot check before you send.',
  cappedHint: 'No free AI drafts left. Autofill still works.',
  upgrade: 'Upgrade',
  approveOrigin: 'Fill on this site',
  markSent: 'It was sent',
  markNotSent: "It wasn't sent",
  fillFailed: "We couldn't finish filling",
  activities: {
    loading: 'Opening the form…',
    filling: 'Filling in your details…',
    sending: 'Waiting for the employer to confirm…',
  },
  notices: {
    needsApproval: {
      title: 'This form is on another site',
      message:
        'The job led to {{host}}. Do you trust that site with your details?',
    },
    loginWall: {
      title: 'Sign in to continue',
      message:
        "We'll fill the form once you're in. We never read or keep your password.",
    },
    captcha: {
      title: "Show that you're human",
      message: "Pass the check on the page, and we'll carry on from there.",
    },
    emailedCode: {
      title: 'Check your e-mail',
      message:
        'The employer sent you a code. Enter it on the page to continue.',
    },
    closed: {
      title: 'This job has closed',
      message:
        'The employer is no longer taking applications. Nothing was sent.',
    },
    siteError: {
      title: "The employer's site has a problem",
      message: 'Reload the page, or come back to it later.',
    },
    noForm: {
      title: 'No form on this page',
      message: "Go to the application form, and we'll fill it in.",
    },
    review: {
      title: 'Nothing to fill on this step',
      message: "Check the page, then press the employer's button.",
    },
    unverifiedConfirmation: {
      title: 'Did you send this application?',
      message:
        "This page looks like a confirmation, but we didn't see it go out.",
    },
    unconfirmed: {
      title: 'No confirmation yet',
      message:
        'It may have gone through. Check the page and your e-mail before you send it again.',
    },
  },
  loadError: {
    title: "The page didn't load",
    message: "We couldn't open {{host}}. Your answers are saved.",
  },
  covers: {
    alreadySent: {
      title: "You've already applied",
      message: "This application went out, so we won't open the form again.",
      action: 'See it in your queue',
    },
    beingSent: {
      title: 'This one is being sent',
      message:
        'Rolelane is submitting it right now. You have nothing left to do here.',
      action: 'Follow it in your queue',
    },
    jobClosed: {
      title: 'This job has closed',
      message: 'The employer is no longer taking applications.',
      action: 'Find other jobs',
    },
  },
  possiblySent: {
    title: 'This may have been sent',
    message:
      'It was submitted before, but {{company}} showed no confirmation. Look for an e-mail from them before you apply again.',
    continue: 'Open the form anyway',
  },
  leave: {
    title: 'Close without a confirmation?',
    message:
      "We'll keep it in your queue as possibly sent, and never send it again without asking.",
    confirm: 'Close the form',
    cancel: 'Stay here',
  },
  submitted: {
    title: 'Application sent',
    confirmed: 'Confirmed by the employer',
    marked: 'Marked as sent by you',
    quote: '“{{message}}”',
    receipt: 'See what was sent',
    showPage: "View the employer's page",
  },
} as const;
