import { z } from 'zod';

const fieldErrorCodeSchema = z
  .enum([
    'required',
    'too_long',
    'too_many',
    'invalid_format',
    'invalid_characters',
    'duplicate_id',
    'end_before_start',
    'invalid',
  ])
  .meta({ id: 'FieldErrorCode' });

export const fieldErrorSchema = z
  .object({
    field: z.string().meta({ description: 'A dotted path, such as `experience.0.role`' }),
    code: fieldErrorCodeSchema,
  })
  .meta({ id: 'FieldError' });

export type FieldError = z.infer<typeof fieldErrorSchema>;

function getFieldErrorCode(issue: z.core.$ZodIssue): FieldError['code'] {
  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'number' ? 'invalid' : 'required';
    case 'too_big':
      if (issue.origin === 'array') {
        return 'too_many';
      }
      return issue.origin === 'string' ? 'too_long' : 'invalid';
    case 'invalid_format':
      return 'invalid_format';
    case 'custom':
      return fieldErrorCodeSchema.catch('invalid').parse(issue.message);
    default:
      return 'invalid';
  }
}

/** One error per field. A refinement selects its code by using that code as its message. */
export function getFieldErrors(error: z.ZodError): FieldError[] {
  const errorsByField = new Map<string, FieldError>();
  for (const issue of error.issues) {
    const field = issue.path.join('.');
    if (!errorsByField.has(field)) {
      errorsByField.set(field, { field, code: getFieldErrorCode(issue) });
    }
  }
  return [...errorsByField.values()];
}
