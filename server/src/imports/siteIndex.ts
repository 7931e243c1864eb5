import type { Site } from '@trivet/domain';
import { cleanText, createTextIndex } from './text';

export type SiteIndex = ReturnType<typeof createSiteIndex>;

/** Undoes a spreadsheet's number formatting: "100,492" and "100492.0" are both 100492. */
export function cleanReference(text: string): string {
  const reference = cleanText(text);
  const wholeNumber = /^(\d+|\d{1,3}(?:[,. ]\d{3})+)(?:[.,]00?)?$/.exec(
    reference,
  )?.[1];
  return wholeNumber?.replace(/\D/g, '') ?? reference;
}

export function createSiteIndex(sites: Site[]) {
  const findByCleanReference = createTextIndex(sites, site =>
    cleanReference(site.externalId ?? ''),
  );
  return {
    findByName: createTextIndex(sites, site => site.name),
    findByReference: (text: string) =>
      findByCleanReference(cleanReference(text)),
  };
}
