import { type User, type UserInput, userInputSchema } from '@trivet/domain';
import { randomUUID } from 'node:crypto';
import { revokeUserSessions } from '../auth/sessions';
import type { UserContext } from '../context';
import { createValidationError, HttpError } from '../http/errors';
import { applyPatch, type Patch } from '../http/input';
import { getSites } from '../sites/queries';
import { unbindIdentities } from '../sso/identities';
import { auditChanges, changeConfiguration } from '../transactions';
import { enqueueInvitations } from './invitations';
import { getUser, selectUsers } from './queries';

async function validateUser(context: UserContext, user: User): Promise<void> {
  await getSites(context, user.siteIds, 'siteIds');
  const duplicate = await selectUsers(context)
    .where('email', '=', user.email)
    .where('id', '!=', user.id)
    .executeTakeFirst();
  if (duplicate) {
    throw createValidationError({ email: 'duplicate' });
  }
}

function isActiveAdmin({ role, active }: User): boolean {
  return role === 'admin' && active;
}

/** An admin who has never signed in does not count, because their address may be mistyped. */
async function requireOtherAdmin(
  context: UserContext,
  { id, active }: User,
): Promise<void> {
  const otherAdmin = await selectUsers(context)
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .where('acceptedAt', 'is not', null)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (!otherAdmin) {
    throw new HttpError(
      422,
      'last_admin',
      `User ${id} is the organisation's last active admin`,
      { fieldErrors: { [active ? 'role' : 'active']: 'last_admin' } },
    );
  }
}

/** Looks across organisations, since an address belongs to one at a time. */
async function isEmailReserved(
  { database }: UserContext,
  email: string,
): Promise<boolean> {
  const acceptedUser = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .where('active', '=', true)
    .where('acceptedAt', 'is not', null)
    .executeTakeFirst();
  return acceptedUser !== undefined;
}

export function createUser(
  userContext: UserContext,
  input: UserInput,
): Promise<User> {
  return changeConfiguration(userContext, async context => {
    const { orgId } = context.user;
    const user = { ...input, id: randomUUID(), orgId, acceptedAt: null };
    await validateUser(context, user);
    await context.database.insertInto('users').values(user).execute();
    await auditChanges(context, 'user', [{ after: user }]);
    await enqueueInvitations(context, [user]);
    return user;
  });
}

export function updateUser(
  userContext: UserContext,
  id: string,
  patch: Patch,
): Promise<User> {
  return changeConfiguration(userContext, async context => {
    const before = await getUser(context, id);
    const after = applyPatch(userInputSchema, before, patch);
    const hasNewEmail = after.email !== before.email;
    if (hasNewEmail && before.acceptedAt !== null) {
      // The new address's owner could record under this user's name.
      throw createValidationError(
        { email: 'not_allowed' },
        'email cannot change after the first sign-in',
      );
    }
    await validateUser(context, after);
    if (isActiveAdmin(before) && !isActiveAdmin(after)) {
      await requireOtherAdmin(context, after);
    }

    if (before.active && !after.active) {
      await unbindIdentities(context, id);
    }
    if (after.active && !before.active) {
      // Kept until now, so that a deactivated user's refresh reports the cause.
      await revokeUserSessions(context, id);
      if (await isEmailReserved(context, after.email)) {
        after.acceptedAt = null;
      }
    }
    await context.database
      .updateTable('users')
      .set(after)
      .where('id', '=', id)
      .execute();
    await auditChanges(context, 'user', [{ before, after }]);
    if (hasNewEmail) {
      await enqueueInvitations(context, [after]);
    }
    return after;
  });
}
