import { z } from 'zod';
import { idSchema, nameSchema } from '../validation/fields';

export const teamMemberInputSchema = z.object({
  siteId: idSchema,
  displayName: nameSchema,
  active: z.boolean().default(true),
});
export type TeamMemberInput = z.output<typeof teamMemberInputSchema>;

/** A person who records on a shared device without an account. */
export type TeamMember = TeamMemberInput & { id: string };
