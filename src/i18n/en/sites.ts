export const sites = {
  picker: {
    title: 'Choose a kitchen',
    siteCount_one: '1 kitchen',
    siteCount_other: '{{count}} kitchens',
    search: 'Find a kitchen',
    overdue: '{{count}} overdue',
    missed: '{{count}} missed',
    onTrack: 'On track',
    needsConnection: 'Needs a connection',
  },
  reference: 'Ref. {{externalId}}',
  editor: {
    addTitle: 'Add a site',
    name: 'Site name',
    namePlaceholder: 'Oakfield Primary',
    timezone: 'Time zone',
    timezoneHint: 'Checks are due, and reports are sent, in this time zone.',
    add: 'Add site',
    added: '{{name}} added',
  },
} as const;
