import {
  type KitchenSetup,
  type KitchenSetupResult,
  proposeSchedules,
  scheduleInputSchema,
} from '@trivet/domain';
import type { UserContext } from '../context';
import { getSite } from '../sites/queries';
import { updateSite } from '../sites/service';
import { addStarterTemplates } from '../templates/addStarterTemplates';
import { changeConfiguration } from '../transactions';
import { insertSchedules } from './insertSchedules';
import { listSiteSchedules } from './queries';
import { buildNewSchedule, requirePublished } from './service';

/** Stores the site's service times, and the templates and schedules that it lacks, in one transaction. */
export function setUpKitchen(
  userContext: UserContext,
  setup: KitchenSetup,
): Promise<KitchenSetupResult> {
  return changeConfiguration(userContext, async context => {
    const { siteId, mealServices, starterKeys } = setup;
    const site = await getSite(context, siteId, 'siteId');
    await updateSite(context, siteId, { mealServices });
    const templatesByKey = await addStarterTemplates(context, starterKeys);
    const siteSchedules = await listSiteSchedules(context, [siteId]);

    const schedules = [...templatesByKey].flatMap(([key, template]) => {
      requirePublished(template, 'starterKeys');
      const templateId = template.id;
      const existingSchedules = siteSchedules.filter(
        schedule => schedule.templateId === templateId,
      );
      return proposeSchedules(key, setup, existingSchedules).map(proposal =>
        buildNewSchedule(
          scheduleInputSchema.parse({ ...proposal, siteId, templateId }),
          site,
          context.now,
        ),
      );
    });
    await insertSchedules(context, schedules);
    return { createdCount: schedules.length };
  });
}
