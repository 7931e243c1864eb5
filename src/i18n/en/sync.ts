export const sync = {
  offline: 'Offline.',
  offlineUnsynced: 'Offline · {{count}} unsynced.',
  unsynced: '{{count}} unsynced.',
  rejected_one: '1 check needs attention.',
  rejected_other: '{{count}} checks need attention.',
  seeWhy: 'Tap to see why.',
  conflicts_one: '1 check was recorded twice.',
  conflicts_other: '{{count}} checks were recorded twice.',
  bothKept: 'Nothing is lost.',
  savedOnDevice: 'Saved on this device.',
  keepRecording: 'You can keep recording.',
  editingNeedsConnection: 'You need a connection to make changes here.',
  clockTitle: 'This device’s clock is wrong.',
  clockMessage:
    'Set its date and time to automatic. Until then Trivet corrects for it.',
  lastSync: 'Last synced {{time}}.',
  unnamedCheck: 'Check',
  status: {
    offline: {
      title: 'No connection.',
      message:
        'Checks are safe on this device and will send by themselves. {{lastSync}}',
    },
    unreachable: {
      title: 'We can’t reach Trivet.',
      message:
        'The Wi-Fi may need you to log in. Checks are safe on this device. {{lastSync}}',
    },
    failing: {
      title: 'The last sync didn’t finish.',
      message:
        'Checks are safe on this device, and we’ll keep trying. {{lastSync}}',
    },
    connected: { title: 'Connected.', message: '{{lastSync}}' },
    synced: { title: 'Everything is sent.', message: '{{lastSync}}' },
  },
  sheet: {
    title: 'Sync',
    waiting: 'Waiting to send',
    photoWaiting: 'The check is sent. Its photo is still to go.',
    conflict:
      'Both are kept and your manager has been told. If either is a fail, the check counts as a fail.',
    more: 'And {{count}} more',
    correct: 'Put it right',
  },
  unreadable: {
    title_one: '1 saved check can’t be read',
    title_other: '{{count}} saved checks can’t be read',
    message:
      'This device’s storage is damaged. Look in Today and History for anything you recorded that isn’t done, record it again and tell your manager.',
    dismiss: 'Got it',
  },
  causes: {
    photoMissing: {
      problem: 'The check is sent, but its photo is no longer on this device.',
      remedy: 'Take a new photo, or carry on without one.',
    },
    photoRefused: {
      problem: 'The check is sent, but its photo is too large or damaged.',
      remedy: 'Take a new photo, or carry on without one.',
    },
    idReused: {
      problem: 'A different version of this check has already been sent.',
      remedy:
        'We’ll send this one as a second record. Both are kept for your manager to see.',
    },
    teamMember: {
      problem: 'This person isn’t on the kitchen team list.',
      remedy:
        'We’ll send it under the account that was signed in, with their name in the note.',
    },
    author: {
      problem: 'The account that recorded this can’t be found.',
      remedy: 'We’ll send it under your account, with their name in the note.',
    },
    schedule: {
      problem: 'This check doesn’t match the kitchen’s schedule.',
      remedy: 'We’ll send it as an ad-hoc check with the same result.',
    },
    template: {
      problem: 'This doesn’t match how the check is set up now.',
      remedy:
        'We’ll send it as an ad-hoc pass/fail check with the same result. Any temperatures go in the note.',
    },
    actionRequired: {
      problem: 'This is a fail, so it needs a corrective action.',
      remedy: 'Say what was done about it, and who was responsible.',
    },
    details: {
      problem: 'Some details couldn’t be accepted.',
      remedy: 'Change the details below.',
    },
    tooLarge: {
      problem: 'This check is too long to send.',
      remedy: 'Shorten the note.',
    },
    unknown: {
      problem: 'This check couldn’t be accepted.',
      remedy:
        'Update Trivet, then send it again. If it still won’t go, tell your manager. It stays safe on this device.',
    },
  },
  correction: {
    title: 'Correct this check',
    heading: 'To put it right',
    timeKept: 'It keeps the time when it was first recorded.',
    submit: 'Save and send',
    saved: '{{name}} corrected',
    fields: {
      valueC: 'Temperature',
      skipReason: 'Why wasn’t it needed?',
      probe: 'Probe',
      dishOrSupplier: 'Dish or supplier',
      note: 'Note',
      action: 'What did you do?',
      responsible: 'Person responsible',
      recheckValueC: 'Re-check temperature',
    },
  },
  /** Text that a correction stores in the record. */
  evidence: {
    recordedBy: 'Recorded by {{name}}.',
    adhocReason: 'Recorded for the {{time}} check',
    timedReading: '{{temperature}} at {{time}}',
  },
} as const;
