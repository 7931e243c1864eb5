import { z } from 'zod';
import type { FieldErrorCode } from '../validation/fieldErrors';
import { nameSchema } from '../validation/fields';

export const ITEM_ANSWERS = ['pass', 'fail', 'na'] as const;
export type ItemAnswer = (typeof ITEM_ANSWERS)[number];

export const itemResultSchema = z.object({
  item: nameSchema,
  result: z.enum(ITEM_ANSWERS),
});
export type ItemResult = z.output<typeof itemResultSchema>;

/** Requires exactly one result for each of `items`, at least one of them not N/A. */
export function findItemResultsError(
  itemResults: ItemResult[],
  items: string[],
): FieldErrorCode | null {
  const answeredItems = new Set(itemResults.map(({ item }) => item));
  if (
    itemResults.length === 0 ||
    items.some(item => !answeredItems.has(item))
  ) {
    return 'unanswered';
  }
  if (itemResults.length !== items.length) {
    return 'invalid';
  }
  return itemResults.every(({ result }) => result === 'na')
    ? 'all_not_applicable'
    : null;
}

export function evaluatePassFail(itemResults: ItemResult[]): 'pass' | 'fail' {
  return itemResults.some(({ result }) => result === 'fail') ? 'fail' : 'pass';
}
