import {
  addMinutes,
  evaluateTemperature,
  isAfter,
  type TemperatureLimits,
} from '@trivet/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAppSelector } from '../../store/hooks';
import { useNow } from '../../sync/useNow';
import { parseTemperature } from '../readingValues';
import type { FormDraft } from './formDraftsSlice';

const READING_EXPIRY_MINS = 15;

/** A failing temperature never expires, because clearing it would hide a fail. */
function hasExpiredReading(
  draft: FormDraft,
  limits: TemperatureLimits,
  now: string,
): boolean {
  const { valueC } = parseTemperature(draft.readingValues.valueText);
  return (
    valueC !== null &&
    evaluateTemperature(valueC, limits) === 'pass' &&
    isAfter(now, addMinutes(draft.startedAt, READING_EXPIRY_MINS))
  );
}

/**
 * Clears a passing temperature that is too old to save, since a record takes the
 * time of saving, and returns true from then on. `limits` is null for a checklist.
 */
export function useReadingExpiry(
  instanceId: string,
  limits: TemperatureLimits | null,
  clearReading: () => void,
): boolean {
  const now = useNow();
  const draft = useAppSelector(state => state.formDrafts[instanceId]);
  const isExpired = draft && limits && hasExpiredReading(draft, limits, now);
  const [hasExpired, setHasExpired] = useState(false);
  const handleExpiry = useEffectEvent(clearReading);

  useEffect(() => {
    if (isExpired) {
      handleExpiry();
      setHasExpired(true);
    }
  }, [isExpired]);

  return hasExpired;
}
