import { parse } from 'cookie';
import type { CookieOptions, Request, Response } from 'express';
import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { providerSchema } from '../../auth/authSchemas.js';
import type { Dependencies } from '../../dependencies.js';
import { languageSchema } from '../../http/commonSchemas.js';
import { addMilliseconds, MINUTE_MS } from '../../time.js';
import { DELETION_PATH } from './paths.js';

const COOKIE_NAME = 'account_deletion';
const COOKIE_LIFETIME_MS = 10 * MINUTE_MS;

const deletionStateSchema = z.discriminatedUnion('step', [
  z.object({
    step: z.literal('signIn'),
    provider: providerSchema,
    language: languageSchema,
    state: z.string(),
    codeVerifier: z.string(),
  }),
  z.object({ step: z.literal('confirm'), userId: z.string(), csrfToken: z.string() }),
]);

type DeletionState = z.infer<typeof deletionStateSchema>;

function getCookieOptions({ config }: Dependencies): CookieOptions {
  return {
    path: DELETION_PATH,
    httpOnly: true,
    // Strict would withhold the cookie on the redirect back from the provider.
    sameSite: 'lax',
    secure: config.publicBaseUrl.startsWith('https:'),
  };
}

export async function writeDeletionCookie(
  dependencies: Dependencies,
  response: Response,
  state: DeletionState,
): Promise<void> {
  const token = await new SignJWT(state)
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(addMilliseconds(dependencies.clock.now(), COOKIE_LIFETIME_MS))
    .sign(dependencies.keys.cookie);
  response.cookie(COOKIE_NAME, token, {
    ...getCookieOptions(dependencies),
    maxAge: COOKIE_LIFETIME_MS,
  });
}

/** Returns undefined when the cookie is missing, forged or expired. */
export async function readDeletionCookie(
  { keys, clock }: Dependencies,
  request: Request,
): Promise<DeletionState | undefined> {
  const token = parse(request.get('Cookie') ?? '')[COOKIE_NAME] ?? '';
  const options = { algorithms: ['HS256'], currentDate: clock.now() };
  const result = await jwtVerify(token, keys.cookie, options).catch(() => null);
  return deletionStateSchema.safeParse(result?.payload).data;
}

export function clearDeletionCookie(dependencies: Dependencies, response: Response): void {
  response.clearCookie(COOKIE_NAME, getCookieOptions(dependencies));
}
