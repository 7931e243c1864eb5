import {
  addFieldErrors,
  evaluateTemperature,
  getRecorderName,
  nameSchema,
  noteSchema,
  optionalNameSchema,
  optionalNoteSchema,
  type TemperatureLimits,
  temperatureTextSchema,
} from '@trivet/domain';
import { z } from 'zod';
import type { QueueEntry } from '../queue/queueEntry';

const fieldsSchema = z.object({
  valueC: temperatureTextSchema.optional(),
  skipReason: nameSchema.optional(),
  probe: optionalNameSchema,
  dishOrSupplier: optionalNameSchema,
  note: optionalNoteSchema,
  action: noteSchema.optional(),
  responsible: nameSchema,
  recheckValueC: temperatureTextSchema.optional(),
  /** Replaces a photo that is missing or was refused. */
  photoName: z.string().nullable(),
});

export type CorrectionValues = z.input<typeof fieldsSchema>;
export type Correction = z.output<typeof fieldsSchema>;

export function isFailingValue(
  valueC: number | null | undefined,
  limits: TemperatureLimits | null,
): boolean {
  return (
    typeof valueC === 'number' &&
    limits !== null &&
    evaluateTemperature(valueC, limits) === 'fail'
  );
}

export function buildCorrectionSchema(limits: TemperatureLimits | null) {
  return fieldsSchema.superRefine(({ valueC, action }, context) => {
    if (action === undefined && isFailingValue(valueC, limits)) {
      addFieldErrors(context, { action: 'corrective_action_required' });
    }
  });
}

export function getCorrectionDefaults({
  upload,
  context,
  fieldErrors,
}: QueueEntry): CorrectionValues {
  const { correctiveAction } = upload;
  return {
    valueC: upload.valueC?.toString(),
    skipReason: upload.skipReason ?? undefined,
    probe: upload.probe,
    dishOrSupplier: upload.dishOrSupplier,
    note: upload.note,
    action: fieldErrors.correctiveAction ? '' : correctiveAction?.action,
    responsible: correctiveAction?.responsible ?? getRecorderName(context),
    recheckValueC: correctiveAction?.recheckValueC?.toString(),
    photoName: null,
  };
}
