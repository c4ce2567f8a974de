export const auth = {
  tagline: 'Fill it in once.\nApply everywhere.',
  email: 'E-mail',
  emailPlaceholder: 'name@example.com',
  password: 'Password',
  passwordHint: 'At least {{count}} characters.',
  welcome: {
    start: 'Get started',
    picture: {
      title: 'Ready to send',
      filled: 'Filled',
      attached: 'Attached',
      question: 'Why this role?',
      draft: 'AI draft',
    },
    autofill: {
      title: 'Forms fill themselves',
      message: "Your profile goes into the employer's own form.",
    },
    drafts: {
      title: 'Answers from your resume',
      message: 'AI drafts show the lines they came from.',
    },
    control: {
      title: 'You decide what is sent',
      message: 'Review any field. We never guess for you.',
    },
  },
  signIn: {
    message: 'Sign in to pick up your applications.',
    submit: 'Sign in',
    forgot: 'Forgot it?',
    useCode: 'E-mail me a code instead',
    prompt: 'Already have an account?',
    revoked: 'Your session ended. Sign in again to continue.',
  },
  signUp: {
    title: 'Create your account',
    message:
      'Autofill is free, and so are your first 15 AI applications. No card needed.',
    submit: 'Create account',
    prompt: 'New here?',
    link: 'Create an account',
    privacy:
      'Your resume and answers are stored encrypted. Export or delete them whenever you like.',
  },
  requestCode: {
    title: 'Sign in with a code',
    message: "We'll e-mail you six digits. No password needed.",
    resetTitle: 'Forgot your password?',
    resetMessage:
      "We'll e-mail you a code. Enter it, then choose a new password.",
    submit: 'Send code',
  },
  code: {
    title: 'Check your e-mail',
    message: 'Enter the code we sent to {{email}}. It works for 10 minutes.',
    label: 'Six-digit code',
    submit: 'Verify',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{count}} s',
    resent: 'A new code is on its way.',
  },
  newPassword: {
    title: 'Choose a new password',
    message:
      "Use it the next time you sign in. You'll be signed out on other devices.",
    current: 'Current password',
    label: 'New password',
    submit: 'Save password',
    skip: 'Not now',
    saved: 'Password saved',
  },
  verification: {
    title: 'Verify your e-mail',
    message: 'Confirm that {{email}} is yours, so you can always get back in.',
    send: 'E-mail me a code',
    done: 'E-mail verified',
  },
} as const;
