import type { ReportSubscriptionInput } from '@trivet/domain';
import { createSubscription } from '../../server/src/reportSubscriptions/service';
import { DEMO_ACCOUNTS } from './accounts';
import { PRIMARY_KITCHEN } from './kitchens';
import type { Caterer } from './loadCaterer';

export async function createDemoSubscriptions({
  adminContext,
  kitchens,
}: Caterer): Promise<void> {
  const siteIds = kitchens.map(({ site }) => site.id);
  const primarySiteIds = kitchens
    .filter(({ kitchen }) => kitchen === PRIMARY_KITCHEN)
    .map(({ site }) => site.id);
  const { admin, manager } = DEMO_ACCOUNTS;
  const inputs: ReportSubscriptionInput[] = [
    { email: admin.email, frequency: 'weekly', siteIds, active: true },
    { email: manager.email, frequency: 'daily', siteIds, active: true },
    {
      email: 'head@oakfield.example',
      frequency: 'weekly',
      siteIds: primarySiteIds,
      active: false,
    },
  ];
  for (const input of inputs) {
    await createSubscription(adminContext, input);
  }
}
