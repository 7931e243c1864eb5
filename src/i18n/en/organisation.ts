export const organisation = {
  needsConnection:
    'Connect to the internet to see your organisation’s settings.',
  nameSection: 'Name',
  nameHint: 'Shown on reports and invitations',
  rename: 'Rename your organisation',
  saveName: 'Save name',
  signInSection: 'Signing in',
  signInHint:
    'Only people you have invited can sign in. They can always use an emailed code.',
  sso: {
    title: 'Single sign-on',
    on: 'On',
    off: 'Off',
    offHint: 'Use Microsoft or Google work accounts',
    provider: 'Who runs your work accounts?',
    registerTitle: 'First, register Trivet with them',
    clientId: 'Client ID',
    clientSecret: 'Client secret',
    newSecretHint: 'It’s stored encrypted and never shown again.',
    savedSecretHint: 'Leave this empty to keep the saved secret.',
    turnOn: 'Turn on single sign-on',
    save: 'Save changes',
    saved: 'Single sign-on is on',
    entra: {
      name: 'Microsoft Entra',
      shortName: 'Microsoft',
      instructions:
        'In the Microsoft Entra admin center, add an app registration with this Web redirect URI:',
      tenant: 'Directory (tenant) ID',
      tenantPlaceholder: 'From the registration’s Overview',
    },
    google: {
      name: 'Google Workspace',
      shortName: 'Google',
      instructions:
        'In the Google Cloud console, create a Web application client with this redirect URI:',
      tenant: 'Workspace domain',
      tenantPlaceholder: 'school.org.uk',
      platformNotice:
        'Google sign-in works on iPhone and iPad. On Android it would stay signed in for the next person, so people there use emailed codes.',
    },
    oidc: {
      name: 'OpenID Connect',
      shortName: 'Other',
      instructions:
        'Create an OpenID Connect web client with this redirect URI:',
      tenant: 'Issuer URL',
      tenantPlaceholder: 'https://login.school.org.uk',
    },
    removal: {
      action: 'Turn off single sign-on',
      title: 'Turn off single sign-on?',
      message:
        'Nobody is signed out. Next time they’ll use an emailed code. Your client secret will be deleted.',
      confirm: 'Turn off',
      done: 'Single sign-on is off',
    },
  },
} as const;
