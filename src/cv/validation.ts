import type { core, ZodType } from 'zod';
import { zCvContent, zExperienceItem, type CvContent } from '../generated';
import { isEndBeforeStart } from './dates';
import { normalizeLine } from './normalization';
import { TEXT_FIELDS, type SectionEntry, type TextField } from './sections';

export interface ValidationError {
  code:
    | 'required'
    | 'too_long'
    | 'too_many'
    | 'invalid_email'
    | 'invalid_url'
    | 'end_before_start'
    | 'invalid';
  /** The maximum, for `too_long` and `too_many`. */
  limit?: number;
}

function toValidationError(issue: core.$ZodIssue, field: PropertyKey | undefined): ValidationError {
  if (issue.code === 'too_big') {
    return {
      code: issue.origin === 'array' ? 'too_many' : 'too_long',
      limit: Number(issue.maximum),
    };
  }
  if (!issue.input) {
    return { code: 'required' };
  }
  if (field === 'email') {
    return { code: 'invalid_email' };
  }
  return { code: field === 'url' ? 'invalid_url' : 'invalid' };
}

function findIssues(schema: ZodType, value: unknown): core.$ZodIssue[] {
  return schema.safeParse(value, { reportInput: true }).error?.issues ?? [];
}

function findValueError(
  schema: ZodType,
  value: unknown,
  field: string,
): ValidationError | undefined {
  const [issue] = findIssues(schema, value);
  return issue && toValidationError(issue, field);
}

export function findTextFieldError(
  field: TextField,
  value: string | null,
): ValidationError | undefined {
  return findValueError(zCvContent.shape[field], value, field);
}

/** The first personal field, or the summary, that the server would refuse. */
export function findInvalidTextField(cv: CvContent): TextField | undefined {
  return TEXT_FIELDS.find(field => findTextFieldError(field, cv[field]));
}

export function findTitleError(title: string): ValidationError | undefined {
  return findValueError(zCvContent.shape.title, normalizeLine(title), 'title');
}

export function findBulletError(bullet: string): ValidationError | undefined {
  return findValueError(zExperienceItem.shape.bullets.element, bullet, 'bullets');
}

/** The first error of each field of a normalized entry, by field name. */
export function findEntryErrors({ section, item }: SectionEntry): Record<string, ValidationError> {
  const errors: Record<string, ValidationError> = {};
  for (const issue of findIssues(zCvContent.shape[section].element, item)) {
    errors[String(issue.path[0])] ??= toValidationError(issue, issue.path[0]);
  }
  if ('endMonth' in item && isEndBeforeStart(item)) {
    errors.endMonth ??= { code: 'end_before_start' };
  }
  return errors;
}
