import {
  findEmails,
  findPhones,
  normalizeEmail,
  normalizeUrl,
  removeEmailsAndPhones,
} from './contacts.js';
import { hasName, hasWord } from './names.js';
import type { SourceIndex } from './sourceIndex.js';
import { isConnector, tokenizeText } from './tokens.js';

type FieldRule = (value: string, source: SourceIndex) => boolean;

/** People scatter a title over a sentence: "I'm a developer, mostly on iOS". */
const MAX_TITLE_GAP = 3;

function isProperNameGrounded(value: string, source: SourceIndex): boolean {
  return hasName(source, value);
}

function isTitleGrounded(value: string, source: SourceIndex): boolean {
  return hasName(source, value, MAX_TITLE_GAP);
}

function isDateGrounded(value: string, source: SourceIndex): boolean {
  return source.dates.has(value);
}

function isCopiedTextGrounded(value: string, source: SourceIndex): boolean {
  return tokenizeText(value).every(token => isConnector(token) || hasWord(source, token));
}

function isContactGrounded(value: string, source: SourceIndex): boolean {
  return (
    findEmails(value).every(email => source.emails.has(email)) &&
    findPhones(value).every(phone => source.hasPhone(phone)) &&
    isCopiedTextGrounded(removeEmailsAndPhones(value), source)
  );
}

const FIELD_RULES = {
  fullName: isProperNameGrounded,
  location: isProperNameGrounded,
  organization: isProperNameGrounded,
  city: isProperNameGrounded,
  school: isProperNameGrounded,
  language: isProperNameGrounded,
  name: (value, source) => hasName(source, value, 1),
  role: isTitleGrounded,
  degree: isTitleGrounded,
  field: isTitleGrounded,
  position: isTitleGrounded,
  startDate: isDateGrounded,
  endDate: isDateGrounded,
  email: (value, source) => source.emails.has(normalizeEmail(value)),
  phone: (value, source) => source.hasPhone(value),
  url: (value, source) => source.urls.has(normalizeUrl(value)),
  contact: isContactGrounded,
  level: (value, source) => source.levels.has(value),
  headline: isCopiedTextGrounded,
  summary: isCopiedTextGrounded,
  bullets: isCopiedTextGrounded,
  description: isCopiedTextGrounded,
} satisfies Record<string, FieldRule>;

export type GroundedField = keyof typeof FIELD_RULES;

export function isGroundedField(field: string): field is GroundedField {
  return field in FIELD_RULES;
}

/**
 * True when `source` states `value`. A date is `yyyy` or `yyyy-mm`, and `bullets` takes one bullet.
 * Free text must be copied word for word; `findUnsupportedTerms` is the rule for a rewrite.
 */
export function isValueGrounded(field: GroundedField, value: string, source: SourceIndex): boolean {
  return FIELD_RULES[field](value, source);
}
