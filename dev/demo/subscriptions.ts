import type { ReportSubscriptionInput } from '@trivet/domain';
import type { UserContext } from '../../server/src/context';
import { createSubscription } from '../../server/src/reportSubscriptions/service';
import { DEMO_ACCOUNTS } from './accounts';

/** `siteIds` are in the order of `KITCHENS`. */
export async function createDemoSubscriptions(
  context: UserContext,
  siteIds: string[],
): Promise<void> {
  const { admin, manager } = DEMO_ACCOUNTS;
  const inputs: ReportSubscriptionInput[] = [
    { email: admin.email, frequency: 'weekly', siteIds, active: true },
    { email: manager.email, frequency: 'daily', siteIds, active: true },
    {
      email: 'head@oakfield.example',
      frequency: 'weekly',
      siteIds: siteIds.slice(0, 1),
      active: false,
    },
  ];
  for (const input of inputs) {
    await createSubscription(context, input);
  }
}
