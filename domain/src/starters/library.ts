import { z } from 'zod';
import { removeDuplicates } from '../collections';
import { deriveId } from '../ids';
import type { Template } from '../templates/template';
import {
  type TemplateContent,
  templateContentSchema,
} from '../templates/templateContent';
import { reportCode } from '../validation/fieldErrors';
import { buildListSchema } from '../validation/fields';
import { CHECKLIST_STARTERS } from './checklistStarters';
import { COOLING_STARTERS } from './coolingStarters';
import type { Starter } from './starter';
import { TEMPERATURE_STARTERS } from './temperatureStarters';

const startersByKey = {
  ...TEMPERATURE_STARTERS,
  ...COOLING_STARTERS,
  ...CHECKLIST_STARTERS,
};

/** Stored template ids derive from these keys, so a key must never be renamed. */
export type StarterKey = keyof typeof startersByKey;
export const STARTERS: Record<StarterKey, Starter> = startersByKey;
export const STARTER_KEYS = Object.keys(STARTERS) as StarterKey[];

export const starterSelectionSchema = z.object({
  starterKeys: buildListSchema(z.enum(STARTER_KEYS), STARTER_KEYS.length)
    .refine(keys => keys.length > 0, reportCode('required'))
    .transform(removeDuplicates),
});

export function getStarterContent(key: StarterKey): TemplateContent {
  return templateContentSchema.parse(STARTERS[key].content);
}

export function getStarterTemplateId(orgId: string, key: StarterKey): string {
  return deriveId('starter', orgId, key);
}

/** Finds the template added from starter `key`, or one with its name and type. A published one takes precedence. */
export function findStarterTemplate(
  templates: Template[],
  key: StarterKey,
): Template | undefined {
  const { name, type } = STARTERS[key].content;
  const matches = templates.filter(
    template =>
      template.id === getStarterTemplateId(template.orgId, key) ||
      (template.type === type &&
        template.name.toLowerCase() === name.toLowerCase()),
  );
  return matches.find(({ status }) => status === 'published') ?? matches[0];
}
