/** Ignores letter case, accents, apostrophes and full stops. */
function normaliseText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .toLowerCase();
}

/** True when every word of `searchText` occurs somewhere in `fields`. */
export function matchesSearch(
  searchText: string,
  ...fields: (string | null | undefined)[]
): boolean {
  const searchableText = normaliseText(fields.join(' '));
  return normaliseText(searchText)
    .split(/\s+/)
    .every(word => searchableText.includes(word));
}
