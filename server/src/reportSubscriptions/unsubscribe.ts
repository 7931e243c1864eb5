import type { ReportSubscription } from '@trivet/domain';
import { timingSafeEqual } from 'node:crypto';
import { addAuditEntries } from '../audit/auditEntries';
import { computeHash } from '../auth/hashing';
import type { Dependencies } from '../context';
import type { Settings } from '../settings';
import { runWithOrganisationLock } from '../transactions';

/** Covers the address, so that a previous recipient's link stops working. */
function computeToken(
  settings: Settings,
  { id, email }: ReportSubscription,
): string {
  return computeHash(settings, 'unsubscribe', id, email);
}

export function getUnsubscribeUrl(
  settings: Settings,
  subscription: ReportSubscription,
): string {
  const token = computeToken(settings, subscription);
  return `${settings.publicUrl}/report-subscriptions/${subscription.id}/unsubscribe?token=${token}`;
}

/** Returns undefined for an unknown `id` and for a wrong `token` alike. */
export async function findSubscriptionByToken(
  { database, settings }: Dependencies,
  id: string,
  token: string,
): Promise<ReportSubscription | undefined> {
  const subscription = await database
    .selectFrom('reportSubscriptions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!subscription) {
    return undefined;
  }
  const expected = Buffer.from(computeToken(settings, subscription));
  const received = Buffer.from(token);
  const isValid =
    expected.length === received.length && timingSafeEqual(expected, received);
  return isValid ? subscription : undefined;
}

/** Deactivates the subscription and returns it. Repeating the call changes nothing. */
export async function unsubscribeRecipient(
  dependencies: Dependencies,
  before: ReportSubscription,
): Promise<ReportSubscription> {
  const { id, orgId, email, unsubscribedAt } = before;
  if (unsubscribedAt !== null) {
    return before;
  }
  return runWithOrganisationLock(
    dependencies,
    orgId,
    async ({ database, now }) => {
      const changes = { active: false, unsubscribedAt: now };
      const after = { ...before, ...changes };
      await database
        .updateTable('reportSubscriptions')
        .set(changes)
        .where('id', '=', id)
        .execute();
      // A recipient needs no account, so the subscription identifies the actor.
      await addAuditEntries(database, { id, orgId, displayName: email }, now, [
        {
          entity: 'report_subscription',
          entityId: id,
          action: 'edit',
          before,
          after,
        },
      ]);
      return after;
    },
  );
}
