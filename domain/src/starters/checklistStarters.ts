import type { Starter } from './starter';

export const CHECKLIST_STARTERS = {
  opening: {
    content: {
      name: 'Opening checks',
      type: 'passfail',
      category: 'other',
      items: [
        'Fridges, freezers and cooking equipment are working',
        'Everyone is well and wearing clean work clothes',
        'Worktops and boards are clean',
        'Hand basins have hot water, soap and towels',
        'There are no signs of pests',
        'The probe thermometer is clean and working',
      ],
      correctiveOptions: [
        'Put it right before starting work',
        'Sent the person home',
        'Told the manager',
      ],
    },
    timing: 'opening',
  },
  closing: {
    content: {
      name: 'Closing checks',
      type: 'passfail',
      category: 'cleaning',
      items: [
        'Food is covered, dated and put away',
        'Food past its use-by date has been thrown away',
        'Used cloths have been swapped for clean ones',
        'Bins are empty and have new liners',
        'Worktops and floors are clean',
      ],
      correctiveOptions: [
        'Put it right before leaving',
        'Threw the food away',
        'Told the manager',
      ],
    },
    timing: 'closing',
  },
  delivery: {
    content: {
      name: 'Delivery check',
      type: 'passfail',
      category: 'delivery',
      items: [
        'Packaging is clean and undamaged',
        'Use-by dates leave enough time',
        'Frozen goods are solid',
        'Allergen labels are checked, substitutions too',
        'Chilled and frozen goods went straight into storage',
      ],
      correctiveOptions: [
        'Refused the affected items',
        'Updated the allergen chart',
        'Reported it to the supplier',
      ],
    },
    timing: null,
  },
  allergens: {
    content: {
      name: 'Allergens before service',
      type: 'passfail',
      category: 'other',
      items: [
        'The allergen chart matches today’s menu',
        'Substitute ingredients have been checked',
        'The special diet list is up to date',
        'Special meals are kept apart and labelled',
        'Pre-packed items carry a full ingredients label',
      ],
      correctiveOptions: [
        'Updated the chart and told the servers',
        'Made the special meal again',
        'Took the dish off the menu',
      ],
    },
    timing: 'perService',
  },
  deepClean: {
    content: {
      name: 'Weekly deep clean',
      type: 'passfail',
      category: 'cleaning',
      items: [
        'Ovens are clean inside and out',
        'Extraction filters are free of grease',
        'Fridge shelves and door seals are clean',
        'The dry store is clean and tidy',
        'Drains are clean and running freely',
      ],
      correctiveOptions: ['Cleaned it again', 'Booked a cleaning contractor'],
    },
    timing: 'weekly',
  },
  applianceSafety: {
    content: {
      name: 'Appliance safety',
      type: 'passfail',
      category: 'appliance',
      items: [
        'Cables and plugs are undamaged',
        'Guards are fitted and secure',
        'The gas shut-off is easy to reach',
        'The extraction is working',
        'The fire blanket is in place',
      ],
      correctiveOptions: [
        'Took it out of use and labelled it',
        'Called the engineer',
        'Told the school’s site team',
      ],
    },
    timing: 'fourWeekly',
  },
  review: {
    content: {
      name: 'Four-weekly review',
      type: 'passfail',
      category: 'other',
      items: [
        'Any problem seen three times or more has been dealt with',
        'New staff have been trained',
        'New dishes have safe methods and allergen details',
        'New suppliers and equipment are in the food safety plan',
        'Probe checks have been done',
      ],
      correctiveOptions: [
        'Updated the food safety plan',
        'Arranged training',
        'Told the manager',
      ],
    },
    timing: 'fourWeekly',
  },
  startOfTerm: {
    content: {
      name: 'Start of term',
      type: 'passfail',
      category: 'other',
      items: [
        'There are no signs of pests',
        'Fridges and freezers are down to temperature',
        'All stock is within its date',
        'Every tap has been flushed through',
        'The kitchen has had a deep clean',
        'New special diets are on the list',
      ],
      correctiveOptions: [
        'Put it right before the first service',
        'Threw the stock away',
        'Called pest control',
      ],
    },
    timing: null,
  },
} satisfies Record<string, Starter>;
