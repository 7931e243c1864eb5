export const today = {
  switchSite: 'Switch kitchen',
  progressCount: '{{doneCount}} of {{totalCount}}',
  progressLabel: 'checks done',
  groups: {
    cooling: 'Cooling now',
    overdue: 'Overdue',
    due: 'Due now',
    upcoming: 'Upcoming',
    done: 'Done',
  },
  needsConnection:
    'This device needs a connection once to fetch this kitchen’s checks.',
  nothingDueTitle: 'Nothing due today',
  nothingDueMessage: 'No checks are scheduled for this kitchen today.',
  nextCheckMessage:
    'The next check is on {{date}} at {{time}}. To record one now, tap Add check.',
  openSchedules: 'See the schedules',
  chooseCheckTitle: 'Choose a check',
  chooseCheckMessage: 'Tap a check in the list to record it here.',
  startCheck: 'Start with {{name}}',
  allDoneTitle: 'All caught up',
  allDoneMessage: 'There’s nothing left to record today.',
  setup: {
    welcome: 'Welcome to Trivet',
    stepDone: 'Done',
    site: {
      title: 'No sites yet',
      message: 'Three short steps and your first kitchen is ready to record.',
      action: 'Add a site',
      step: 'Name the site',
      hint: 'A school or kitchen',
    },
    kitchen: {
      title: 'Now add its checks',
      message: 'We can schedule the usual ones for you.',
    },
    manualSteps: 'Or go step by step',
    template: {
      step: 'Create a template',
      hint: 'Such as fridges at 0 to 5 °C',
    },
    schedule: {
      step: 'Schedule a check',
      hint: 'Which days, and at what times',
    },
    unscheduledMessage:
      'Checks appear here once your manager has scheduled them.',
    unassignedMessage:
      'Ask your admin to add you to a kitchen. It will appear here.',
  },
} as const;
