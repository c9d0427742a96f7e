import type { CvContent } from '../generated';

const MAX_NAME_LENGTH = 60;
/** Latin letters that have no decomposition into an ASCII letter and a mark. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  ı: 'i',
  ə: 'e',
  ß: 'ss',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
};

function toAsciiLetter(character: string): string {
  const lowerCase = character.toLowerCase();
  const equivalent = ASCII_EQUIVALENTS[lowerCase] ?? ' ';
  return character === lowerCase ? equivalent : equivalent.toUpperCase();
}

/** ASCII only, because mail clients and upload forms garble other file names. */
export function getPdfFileName({ fullName }: Pick<CvContent, 'fullName'>): string {
  const words = fullName
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^A-Za-z0-9]/g, toAsciiLetter)
    .trim()
    .slice(0, MAX_NAME_LENGTH)
    .split(' ')
    .filter(Boolean);
  return `${[...words, 'CV'].join('-')}.pdf`;
}
