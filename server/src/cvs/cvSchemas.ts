import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  languageSchema,
  timestampSchema,
  uuidSchema,
} from '../http/commonSchemas.js';
import { LIMITS } from '../limits.js';
import { itemSchemas, optionalLineSchema } from './itemSchemas.js';

const { itemCount, textLength } = LIMITS;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;

export const templateIdSchema = z
  .enum([
    'classic',
    'modern',
    'elegant',
    'minimal',
    'executive',
    'creative',
    'nordic',
    'accent',
    'luxe',
    'prestige',
    'editorial',
    'horizon',
    'developer',
  ])
  .meta({ id: 'TemplateId' });

function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map(item => item.id)).size === items.length;
}

function createListSchema<Item extends z.ZodType<{ id: string }>>(item: Item, maxCount: number) {
  return z.array(item).max(maxCount).refine(hasUniqueIds, 'duplicate_id');
}

export const cvContentSchema = z
  .object({
    title: createRequiredTextSchema(textLength.title),
    language: languageSchema,
    templateId: templateIdSchema,
    fullName: createTextSchema(textLength.line),
    headline: optionalLineSchema,
    email: createTextSchema(textLength.email).regex(EMAIL_PATTERN).nullable(),
    phone: optionalLineSchema,
    location: optionalLineSchema,
    photoKey: uuidSchema.nullable(),
    summary: createTextSchema(textLength.summary).nullable(),
    experience: createListSchema(itemSchemas.experience, itemCount.experience),
    education: createListSchema(itemSchemas.education, itemCount.education),
    skills: createListSchema(itemSchemas.skills, itemCount.skills),
    projects: createListSchema(itemSchemas.projects, itemCount.projects),
    languages: createListSchema(itemSchemas.languages, itemCount.languages),
    references: createListSchema(itemSchemas.references, itemCount.references),
    links: createListSchema(itemSchemas.links, itemCount.links),
  })
  .meta({ id: 'CvContent' });

/** The content as a request carries it: `photoKey` may be left out. */
export const cvInputSchema = cvContentSchema.extend({
  photoKey: cvContentSchema.shape.photoKey.default(null),
});

export const baseVersionSchema = z
  .int()
  .min(0)
  .max(MAX_POSTGRES_INTEGER - 1)
  .meta({ description: 'The version that the client last saw; 0 for a new CV' });

export const saveCvRequestSchema = cvInputSchema
  .extend({ version: baseVersionSchema, mutationId: uuidSchema })
  .meta({ id: 'SaveCvRequest' });

export const storedCvSchema = cvContentSchema
  .extend({ id: uuidSchema, version: z.int().min(1), updatedAt: timestampSchema })
  .meta({ id: 'StoredCv' });

export const cvListSchema = z
  .object({ cvs: z.array(storedCvSchema).max(LIMITS.cvCount) })
  .meta({ id: 'CvList' });

export type CvContent = z.infer<typeof cvContentSchema>;
export type SaveCvRequest = z.infer<typeof saveCvRequestSchema>;
export type StoredCv = z.infer<typeof storedCvSchema>;
