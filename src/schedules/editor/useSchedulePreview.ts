import {
  generateInstances,
  getEffectiveFrom,
  getLocalDate,
  listNextOccurrences,
  type Schedule,
  scheduleInputSchema,
  type Site,
} from '@trivet/domain';
import { useWatch } from 'react-hook-form';
import { NIL } from 'uuid';
import { useAppSelector } from '../../store/hooks';
import {
  selectIsSiteCached,
  selectSiteClosures,
} from '../../sync/cache/cacheSelectors';
import { selectSiteInstances } from '../../sync/localDataSelectors';
import { useNow } from '../../sync/useNow';
import type { ScheduleFormControl } from './useScheduleForm';

const OCCURRENCE_COUNT = 4;
/** Due times do not depend on which published template is chosen. */
const PUBLISHED_TEMPLATE = { status: 'published', version: 1 } as const;

/** Predicts the due times that saving the form gives. `schedule` is undefined for a new one. */
export function useSchedulePreview(
  control: ScheduleFormControl,
  site: Site,
  schedule: Schedule | undefined,
) {
  const values = useWatch({ control });
  const now = useNow();
  const today = getLocalDate(now, site.timezone);
  const closures = useAppSelector(selectSiteClosures);
  const cachedInstances = useAppSelector(state =>
    selectIsSiteCached(state, site.id)
      ? selectSiteInstances(state, site.id, today)
      : undefined,
  );

  const { data: input } = scheduleInputSchema.safeParse({
    ...values,
    templateId: NIL,
  });
  if (!input?.active) {
    return {
      today,
      isPaused: !values.active,
      isDeferred: false,
      occurrences: [],
    };
  }

  const edited = {
    ...input,
    id: schedule?.id ?? NIL,
    startDate: input.startDate ?? today,
    effectiveFrom: now,
  };
  if (schedule) {
    const previousSource = {
      schedule,
      site,
      closures,
      template: PUBLISHED_TEMPLATE,
    };
    edited.effectiveFrom = getEffectiveFrom({
      previousSource,
      source: { ...previousSource, schedule: edited },
      instances:
        cachedInstances?.filter(
          ({ scheduleId }) => scheduleId === schedule.id,
        ) ?? generateInstances(previousSource, { from: today, to: today }),
      now,
    });
  }
  return {
    today,
    isPaused: false,
    isDeferred: getLocalDate(edited.effectiveFrom, site.timezone) > today,
    occurrences: listNextOccurrences(
      edited,
      { site, closures, now },
      OCCURRENCE_COUNT,
    ),
  };
}
