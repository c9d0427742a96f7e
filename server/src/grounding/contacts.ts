import { memoizeByValue } from './memoize.js';
import { foldText } from './text.js';

const EMAIL_PATTERN =
  /(?<![\p{L}\p{N}._%+-])[\p{L}\p{N}._%+-]+@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+/gu;
const URL_PATTERN =
  /(?<![\p{L}\p{N}.-])(?:https?:\/\/)?(?:[\p{L}\p{N}-]+\.)+\p{L}{2,}(?::\d+)?(?:[/?#][^\s<>"'’|]*)?/giu;
/** Nine digits or more: fewer would also match "2019-2021" and "1.200.000". */
const PHONE_PATTERN = /\+?\(?\d(?:[ ()./\p{Pd}]{0,3}\d){8,}/gu;
const DIGIT_RUN_PATTERN = /\d+(?:[\s()./-]{1,3}\d+)*/g;

/** "My GitHub is ipek" states a profile address: the handle is among the words after the site. */
const PROFILE_SITES = [
  { pattern: /\bgithub(?!\.com)\S*((?:[^\S\n]+\S+){1,4})/g, prefix: 'github.com/' },
  { pattern: /\blinkedin(?!\.com)\S*((?:[^\S\n]+\S+){1,4})/g, prefix: 'linkedin.com/in/' },
];

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function normalizeUrl(url: string): string {
  return url
    .trim()
    .toLowerCase()
    .replace(/^(?:https?:\/\/)?(?:www\.)?/, '')
    .replace(/[/.,;:!?)\]]{1,5}$/, '');
}

export function findEmails(text: string): string[] {
  return (text.match(EMAIL_PATTERN) ?? []).map(normalizeEmail);
}

export function findUrls(text: string): string[] {
  return (text.replace(EMAIL_PATTERN, ' ').match(URL_PATTERN) ?? []).map(normalizeUrl);
}

export function findProfileUrls(text: string): string[] {
  const foldedText = foldText(text);
  return PROFILE_SITES.flatMap(({ pattern, prefix }) =>
    Array.from(foldedText.matchAll(pattern)).flatMap(([, words = '']) =>
      (words.match(/[\w-]+/g) ?? []).map(handle => prefix + handle),
    ),
  );
}

export function findPhones(text: string): string[] {
  return text.match(PHONE_PATTERN) ?? [];
}

/** Returns the run's digits, and the offsets among them at which a group of digits starts or ends. */
function parseDigitRun(run: string): { digits: string; boundaries: Set<number> } {
  let digits = '';
  const boundaries = new Set([0]);
  for (const group of run.split(/\D+/)) {
    digits += group;
    boundaries.add(digits.length);
  }
  return { digits, boundaries };
}

/** The check is true when `foldedText` has a phone's digits in one run, however either is punctuated. */
export function createPhoneCheck(foldedText: string): (phone: string) => boolean {
  const runs = (foldedText.match(DIGIT_RUN_PATTERN) ?? []).map(parseDigitRun);
  const findNumbers = memoizeByValue((length: number) => {
    const numbers = runs.flatMap(({ digits, boundaries }) =>
      [...boundaries]
        .filter(start => boundaries.has(start + length))
        .map(start => digits.slice(start, start + length)),
    );
    return new Set(numbers);
  });

  return phone => {
    const digits = phone.replace(/\D/g, '');
    return digits !== '' && findNumbers(digits.length).has(digits);
  };
}

export function removeEmailsAndPhones(text: string): string {
  return text.replace(EMAIL_PATTERN, ' ').replace(PHONE_PATTERN, ' ');
}
