import { foldText } from './text.js';

const EMAIL_PATTERN =
  /(?<![\p{L}\p{N}._%+-])[\p{L}\p{N}._%+-]+@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+/gu;
const URL_PATTERN =
  /(?<![\p{L}\p{N}.-])(?:https?:\/\/)?(?:[\p{L}\p{N}-]+\.)+\p{L}{2,}(?::\d+)?(?:[/?#][^\s<>"'’|]*)?/giu;
/** Nine digits or more: fewer would also match "2019-2021" and "1.200.000". */
const PHONE_PATTERN = /\+?\(?\d(?:[ ()./\p{Pd}]{0,3}\d){8,}/gu;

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

/** True when `foldedText` has the digits of `phone` in one run, however either is punctuated. */
export function hasPhone(foldedText: string, phone: string): boolean {
  const digits = phone.match(/\d/g) ?? [];
  return (
    digits.length > 0 &&
    new RegExp(`(?<!\\d)${digits.join('[\\s()./-]{0,3}')}(?!\\d)`).test(foldedText)
  );
}

export function removeEmailsAndPhones(text: string): string {
  return text.replace(EMAIL_PATTERN, ' ').replace(PHONE_PATTERN, ' ');
}
