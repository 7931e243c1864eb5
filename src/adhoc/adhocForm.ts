import { addFieldErrors, nameSchema, optionalNameSchema } from '@trivet/domain';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

export const adhocFormSchema = z
  .object({
    name: nameSchema,
    items: z.array(z.object({ text: optionalNameSchema })),
    adhocReason: nameSchema,
    location: optionalNameSchema,
  })
  .superRefine(({ items }, context) => {
    const texts = items.map(item => item.text);
    texts.forEach((text, index) => {
      if (text !== null && texts.indexOf(text) < index) {
        addFieldErrors(context, { [`items.${index}.text`]: 'duplicate' });
      }
    });
  });

type AdhocValues = z.output<typeof adhocFormSchema>;
export type AdhocControl = Control<
  z.input<typeof adhocFormSchema>,
  unknown,
  AdhocValues
>;

/** Omits blank rows. A check with no items has its name as the only one. */
export function listCustomItems({ name, items }: AdhocValues): string[] {
  const texts = items.flatMap(item => item.text ?? []);
  return texts.length === 0 ? [name] : texts;
}
