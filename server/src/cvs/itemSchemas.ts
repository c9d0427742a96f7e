import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema, uuidSchema } from '../http/commonSchemas.js';
import { LIMITS } from '../limits.js';

const { textLength } = LIMITS;

// OpenAPI patterns carry no flags, so these expressions use none.
const MONTH_PATTERN = /^[12][0-9]{3}-(0[1-9]|1[0-2])$/;
const URL_PATTERN = /^https?:\/\/[^\s/?#]+([/?#]\S*)?$/;

export const optionalLineSchema = createTextSchema(textLength.line).nullable();
const requiredLineSchema = createRequiredTextSchema(textLength.line);
const monthSchema = z.string().regex(MONTH_PATTERN);
const urlSchema = createTextSchema(textLength.url).regex(URL_PATTERN);

export const languageLevelSchema = z
  .enum(['basic', 'intermediate', 'advanced', 'fluent', 'native'])
  .meta({ id: 'LanguageLevel' });

export const linkKindSchema = z
  .enum(['website', 'github', 'linkedin', 'appstore'])
  .meta({ id: 'LinkKind' });

/** Each section's fields without `id` and without cross-field rules. */
export const itemFieldSchemas = {
  experience: z.object({
    role: requiredLineSchema,
    organization: requiredLineSchema,
    city: optionalLineSchema,
    startMonth: monthSchema,
    isStartYearOnly: z.boolean(),
    endMonth: monthSchema.nullable(),
    isEndYearOnly: z.boolean(),
    isCurrent: z.boolean(),
    bullets: z.array(createRequiredTextSchema(textLength.bullet)).max(LIMITS.bulletCount),
  }),
  education: z.object({
    school: requiredLineSchema,
    degree: optionalLineSchema,
    field: optionalLineSchema,
    startMonth: monthSchema.nullable(),
    isStartYearOnly: z.boolean(),
    endMonth: monthSchema.nullable(),
    isEndYearOnly: z.boolean(),
  }),
  skills: z.object({ name: createRequiredTextSchema(textLength.skill) }),
  projects: z.object({
    name: requiredLineSchema,
    description: createTextSchema(textLength.description).nullable(),
    url: urlSchema.nullable(),
  }),
  languages: z.object({ language: requiredLineSchema, level: languageLevelSchema }),
  references: z.object({
    name: requiredLineSchema,
    position: optionalLineSchema,
    contact: optionalLineSchema,
  }),
  links: z.object({ kind: linkKindSchema, url: urlSchema }),
};

interface DateRange {
  startMonth: string | null;
  endMonth: string | null;
  isEndYearOnly: boolean;
}

/** A year-only end compares as December of that year. */
function isDateRangeOrdered({ startMonth, endMonth, isEndYearOnly }: DateRange): boolean {
  if (startMonth === null || endMonth === null) {
    return true;
  }
  return startMonth <= (isEndYearOnly ? `${endMonth.slice(0, 4)}-12` : endMonth);
}

const DATE_ORDER_ISSUE = { path: ['endMonth'], message: 'end_before_start' };

function createItemSchema<Shape extends z.ZodRawShape>(fields: z.ZodObject<Shape>) {
  return z.object({ id: uuidSchema, ...fields.shape });
}

export const itemSchemas = {
  experience: createItemSchema(itemFieldSchemas.experience)
    .overwrite(item => (item.isCurrent ? { ...item, endMonth: null, isEndYearOnly: false } : item))
    .refine(isDateRangeOrdered, DATE_ORDER_ISSUE)
    .meta({ id: 'ExperienceItem' }),
  education: createItemSchema(itemFieldSchemas.education)
    .refine(isDateRangeOrdered, DATE_ORDER_ISSUE)
    .meta({ id: 'EducationItem' }),
  skills: createItemSchema(itemFieldSchemas.skills).meta({ id: 'SkillItem' }),
  projects: createItemSchema(itemFieldSchemas.projects).meta({ id: 'ProjectItem' }),
  languages: createItemSchema(itemFieldSchemas.languages).meta({ id: 'LanguageItem' }),
  references: createItemSchema(itemFieldSchemas.references).meta({ id: 'ReferenceItem' }),
  links: createItemSchema(itemFieldSchemas.links).meta({ id: 'LinkItem' }),
};

export type ListSection = keyof typeof itemSchemas;

export const LIST_SECTIONS = Object.keys(itemSchemas) as ListSection[];
