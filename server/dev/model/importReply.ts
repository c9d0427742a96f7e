import { findEmails, findPhones } from '../../src/grounding/contacts.js';
import { isSectionHeading } from '../../src/import/extraction/sectionHeadings.js';
import type { ExtractedCv } from '../../src/import/importSchemas.js';
import { getLinkKind } from '../../src/operations/linkKind.js';
import { SAMPLE_EXTRACTION } from './importSample.js';

const NAME_LINE = /^\p{Lu}[\p{L}'-]+(?: \p{Lu}[\p{L}'.-]+){1,3}$/u;
const WEB_ADDRESS = /https?:\/\/[^\s<>]+|(?:www\.)?(?:linkedin|github)\.com\/[\w/-]+/g;
/** Fewer digits can be a range of years. */
const MIN_PHONE_DIGIT_COUNT = 10;

/** The canned extraction for the sample PDF; for any other, what a few patterns find in it. */
export function createImportReply(userContent: string): ExtractedCv {
  const { pdfText } = JSON.parse(userContent) as { pdfText: string };
  if (pdfText.includes(SAMPLE_EXTRACTION.email)) {
    return SAMPLE_EXTRACTION;
  }
  const cells = pdfText.split(/[\n\t]/);
  const phone = findPhones(pdfText).find(
    text => text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT,
  );
  // A link's target follows its text, so the last address of a cell is the complete one.
  const urls = new Set(cells.flatMap(cell => cell.match(WEB_ADDRESS)?.at(-1) ?? []));
  return {
    fullName: cells.find(cell => NAME_LINE.test(cell) && !isSectionHeading(cell)) ?? null,
    headline: null,
    email: findEmails(pdfText)[0] ?? null,
    phone: phone ?? null,
    location: null,
    summary: null,
    experience: [],
    education: [],
    skills: [],
    projects: [],
    languages: [],
    references: [],
    links: [...urls].map(url => ({ kind: getLinkKind(url), url })),
  };
}
