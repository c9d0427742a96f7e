import { z } from 'zod';

export const languageSchema = z.enum(['tr', 'en']).meta({ id: 'Language' });

export type Language = z.infer<typeof languageSchema>;

/** Lowercased because PostgreSQL compares and returns UUIDs that way. */
export const uuidSchema = z.uuid().toLowerCase();

export const timestampSchema = z.iso.datetime();

export const binarySchema = z.instanceof(Buffer).meta({ type: 'string', format: 'binary' });

/** PostgreSQL rejects NUL in `text`, and UTF-8 cannot encode a lone surrogate. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .refine(text => text.isWellFormed() && !text.includes('\0'), 'invalid_characters');
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .min(1)
    .refine(text => text.trim() !== '', 'required');
}
