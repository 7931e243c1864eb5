import { createSelector } from '@reduxjs/toolkit';
import { DEFAULT_TIMEZONE, MAX_CACHED_SITES, type Site } from '@trivet/domain';
import { compareNames } from '../i18n/formatters';
import type { RootState } from '../store/types';

/** The sites that the user can access, by name. */
export const selectSites = createSelector(
  [(state: RootState) => state.cache.sites],
  sites =>
    Object.values(sites).sort((first, second) =>
      compareNames(first.name, second.name),
    ),
);

export const selectActiveSites = createSelector([selectSites], sites =>
  sites.filter(site => site.active),
);

/** The site on Today: the one last opened, or the user's only one. */
export function selectCurrentSite(state: RootState): Site | undefined {
  const sites = selectActiveSites(state);
  return sites.length === 1
    ? sites[0]
    : sites.find(site => site.id === state.preferences.recentSiteIds[0]);
}

export function selectCurrentTimezone(state: RootState): string {
  return selectCurrentSite(state)?.timezone ?? DEFAULT_TIMEZONE;
}

/** The sites to cache: all of them, or the most recently opened when there are too many. */
export const selectSyncSiteIds = createSelector(
  [selectActiveSites, (state: RootState) => state.preferences.recentSiteIds],
  (sites, recentSiteIds) => {
    const siteIds = sites.map(site => site.id).sort();
    return siteIds.length <= MAX_CACHED_SITES
      ? siteIds
      : siteIds.filter(id => recentSiteIds.includes(id));
  },
);
