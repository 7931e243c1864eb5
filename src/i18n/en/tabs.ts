export const tabs = {
  Today: 'Today',
  History: 'History',
  Alerts: 'Alerts',
  Overview: 'Overview',
  More: 'More',
} as const;
