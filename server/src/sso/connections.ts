import {
  SSO_TENANT_FIELDS,
  type SsoInput,
  type SsoSettings,
} from '@trivet/domain';
import type { Dependencies, UserContext } from '../context';
import { createValidationError } from '../http/errors';
import { encryptClientSecret } from './clientSecrets';
import { discoverProvider } from './openIdClient';
import { getIssuer, isIssuerAllowed } from './providerRules';

/** A connection is an organisation's provider settings and encrypted client secret. */
export function findConnection({ database }: Dependencies, orgId: string) {
  return database
    .selectFrom('ssoConnections')
    .selectAll()
    .where('orgId', '=', orgId)
    .executeTakeFirst();
}

/** Throws a 422 unless the issuer is allowed and serves its discovery document. */
export async function verifyIssuer(
  { settings, logger }: Dependencies,
  sso: SsoSettings,
): Promise<void> {
  const field = `sso.${SSO_TENANT_FIELDS[sso.provider]}`;
  if (!isIssuerAllowed(settings, sso)) {
    throw createValidationError({ [field]: 'issuer_not_allowed' });
  }
  try {
    await discoverProvider(settings, sso);
  } catch (error) {
    logger.warn({ error }, 'OpenID discovery failed');
    throw createValidationError({ [field]: 'issuer_unreachable' });
  }
}

/** The stored secret is never reused with another issuer or client. */
async function getStoredSecret(
  context: UserContext,
  sso: SsoSettings,
): Promise<string> {
  const connection = await findConnection(context, context.user.orgId);
  if (
    connection?.sso.clientId !== sso.clientId ||
    getIssuer(connection.sso) !== getIssuer(sso)
  ) {
    throw createValidationError({ 'sso.clientSecret': 'required' });
  }
  return connection.encryptedClientSecret;
}

/** Also deletes the organisation's sign-in attempts in progress. */
export async function deleteConnection({
  database,
  user,
}: UserContext): Promise<void> {
  await database
    .deleteFrom('ssoConnections')
    .where('orgId', '=', user.orgId)
    .execute();
}

export async function replaceConnection(
  context: UserContext,
  { clientSecret, ...sso }: SsoInput,
): Promise<void> {
  const { orgId } = context.user;
  const encryptedClientSecret =
    clientSecret === null
      ? await getStoredSecret(context, sso)
      : await encryptClientSecret(context.settings, orgId, clientSecret);
  await deleteConnection(context);
  await context.database
    .insertInto('ssoConnections')
    .values({ orgId, sso: JSON.stringify(sso), encryptedClientSecret })
    .execute();
}
