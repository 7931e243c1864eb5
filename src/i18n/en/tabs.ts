export const tabs = {
  Today: 'Today',
  More: 'More',
} as const;
