export const tabs = {
  Today: 'Today',
  History: 'History',
  More: 'More',
} as const;
