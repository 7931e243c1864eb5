import { z } from 'zod';
import { emailSchema, requiredSiteIdsSchema } from '../validation/fields';

export const REPORT_FREQUENCIES = ['daily', 'weekly'] as const;
export type ReportFrequency = (typeof REPORT_FREQUENCIES)[number];

export const reportSubscriptionInputSchema = z.object({
  email: emailSchema,
  siteIds: requiredSiteIdsSchema,
  frequency: z.enum(REPORT_FREQUENCIES),
  active: z.boolean().default(true),
});
export type ReportSubscriptionInput = z.output<
  typeof reportSubscriptionInputSchema
>;

export type ReportSubscription = ReportSubscriptionInput & {
  id: string;
  orgId: string;
  /** When it was created, resumed or given another frequency. No email that was due earlier is sent. */
  effectiveFrom: string;
  /** Set when the recipient deactivated it through the link in an email. */
  unsubscribedAt: string | null;
};

/** An item of `GET /report-subscriptions`. */
export type ListedReportSubscription = ReportSubscription & {
  /** Those of `siteIds` that emails omit: inactive, or not accessible to the user who has this address. */
  omittedSiteIds: string[];
};
