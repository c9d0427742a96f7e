import { z } from 'zod';
import { cvContentSchema } from '../cvs/cvSchemas.js';
import { itemFieldSchemas, LIST_SECTIONS, type ListSection } from '../cvs/itemSchemas.js';
import { uuidSchema } from '../http/commonSchemas.js';

export const TEXT_FIELDS = [
  'fullName',
  'headline',
  'email',
  'phone',
  'location',
  'summary',
] as const;

export type TextField = (typeof TEXT_FIELDS)[number];

export const operationSourceSchema = z.literal('user_text');

function createItemOperationSchemas<Section extends ListSection, Shape extends z.ZodRawShape>(
  section: Section,
  fields: z.ZodObject<Shape>,
) {
  const shared = { section: z.literal(section), source: operationSourceSchema };
  return [
    z.object({ type: z.literal('add'), ...shared, values: fields }),
    z.object({
      type: z.literal('update'),
      ...shared,
      itemId: uuidSchema,
      values: fields.partial(),
    }),
  ] as const;
}

const personalFieldsSchema = cvContentSchema.pick({
  fullName: true,
  headline: true,
  email: true,
  phone: true,
  location: true,
});

export const operationSchema = z
  .union([
    ...createItemOperationSchemas('experience', itemFieldSchemas.experience),
    ...createItemOperationSchemas('education', itemFieldSchemas.education),
    ...createItemOperationSchemas('skills', itemFieldSchemas.skills),
    ...createItemOperationSchemas('projects', itemFieldSchemas.projects),
    ...createItemOperationSchemas('languages', itemFieldSchemas.languages),
    ...createItemOperationSchemas('references', itemFieldSchemas.references),
    ...createItemOperationSchemas('links', itemFieldSchemas.links),
    z.object({
      type: z.literal('remove'),
      section: z.enum(LIST_SECTIONS),
      source: operationSourceSchema,
      itemId: uuidSchema,
    }),
    z.object({
      type: z.literal('set'),
      section: z.literal('personal'),
      source: operationSourceSchema,
      values: personalFieldsSchema.partial(),
    }),
    z.object({
      type: z.literal('set'),
      section: z.literal('summary'),
      source: operationSourceSchema,
      values: cvContentSchema.pick({ summary: true }),
    }),
  ])
  .meta({
    id: 'Operation',
    description: 'One change to a CV. The client generates the id of an added item.',
  });

export type Operation = z.infer<typeof operationSchema>;
