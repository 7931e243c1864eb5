import { getAlertId, getScheduledInstanceId } from '@trivet/domain';
import { type SessionClient } from '../apiClient';
import { DEFAULT_DATE } from '../builders';
import {
  createTestClosure,
  createTestSchedule,
  createTestSite,
  createTestTeamMember,
  createTestTemplate,
  inviteTestUser,
} from '../factories';
import { FAILED_READING } from '../recordingKitchen';
import { createTestSubscription } from '../reportingKitchen';
import type { ServerControls } from '../serverControls';
import { uploadTestRecord } from '../uploadTestRecord';

export const CLOSURE_PERIOD = {
  name: 'Half term',
  startDate: '2027-02-15',
  endDate: '2027-02-19',
};

export const PHOTO_BASE64 = Buffer.from('ffd8ffe0', 'hex').toString('base64');

/** The placeholders whose entities belong to the organisation rather than to one site. */
export const ORGANISATION_PLACEHOLDERS = [
  'templateId',
  'coolingTemplateId',
  'userId',
];

/** Creates a site with one entity of every kind, and returns their ids by placeholder name. */
export async function createSiteEntities(
  server: ServerControls,
  admin: SessionClient,
) {
  const site = await createTestSite(admin);
  const siteId = site.id;
  const template = await createTestTemplate(admin);
  const coolingTemplate = await createTestTemplate(admin, { type: 'cooling' });
  const schedule = await createTestSchedule(admin, {
    siteId,
    templateId: template.id,
    times: ['08:00', '10:00'],
  });
  const coolingSchedule = await createTestSchedule(admin, {
    siteId,
    templateId: coolingTemplate.id,
  });
  const closure = await createTestClosure(admin, { siteId, ...CLOSURE_PERIOD });
  const teamMember = await createTestTeamMember(admin, { siteId });
  const user = await inviteTestUser(admin, { siteIds: [siteId] });
  const subscription = await createTestSubscription(admin, {
    siteIds: [siteId],
  });
  const recordId = await uploadTestRecord(
    server,
    { admin, site, template, schedule },
    { ...FAILED_READING, photoBase64: PHOTO_BASE64 },
  );
  const getInstanceId = (scheduleId: string) =>
    getScheduledInstanceId(scheduleId, DEFAULT_DATE, '10:00');

  return {
    siteId,
    /** For a request that names two sites. */
    targetSiteId: siteId,
    templateId: template.id,
    coolingTemplateId: coolingTemplate.id,
    scheduleId: schedule.id,
    coolingScheduleId: coolingSchedule.id,
    instanceId: getInstanceId(schedule.id),
    coolingInstanceId: getInstanceId(coolingSchedule.id),
    closureId: closure.id,
    teamMemberId: teamMember.id,
    userId: user.id,
    subscriptionId: subscription.id,
    recordId,
    alertId: getAlertId('fail', recordId),
  };
}
