import { createSelector } from '@reduxjs/toolkit';
import type { GenerationSource } from '@trivet/domain';
import type { RootState } from '../../store/types';

function createListSelector<Row>(
  selectTable: (state: RootState) => Record<string, Row>,
) {
  return createSelector([selectTable], table => Object.values<Row>(table));
}

export const selectTemplates = createListSelector(
  state => state.cache.templates,
);
export const selectTemplateVersions = createListSelector(
  state => state.cache.templateVersions,
);
export const selectSchedules = createListSelector(
  state => state.cache.schedules,
);
export const selectSiteClosures = createListSelector(
  state => state.cache.siteClosures,
);
export const selectCachedInstances = createListSelector(
  state => state.cache.instances,
);
export const selectCachedRecords = createListSelector(
  state => state.cache.records,
);

// Input selectors for the `(state, siteId, today)` arguments of a site's selectors.
export const selectSiteId = (_state: RootState, siteId: string) => siteId;
export const selectSite = (state: RootState, siteId: string) =>
  state.cache.sites[siteId];
export const selectToday = (
  _state: RootState,
  _siteId: string,
  today: string,
) => today;

/** One source for each of the site's schedules. */
export const selectGenerationSources = createSelector(
  [
    selectSite,
    (state: RootState) => state.cache.templates,
    selectSchedules,
    selectSiteClosures,
  ],
  (site, templates, schedules, closures): GenerationSource[] =>
    schedules.flatMap(schedule => {
      const template = templates[schedule.templateId];
      return template && schedule.siteId === site?.id
        ? { schedule, site, template, closures }
        : [];
    }),
);

export function selectIsSiteCached(
  { cache }: RootState,
  siteId: string,
): boolean {
  return (
    cache.metadata !== null &&
    cache.metadata.siteIds.includes(siteId) &&
    !cache.unloadedSiteIds.includes(siteId)
  );
}
