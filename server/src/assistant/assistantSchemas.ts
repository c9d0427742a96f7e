import { z } from 'zod';
import { cvContentSchema } from '../cvs/cvSchemas.js';
import { createRequiredTextSchema, createTextSchema } from '../http/commonSchemas.js';
import { LIMITS } from '../limits.js';
import { operationSchema } from '../operations/operationSchema.js';
import { usageSchema } from '../usage/usageSchemas.js';

export const MAX_MESSAGE_COUNT = 21;

/** A draft's text fields may be invalid while the user edits them, and "shorten this" must work. */
const draftTextSchema = createTextSchema(LIMITS.textLength.assistantMessage);

const assistantCvSchema = cvContentSchema
  .omit({ title: true, templateId: true, photoKey: true })
  .extend({
    fullName: draftTextSchema,
    headline: draftTextSchema.nullable(),
    email: draftTextSchema.nullable(),
    phone: draftTextSchema.nullable(),
    location: draftTextSchema.nullable(),
    summary: draftTextSchema.nullable(),
  })
  .meta({ id: 'AssistantCv' });

const messageSchema = z
  .object({
    role: z.enum(['user', 'assistant']),
    text: createRequiredTextSchema(LIMITS.textLength.assistantMessage),
    isApplied: z.boolean().optional().meta({
      description: 'Marks an assistant message whose changes are in the CV. It ends an exchange.',
    }),
  })
  .meta({ id: 'AssistantMessage' });

export const assistantRequestSchema = z
  .object({
    cv: assistantCvSchema,
    messages: z
      .array(messageSchema)
      .max(MAX_MESSAGE_COUNT)
      .refine(messages => messages.at(-1)?.role === 'user', 'required')
      .meta({ description: "Oldest first. The last one is the user's." }),
  })
  .meta({ id: 'AssistantRequest' });

export const assistantResponseSchema = z
  .union([
    z.object({ operations: z.array(operationSchema), usage: usageSchema }),
    z.object({ question: z.string(), usage: usageSchema }),
  ])
  .meta({ id: 'AssistantResponse' });

export type AssistantCv = z.infer<typeof assistantCvSchema>;
export type AssistantMessage = z.infer<typeof messageSchema>;
export type AssistantRequest = z.infer<typeof assistantRequestSchema>;
