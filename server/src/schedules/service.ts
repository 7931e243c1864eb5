import {
  getLocalDate,
  type Schedule,
  type ScheduleInput,
  scheduleInputSchema,
} from '@trivet/domain';
import { randomUUID } from 'node:crypto';
import type { UserContext } from '../context';
import { createValidationError } from '../http/errors';
import { applyPatch, type Patch, requireUnchanged } from '../http/input';
import { writeAndReconcile } from '../instances/reconciliation';
import { getSite } from '../sites/queries';
import { getTemplate } from '../templates/queries';
import { auditChanges, changeConfiguration } from '../transactions';
import { getSchedule } from './queries';

export function createSchedule(
  userContext: UserContext,
  input: ScheduleInput,
): Promise<Schedule> {
  return changeConfiguration(userContext, async context => {
    const { database, now } = context;
    const site = await getSite(context, input.siteId, 'siteId');
    const template = await getTemplate(context, input.templateId, 'templateId');
    if (template.status !== 'published') {
      throw createValidationError(
        { templateId: 'not_allowed' },
        `templateId must be a published template, received a ${template.status} one`,
      );
    }

    const schedule = {
      ...input,
      id: randomUUID(),
      startDate: input.startDate ?? getLocalDate(now, site.timezone),
      effectiveFrom: now,
    };
    await writeAndReconcile(context, { scheduleIds: [schedule.id] }, () =>
      database.insertInto('schedules').values(schedule).execute(),
    );
    await auditChanges(context, 'schedule', [{ after: schedule }]);
    return schedule;
  });
}

export function updateSchedule(
  userContext: UserContext,
  id: string,
  patch: Patch,
): Promise<Schedule> {
  return changeConfiguration(userContext, async context => {
    const before = await getSchedule(context, id);
    const edited = applyPatch(scheduleInputSchema, before, patch);
    // An offline device records against the site and template that it last synced.
    requireUnchanged(before, edited, ['siteId', 'templateId']);

    await writeAndReconcile(context, { scheduleIds: [id] }, () =>
      context.database
        .updateTable('schedules')
        .set({
          ...edited,
          startDate: edited.startDate ?? before.startDate,
          effectiveFrom: context.now,
        })
        .where('id', '=', id)
        .execute(),
    );
    // Reconciliation can defer effectiveFrom to tomorrow.
    const after = await getSchedule(context, id);
    await auditChanges(context, 'schedule', [{ before, after }]);
    return after;
  });
}
