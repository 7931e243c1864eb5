import { z } from 'zod';
import { nameSchema } from '../validation/fields';
import { ssoInputSchema, type SsoSettings } from './sso';

export type Organisation = {
  id: string;
  name: string;
  createdAt: string;
};

/** What an admin reads and edits. */
export type OrganisationSettings = Organisation & {
  sso: SsoSettings | null;
  /** The redirect URI to register with the provider. */
  ssoCallbackUrl: string;
};

export const organisationPatchSchema = z.object({
  name: nameSchema.optional(),
  /** Null turns single sign-on off. */
  sso: ssoInputSchema.nullish(),
});
export type OrganisationPatch = z.output<typeof organisationPatchSchema>;
