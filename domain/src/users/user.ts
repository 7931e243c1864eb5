import { z } from 'zod';
import { reportCode } from '../validation/fieldErrors';
import { emailSchema, nameSchema, siteIdsSchema } from '../validation/fields';

/** In ascending order of privilege. */
export const ROLES = ['staff', 'manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export type User = {
  id: string;
  orgId: string;
  email: string;
  displayName: string;
  role: Role;
  /** Ignored for admins, who can access every site of their organisation. */
  siteIds: string[];
  active: boolean;
  /** The first sign-in; null while the invitation is unaccepted. */
  acceptedAt: string | null;
};

export const userInputSchema = z.object({
  email: emailSchema,
  displayName: nameSchema,
  role: z.enum(ROLES, reportCode('unknown_role')),
  siteIds: siteIdsSchema.default([]),
  active: z.boolean().default(true),
});
export type UserInput = z.output<typeof userInputSchema>;

export const USER_STATUSES = ['invited', 'active', 'deactivated'] as const;
export type UserStatus = (typeof USER_STATUSES)[number];

export function getUserStatus({ active, acceptedAt }: User): UserStatus {
  if (!active) {
    return 'deactivated';
  }
  return acceptedAt === null ? 'invited' : 'active';
}

export function isInvitationPending(user: User): boolean {
  return getUserStatus(user) === 'invited';
}
