import {
  boolean,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import {
  languageEnum,
  languageLevelEnum,
  linkKindEnum,
  templateIdEnum,
  timestamptz,
} from './columns.js';
import { createUserIdColumn } from './userTables.js';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const cvs = pgTable(
  'cvs',
  {
    id: uuid().primaryKey(),
    userId: createUserIdColumn(),
    title: text().notNull(),
    language: languageEnum().notNull(),
    templateId: templateIdEnum().notNull(),
    fullName: text().notNull(),
    headline: text(),
    email: text(),
    phone: text(),
    location: text(),
    photoKey: uuid(),
    summary: text(),
    version: integer().notNull(),
    lastMutationId: uuid().notNull(),
    updatedAt: timestamptz().notNull(),
    /** Set on a tombstone, which has no text, items or photo. */
    deletedAt: timestamptz(),
  },
  table => [index('cvs_user_id_index').on(table.userId)],
);

function createCvIdColumn() {
  return uuid()
    .notNull()
    .references(() => cvs.id, { onDelete: 'cascade' });
}

export const photos = pgTable('photos', {
  cvId: createCvIdColumn().primaryKey(),
  photoKey: uuid().notNull(),
  bytes: bytea().notNull(),
});

function createItemColumns() {
  return { cvId: createCvIdColumn(), id: uuid().notNull(), order: integer().notNull() };
}

/** Copies of a CV share item ids, so `id` alone is not unique. */
function createItemKey(table: { cvId: AnyPgColumn; id: AnyPgColumn }) {
  return [primaryKey({ columns: [table.cvId, table.id] })];
}

export const experienceItems = pgTable(
  'experience_items',
  {
    ...createItemColumns(),
    role: text().notNull(),
    organization: text().notNull(),
    city: text(),
    startMonth: text().notNull(),
    isStartYearOnly: boolean().notNull(),
    endMonth: text(),
    isEndYearOnly: boolean().notNull(),
    isCurrent: boolean().notNull(),
    bullets: text().array().notNull(),
  },
  createItemKey,
);

export const educationItems = pgTable(
  'education_items',
  {
    ...createItemColumns(),
    school: text().notNull(),
    degree: text(),
    field: text(),
    startMonth: text(),
    isStartYearOnly: boolean().notNull(),
    endMonth: text(),
    isEndYearOnly: boolean().notNull(),
  },
  createItemKey,
);

export const skillItems = pgTable(
  'skill_items',
  { ...createItemColumns(), name: text().notNull() },
  createItemKey,
);

export const projectItems = pgTable(
  'project_items',
  { ...createItemColumns(), name: text().notNull(), description: text(), url: text() },
  createItemKey,
);

export const languageItems = pgTable(
  'language_items',
  { ...createItemColumns(), language: text().notNull(), level: languageLevelEnum().notNull() },
  createItemKey,
);

export const referenceItems = pgTable(
  'reference_items',
  { ...createItemColumns(), name: text().notNull(), position: text(), contact: text() },
  createItemKey,
);

export const linkItems = pgTable(
  'link_items',
  { ...createItemColumns(), kind: linkKindEnum().notNull(), url: text().notNull() },
  createItemKey,
);
