import { isInvitationPending, type Role, type User } from '@trivet/domain';
import { enforceRateLimit } from '../auth/rateLimits';
import type { UserContext } from '../context';
import { HttpError } from '../http/errors';
import { enqueueEmails } from '../mail/enqueueEmails';
import { getOrganisation } from '../organisation/service';
import { renderInvitationEmail } from './invitationEmail';
import { getUser } from './queries';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  staff: 'record your kitchen’s food safety checks',
  manager: 'schedule and review your kitchens’ food safety checks',
  admin: 'set up kitchens, people and food safety checks',
};

/** Queues an email to each of `users` whose invitation is pending. */
export async function enqueueInvitations(
  context: UserContext,
  users: User[],
): Promise<void> {
  const organisation = await getOrganisation(context);
  const emails = users
    .filter(isInvitationPending)
    .map(({ email, displayName, role }) =>
      renderInvitationEmail(email, {
        email,
        displayName,
        inviterName: context.user.displayName,
        organisationName: organisation.name,
        roleDescription: ROLE_DESCRIPTIONS[role],
      }),
    );
  await enqueueEmails(context.database, emails);
}

export async function resendInvitation(
  context: UserContext,
  id: string,
): Promise<void> {
  const user = await getUser(context, id);
  if (!isInvitationPending(user)) {
    throw new HttpError(
      409,
      'invitation_not_pending',
      `User ${id} has already signed in or is deactivated`,
    );
  }
  await enforceRateLimit(context, 'invitationsPerUser', id);
  await enqueueInvitations(context, [user]);
}
