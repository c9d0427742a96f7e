import { LIST_SECTIONS, PERSONAL_FIELDS, type Section } from '../../cv/sections';
import type { CvContent } from '../../generated';

export type ChangedSection = Section | 'title' | 'language' | 'template' | 'photo';

/** In the order of the Editor. */
const SECTION_FIELDS: [ChangedSection, readonly (keyof CvContent)[]][] = [
  ['title', ['title']],
  ['language', ['language']],
  ['template', ['templateId']],
  ['photo', ['photoKey']],
  ['personal', PERSONAL_FIELDS],
  ['summary', ['summary']],
  ...LIST_SECTIONS.map((section): [Section, (keyof CvContent)[]] => [section, [section]]),
];

/** Compares JSON values. The server and the app order an item's keys differently. */
function isDeepEqual(left: unknown, right: unknown): boolean {
  if (typeof left !== 'object' || typeof right !== 'object' || left === null || right === null) {
    return left === right;
  }
  const entries = Object.entries(left);
  return (
    entries.length === Object.keys(right).length &&
    entries.every(([key, value]) => isDeepEqual(value, Reflect.get(right, key)))
  );
}

export function getChangedSections(left: CvContent, right: CvContent): ChangedSection[] {
  return SECTION_FIELDS.filter(([, fields]) =>
    fields.some(field => !isDeepEqual(left[field], right[field])),
  ).map(([section]) => section);
}

export function isSameCv(left: CvContent, right: CvContent): boolean {
  return isDeepEqual(left, right);
}

/** `fieldPaths` are as in the server's field errors, for example `experience.0.role`. */
export function getSectionsOfFields(fieldPaths: string[]): ChangedSection[] {
  const fieldNames = fieldPaths.map(path => path.split('.')[0]);
  return SECTION_FIELDS.filter(([, fields]) =>
    fields.some(field => fieldNames.includes(field)),
  ).map(([section]) => section);
}
