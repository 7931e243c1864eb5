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
      hint: 'A school or kitchen',
    },
    template: {
      title: 'Now create a check',
      message: 'A template says what to check and what counts as a pass.',
      action: 'Create a template',
      hint: 'Such as fridges at 0 to 5 °C',
    },
    schedule: {
      title: 'Nothing scheduled yet',
      message: 'Say when each check is due and it will appear here.',
      action: 'Schedule a check',
      hint: 'Which days, and at what times',
    },
    unassignedMessage:
      'Ask your admin to add you to a kitchen. It will appear here.',
  },
} as const;
