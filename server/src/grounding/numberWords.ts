const UNITS = [
  'one|bir',
  'two|iki',
  'three|uc',
  'four|dort',
  'five|bes',
  'six|alti',
  'seven|yedi',
  'eight|sekiz',
  'nine|dokuz',
];
const TEENS = 'eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = [
  'ten|on',
  'twenty|yirmi',
  'thirty|otuz',
  'forty|kirk',
  'fifty|elli',
  'sixty|altmis',
  'seventy|yetmis',
  'eighty|seksen',
  'ninety|doksan',
];

function listValues(spellings: string[], getValue: (index: number) => number): [string, number][] {
  return spellings.flatMap((spelling, index) =>
    spelling.split('|').map((word): [string, number] => [word, getValue(index)]),
  );
}

const VALUES_BY_WORD = new Map([
  ...listValues(UNITS, index => index + 1),
  ...listValues(TEENS.split(' '), index => index + 11),
  ...listValues(TENS, index => (index + 1) * 10),
]);

const UNIT = UNITS.join('|');
const NUMBER_WORD_PATTERN = new RegExp(
  `(?<![\\w'])(?:(${TENS.join('|')})(?:[ -]?(${UNIT}))?|(${TEENS.replaceAll(' ', '|')}|${UNIT}))\\b`,
  'g',
);

/**
 * These are also an article, a pronoun, an English preposition, and "ön" or "uç" once folded. In
 * Turkish text so is "seven" (loving).
 */
const AMBIGUOUS_WORDS = new Set(['one', 'bir', 'on', 'uc']);
const COUNTED_NOUN_PATTERN =
  /^ (?:years?\b|months?\b|million|billion|yil|sene|ay(?:dir|lik|da)?\b|kisi|bin\b|milyon|milyar|kat\b)/;
const TURKISH_IDIOM_PATTERN = /^(?:on (?:yuz|muhasebe|lisans|buro|plan|odeme)|uc (?:nokta|birim))/;

/** Rewrites the number words from 1 to 99 in `foldedText` as digits. */
export function replaceNumberWords(foldedText: string, isTurkish: boolean): string {
  return foldedText.replace(
    NUMBER_WORD_PATTERN,
    (
      match,
      tens: string | undefined,
      unit: string | undefined,
      single: string | undefined,
      offset: number,
    ) => {
      const context = foldedText.slice(offset, offset + match.length + 12);
      const isCounting = COUNTED_NOUN_PATTERN.test(context.slice(match.length));
      const isTurkishNumeral =
        isTurkish && (match === 'on' || match === 'uc') && !TURKISH_IDIOM_PATTERN.test(context);
      const isAmbiguous = AMBIGUOUS_WORDS.has(match) || (isTurkish && match === 'seven');
      if (isAmbiguous && !isCounting && !isTurkishNumeral) {
        return match;
      }
      const getValue = (word = '') => VALUES_BY_WORD.get(word) ?? 0;
      const isPreposition = tens === 'on' && unit !== undefined && !isTurkish;
      return isPreposition
        ? `on ${getValue(unit)}`
        : String(getValue(tens) + getValue(unit ?? single));
    },
  );
}
