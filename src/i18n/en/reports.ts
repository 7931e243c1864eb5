export const reports = {
  tabs: { form: 'New report', recipients: 'Emails' },
  noSiteTitle: 'No sites yet',
  noSiteMessage:
    'Once you have a site, you can make reports of its checks here.',
  form: {
    format: 'Format',
    submit: 'Make report',
    preparing: 'Making your report…',
    received: '{{kilobytes}} KB so far',
    lastReport: 'Open the last report',
    needsConnection:
      'A new report needs a connection. The last PDF made for each kitchen still opens.',
    unsynced_one:
      '1 check on this device hasn’t synced yet, so the report won’t include it.',
    unsynced_other:
      '{{count}} checks on this device haven’t synced yet, so the report won’t include them.',
    timeout:
      'The report took too long to download. Try fewer days, or the summary.',
    notSaved:
      'We couldn’t keep this report for offline use. This device may be full.',
  },
  formats: {
    pdf: {
      title: 'Inspection report',
      description:
        'PDF with the summary, temperature logs, every record and photos',
    },
    summary: {
      title: 'Summary',
      description: 'PDF of totals, fails and missed checks',
    },
    csv: {
      title: 'Spreadsheet',
      description: 'CSV file of every check, to open in Excel',
    },
  },
  viewer: {
    title: 'Report',
    share: 'Share or print',
    shareFailed: 'We couldn’t share the report. Please try again.',
    errorTitle: 'We can’t show this report here',
    errorMessage: 'You can still share it, and open it in another app.',
  },
  frequencies: {
    daily: { title: 'Daily', description: 'Every day at {{time}}, local time' },
    weekly: {
      title: 'Weekly',
      description: 'Every Monday at {{time}}, local time',
    },
  },
  recipients: {
    add: 'Add a recipient',
    emptyTitle: 'No recipients yet',
    emptyMessage:
      'Send a daily or weekly email of missed checks and fails to anyone, with or without an account.',
    needsConnection: 'Connect to the internet to see who gets email reports.',
    paused: 'Paused',
    unsubscribed: 'Unsubscribed',
    omittedSites_one: '1 kitchen left out',
    omittedSites_other: '{{count}} kitchens left out',
  },
  editor: {
    editTitle: 'Edit recipient',
    email: 'Email address',
    sitesHint: 'Several kitchens arrive in one email, worst first.',
    frequency: 'How often',
    active: 'Send these emails',
    activeHint: 'Switch off to pause them',
    add: 'Add recipient',
    added: '{{email}} added',
    save: 'Save changes',
    saved: '{{email}} saved',
    unsubscribed:
      'They unsubscribed. Turn these emails back on only if they ask you to.',
    omittedSites:
      'Left out of their emails: {{names}}. Either the kitchen is deactivated, or their Trivet account has no access to it.',
    sendNow: 'Send one now',
    sendNowHints: { daily: 'Today so far', weekly: 'Last week' },
    sent: 'Report on its way to {{email}}',
  },
  removal: {
    action: 'Remove recipient',
    title: 'Remove this recipient?',
    message: '{{email}} will no longer get this report.',
    confirm: 'Remove',
    done: '{{email}} removed',
  },
} as const;
