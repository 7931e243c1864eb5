import { z } from 'zod';
import { reportCode } from '../validation/fieldErrors';
import { emailSchema, idSchema, nameSchema } from '../validation/fields';
import type { User } from './user';

export const SIGN_IN_CODE_LENGTH = 6;

export const codeRequestSchema = z.object({ email: emailSchema });

export const signUpSchema = z.object({
  organisationName: nameSchema,
  displayName: nameSchema,
});
export type SignUp = z.output<typeof signUpSchema>;

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(/^\d+$/, reportCode('invalid_code'))
    .length(SIGN_IN_CODE_LENGTH, reportCode('invalid_code')),
  signUp: signUpSchema.optional(),
  orgId: idSchema.optional(),
});
export type VerifyRequest = z.output<typeof verifyRequestSchema>;

export const refreshRequestSchema = z.object({ refreshToken: nameSchema });

export type SessionResponse = {
  accessToken: string;
  refreshToken: string;
  user: User;
};

/** `error.invitations` in the 409 response of `POST /auth/verify`. */
export const invitationsSchema = z.array(
  z.object({ orgId: z.string(), organisationName: z.string() }),
);
export type Invitation = z.output<typeof invitationsSchema>[number];
