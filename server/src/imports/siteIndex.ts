import type { Site } from '@trivet/domain';
import { createTextIndex } from './text';

export type SiteIndex = ReturnType<typeof createSiteIndex>;

export function createSiteIndex(sites: Site[]) {
  return {
    findByName: createTextIndex(sites, site => site.name),
    findByReference: createTextIndex(sites, site => site.externalId),
  };
}
