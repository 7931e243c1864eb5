import {
  type CheckInstance,
  type CoolingProgress,
  type CoolingReading,
  getCoolingLimits,
  getCoolingProgress,
  type Instant,
  type TemplateVersion,
  toEpochMs,
} from '@trivet/domain';
import type { RecordDetails } from '../recording/details/recordDetails';
import type { RecordOrigin } from '../recording/recordOrigin';
import type { NewRecord } from '../recording/saveRecord';

/** How long before each stage's deadline its reading is due. */
export const COOLING_LEAD_MINS = 10;

/** A batch that is cooling. It is self-contained, because it outlives the cache and the session. */
export type CoolingDraft = {
  /** Fixed at the start, so that closing the batch twice gives one record. */
  recordId: string;
  instance: CheckInstance;
  template: TemplateVersion;
  timezone: string;
  origin: RecordOrigin;
  dish: string;
  details: RecordDetails;
  /** Append-only. The first is the start. */
  readings: [CoolingReading, ...CoolingReading[]];
  /** The correction for clock changes that the times of `readings` include. */
  shiftMs: number;
};

/** Returns `draft` with the times of its readings corrected by `shiftMs` in total. */
export function shiftDraft(
  draft: CoolingDraft,
  shiftMs = draft.shiftMs,
): CoolingDraft {
  const shiftTime = (time: string) =>
    new Date(toEpochMs(time) + shiftMs - draft.shiftMs).toISOString();
  const shiftReading = ({ at, valueC, enteredAt }: CoolingReading) => ({
    at: shiftTime(at),
    valueC,
    enteredAt: enteredAt && shiftTime(enteredAt),
  });
  const [start, ...laterReadings] = draft.readings;
  return {
    ...draft,
    shiftMs,
    readings: [shiftReading(start), ...laterReadings.map(shiftReading)],
  };
}

export function getDraftProgress(
  { readings, template }: CoolingDraft,
  now: Instant,
): CoolingProgress {
  return getCoolingProgress(readings, getCoolingLimits(template), now);
}

export function toNewRecord(draft: CoolingDraft): Omit<NewRecord, 'id'> {
  const { instance, template, timezone, origin } = draft;
  return {
    ...draft.details,
    instance,
    template,
    timezone,
    origin,
    dishOrSupplier: draft.dish,
    coolingReadings: draft.readings,
  };
}
