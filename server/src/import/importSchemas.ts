import { z } from 'zod';
import { languageLevelSchema, linkKindSchema } from '../cvs/itemSchemas.js';
import { binarySchema, languageSchema } from '../http/commonSchemas.js';
import { fieldErrorSchema } from '../http/fieldErrors.js';
import { modelItemSchemas } from '../operations/modelItems.js';
import { operationSourceSchema } from '../operations/operationSchema.js';
import { usageSchema } from '../usage/usageSchemas.js';

const text = z.string();
const optionalText = z.string().nullable();

export const importRequestSchema = z.object({
  file: binarySchema,
  language: languageSchema,
});

/** What the model answers. */
export const extractedCvSchema = z.object({
  fullName: optionalText,
  headline: optionalText,
  email: optionalText,
  phone: optionalText,
  location: optionalText,
  summary: optionalText,
  experience: z.array(modelItemSchemas.experience),
  education: z.array(modelItemSchemas.education),
  skills: z.array(modelItemSchemas.skills),
  projects: z.array(modelItemSchemas.projects),
  languages: z.array(modelItemSchemas.languages),
  references: z.array(modelItemSchemas.references),
  links: z.array(modelItemSchemas.links),
});

export type ExtractedCv = z.infer<typeof extractedCvSchema>;

function createOperationSchema<
  Type extends string,
  Section extends string,
  Shape extends z.ZodRawShape,
>(type: Type, section: Section, shape: Shape) {
  return z.object({
    type: z.literal(type),
    section: z.literal(section),
    values: z.object(shape),
    source: operationSourceSchema,
    validationErrors: z.array(fieldErrorSchema).optional(),
  });
}

const dateRangeShape = {
  startMonth: optionalText,
  isStartYearOnly: z.boolean(),
  endMonth: optionalText,
  isEndYearOnly: z.boolean(),
};

export const importOperationSchema = z
  .discriminatedUnion('section', [
    createOperationSchema('set', 'personal', {
      fullName: text.optional(),
      headline: text.optional(),
      email: text.optional(),
      phone: text.optional(),
      location: text.optional(),
    }),
    createOperationSchema('set', 'summary', { summary: text }),
    createOperationSchema('add', 'experience', {
      role: text,
      organization: text,
      city: optionalText,
      ...dateRangeShape,
      isCurrent: z.boolean(),
      bullets: z.array(text),
    }),
    createOperationSchema('add', 'education', {
      school: text,
      degree: optionalText,
      field: optionalText,
      ...dateRangeShape,
    }),
    createOperationSchema('add', 'skills', { name: text }),
    createOperationSchema('add', 'projects', {
      name: text,
      description: optionalText,
      url: optionalText,
    }),
    createOperationSchema('add', 'languages', {
      language: text,
      level: z.union([languageLevelSchema, z.null()]),
    }),
    createOperationSchema('add', 'references', {
      name: text,
      position: optionalText,
      contact: optionalText,
    }),
    createOperationSchema('add', 'links', { kind: linkKindSchema, url: text }),
  ])
  .meta({
    id: 'ImportOperation',
    description:
      'An Operation whose values may be incomplete or over a limit. `validationErrors` is ' +
      'present when a save would reject them. A `set` carries one field.',
  });

export type ImportOperation = z.infer<typeof importOperationSchema>;

export const importResultSchema = z
  .object({
    operations: z.array(importOperationSchema),
    droppedValueCount: z.int().min(0).meta({ description: 'Values that the PDF does not contain' }),
    usage: usageSchema,
  })
  .meta({ id: 'ImportResult' });
