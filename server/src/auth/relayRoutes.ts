import { z } from 'zod';
import { FORM_BODY } from '../http/bodyFormats.js';
import { createRequiredTextSchema } from '../http/commonSchemas.js';
import { ProblemError } from '../http/problems.js';
import { definePublicRoute } from '../http/route.js';
import { providerSchema, tokenSchema } from './authSchemas.js';
import { completeAuthorization, exchangeCode, startAuthorization } from './relay.js';

const MAX_PARAMETER_LENGTH = 512;
const S256_CHALLENGE_PATTERN = /^[A-Za-z0-9_-]{43}$/;

const parameterSchema = createRequiredTextSchema(MAX_PARAMETER_LENGTH);
const providerParamsSchema = z.object({ provider: providerSchema });

function rejectParameter(field: string): never {
  throw new ProblemError('validation_failed', { errors: [{ field, code: 'invalid' }] });
}

const authorizeRoute = definePublicRoute({
  method: 'get',
  path: '/auth/{provider}/authorize',
  operationId: 'authorize',
  summary: 'Start an OAuth code flow with PKCE',
  rateLimit: 'signIn',
  params: providerParamsSchema,
  query: z.object({
    response_type: z.literal('code'),
    client_id: parameterSchema,
    redirect_uri: parameterSchema,
    state: parameterSchema,
    nonce: parameterSchema,
    code_challenge: z.string().regex(S256_CHALLENGE_PATTERN),
    code_challenge_method: z.literal('S256'),
  }),
  response: { status: 302, description: "A redirect to the provider's sign-in page" },
  async handle({ params: { provider }, query, response }, dependencies) {
    if (!dependencies.config.appRedirectUris.includes(query.redirect_uri)) {
      rejectParameter('redirect_uri');
    }
    if (query.client_id !== dependencies.identityProviders[provider].clientId) {
      rejectParameter('client_id');
    }
    const providerUrl = await startAuthorization(dependencies, {
      provider,
      redirectUri: query.redirect_uri,
      clientState: query.state,
      nonce: query.nonce,
      codeChallenge: query.code_challenge,
    });
    response.redirect(providerUrl);
  },
});

const callbackRoute = definePublicRoute({
  method: 'get',
  path: '/auth/{provider}/callback',
  operationId: 'receiveProviderCallback',
  summary: "Receive the provider's redirect",
  rateLimit: 'signIn',
  params: providerParamsSchema,
  query: z.object({
    state: parameterSchema,
    code: tokenSchema.optional(),
    error: parameterSchema.optional(),
  }),
  response: { status: 302, description: 'A redirect to the client with `code` or `error`' },
  problems: ['sign_in_failed'],
  async handle({ params, query, response }, dependencies) {
    response.redirect(await completeAuthorization(dependencies, { ...params, ...query }));
  },
});

const tokenRoute = definePublicRoute({
  method: 'post',
  path: '/auth/{provider}/token',
  operationId: 'exchangeCode',
  summary: "Exchange a code for the provider's ID token",
  rateLimit: 'signIn',
  params: providerParamsSchema,
  bodyFormat: FORM_BODY,
  body: z.object({
    grant_type: z.literal('authorization_code'),
    code: parameterSchema,
    code_verifier: parameterSchema,
    redirect_uri: parameterSchema,
  }),
  response: {
    status: 200,
    description: '`access_token` grants nothing; OAuth clients require the field',
    schema: z.object({ id_token: z.string(), access_token: z.string(), token_type: z.string() }),
  },
  problems: ['sign_in_failed', 'provider_unavailable'],
  async handle({ params: { provider }, body }, dependencies) {
    const idToken = await exchangeCode(dependencies, {
      provider,
      code: body.code,
      codeVerifier: body.code_verifier,
      redirectUri: body.redirect_uri,
    });
    return { id_token: idToken, access_token: 'unused', token_type: 'Bearer' };
  },
});

export const relayRoutes = [authorizeRoute, callbackRoute, tokenRoute];
