import type { Starter } from './starter';

const DELIVERY_ACTIONS = [
  'Refused the whole delivery',
  'Refused the affected items',
  'Reported it to the supplier',
];
const REHEATING_ACTIONS = [
  'Kept heating and probed again',
  'Threw the food away',
];
const PROBE_ACTIONS = [
  'Changed the battery and tested again',
  'Switched to a spare probe',
  'Sent the probe for calibration',
];

export const TEMPERATURE_STARTERS = {
  fridge: {
    content: {
      name: 'Fridge temperature',
      type: 'temperature',
      category: 'fridge',
      minC: 0,
      maxC: 5,
      correctiveOptions: [
        'Shut the door and set the fridge colder',
        'Moved food to another fridge',
        'Threw the food away',
        'Called the engineer',
      ],
    },
    timing: 'openingAndClosing',
    limitSource: 'fridgeGuidance',
  },
  saladBar: {
    content: {
      name: 'Salad bar',
      type: 'temperature',
      category: 'fridge',
      maxC: 8,
      correctiveOptions: [
        'Put the food back in the fridge',
        'Added ice or set the counter colder',
        'Threw the food away',
      ],
    },
    timing: 'perService',
    limitSource: 'lawOutsideScotland',
  },
  freezer: {
    content: {
      name: 'Freezer temperature',
      type: 'temperature',
      category: 'freezer',
      maxC: -18,
      correctiveOptions: [
        'Shut the door and set the freezer colder',
        'Moved food to another freezer',
        'Threw thawed food away',
        'Called the engineer',
      ],
    },
    timing: 'opening',
    limitSource: 'guidance',
  },
  chilledDelivery: {
    content: {
      name: 'Chilled delivery',
      type: 'temperature',
      category: 'delivery',
      maxC: 8,
      correctiveOptions: DELIVERY_ACTIONS,
    },
    timing: null,
    limitSource: 'lawOutsideScotland',
  },
  frozenDelivery: {
    content: {
      name: 'Frozen delivery',
      type: 'temperature',
      category: 'delivery',
      maxC: -15,
      correctiveOptions: DELIVERY_ACTIONS,
    },
    timing: null,
    limitSource: 'transportTolerance',
  },
  cooking: {
    content: {
      name: 'Cooking temperature',
      type: 'temperature',
      category: 'cooking',
      minC: 75,
      correctiveOptions: [
        'Kept cooking and probed again',
        'Split into smaller batches and kept cooking',
        'Threw the food away',
      ],
    },
    timing: 'perService',
    limitSource: 'guidance',
  },
  reheating: {
    content: {
      name: 'Reheating',
      type: 'temperature',
      category: 'cooking',
      minC: 75,
      correctiveOptions: REHEATING_ACTIONS,
    },
    timing: null,
    limitSource: 'guidance',
  },
  reheatingScotland: {
    content: {
      name: 'Reheating (Scotland)',
      type: 'temperature',
      category: 'cooking',
      minC: 82,
      correctiveOptions: REHEATING_ACTIONS,
    },
    timing: null,
    limitSource: 'lawInScotland',
  },
  hotHolding: {
    content: {
      name: 'Hot holding',
      type: 'temperature',
      category: 'hot_holding',
      minC: 63,
      correctiveOptions: [
        'Reheated the food, once only',
        'Set the counter hotter',
        'Threw the food away',
      ],
    },
    timing: 'perService',
    limitSource: 'law',
  },
  probeIced: {
    content: {
      name: 'Probe in iced water',
      type: 'temperature',
      category: 'appliance',
      minC: -1,
      maxC: 1,
      correctiveOptions: PROBE_ACTIONS,
    },
    timing: 'fourWeekly',
    limitSource: 'guidance',
  },
  probeBoiling: {
    content: {
      name: 'Probe in boiling water',
      type: 'temperature',
      category: 'appliance',
      minC: 99,
      maxC: 101,
      correctiveOptions: PROBE_ACTIONS,
    },
    timing: 'fourWeekly',
    limitSource: 'guidance',
  },
} satisfies Record<string, Starter>;
