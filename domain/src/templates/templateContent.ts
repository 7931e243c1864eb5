import { z } from 'zod';
import { MAX_TEMPLATE_ITEMS } from '../limits';
import { type CoolingLimits, getCoolingLimits } from '../outcomes/cooling';
import {
  type TemperatureLimits,
  temperatureSchema,
} from '../outcomes/temperature';
import { addFieldErrors, type FieldErrors } from '../validation/fieldErrors';
import {
  allowOmitted,
  buildListSchema,
  durationMinsSchema,
  nameSchema,
} from '../validation/fields';

export const TEMPLATE_TYPES = ['temperature', 'passfail', 'cooling'] as const;
export type TemplateType = (typeof TEMPLATE_TYPES)[number];

export const TEMPLATE_CATEGORIES = [
  'fridge',
  'freezer',
  'hot_holding',
  'delivery',
  'cleaning',
  'appliance',
  'cooking',
  'other',
] as const;
export type TemplateCategory = (typeof TEMPLATE_CATEGORIES)[number];

/** Checklist items or preset actions. A repeated entry gets an error at its index. */
const uniqueNamesSchema = buildListSchema(
  nameSchema,
  MAX_TEMPLATE_ITEMS,
).superRefine((names, context) => {
  names.forEach((name, index) => {
    if (names.indexOf(name) < index) {
      addFieldErrors(context, { [index]: 'duplicate' });
    }
  });
});

const templateFieldsSchema = z.object({
  name: nameSchema,
  type: z.enum(TEMPLATE_TYPES),
  category: z.enum(TEMPLATE_CATEGORIES),
  items: uniqueNamesSchema.default([]),
  minC: allowOmitted(temperatureSchema),
  maxC: allowOmitted(temperatureSchema),
  coolingStageC: allowOmitted(temperatureSchema),
  coolingStageMins: allowOmitted(durationMinsSchema.positive()),
  coolingTargetC: allowOmitted(temperatureSchema),
  coolingMaxMins: allowOmitted(durationMinsSchema.positive()),
  correctiveOptions: uniqueNamesSchema.default([]),
});

/** The fields that an admin edits and that publishing freezes. */
export type TemplateContent = z.output<typeof templateFieldsSchema>;

function findTemperatureLimitErrors({
  minC,
  maxC,
}: TemperatureLimits): FieldErrors {
  if (minC === null && maxC === null) {
    return { maxC: 'limit_required' };
  }
  return minC !== null && maxC !== null && minC > maxC
    ? { minC: 'min_above_max' }
    : {};
}

function findCoolingLimitErrors(limits: CoolingLimits): FieldErrors {
  const fieldErrors: FieldErrors = {};
  if (limits.coolingTargetC > limits.coolingStageC) {
    fieldErrors.coolingTargetC = 'target_above_stage';
  }
  if (limits.coolingStageMins > limits.coolingMaxMins) {
    fieldErrors.coolingStageMins = 'stage_after_max';
  }
  return fieldErrors;
}

function findContentErrors(content: TemplateContent): FieldErrors {
  switch (content.type) {
    case 'temperature':
      return findTemperatureLimitErrors(content);
    case 'passfail':
      return content.items.length === 0 ? { items: 'items_required' } : {};
    case 'cooling':
      return findCoolingLimitErrors(getCoolingLimits(content));
  }
}

/** Clears the fields that `content.type` does not use and fills unset cooling limits. */
function normaliseContent(content: TemplateContent): TemplateContent {
  const commonContent = {
    ...content,
    items: [],
    minC: null,
    maxC: null,
    coolingStageC: null,
    coolingStageMins: null,
    coolingTargetC: null,
    coolingMaxMins: null,
  };
  switch (content.type) {
    case 'temperature':
      return { ...commonContent, minC: content.minC, maxC: content.maxC };
    case 'passfail':
      return { ...commonContent, items: content.items };
    case 'cooling':
      return { ...commonContent, ...getCoolingLimits(content) };
  }
}

export const templateContentSchema = templateFieldsSchema
  .superRefine((content, context) =>
    addFieldErrors(context, findContentErrors(content)),
  )
  .transform(normaliseContent);

export function isSameContent(
  first: TemplateContent,
  second: TemplateContent,
): boolean {
  return templateFieldsSchema
    .keyof()
    .options.every(
      field => JSON.stringify(first[field]) === JSON.stringify(second[field]),
    );
}
