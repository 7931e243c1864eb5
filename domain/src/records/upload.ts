import { z } from 'zod';
import { fieldErrorsSchema } from '../http';
import {
  MAX_COOLING_READINGS,
  MAX_TEMPLATE_ITEMS,
  MAX_UPLOAD_RECORDS,
} from '../limits';
import { coolingReadingSchema } from '../outcomes/cooling';
import { itemResultSchema } from '../outcomes/passFail';
import { temperatureSchema } from '../outcomes/temperature';
import { addFieldErrors, reportCode } from '../validation/fieldErrors';
import {
  allowOmitted,
  buildListSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  optionalNameSchema,
  optionalNoteSchema,
  timeSchema,
} from '../validation/fields';

const instanceFieldsSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  templateId: allowOmitted(idSchema),
  templateVersion: allowOmitted(z.int32().positive()),
  scheduleId: allowOmitted(idSchema),
  recheckOfRecordId: allowOmitted(idSchema),
  adhocReason: optionalNameSchema,
  name: optionalNameSchema,
  unitLabel: optionalNameSchema,
  location: optionalNameSchema,
  localDate: allowOmitted(dateSchema),
  localTime: allowOmitted(timeSchema),
  dueAt: instantSchema,
});
export type InstanceUpload = z.output<typeof instanceFieldsSchema>;

function listRequiredFields(
  instance: InstanceUpload,
): (keyof InstanceUpload)[] {
  if (instance.scheduleId !== null) {
    return ['templateId', 'templateVersion', 'localDate', 'localTime'];
  }
  if (instance.recheckOfRecordId !== null) {
    return ['templateId', 'templateVersion'];
  }
  return [
    'adhocReason',
    instance.templateId === null ? 'name' : 'templateVersion',
  ];
}

const instanceUploadSchema = instanceFieldsSchema.superRefine(
  (instance, context) => {
    for (const field of listRequiredFields(instance)) {
      if (instance[field] === null) {
        addFieldErrors(context, { [field]: 'required' });
      }
    }
  },
);

/** `instance` lets the server create an instance that only the device has generated. */
export const startRequestSchema = z.object({
  startedAt: instantSchema,
  instance: allowOmitted(
    // A re-check is always a temperature check.
    instanceUploadSchema.refine(instance => !instance.recheckOfRecordId, {
      ...reportCode('not_allowed'),
      path: ['recheckOfRecordId'],
    }),
  ),
});
export type StartRequest = z.output<typeof startRequestSchema>;

export const correctiveActionInputSchema = z.object({
  action: noteSchema,
  responsible: nameSchema,
  recheckValueC: allowOmitted(temperatureSchema),
  recheckDueAt: allowOmitted(instantSchema),
});
export type CorrectiveActionInput = z.output<
  typeof correctiveActionInputSchema
>;

export const recordUploadSchema = z.object({
  id: idSchema,
  instance: instanceUploadSchema,
  userId: idSchema,
  teamMemberId: allowOmitted(idSchema),
  deviceTime: instantSchema,
  lastServerTime: allowOmitted(instantSchema),
  itemResults: buildListSchema(itemResultSchema, MAX_TEMPLATE_ITEMS).default(
    [],
  ),
  valueC: allowOmitted(temperatureSchema),
  coolingReadings: buildListSchema(
    coolingReadingSchema,
    MAX_COOLING_READINGS,
  ).default([]),
  skipReason: optionalNameSchema,
  probe: optionalNameSchema,
  dishOrSupplier: optionalNameSchema,
  note: optionalNoteSchema,
  correctiveAction: allowOmitted(correctiveActionInputSchema),
  photoBase64: allowOmitted(z.string()),
});
export type RecordUpload = z.output<typeof recordUploadSchema>;
export type RecordUploadInput = z.input<typeof recordUploadSchema>;

/** Validates only the envelope, because each record is accepted or rejected by itself. */
export const uploadRequestSchema = z.object({
  deviceId: nameSchema,
  sentAt: instantSchema,
  records: z.array(z.unknown()).max(MAX_UPLOAD_RECORDS),
});
export type UploadRequest = z.output<typeof uploadRequestSchema>;

export const uploadResponseSchema = z.object({
  results: z.array(
    z.object({
      id: z.string(),
      status: z.enum(['synced', 'conflict', 'rejected']),
      outcome: z.string().optional(),
      fieldErrors: fieldErrorsSchema.optional(),
      message: z.string().optional(),
    }),
  ),
});
export type UploadResponse = z.output<typeof uploadResponseSchema>;
export type UploadResult = UploadResponse['results'][number];
