export const auth = {
  tagline: 'Food safety checks for school kitchens',
  launchFailed:
    'Trivet couldn’t open the checks saved on this device. Nothing has been deleted.',
  signInTitle: 'Sign in',
  signInMessage: 'We’ll email you a six-digit code.',
  signUpTitle: 'Set up your organisation',
  signUpMessage: 'First we’ll email you a code to confirm your address.',
  email: 'Work email',
  emailPlaceholder: 'you@yourschool.org.uk',
  sendCode: 'Send my code',
  useSso: 'Use single sign-on',
  newUser: 'New to Trivet?',
  existingUser: 'Already use Trivet?',
  sessionEnded: {
    expired: 'You’ve been signed out. Sign in again to carry on.',
    deactivated:
      'Your account has been switched off. Ask your admin if that’s a mistake.',
  },
  waitingRecords_one:
    '1 check is saved on this device. It will sync when someone from that kitchen signs in.',
  waitingRecords_other:
    '{{count}} checks are saved on this device. They will sync when someone from that kitchen signs in.',
  code: {
    title: 'Check your email',
    message: 'Enter the code we sent to',
    label: 'Six-digit code',
    validity:
      'It works for 10 minutes. If it hasn’t arrived, look in your junk mail.',
    submit: 'Continue',
    resend: 'Send a new code',
    resendCountdown: 'Send a new code in {{seconds}}\u00A0s',
    resent: 'We’ve sent a new code',
    chooseOrganisation: 'Which organisation are you joining?',
  },
  organisation: {
    message:
      '{{email}} isn’t part of an organisation yet. Create one and you’ll be its admin.',
    invitationHint:
      'Does your caterer already use Trivet? Ask them to invite this address instead.',
    name: 'Organisation name',
    namePlaceholder: 'Your caterer, trust or school',
    displayName: 'Your name',
    displayNameHint: 'Shown on the checks you record.',
    submit: 'Create organisation',
    codeExpired: 'Your code has expired, so we’ve emailed a new one.',
  },
} as const;
