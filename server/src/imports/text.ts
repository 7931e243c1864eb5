import { groupBy } from '@trivet/domain';

/** Removes the differences that a reader cannot see: composed accents, and kinds and runs of white space. */
export function cleanText(text: string): string {
  return text.normalize().replace(/\s+/g, ' ').trim();
}

/** Names and references match regardless of letter case and apostrophe style. */
export function getMatchKey(text: string): string {
  return cleanText(text).toLowerCase().replace(/[‘’]/g, "'");
}

/** Returns a function that finds the `items` whose text matches. Blank text matches nothing. */
export function createTextIndex<Item>(
  items: Item[],
  getText: (item: Item) => string | null,
): (text: string) => Item[] {
  const itemsByKey = groupBy(items, item => getMatchKey(getText(item) ?? ''));
  itemsByKey.delete('');
  return text => itemsByKey.get(getMatchKey(text)) ?? [];
}
