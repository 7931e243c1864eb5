import {
  getLocalDate,
  lacksServiceTimes,
  type Schedule,
  type ScheduleInput,
  scheduleInputSchema,
  type Site,
  type Template,
} from '@trivet/domain';
import { randomUUID } from 'node:crypto';
import type { UserContext } from '../context';
import { createValidationError } from '../http/errors';
import { applyPatch, type Patch, requireUnchanged } from '../http/input';
import { writeAndReconcile } from '../instances/reconciliation';
import { getSite } from '../sites/queries';
import { getTemplate } from '../templates/queries';
import { auditChanges, changeConfiguration } from '../transactions';
import { insertSchedules } from './insertSchedules';
import { getSchedule } from './queries';

/** `field` is the body field that selected `template`. */
export function requirePublished(template: Template, field: string): void {
  if (template.status !== 'published') {
    throw createValidationError(
      { [field]: 'not_allowed' },
      `${field} must select a published template, but ${template.id} has status ${template.status}`,
    );
  }
}

function requireServiceTimes(schedule: ScheduleInput, site: Site): void {
  if (lacksServiceTimes(schedule, site)) {
    throw createValidationError(
      { frequency: 'service_times_required' },
      `frequency per_service requires mealServices, and site ${site.id} has none`,
    );
  }
}

export function buildNewSchedule(
  input: ScheduleInput,
  site: Site,
  now: string,
): Schedule {
  return {
    ...input,
    id: randomUUID(),
    startDate: input.startDate ?? getLocalDate(now, site.timezone),
    effectiveFrom: now,
  };
}

export function createSchedule(
  userContext: UserContext,
  input: ScheduleInput,
): Promise<Schedule> {
  return changeConfiguration(userContext, async context => {
    const site = await getSite(context, input.siteId, 'siteId');
    const template = await getTemplate(context, input.templateId, 'templateId');
    requirePublished(template, 'templateId');
    requireServiceTimes(input, site);

    const schedule = buildNewSchedule(input, site, context.now);
    await insertSchedules(context, [schedule]);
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
    requireServiceTimes(edited, await getSite(context, before.siteId));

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
