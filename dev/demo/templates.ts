import type { templateContentSchema } from '@trivet/domain';
import type { z } from 'zod';

export const DEMO_TEMPLATES = {
  fridge: {
    name: 'Fridge temperature',
    type: 'temperature',
    category: 'fridge',
    minC: 0,
    maxC: 5,
    correctiveOptions: [
      'Closed the door and turned the fridge down',
      'Moved food to another fridge',
      'Threw the food away',
      'Called the engineer',
    ],
  },
  freezer: {
    name: 'Freezer temperature',
    type: 'temperature',
    category: 'freezer',
    maxC: -18,
    correctiveOptions: [
      'Cleared ice from the door seal',
      'Moved food to another freezer',
      'Threw thawed food away',
      'Called the engineer',
    ],
  },
  cooking: {
    name: 'Cooking temperature',
    type: 'temperature',
    category: 'cooking',
    minC: 75,
    correctiveOptions: ['Cooked for longer', 'Threw the food away'],
  },
  hotHolding: {
    name: 'Hot holding',
    type: 'temperature',
    category: 'hot_holding',
    minC: 63,
    correctiveOptions: [
      'Reheated until steaming hot',
      'Turned the counter up',
      'Threw the food away',
    ],
  },
  dishwasher: {
    name: 'Dishwasher rinse',
    type: 'temperature',
    category: 'appliance',
    minC: 82,
    correctiveOptions: [
      'Ran the cycle again',
      'Sanitised by hand',
      'Called the engineer',
    ],
  },
  delivery: {
    name: 'Chilled delivery',
    type: 'temperature',
    category: 'delivery',
    maxC: 8,
    correctiveOptions: ['Refused the delivery', 'Told the supplier'],
  },
  cooling: {
    name: 'Cooling cooked food',
    type: 'cooling',
    category: 'cooking',
    correctiveOptions: ['Threw the food away', 'Split into shallow trays'],
  },
  opening: {
    name: 'Opening checks',
    type: 'passfail',
    category: 'other',
    items: [
      'Hand basins have hot water, soap and towels',
      'Everyone is fit for work and in clean uniform',
      'No signs of pests',
      'Food is covered, labelled and in date',
      'Today’s allergen sheet is on display',
    ],
    correctiveOptions: ['Put right straight away', 'Told the site manager'],
  },
  closing: {
    name: 'Closing clean',
    type: 'passfail',
    category: 'cleaning',
    items: [
      'Floors swept and mopped',
      'Worktops and boards sanitised',
      'Bins emptied',
      'Leftovers labelled or thrown away',
      'Ovens and hobs switched off',
    ],
    correctiveOptions: ['Cleaned again', 'Told the site manager'],
  },
  deepClean: {
    name: 'Weekly deep clean',
    type: 'passfail',
    category: 'cleaning',
    items: [
      'Extractor filters degreased',
      'Fridge shelves and seals washed',
      'Ovens cleaned inside',
      'Dry store swept and stock rotated',
    ],
    correctiveOptions: ['Cleaned again', 'Booked the cleaning contractor'],
  },
} satisfies Record<string, z.input<typeof templateContentSchema>>;

export type TemplateKey = keyof typeof DEMO_TEMPLATES;

/** Version 2 tightens this limit to the one above. */
export const FRIDGE_VERSION_1 = { ...DEMO_TEMPLATES.fridge, maxC: 8 };
