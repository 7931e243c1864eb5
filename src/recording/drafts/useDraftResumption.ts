import type { Site } from '@trivet/domain';
import { useEffect, useEffectEvent } from 'react';
import { useMainNavigation } from '../../navigation/useMainNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsSiteCached } from '../../sync/cache/cacheSelectors';
import { findDraftToResume } from './formDraftThunks';

/** Reopens the form that a killed process or an ended session left unsaved at `site`. */
export function useDraftResumption(site: Site): void {
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const isSiteCached = useAppSelector(state =>
    selectIsSiteCached(state, site.id),
  );

  const resumeDraft = useEffectEvent(() => {
    const draft = dispatch(findDraftToResume(site));
    if (draft && navigation.isFocused()) {
      const { instance, items: customItems } = draft;
      navigation.navigate('RecordCheck', { instance, site, customItems });
    }
  });

  useEffect(() => {
    if (isSiteCached) {
      resumeDraft();
    }
  }, [isSiteCached]);
}
