import { buildSchedule } from '../builders';
import { CLOSURE_PERIOD } from './createSiteEntities';
import type { RequestTemplate } from './requestTemplates';
import { DATE_RANGE, NAME_CURSOR_KEY } from './staffRequests';

export const MEAL_SERVICES = [{ name: 'Lunch', time: '12:00' }];
export const CALENDAR_FILE = [
  'BEGIN:VCALENDAR',
  'BEGIN:VEVENT',
  'SUMMARY:Half term',
  'DTSTART;VALUE=DATE:20270215',
  'DTEND;VALUE=DATE:20270220',
  'END:VEVENT',
  'END:VCALENDAR',
];

const siteId = '{siteId}';
const siteIds = [siteId];
const schedule = buildSchedule({
  siteId,
  templateId: '{templateId}',
  frequency: 'weekly',
  weekdays: [1],
});
const period = {
  name: '{newId}',
  startDate: '2027-01-11',
  endDate: '2027-01-12',
};
const closure = { ...period, siteId };
const group = { ...CLOSURE_PERIOD, siteIds };
const teamMember = { siteId, displayName: '{newId}', active: true };
const subscription = {
  email: '{newId}@caterer.example',
  siteIds,
  frequency: 'weekly',
  active: true,
};
/** A patch cannot move an entity. */
const foreignStatuses = { siteId: 422, templateId: 422 };

export const MANAGER_REQUESTS: RequestTemplate[] = [
  { route: 'POST /alerts/ack', input: { body: { siteId } } },
  { route: 'POST /alerts/:id/ack', input: { id: '{alertId}' } },
  {
    route: 'POST /imports/site-closures',
    input: { query: { timezone: 'Europe/London' }, file: CALENDAR_FILE },
  },
  {
    route: 'PATCH /records/:id',
    input: {
      id: '{recordId}',
      body: { note: 'Seal split', probe: 'Probe 2', dishOrSupplier: 'Milk' },
    },
  },
  {
    route: 'GET /reports',
    input: { query: { ...DATE_RANGE, siteId, format: 'csv' } },
  },
  { route: 'GET /report-subscriptions' },
  {
    route: 'GET /report-subscriptions',
    input: { query: { siteId, cursorKey: ['0@a.example', '{newId}'] } },
  },
  {
    route: 'POST /report-subscriptions',
    input: { body: subscription },
    status: 201,
  },
  {
    route: 'PATCH /report-subscriptions/:id',
    input: { id: '{subscriptionId}', body: subscription },
  },
  {
    route: 'DELETE /report-subscriptions/:id',
    input: { id: '{subscriptionId}' },
    status: 204,
  },
  {
    route: 'POST /report-subscriptions/:id/send',
    input: { id: '{subscriptionId}' },
    status: 204,
  },
  { route: 'GET /schedules' },
  {
    route: 'GET /schedules',
    input: { query: { siteId, cursorKey: '{newId}' } },
  },
  { route: 'POST /schedules', input: { body: schedule }, status: 201 },
  {
    route: 'PATCH /schedules/:id',
    input: { id: '{scheduleId}', body: schedule },
    foreignStatuses,
  },
  {
    route: 'POST /schedules/copy',
    input: {
      body: { sourceSiteId: siteId, targetSiteIds: ['{targetSiteId}'] },
    },
  },
  { route: 'GET /site-closures' },
  {
    route: 'GET /site-closures',
    input: { query: { siteId, cursorKey: [period.startDate, '{newId}'] } },
  },
  { route: 'POST /site-closures', input: { body: closure }, status: 201 },
  {
    route: 'PATCH /site-closures/:id',
    input: { id: '{closureId}', body: closure },
    foreignStatuses,
  },
  {
    route: 'DELETE /site-closures/:id',
    input: { id: '{closureId}' },
    status: 204,
  },
  {
    route: 'POST /site-closures/bulk',
    input: { body: { siteIds, siteClosures: [period] } },
  },
  { route: 'GET /site-closures/groups' },
  {
    route: 'POST /site-closures/groups/update',
    input: { body: { group, period } },
    status: 204,
    isSingleUse: true,
  },
  {
    route: 'POST /site-closures/groups/delete',
    input: { body: group },
    status: 204,
    isSingleUse: true,
  },
  {
    route: 'PATCH /sites/:id',
    input: { id: siteId, body: { mealServices: MEAL_SERVICES } },
  },
  { route: 'GET /team-members' },
  {
    route: 'GET /team-members',
    input: { query: { siteId, cursorKey: NAME_CURSOR_KEY } },
  },
  { route: 'POST /team-members', input: { body: teamMember }, status: 201 },
  {
    route: 'PATCH /team-members/:id',
    input: { id: '{teamMemberId}', body: teamMember },
    foreignStatuses,
  },
  { route: 'GET /templates', input: { query: { cursorKey: NAME_CURSOR_KEY } } },
  { route: 'GET /templates/:id', input: { id: '{templateId}' } },
  {
    route: 'GET /templates/:id/versions',
    input: { id: '{templateId}', query: { cursorKey: 2 } },
  },
].map(template => ({ ...template, role: 'manager' }));
