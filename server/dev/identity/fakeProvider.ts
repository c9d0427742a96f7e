import express, { Router, type Request, type RequestHandler } from 'express';
import {
  Events,
  OAuth2Issuer,
  OAuth2Service,
  type MutableRedirectUri,
  type MutableToken,
  type TokenRequestIncomingMessage,
} from 'oauth2-mock-server';
import { z } from 'zod';
import { renderLoginPage } from './loginPage.js';

interface FakeProviderOptions {
  name: string;
  issuerUrl: string;
  cancellationError: string;
  isClientSecretValid(clientSecret: string): Promise<boolean>;
}

const subjectSchema = z.object({ subject: z.string().trim().min(1) });
const authorizationSchema = z.object({ redirect_uri: z.url(), state: z.string() });
const clientSchema = z.object({ client_secret: z.string() });

/** The login page posts the subject. A script appends it to the query instead. */
function getSubject(request: Request): string | undefined {
  return subjectSchema.safeParse(request.body ?? request.query).data?.subject;
}

/** oauth2-mock-server, with a login page in front and a check of the client secret. */
export async function createFakeProvider(options: FakeProviderOptions) {
  const { issuerUrl } = options;
  const issuer = new OAuth2Issuer();
  issuer.url = issuerUrl;
  await issuer.keys.generate('RS256');

  const service = new OAuth2Service(issuer);
  const subjectsByCode = new Map<unknown, string | undefined>();
  service.on(Events.BeforeAuthorizeRedirect, ({ url }: MutableRedirectUri, request: Request) => {
    subjectsByCode.set(url.searchParams.get('code'), getSubject(request));
  });
  service.on(
    Events.BeforeTokenSigning,
    ({ payload }: MutableToken, request: TokenRequestIncomingMessage) => {
      payload.sub = subjectsByCode.get(request.body.code);
    },
  );

  const checkClientSecret: RequestHandler = async (request, response, next) => {
    if (await options.isClientSecretValid(clientSchema.parse(request.body).client_secret)) {
      next();
    } else {
      response.status(400).json({ error: 'invalid_client' });
    }
  };

  const router = Router();
  router.use(express.urlencoded());
  router.get('/authorize', (request, response, next) => {
    if (getSubject(request)) {
      next();
      return;
    }
    const query = new URLSearchParams(authorizationSchema.parse(request.query));
    response.send(renderLoginPage(options.name, `cancel?${query.toString()}`));
  });
  router.post('/authorize', (request, response) => {
    const url = new URL(request.originalUrl, issuerUrl);
    url.searchParams.set('subject', getSubject(request) ?? '');
    response.redirect(303, url.href);
  });
  router.get('/cancel', (request, response) => {
    const { redirect_uri: redirectUri, state } = authorizationSchema.parse(request.query);
    const query = new URLSearchParams({ error: options.cancellationError, state });
    response.redirect(`${redirectUri}?${query.toString()}`);
  });
  router.post(['/token', '/revoke'], checkClientSecret);
  router.use(service.requestHandler);

  const endpoints = {
    issuers: [issuerUrl],
    authorizationUrl: `${issuerUrl}/authorize`,
    tokenUrl: `${issuerUrl}/token`,
    jwksUrl: `${issuerUrl}/jwks`,
    revocationUrl: `${issuerUrl}/revoke`,
  };
  return { router, service, endpoints };
}
