import { z } from 'zod';
import { languageLevelSchema, linkKindSchema } from '../cvs/itemSchemas.js';
import { getLinkKind } from './linkKind.js';

export type FieldValue = string | string[] | boolean | null;
export type ItemFields = Record<string, FieldValue>;

const optionalTextSchema = z.string().nullable();

/**
 * Items as a model reads and writes them. A date is one string, `yyyy` or `yyyy-mm`, so that it
 * cannot disagree with its year-only flag. A fact that a save requires may be null here, which lets
 * the model admit that it is missing.
 */
export const modelItemSchemas = {
  experience: z.object({
    role: z.string(),
    organization: z.string(),
    city: optionalTextSchema,
    startDate: optionalTextSchema,
    endDate: optionalTextSchema,
    isCurrent: z.boolean(),
    bullets: z.array(z.string()),
  }),
  education: z.object({
    school: z.string(),
    degree: optionalTextSchema,
    field: optionalTextSchema,
    startDate: optionalTextSchema,
    endDate: optionalTextSchema,
  }),
  skills: z.object({ name: z.string() }),
  projects: z.object({
    name: z.string(),
    description: optionalTextSchema,
    url: optionalTextSchema,
  }),
  languages: z.object({
    language: z.string(),
    level: z.enum(languageLevelSchema.options).nullable(),
  }),
  references: z.object({
    name: z.string(),
    position: optionalTextSchema,
    contact: optionalTextSchema,
  }),
  links: z.object({ kind: z.enum(linkKindSchema.options), url: z.string() }),
};

function toMonth(date: FieldValue = null): { month: FieldValue; isYearOnly: boolean } {
  const isYearOnly = typeof date === 'string' && /^\d{4}$/.test(date);
  return { month: isYearOnly ? `${date}-01` : date, isYearOnly };
}

function toDate(month: FieldValue = null, isYearOnly: FieldValue = false): FieldValue {
  return typeof month === 'string' && isYearOnly ? month.slice(0, 4) : month;
}

function addUrlScheme(url: string): string {
  return /^https?:\/\//i.test(url)
    ? url.replace(/^https?/i, scheme => scheme.toLowerCase())
    : `https://${url}`;
}

/** Converts a model's item to the fields of a CV item. It does not validate them. */
export function toItemValues({ startDate, endDate, ...fields }: ItemFields): ItemFields {
  const values = { ...fields };
  if (startDate !== undefined) {
    const [start, end] = [toMonth(startDate), toMonth(endDate)];
    values.startMonth = start.month;
    values.isStartYearOnly = start.isYearOnly;
    values.endMonth = end.month;
    values.isEndYearOnly = end.isYearOnly;
  }
  if (typeof fields.url === 'string') {
    values.url = addUrlScheme(fields.url);
    if ('kind' in fields) {
      values.kind = getLinkKind(fields.url);
    }
  }
  return values;
}

/** The inverse of `toItemValues`. */
export function toModelItem(values: ItemFields): ItemFields {
  const { startMonth, isStartYearOnly, endMonth, isEndYearOnly, ...fields } = values;
  return startMonth === undefined
    ? fields
    : {
        ...fields,
        startDate: toDate(startMonth, isStartYearOnly),
        endDate: toDate(endMonth, isEndYearOnly),
      };
}
