import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { cvContentSchema } from '../cvs/cvSchemas.js';
import { itemSchemas, LIST_SECTIONS } from '../cvs/itemSchemas.js';
import { getFieldErrors, type FieldError } from '../http/fieldErrors.js';
import { toItemValues } from '../operations/modelItems.js';
import { TEXT_FIELDS } from '../operations/operationSchema.js';
import { importOperationSchema, type ExtractedCv, type ImportOperation } from './importSchemas.js';

/** Nothing is cut to fit: a value that a save would reject is reported in `validationErrors`. */
export function createImportOperations(cv: ExtractedCv): ImportOperation[] {
  const setOperations = TEXT_FIELDS.filter(field => cv[field] !== null).map(field => {
    const values = { [field]: cv[field] };
    return {
      type: 'set',
      section: field === 'summary' ? 'summary' : 'personal',
      values,
      validationErrors: findErrors(cvContentSchema.partial(), values),
    };
  });
  const addOperations = LIST_SECTIONS.flatMap(section =>
    cv[section].map(item => {
      const values = toItemValues(item);
      const validationErrors = findErrors(itemSchemas[section], { id: randomUUID(), ...values });
      return { type: 'add', section, values, validationErrors };
    }),
  );
  return [...setOperations, ...addOperations].map(operation =>
    importOperationSchema.parse({ ...operation, source: 'user_text' }),
  );
}

function findErrors(schema: z.ZodType, values: Record<string, unknown>): FieldError[] | undefined {
  const { error } = schema.safeParse(values);
  return (
    error &&
    getFieldErrors(error).map(({ field, code }) => ({
      field,
      code: values[field] === null ? 'required' : code,
    }))
  );
}
