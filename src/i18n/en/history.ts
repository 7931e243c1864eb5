export const history = {
  filters: {
    status: 'Status',
    template: 'Check',
    allTemplates: 'All checks',
  },
  statuses: {
    not_open: 'Everything so far',
    completed: 'Completed',
    missed: 'Missed',
    overdue: 'Overdue',
    failed: 'Fails',
    late: 'Done late',
    skipped: 'Not needed',
    adhoc: 'Ad-hoc',
    open: 'Still to do',
  },
  createReport: 'Create a report',
  completedOnTime: 'completed on time',
  chart: {
    label: 'Checks completed on time',
    byWeek: 'by week',
    closed: 'Closed',
    none: 'None',
  },
  showEarlier: 'Show earlier checks',
  empty: {
    title: 'No checks on these dates',
    message:
      'Checks appear here once they’re recorded or overdue. Try other dates.',
  },
  noMatches: {
    title: 'No checks match',
    message: 'Nothing on these dates fits your filters.',
    action: 'Clear filters',
  },
  placeholder: {
    title: 'Look back at any check',
    message:
      'Tap one to see its readings and audit trail, or to complete it late.',
  },
  offline: {
    title: 'Showing this device’s copy.',
    lastSync:
      'Last synced {{time}}, so later checks from other devices aren’t here.',
    olderDates:
      'This device keeps the last {{count}} days. Earlier dates need a connection.',
    showCachedDates: 'Show the last {{count}} days',
    uncachedSite:
      'This kitchen isn’t saved on this device, so its history needs a connection.',
    uncachedSites:
      'Not every kitchen is saved on this device. Choose one you’ve opened recently, or connect to see them all.',
  },
} as const;
