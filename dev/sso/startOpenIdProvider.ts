import express from 'express';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import Provider, { type Configuration } from 'oidc-provider';
import { closeHttpServer, listenOnPort } from '../../server/src/http/listen';
import { LOOPBACK_HOST } from '../startLocalApi';
import { createMemoryAdapter } from './createMemoryAdapter';
import { renderLoginPage } from './loginPage';

const CLIENT_ID = 'trivet-development';
const CLIENT_SECRET = 'development-only-client-secret';
const LIFETIME_SECONDS = 3600;

type EmailClaims = { email: string; email_verified: boolean };

function buildConfiguration(
  callbackUrl: string,
  claimsBySubject: Map<string, EmailClaims>,
): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    adapter: createMemoryAdapter,
    clients: [
      {
        client_id: CLIENT_ID,
        client_secret: CLIENT_SECRET,
        redirect_uris: [callbackUrl],
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    findAccount: (_context, sub) => ({
      accountId: sub,
      claims: () => ({ sub, ...claimsBySubject.get(sub) }),
    }),
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()], long: { sameSite: 'lax' } },
    ttl: {
      AccessToken: LIFETIME_SECONDS,
      Grant: LIFETIME_SECONDS,
      IdToken: LIFETIME_SECONDS,
      Interaction: LIFETIME_SECONDS,
      Session: LIFETIME_SECONDS,
    },
    // The library's own pages load a font from the internet.
    features: { devInteractions: { enabled: false } },
    renderError(context, error) {
      context.body = error;
    },
  };
}

/**
 * Runs oidc-provider on loopback with one client. Its login form takes `email`,
 * and from tests also `subject` and `isUnverified`. A `port` of 0 takes a free one.
 */
export async function startOpenIdProvider(callbackUrl: string, port = 0) {
  const app = express();
  const httpServer = createServer(app);
  const boundPort = await listenOnPort(httpServer, port, LOOPBACK_HOST);
  const issuer = `http://${LOOPBACK_HOST}:${boundPort}`;
  const claimsBySubject = new Map<string, EmailClaims>();
  const provider = new Provider(
    issuer,
    buildConfiguration(callbackUrl, claimsBySubject),
  );

  app
    .route('/interaction/:uid')
    .get(async (request, response) => {
      const { params } = await provider.interactionDetails(request, response);
      response.send(renderLoginPage({ email: params.login_hint }));
    })
    .post(express.urlencoded(), async (request, response) => {
      const { email, subject: accountId = email, isUnverified } = request.body;
      claimsBySubject.set(accountId, { email, email_verified: !isUnverified });
      const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
      grant.addOIDCScope('openid email profile');
      await provider.interactionFinished(request, response, {
        login: { accountId },
        consent: { grantId: await grant.save() },
      });
    });
  app.use(provider.callback());

  return {
    /** The `sso` field of `PATCH /organisation` for this provider. */
    sso: {
      provider: 'oidc',
      issuer,
      clientId: CLIENT_ID,
      clientSecret: CLIENT_SECRET,
    } as const,
    stop: () => closeHttpServer(httpServer),
  };
}
