import type { TemplateContent } from './templateContent';

const MAX_CHILLED_C = 8;
const MAX_FROZEN_C = 0;
const MIN_HOT_C = 63;

/** Detects limits that would pass unsafe food in the template's category, such as a freezer's 18 for −18. */
export function getLimitWarning({
  type,
  category,
  minC,
  maxC,
}: Pick<TemplateContent, 'type' | 'category' | 'minC' | 'maxC'>) {
  if (type !== 'temperature') {
    return null;
  }
  switch (category) {
    case 'fridge':
      return maxC === null || maxC > MAX_CHILLED_C ? 'warm_fridge' : null;
    case 'freezer':
      return maxC === null || maxC > MAX_FROZEN_C ? 'thawed_freezer' : null;
    case 'hot_holding':
    case 'cooking':
      return minC === null || minC < MIN_HOT_C ? 'cool_food' : null;
    default:
      return null;
  }
}
