export const closures = {
  upcoming: 'Upcoming',
  past: 'Past',
  closedNow: 'Now',
  dayCount_one: '1 day',
  dayCount_other: '{{count}} days',
  kitchenCount: '{{count}} kitchens',
  cachedOnly:
    'Showing the kitchens saved on this device. Changes need a connection.',
  emptyTitle: 'No closed days',
  emptyMessage:
    'Add holidays and training days, so that nothing counts as missed while a kitchen is shut.',
  add: 'Add closed days',
  name: 'Reason',
  namePlaceholder: 'Such as Half term',
  startDate: 'First day closed',
  endDate: 'Last day closed',
  editedSitesHint: 'Saving or removing applies to these kitchens only.',
  warnings: {
    too_long:
      'Longer than eight weeks. Check the dates, because no checks would be due for all that time.',
    part_day: 'Only part of a day. Ticking it closes the kitchen all day.',
    term_time: 'This looks like term time. Ticking it closes the kitchen.',
    closes_past_days:
      'Unrecorded checks on past days will stop counting as missed. Reports show who added this, and when.',
    reopens_past_days:
      'Unrecorded checks on the past days that you have taken out will count as missed.',
  },
  save: 'Save closed days',
  saved: '{{name}} saved',
  remove: 'Remove these closed days',
  removeTitle: 'Remove {{name}}?',
  removeMessage:
    'Checks will be due again at {{sites}}. Any that are already past their time will count as missed.',
  removeConfirm: 'Remove',
  removed: '{{name}} removed',
  closedToday: 'Closed today',
  closedUntil: '{{name}}, until {{date}}.',
  nothingMissed: 'Nothing counts as missed.',
  remainingChecks: 'Only the checks below are needed.',
} as const;
