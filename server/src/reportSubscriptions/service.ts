import {
  type ReportSubscription,
  type ReportSubscriptionInput,
  reportSubscriptionInputSchema,
} from '@trivet/domain';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { addAuditEntries } from '../audit/auditEntries';
import type { UserContext } from '../context';
import { createValidationError } from '../http/errors';
import { applyPatch, type Patch } from '../http/input';
import { getSites } from '../sites/queries';
import { auditChanges, changeConfiguration } from '../transactions';
import { getSubscription, selectSubscriptions } from './queries';

async function validateSubscription(
  context: UserContext,
  { id, email, frequency, siteIds }: ReportSubscription,
): Promise<void> {
  await getSites(context, siteIds, 'siteIds');
  const duplicate = await selectSubscriptions(context)
    .where('email', '=', email)
    .where('frequency', '=', frequency)
    .where(sql<boolean>`site_ids @> ${siteIds} and site_ids <@ ${siteIds}`)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (duplicate) {
    throw createValidationError(
      { email: 'duplicate' },
      `Report subscription ${duplicate.id} has the same email, frequency and siteIds`,
    );
  }
}

export function createSubscription(
  userContext: UserContext,
  input: ReportSubscriptionInput,
): Promise<ReportSubscription> {
  return changeConfiguration(userContext, async context => {
    const subscription = {
      ...input,
      id: randomUUID(),
      orgId: context.user.orgId,
      effectiveFrom: context.now,
      unsubscribedAt: null,
    };
    await validateSubscription(context, subscription);
    await context.database
      .insertInto('reportSubscriptions')
      .values(subscription)
      .execute();
    await auditChanges(context, 'report_subscription', [
      { after: subscription },
    ]);
    return subscription;
  });
}

export function updateSubscription(
  userContext: UserContext,
  id: string,
  patch: Patch,
): Promise<ReportSubscription> {
  return changeConfiguration(userContext, async context => {
    const before = await getSubscription(context, id);
    const after = applyPatch(reportSubscriptionInputSchema, before, patch);
    await validateSubscription(context, after);

    const isResumed = after.active && !before.active;
    if (isResumed || after.frequency !== before.frequency) {
      after.effectiveFrom = context.now;
    }
    if (isResumed || after.email !== before.email) {
      after.unsubscribedAt = null;
    }
    await context.database
      .updateTable('reportSubscriptions')
      .set(after)
      .where('id', '=', id)
      .execute();
    await auditChanges(context, 'report_subscription', [{ before, after }]);
    return after;
  });
}

export function deleteSubscription(
  userContext: UserContext,
  id: string,
): Promise<void> {
  return changeConfiguration(userContext, async context => {
    const { database, user, now } = context;
    const before = await getSubscription(context, id);
    await database
      .deleteFrom('reportSubscriptions')
      .where('id', '=', id)
      .execute();
    await addAuditEntries(database, user, now, [
      { entity: 'report_subscription', entityId: id, action: 'delete', before },
    ]);
  });
}
