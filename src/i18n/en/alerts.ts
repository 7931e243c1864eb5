export const alerts = {
  openCount_zero: 'None open',
  openCount_one: '1 open',
  openCount_other: '{{count}} open',
  statuses: { open: 'Open', closed: 'Closed' },
  showAll: 'Show all {{count}} alerts',
  dueAt: 'Due {{time}}',
  progress: {
    acknowledged: 'Acknowledged by {{name}}, {{time}}',
    resolved: 'Closed automatically, {{time}}',
    unrecorded: 'Not recorded yet',
    voided: 'The record has been voided',
    conflict: 'Every record has been kept',
    limitsChanged: 'Outside the newer limits',
    skipped: 'Marked not needed by {{name}}',
    recorded: 'Recorded by {{name}}, {{time}}',
  },
  acknowledge: 'Acknowledge',
  acknowledgedBy: 'Acknowledged by {{name}}',
  bulk: {
    action: 'Acknowledge {{count}} missed or overdue',
    title: 'Acknowledge {{count}} alerts?',
    message:
      'This closes every missed and overdue alert at {{siteName}} in your name. Missed checks still count as missed, and fails stay open.',
    confirm: 'Acknowledge all',
    done_one: '1 alert acknowledged',
    done_other: '{{count}} alerts acknowledged',
  },
  offline:
    'Showing the alerts saved on this device. Acknowledging needs a connection.',
  loadFailed:
    'The latest alerts didn’t load, so these are the ones saved on this device. Tap to retry.',
  empty: {
    open: {
      title: 'All clear',
      message: 'Failed, overdue and missed checks will appear here.',
    },
    closed: {
      title: 'No closed alerts',
      message:
        'An alert moves here once it’s acknowledged or its check is done.',
    },
    device: {
      title: 'No alerts on this device',
      message: 'Any newer alerts will appear when Trivet can connect again.',
    },
  },
  notifications: {
    fail_one: 'A check has failed',
    fail_other: '{{count}} checks have failed',
    overdue_one: 'A check became overdue',
    overdue_other: '{{count}} checks became overdue',
  },
} as const;
