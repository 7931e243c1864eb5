import { DEFAULT_DATE, DEFAULT_DUE_AT } from '../builders';
import type { RequestTemplate } from './requestTemplates';
import {
  CORRECTIVE_ACTION,
  GENERATED_COOLING_INSTANCE,
  UPLOAD_REQUESTS,
} from './uploadRequests';

export const DATE_RANGE = { from: DEFAULT_DATE, to: DEFAULT_DATE };
export const NAME_CURSOR_KEY = ['A', '{newId}'];

function buildStartInput(instanceFields = {}) {
  const instance = { ...GENERATED_COOLING_INSTANCE, ...instanceFields };
  return { id: instance.id, body: { startedAt: DEFAULT_DUE_AT, instance } };
}

export const STAFF_REQUESTS: RequestTemplate[] = [
  ...UPLOAD_REQUESTS,
  { route: 'GET /alerts' },
  {
    route: 'GET /alerts',
    input: {
      query: {
        siteId: '{siteId}',
        deadlineLimit: 3,
        cursorKey: {
          siteRank: 1,
          siteName: 'A',
          siteId: '{newId}',
          kindRank: 1,
          createdAt: DEFAULT_DUE_AT,
          dueAt: DEFAULT_DUE_AT,
          id: '{newId}',
        },
      },
    },
  },
  {
    route: 'GET /alerts',
    input: {
      query: {
        status: 'closed',
        cursorKey: { closedAt: DEFAULT_DUE_AT, id: '{newId}' },
      },
    },
  },
  { route: 'GET /alerts/counts' },
  { route: 'GET /history' },
  {
    route: 'GET /history',
    input: {
      query: {
        ...DATE_RANGE,
        siteId: '{siteId}',
        templateId: '{templateId}',
        status: 'failed',
        cursorKey: [DEFAULT_DATE, DEFAULT_DUE_AT, '{newId}'],
      },
    },
    foreignStatuses: { templateId: 200 },
  },
  { route: 'GET /overview', input: { query: { ...DATE_RANGE, dayCount: 7 } } },
  {
    route: 'POST /push/registrations',
    input: { body: { deviceToken: 'tablet' } },
    status: 201,
  },
  { route: 'GET /records/:id', input: { id: '{recordId}' } },
  {
    route: 'GET /records/:id/photo',
    input: { id: '{recordId}', query: { encoding: 'base64' } },
  },
  {
    route: 'POST /records/:id/corrective-actions',
    input: { id: '{recordId}', body: CORRECTIVE_ACTION },
    status: 201,
    isSingleUse: true,
  },
  {
    route: 'POST /instances/:id/start',
    input: { id: '{coolingInstanceId}', body: { startedAt: DEFAULT_DUE_AT } },
  },
  {
    route: 'POST /instances/:id/start',
    input: buildStartInput(),
    foreignStatuses: { coolingTemplateId: 422, coolingScheduleId: 422 },
  },
  {
    route: 'POST /instances/:id/start',
    input: buildStartInput({
      scheduleId: null,
      recheckOfRecordId: '{recordId}',
    }),
    status: 422,
    foreignStatuses: { siteId: 422, coolingTemplateId: 422, recordId: 422 },
  },
  {
    route: 'GET /sites',
    input: { query: { search: 'Oak', cursorKey: NAME_CURSOR_KEY } },
  },
  { route: 'GET /sites/:id', input: { id: '{siteId}' } },
  { route: 'GET /sync' },
  {
    route: 'GET /sync',
    input: {
      query: {
        since: 'cursor',
        siteIds: '{siteId}',
        deviceId: '{newId}',
        activeSiteId: '{targetSiteId}',
      },
    },
    foreignStatuses: { siteId: 200, targetSiteId: 200 },
  },
].map(template => ({ ...template, role: 'staff' }));
