import type { Starter } from './starter';

const COOLING_ACTIONS = [
  'Threw the food away',
  'Split into shallow trays',
  'Moved to the blast chiller or an ice bath',
];

export const COOLING_STARTERS = {
  twoStageCooling: {
    content: {
      name: 'Cooling, two stages',
      type: 'cooling',
      category: 'cooking',
      correctiveOptions: COOLING_ACTIONS,
    },
    timing: null,
    limitSource: 'appDefault',
  },
  rapidCooling: {
    content: {
      name: 'Cooling in 90 minutes',
      type: 'cooling',
      category: 'cooking',
      coolingStageC: 8,
      coolingStageMins: 90,
      coolingTargetC: 8,
      coolingMaxMins: 90,
      correctiveOptions: COOLING_ACTIONS,
    },
    timing: null,
    limitSource: 'tradePractice',
  },
} satisfies Record<string, Starter>;
