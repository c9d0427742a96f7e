import type { CvContent } from '../generated';

export const LIST_SECTIONS = [
  'experience',
  'education',
  'skills',
  'projects',
  'languages',
  'references',
  'links',
] as const;

export const PERSONAL_FIELDS = ['fullName', 'headline', 'email', 'phone', 'location'] as const;

export const TEXT_FIELDS = [...PERSONAL_FIELDS, 'summary'] as const;

export type ListSection = (typeof LIST_SECTIONS)[number];
export type Section = 'personal' | 'summary' | ListSection;
export type PersonalField = (typeof PERSONAL_FIELDS)[number];
export type TextField = (typeof TEXT_FIELDS)[number];

export type SectionItem<S extends ListSection = ListSection> = CvContent[S][number];

/** An item with the name of its section, so that a `switch` on `section` narrows `item`. */
export type SectionEntry = {
  [S in ListSection]: { section: S; item: SectionItem<S> };
}[ListSection];
