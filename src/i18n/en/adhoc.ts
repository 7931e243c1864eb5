export const adhoc = {
  addCheck: 'Add check',
  title: 'Add a check',
  search: 'Find a check',
  custom: {
    title: 'Custom pass/fail',
    subtitle: 'Write your own items',
    name: 'What are you checking?',
    namePlaceholder: 'Such as milk delivery',
    item: 'Item {{number}}',
    itemPlaceholder: 'Something to pass or fail',
    addItem: 'Add another item',
    removeItem: 'Remove item {{number}}',
  },
  typeOrChoose: 'Type, or choose below',
  adhocReason: {
    label: 'Reason',
    suggestions: [
      'Delivery',
      'Delivery refused',
      'Extra batch',
      'Equipment fault',
      'Power cut',
      'Spot check',
    ],
  },
  location: {
    label: 'Location (optional)',
    suggestions: ['Kitchen', 'Servery', 'Store room', 'Back door'],
  },
  start: 'Start check',
} as const;
