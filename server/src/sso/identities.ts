import type { User } from '@trivet/domain';
import type { Selectable } from 'kysely';
import { acceptInvitation, listActiveUsersByEmail } from '../auth/signIn';
import type { Dependencies } from '../context';
import type { Tables } from '../database/tables';
import { HttpError } from '../http/errors';
import type { InTransaction } from '../transactions';

type SsoAttempt = Selectable<Tables['ssoAttempts']>;

/** The account that holds the address, or its only invitation. Choosing among several needs an emailed code. */
export async function findSsoUser(
  dependencies: Dependencies,
  email: string,
): Promise<User | undefined> {
  const users = await listActiveUsersByEmail(dependencies, email);
  return users.length === 1
    ? users[0]
    : users.find(({ acceptedAt }) => acceptedAt !== null);
}

/** Binds the attempt's subject if neither it nor the user is bound yet, and returns whether they match. */
async function matchIdentity(
  { database }: Dependencies,
  userId: string,
  { orgId, issuer, subject, isEmailVerified }: SsoAttempt,
): Promise<boolean> {
  if (subject === null) {
    return false;
  }
  const identity = { userId, orgId, issuer, subject };
  if (isEmailVerified) {
    await database
      .insertInto('ssoIdentities')
      .values(identity)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
  const match = await database
    .selectFrom('ssoIdentities')
    .select('userId')
    .where(({ and }) => and(identity))
    .executeTakeFirst();
  return match !== undefined;
}

/** Every refusal is the same 403, so that it does not disclose who has an account. */
export async function resolveSsoUser(
  context: InTransaction<Dependencies>,
  attempt: SsoAttempt,
): Promise<User> {
  const user = await findSsoUser(context, attempt.email);
  if (
    user?.orgId !== attempt.orgId ||
    !(await matchIdentity(context, user.id, attempt))
  ) {
    throw new HttpError(
      403,
      'sso_not_invited',
      "The provider's account matches no active user of the organisation with this address",
    );
  }
  return user.acceptedAt === null ? acceptInvitation(context, user) : user;
}

export async function unbindIdentities(
  { database }: Dependencies,
  userId: string,
): Promise<void> {
  await database
    .deleteFrom('ssoIdentities')
    .where('userId', '=', userId)
    .execute();
}
