import { createSelector } from '@reduxjs/toolkit';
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
