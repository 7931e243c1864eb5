import {
  addFieldErrors,
  formatLimit,
  getCoolingLimits,
  reportCode,
  temperatureTextSchema,
  type TemplateContent,
  templateContentSchema,
  validateInput,
} from '@trivet/domain';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { hasTwoStages } from '../describeTemplate';

type LimitField =
  | 'minC'
  | 'maxC'
  | 'coolingStageC'
  | 'coolingStageMins'
  | 'coolingTargetC'
  | 'coolingMaxMins';

/** Holds the fields of every type, so that switching type and back loses nothing. */
export type TemplateFormValues = Omit<TemplateContent, LimitField> &
  Record<LimitField, string> & { hasTwoStages: boolean };

export type TemplateFormControl = Control<
  TemplateFormValues,
  unknown,
  TemplateContent
>;

const optionalLimitSchema = z
  .string()
  .trim()
  .transform(text => text || null)
  .pipe(temperatureTextSchema.nullable());

const minutesSchema = z
  .string()
  .trim()
  .min(1, reportCode('required'))
  .regex(/^\d+$/, reportCode('duration_out_of_range'))
  .transform(Number);

const finalStageSchema = z.object({
  coolingTargetC: temperatureTextSchema,
  coolingMaxMins: minutesSchema,
});

/** Parses only the limit fields that the editor shows for `values`. */
function getLimitsSchema(
  values: TemplateFormValues,
): z.ZodType<Partial<TemplateContent>> {
  switch (values.type) {
    case 'temperature':
      return z.object({ minC: optionalLimitSchema, maxC: optionalLimitSchema });
    case 'passfail':
      return z.object({});
    case 'cooling':
      return values.hasTwoStages
        ? finalStageSchema.extend({
            coolingStageC: temperatureTextSchema,
            coolingStageMins: minutesSchema,
          })
        : finalStageSchema.transform(stage => ({
            ...stage,
            coolingStageC: stage.coolingTargetC,
            coolingStageMins: stage.coolingMaxMins,
          }));
  }
}

export const templateFormSchema = z
  .custom<TemplateFormValues>()
  .transform((values, context) => {
    const { name, type, category, items, correctiveOptions } = values;
    const limits = validateInput(getLimitsSchema(values), values);
    const result = limits.isValid
      ? validateInput(templateContentSchema, {
          name,
          type,
          category,
          items,
          correctiveOptions,
          ...limits.value,
        })
      : limits;
    if (!result.isValid) {
      addFieldErrors(context, result.fieldErrors);
      return z.NEVER;
    }
    return result.value;
  });

function formatOptionalLimit(limitC: number | null = null): string {
  return limitC === null ? '' : formatLimit(limitC);
}

/** Without `content`, returns the values of a new template. */
export function toFormValues(content?: TemplateContent): TemplateFormValues {
  const cooling = getCoolingLimits(content ?? {});
  return {
    name: content?.name ?? '',
    type: content?.type ?? 'temperature',
    category: content?.category ?? 'other',
    items: content?.items ?? [],
    correctiveOptions: content?.correctiveOptions ?? [],
    minC: formatOptionalLimit(content?.minC),
    maxC: formatOptionalLimit(content?.maxC),
    hasTwoStages: hasTwoStages(cooling),
    coolingStageC: formatLimit(cooling.coolingStageC),
    coolingStageMins: String(cooling.coolingStageMins),
    coolingTargetC: formatLimit(cooling.coolingTargetC),
    coolingMaxMins: String(cooling.coolingMaxMins),
  };
}
