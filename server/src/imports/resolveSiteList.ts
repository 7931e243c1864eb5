import { type ImportIssue, removeDuplicates, type Site } from '@trivet/domain';
import type { SiteIndex } from './siteIndex';

const MAX_ISSUES_PER_CELL = 10;

/** An active site takes precedence over a deactivated one of the same name. */
function findSites(text: string, index: SiteIndex): Site[] {
  const sites = removeDuplicates([
    ...index.findByReference(text),
    ...index.findByName(text),
  ]);
  const activeSites = sites.filter(site => site.active);
  return activeSites.length > 0 ? activeSites : sites;
}

/** Leaves `text` whole when it names a site, since a school's name can contain the separator. */
function splitEntries(
  text: string,
  separator: RegExp,
  index: SiteIndex,
): string[] {
  const entries =
    findSites(text, index).length > 0 ? [text] : text.split(separator);
  return entries.map(entry => entry.trim()).filter(Boolean);
}

function* iterateEntries(cell: string, index: SiteIndex): Generator<string> {
  for (const entry of splitEntries(cell, /[;|\n]/, index)) {
    yield* splitEntries(entry, /,/, index);
  }
}

/** Resolves a cell of site names or references, separated by semicolons, bars, line breaks or commas. */
export function resolveSiteList(
  cell: string,
  index: SiteIndex,
): { siteIds: string[]; issues: ImportIssue[] } {
  const siteIds: string[] = [];
  const issues: ImportIssue[] = [];

  for (const value of iterateEntries(cell, index)) {
    const [site, otherSite] = findSites(value, index);
    if (site && !otherSite) {
      siteIds.push(site.id);
    } else if (!issues.some(issue => issue.value === value)) {
      issues.push({
        column: 'sites',
        code: site ? 'ambiguous_site' : 'unknown_site',
        value,
      });
    }
    if (issues.length === MAX_ISSUES_PER_CELL) {
      break;
    }
  }
  return { siteIds: removeDuplicates(siteIds), issues };
}
