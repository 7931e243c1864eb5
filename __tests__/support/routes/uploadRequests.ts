import {
  buildCoolingReadings,
  buildCorrectiveActionInput,
  DEFAULT_DATE,
  DEFAULT_DUE_AT,
} from '../builders';
import { PHOTO_BASE64 } from './createSiteEntities';
import { listPlaceholders, type RequestTemplate } from './requestTemplates';

export const STORED_INSTANCE = {
  id: '{instanceId}',
  siteId: '{siteId}',
  templateId: '{templateId}',
  templateVersion: 1,
  scheduleId: '{scheduleId}',
  localDate: DEFAULT_DATE,
  localTime: '10:00',
  dueAt: DEFAULT_DUE_AT,
};

/** An instance that only the device has generated. */
export const GENERATED_COOLING_INSTANCE = {
  ...STORED_INSTANCE,
  id: '00000000-0000-5000-8000-000000000000',
  templateId: '{coolingTemplateId}',
  scheduleId: '{coolingScheduleId}',
  localDate: '2027-01-15',
};

export const UNSCHEDULED_INSTANCE = {
  id: '{newId}',
  siteId: '{siteId}',
  templateId: '{templateId}',
  templateVersion: 1,
  scheduleId: null,
  dueAt: DEFAULT_DUE_AT,
  location: 'Back door',
};

export const CUSTOM_INSTANCE = {
  ...UNSCHEDULED_INSTANCE,
  templateId: null,
  templateVersion: null,
  name: 'Delivery',
  adhocReason: 'Delivery refused',
};

export const CORRECTIVE_ACTION = buildCorrectiveActionInput({
  recheckValueC: 6,
  recheckDueAt: DEFAULT_DUE_AT,
});

/** Adds the required fields to `record`. */
export function buildUploadRequest(
  record: object,
  ignoredPlaceholder?: string,
): RequestTemplate {
  const template: RequestTemplate = {
    route: 'POST /records',
    role: 'staff',
    input: {
      body: {
        deviceId: 'tablet',
        sentAt: DEFAULT_DUE_AT,
        records: [
          {
            id: '{newId}',
            userId: '{userId}',
            deviceTime: DEFAULT_DUE_AT,
            ...record,
          },
        ],
      },
    },
  };
  const foreignStatuses = listPlaceholders(template).map(name => [
    name,
    name === ignoredPlaceholder ? 200 : 422,
  ]);
  return { ...template, foreignStatuses: Object.fromEntries(foreignStatuses) };
}

export const UPLOAD_REQUESTS = [
  buildUploadRequest(
    {
      instance: STORED_INSTANCE,
      teamMemberId: '{teamMemberId}',
      lastServerTime: DEFAULT_DUE_AT,
      valueC: 7.2,
      probe: 'Probe 1',
      dishOrSupplier: 'Milk',
      note: 'Door left open',
      correctiveAction: CORRECTIVE_ACTION,
      photoBase64: PHOTO_BASE64,
    },
    // A stored instance keeps its own schedule.
    'scheduleId',
  ),
  buildUploadRequest({
    instance: GENERATED_COOLING_INSTANCE,
    coolingReadings: buildCoolingReadings({ 0: 75, 70: 4 }),
  }),
  buildUploadRequest({
    instance: CUSTOM_INSTANCE,
    itemResults: [{ item: 'Packaging intact', result: 'pass' }],
  }),
  buildUploadRequest({
    instance: { ...UNSCHEDULED_INSTANCE, recheckOfRecordId: '{recordId}' },
    skipReason: 'Food thrown away',
  }),
];
