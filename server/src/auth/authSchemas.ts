import { z } from 'zod';
import { languageSchema, uuidSchema } from '../http/commonSchemas.js';

const MAX_TOKEN_LENGTH = 8192;

export const tokenSchema = z.string().min(1).max(MAX_TOKEN_LENGTH);

export const providerSchema = z
  .enum(['platform', 'google'])
  .meta({ id: 'Provider', description: '`platform` is Apple on both iOS and Android' });

export const createSessionRequestSchema = z
  .object({
    provider: providerSchema,
    idToken: tokenSchema,
    uiLanguage: languageSchema.optional(),
  })
  .meta({ id: 'CreateSessionRequest' });

export const refreshSessionRequestSchema = z
  .object({ refreshToken: tokenSchema })
  .meta({ id: 'RefreshSessionRequest' });

export const sessionSchema = z
  .object({ userId: uuidSchema, accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'Session' });

export type Provider = z.infer<typeof providerSchema>;
export type Session = z.infer<typeof sessionSchema>;
