export const sync = {
  offline: 'Offline.',
  offlineUnsynced: 'Offline · {{count}} unsynced.',
  unsynced: '{{count}} unsynced.',
  rejected_one: '1 check needs attention.',
  rejected_other: '{{count}} checks need attention.',
  savedOnDevice: 'Saved on this device.',
  keepRecording: 'You can keep recording.',
  editingNeedsConnection: 'You need a connection to make changes here.',
  clockTitle: 'This device’s clock is wrong.',
  clockMessage:
    'Set its date and time to automatic. Until then Trivet corrects for it.',
} as const;
