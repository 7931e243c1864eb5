export const dateRange = {
  title: 'Dates',
  presets: {
    today: 'Today',
    last7Days: 'Last 7 days',
    lastWeek: 'Last week',
    last28Days: 'Last 28 days',
    last90Days: 'Last 90 days',
    last4Weeks: 'Last 4 weeks',
    last3Months: 'Last 3 months',
    last12Months: 'Last 12 months',
  },
  custom: 'Choose dates…',
  fromTo: '{{from}} to {{to}}',
  firstDay: 'First day',
  lastDay: 'Last day',
  apply: 'Use these dates',
} as const;
