import {
  type EmailPeriod,
  getEmailRange,
  getLatestEmailPeriod,
  getLocalDate,
  groupBy,
  isAfter,
  type ReportSubscription,
  type Site,
} from '@trivet/domain';
import { enforceRateLimit } from '../auth/rateLimits';
import type { Dependencies, UserContext } from '../context';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';
import { HttpError } from '../http/errors';
import { enqueueEmails } from '../mail/enqueueEmails';
import { runInTransaction } from '../transactions';
import { buildReportEmail } from './buildReportEmail';
import { loadSiteSummaries } from './loadSiteSummaries';
import { getSubscription, loadDeliverableSites } from './queries';

/** A subscription's sites in one timezone, which share an email. */
type EmailTarget = {
  subscription: ReportSubscription;
  timezone: string;
  sites: Site[];
  /** When the previous scheduled email was enqueued, or `effectiveFrom` if that is later. */
  reportedUntil: string;
};

async function listTargets(
  database: Database,
  subscriptions: ReportSubscription[],
): Promise<EmailTarget[]> {
  const deliverableSites = await loadDeliverableSites(database, subscriptions);
  const deliveries = await database
    .selectFrom('reportDeliveries')
    .selectAll()
    .where('subscriptionId', '=', matchAny(subscriptions.map(({ id }) => id)))
    .execute();
  const deliveriesById = groupBy(
    deliveries,
    ({ subscriptionId }) => subscriptionId,
  );

  return subscriptions.flatMap(subscription => {
    const { id, effectiveFrom } = subscription;
    const sitesByTimezone = groupBy(
      deliverableSites.get(id) ?? [],
      site => site.timezone,
    );
    return [...sitesByTimezone].map(([timezone, sites]) => {
      const previousDelivery = deliveriesById
        .get(id)
        ?.find(
          delivery =>
            delivery.timezone === timezone &&
            isAfter(delivery.enqueuedAt, effectiveFrom),
        );
      const reportedUntil = previousDelivery?.enqueuedAt ?? effectiveFrom;
      return { subscription, timezone, sites, reportedUntil };
    });
  });
}

async function enqueueReport(
  { database, settings }: Dependencies,
  { subscription, timezone, sites, reportedUntil }: EmailTarget,
  emailPeriod: EmailPeriod,
): Promise<void> {
  const period = { ...emailPeriod, timezone };
  const earlierFailsSince =
    subscription.frequency === 'daily' ? reportedUntil : null;
  const summaries = await loadSiteSummaries(
    database,
    sites,
    period,
    earlierFailsSince,
  );
  await enqueueEmails(database, [
    buildReportEmail(settings, subscription, period, summaries),
  ]);
}

/** The delivery row and the email's job commit together, and only one transaction can advance the row past `dueAt`. */
function enqueueReportOnce(
  dependencies: Dependencies,
  target: EmailTarget,
  period: EmailPeriod,
): Promise<void> {
  return runInTransaction(dependencies, async context => {
    const delivery = await context.database
      .insertInto('reportDeliveries')
      .values({
        subscriptionId: target.subscription.id,
        timezone: target.timezone,
        enqueuedAt: context.now,
      })
      .onConflict(conflict =>
        conflict
          .columns(['subscriptionId', 'timezone'])
          .doUpdateSet({ enqueuedAt: context.now })
          .where('reportDeliveries.enqueuedAt', '<', period.dueAt),
      )
      .returning('subscriptionId')
      .executeTakeFirst();
    if (delivery) {
      await enqueueReport(context, target, period);
    }
  });
}

/** Enqueues each subscription's latest due email once, including one that became due during downtime. */
export async function sendDueReports(
  dependencies: Dependencies,
): Promise<void> {
  const { database, clock, logger } = dependencies;
  const now = clock.getCurrentTime();
  const subscriptions = await database
    .selectFrom('reportSubscriptions')
    .selectAll()
    .where('active', '=', true)
    .execute();

  for (const target of await listTargets(database, subscriptions)) {
    const { subscription, timezone, reportedUntil } = target;
    const period = getLatestEmailPeriod(subscription.frequency, now, timezone);
    if (isAfter(period.dueAt, reportedUntil)) {
      // One failure must not delay the other recipients; the next run retries it.
      await enqueueReportOnce(dependencies, target, period).catch(error =>
        logger.error(
          { error, subscriptionId: subscription.id },
          'Report email was not enqueued',
        ),
      );
    }
  }
}

/** Sends today so far, or last week, whether or not the subscription is active. The schedule is unaffected. */
export async function sendReportNow(
  context: UserContext,
  id: string,
): Promise<void> {
  const subscription = await getSubscription(context, id);
  const targets = await listTargets(context.database, [subscription]);
  if (targets.length === 0) {
    throw new HttpError(
      422,
      'no_deliverable_sites',
      `Report subscription ${id} has no active site that its recipient can access`,
    );
  }
  await enforceRateLimit(context, 'reportEmailsPerAddress', subscription.email);

  await runInTransaction(context, async transactionContext => {
    const { now } = transactionContext;
    for (const target of targets) {
      const range = getEmailRange(
        subscription.frequency,
        getLocalDate(now, target.timezone),
      );
      await enqueueReport(transactionContext, target, { ...range, dueAt: now });
    }
  });
}
