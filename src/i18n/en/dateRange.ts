export const dateRange = {
  title: 'Dates',
  presets: {
    today: 'Today',
    last7Days: 'Last 7 days',
    lastWeek: 'Last week',
    last28Days: 'Last 28 days',
    last90Days: 'Last 90 days',
  },
  custom: 'Choose dates…',
  fromTo: '{{from}} to {{to}}',
  firstDay: 'First day',
  lastDay: 'Last day',
  apply: 'Use these dates',
} as const;
