import {
  findStarterTemplate,
  getStarterContent,
  getStarterTemplateId,
  type StarterKey,
  type Template,
} from '@trivet/domain';
import type { UserContext } from '../context';
import { changeConfiguration } from '../transactions';
import { listAllTemplates } from './queries';
import { createTemplate, publishTemplate } from './service';

async function publishStarter(
  context: UserContext,
  key: StarterKey,
): Promise<Template> {
  const id = getStarterTemplateId(context.user.orgId, key);
  await createTemplate(context, getStarterContent(key), id);
  return publishTemplate(context, id);
}

/** Publishes each starter that the organisation lacks. One that it already has is returned unchanged. */
export function addStarterTemplates(
  userContext: UserContext,
  keys: StarterKey[],
): Promise<Map<StarterKey, Template>> {
  return changeConfiguration(userContext, async context => {
    const existingTemplates = await listAllTemplates(context);
    const templatesByKey = new Map<StarterKey, Template>();
    for (const key of keys) {
      templatesByKey.set(
        key,
        findStarterTemplate(existingTemplates, key) ??
          (await publishStarter(context, key)),
      );
    }
    return templatesByKey;
  });
}
