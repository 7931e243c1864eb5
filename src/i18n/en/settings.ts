export const settings = {
  title: 'Settings',
  reminders: 'Reminders',
  leadTimeMessage:
    'How long before a check is due should this device remind you?',
  minutes: '{{count}} min',
  sync: 'Sync',
  lastSync: 'Last synced',
  neverSynced: 'Not yet',
  waitingToSync: 'Waiting to sync',
  waitingCount_zero: 'Nothing',
  waitingCount_one: '1 check',
  waitingCount_other: '{{count}} checks',
  syncNow: 'Sync now',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of Trivet?',
  signOutMessage: 'You’ll need a connection to sign in again.',
  signOutUnsynced_one:
    '1 check hasn’t synced yet. It stays on this device until someone from this kitchen signs in. Removing the app would lose it.',
  signOutUnsynced_other:
    '{{count}} checks haven’t synced yet. They stay on this device until someone from this kitchen signs in. Removing the app would lose them.',
} as const;
