export const records = {
  title: 'Record',
  needsConnection:
    'This record isn’t saved on this device, so it needs a connection.',
  version: 'version {{version}}',
  customCheck: 'Custom pass/fail check',
  passedItems_one: '1 item passed',
  passedItems_other: '{{count}} items passed',
  fields: {
    adhocReason: 'Ad-hoc reason',
    location: 'Location',
    dishOrSupplier: 'Dish or supplier',
    recordedBy: 'Recorded by',
    signedInAs: 'Signed in as',
    uploadedBy: 'Synced by',
    dueAt: 'Due',
    deviceTime: 'On the device',
    serverTime: 'Received by the server',
    probe: 'Probe',
    note: 'Note',
  },
  flags: {
    late: {
      title: 'Late.',
      message:
        'It was recorded after its deadline, so it still counts as missed.',
    },
    early: {
      title: 'Early.',
      message: 'It was recorded more than an hour before it was due.',
    },
    conflict: {
      title: 'Recorded twice.',
      message:
        'Both records are kept. The check counts once, and a fail stands unless it’s voided.',
    },
    clock_mismatch: {
      title: 'Clock was wrong.',
      message:
        'The device’s clock was out by more than 5 minutes, so its time may not be exact.',
    },
    backdated: {
      title: 'Entered afterwards.',
      message:
        'A reading was typed in more than 10 minutes after it was taken.',
    },
    limits_changed: {
      title: 'Older version.',
      message:
        'This check had been updated, but the device hadn’t received the new version.',
    },
  },
  newerLimits: {
    title: 'Fails the newer limits.',
    message:
      'Version {{version}} applied that day: it should be {{limits}}. The device still had the older limits.',
  },
  voidedTitle: 'Voided, and not counted.',
  unsyncedTitle: 'Unsynced.',
  queueStatuses: {
    pending: 'It’s saved on this device and will sync by itself.',
    photo_pending: 'The readings have synced, and the photo will follow.',
    rejected:
      'It’s saved on this device but needs attention. Tap the banner on Today.',
  },
  coolingCurve: 'Cooling curve',
  trend: 'Recent readings',
  otherRecords: 'Also recorded for this check',
  openRecord: 'Open this record',
  recheckOf: {
    title: 'This was a re-check',
    subtitle: 'See the reading that failed',
  },
  responsible: '{{name}} is responsible',
  rechecked: 'Re-checked {{temperature}}',
  photo: {
    open: 'View the photo at full size',
    needsConnection: 'The photo needs a connection.',
  },
  audit: {
    title: 'Audit trail',
    needsConnection: 'The audit trail needs a connection.',
    received: 'Record received',
    photoAdded: 'Photo received',
    conflictFound: 'Marked as recorded twice',
    edited: '{{field}} edited',
    voided: 'Voided',
    alertAcknowledged: 'Alert acknowledged',
    before: 'Before: {{value}}',
    after: 'After: {{value}}',
    emptyValue: '(empty)',
  },
  menu: 'Record options',
  addAction: 'Add a corrective action',
  addActionHint: 'Anything else that was done about it',
  saveAction: 'Save action',
  actionAdded: 'Corrective action added',
  editor: {
    title: 'Edit details',
    fields: 'Note, probe, dish or supplier',
    hint: 'The audit trail keeps every edit. Readings and times can’t be changed: an admin can void a wrong record.',
    submit: 'Save changes',
    saved: 'Changes saved',
  },
  void: {
    title: 'Void this record',
    subtitle: 'For a record made by mistake',
    label: 'Why is it wrong?',
    hint: 'It stays visible but stops counting, and the check can be recorded again. This can’t be undone.',
    submit: 'Void record',
    done: 'Record voided',
  },
  acknowledgeFail: 'Acknowledge this fail',
  recordAgain: 'Record this check again',
} as const;
