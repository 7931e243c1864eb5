import type { OrganisationPatch, OrganisationSettings } from '@trivet/domain';
import type { UserContext } from '../context';
import {
  deleteConnection,
  findConnection,
  replaceConnection,
  verifyIssuer,
} from '../sso/connections';
import { getCallbackUrl } from '../sso/openIdClient';
import { auditChanges, changeConfiguration } from '../transactions';
import { getOrganisation } from './service';

export async function getOrganisationSettings(
  context: UserContext,
): Promise<OrganisationSettings> {
  const organisation = await getOrganisation(context);
  const connection = await findConnection(context, organisation.id);
  return {
    ...organisation,
    sso: connection?.sso ?? null,
    ssoCallbackUrl: getCallbackUrl(context.settings),
  };
}

export async function updateOrganisationSettings(
  userContext: UserContext,
  { name, sso }: OrganisationPatch,
): Promise<OrganisationSettings> {
  // Before the transaction, so that a slow provider never holds the organisation's lock.
  if (sso) {
    await verifyIssuer(userContext, sso);
  }
  return changeConfiguration(userContext, async context => {
    const before = await getOrganisationSettings(context);
    await context.database
      .updateTable('organisations')
      .set({ name: name ?? before.name })
      .where('id', '=', before.id)
      .execute();
    if (sso) {
      await replaceConnection(context, sso);
    } else if (sso === null) {
      await deleteConnection(context);
    }

    const after = await getOrganisationSettings(context);
    const secretChange = sso?.clientSecret ? { hasNewClientSecret: true } : {};
    await auditChanges(context, 'organisation', [
      { before, after: { ...after, ...secretChange } },
    ]);
    return after;
  });
}
