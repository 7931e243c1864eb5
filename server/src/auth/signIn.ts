import type { SessionResponse, User, VerifyRequest } from '@trivet/domain';
import type { Dependencies } from '../context';
import { USER_COLUMNS } from '../database/columns';
import { matchAny } from '../database/expressions';
import { HttpError } from '../http/errors';
import { createOrganisation } from '../organisation/service';
import {
  auditChanges,
  runInTransaction,
  type InTransaction,
} from '../transactions';
import { createSession } from './sessions';
import { consumeSignInCode, verifySignInCode } from './signInCodes';

async function createMultipleInvitationsError(
  { database }: Dependencies,
  invitedUsers: User[],
): Promise<HttpError> {
  const invitations = await database
    .selectFrom('organisations')
    .select(['id as orgId', 'name as organisationName'])
    .where('id', '=', matchAny(invitedUsers.map(({ orgId }) => orgId)))
    .orderBy('name')
    .execute();
  return new HttpError(
    409,
    'multiple_invitations',
    'The address has several invitations; repeat the request with orgId',
    { invitations },
  );
}

export async function acceptInvitation(
  context: InTransaction<Dependencies>,
  before: User,
): Promise<User> {
  const { database, now } = context;
  const after = { ...before, acceptedAt: now };
  await database
    .updateTable('users')
    .set({ acceptedAt: now })
    .where('id', '=', before.id)
    .execute();
  await auditChanges({ ...context, user: after }, 'user', [{ before, after }]);
  return after;
}

/** Looks across organisations, and locks the rows until the transaction ends. */
export function listActiveUsersByEmail(
  { database }: Dependencies,
  email: string,
): Promise<User[]> {
  return database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('email', '=', email)
    .where('active', '=', true)
    .forNoKeyUpdate()
    .execute();
}

/** An account that already holds the address takes precedence over `signUp` and invitations. */
async function resolveUser(
  context: InTransaction<Dependencies>,
  { email, signUp, orgId }: VerifyRequest,
): Promise<User> {
  const users = await listActiveUsersByEmail(context, email);
  const acceptedUser = users.find(({ acceptedAt }) => acceptedAt !== null);
  if (acceptedUser) {
    return acceptedUser;
  }
  if (signUp) {
    return createOrganisation(context, email, signUp);
  }
  if (!orgId && users.length > 1) {
    throw await createMultipleInvitationsError(context, users);
  }
  const invitedUser = users.find(user => !orgId || user.orgId === orgId);
  if (!invitedUser) {
    throw new HttpError(
      404,
      'account_not_found',
      'The address has no active account or invitation',
    );
  }
  return acceptInvitation(context, invitedUser);
}

/** A refusal rolls the transaction back, which leaves the code valid for a request with `signUp` or `orgId`. */
export async function signInWithCode(
  dependencies: Dependencies,
  request: VerifyRequest,
): Promise<SessionResponse> {
  await verifySignInCode(dependencies, request.email, request.code);
  return runInTransaction(dependencies, async context => {
    await consumeSignInCode(context, request.email, request.code);
    return createSession(context, await resolveUser(context, request));
  });
}
