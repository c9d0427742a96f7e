import { z } from 'zod';
import { LIST_SECTIONS } from '../cvs/itemSchemas.js';
import { modelItemSchemas } from '../operations/modelItems.js';
import { operationSourceSchema, TEXT_FIELDS } from '../operations/operationSchema.js';

export const REPLY_SCHEMA_NAME = 'cv_assistant';

const itemOperationSchemas = LIST_SECTIONS.map(section =>
  z.object({
    type: z.enum(['add', 'update']),
    section: z.literal(section),
    itemId: z.string().nullable(),
    item: modelItemSchemas[section],
    source: operationSourceSchema,
  }),
);

const modelOperationSchema = z.union([
  ...itemOperationSchemas,
  z.object({
    type: z.literal('remove'),
    section: z.enum(LIST_SECTIONS),
    itemId: z.string(),
    source: operationSourceSchema,
  }),
  z.object({
    type: z.literal('set'),
    field: z.enum(TEXT_FIELDS),
    value: z.string().nullable(),
    source: operationSourceSchema,
  }),
]);

/** Strict structured output forbids a union at the root, hence the `reply` key. */
export const modelReplySchema = z.object({
  reply: z.union([
    z.object({ question: z.string() }),
    z.object({ operations: z.array(modelOperationSchema) }),
  ]),
});

export type ModelOperation = z.infer<typeof modelOperationSchema>;
export type ModelReply = z.infer<typeof modelReplySchema>['reply'];
