import { z } from 'zod';
import { timestampSchema } from '../http/commonSchemas.js';

const countSchema = z.int().min(0);

export const allowanceSchema = z
  .object({ assistant: countSchema, import: countSchema })
  .meta({ id: 'Allowance', description: 'Uses per UTC day' });

export const usageSchema = z
  .object({
    assistantUsed: countSchema,
    assistantLimit: countSchema,
    importUsed: countSchema,
    importLimit: countSchema,
    resetsAt: timestampSchema,
  })
  .meta({ id: 'Usage' });

export type Allowance = z.infer<typeof allowanceSchema>;
export type Feature = keyof Allowance;
export type Usage = z.infer<typeof usageSchema>;
