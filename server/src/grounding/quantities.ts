import { detectLanguage } from './language.js';
import { replaceNumberWords } from './numberWords.js';
import { foldText } from './text.js';

/** Applies when the text before or after a number matches. */
interface ContextRule {
  name: string;
  before?: RegExp;
  after: RegExp;
}

const MULTIPLIERS: [RegExp, number][] = [
  [/^(?:k| thousand| bin(?:den|e|i|lik)?)\b/, 1e3],
  [/^(?:m|mn| million| milyon\w*)\b/, 1e6],
  [/^(?:b|bn| billion| milyar\w*)\b/, 1e9],
];

/** A figure keeps its unit, so that a team of 5 supports neither "5 years" nor "5%". */
const UNITS: ContextRule[] = [
  { name: '%', before: /(?:%|yuzde) ?$/, after: /^ ?(?:%(?!\d)|per ?cent)/ },
  { name: ' years', after: /^\+?[ -]?(?:years?\b|yrs?\b|yil(?!in|diz)|sene(?!sin))/ },
  { name: ' months', after: /^\+?[ -]?(?:months?\b|ay(?:dir|lik|da|i)?\b)/ },
  { name: 'x', after: /^(?:x\b| ?×| times\b|-?fold\b| kat(?:ina)?\b)/ },
  { name: ' USD', before: /(?:\$|usd) ?$/, after: /^ ?(?:\$|usd\b|dollar|dolar)/ },
  { name: ' EUR', before: /(?:€|eur) ?$/, after: /^ ?(?:€|eur|avro)/ },
  { name: ' GBP', before: /(?:£|gbp) ?$/, after: /^ ?(?:£|gbp\b|pound|sterlin)/ },
  { name: ' TRY', before: /(?:₺|\btl) ?$/, after: /^ ?(?:₺|tl\b|lira)/ },
];

/** What a plain number counts, so that a team of 5 does not become 5 countries. */
const SUBJECTS: ContextRule[] = [
  {
    name: 'people',
    before: /(?:team|staff|group) of $/,
    after:
      /^\+?[ -](?:people|person|member|engineer|developer|employee|user|customer|client|student|kisi|calisan|kullanici|musteri|ogrenci)/,
  },
  { name: 'countries', after: /^\+? (?:countr|markets|ulke)/ },
  { name: 'sites', after: /^\+? (?:stores|branch|office|cities|locations|magaza|sube|ofis|sehir)/ },
  { name: 'products', after: /^\+? (?:apps|applications|projects|products|uygulama|proje|urun)/ },
];

interface Quantity {
  /** The value with its unit, in one spelling: "%20" and "twenty percent" both give `20%`. */
  amount: string;
  subject: string | undefined;
}

/** Digits inside a word (S3, B2B) are part of a name, which the word rules check. */
const NUMBER_PATTERN = /(?<![a-z\d])\d+(?:[.,]\d+)*/g;
/** "2 hundred and 50", "yuz 50". Without a digit on either side, "yüz" means face. */
const HUNDREDS_PATTERN = /\b(?:(\d\d?) |(?=yuz \d))(?:hundred|yuz)\b(?: (?:and )?(\d\d?)\b)?/g;
const CONTEXT_LENGTH = 24;

/** Both languages' separators are accepted: three digits after one make it a thousands separator. */
function parseNumber(digits: string): number {
  return Number(digits.replace(/[.,](?=\d{3}(?!\d))/g, '').replace(',', '.'));
}

function parseQuantity(digits: string, textBefore: string, textAfter: string): Quantity {
  const [multiplierPattern, multiplier] = MULTIPLIERS.find(([pattern]) =>
    pattern.test(textAfter),
  ) ?? [/^/, 1];
  const textAfterMultiplier = textAfter.replace(multiplierPattern, '');
  const [unit, subject] = [UNITS, SUBJECTS].map(
    rules =>
      rules.find(({ before, after }) => before?.test(textBefore) || after.test(textAfterMultiplier))
        ?.name,
  );
  const value = Number((parseNumber(digits) * multiplier).toPrecision(12));
  return { amount: `${Number.isNaN(value) ? digits : value}${unit ?? ''}`, subject };
}

/** What each amount is said to count. `undefined` stands for an amount without a known subject. */
export type QuantityIndex = ReadonlyMap<string, ReadonlySet<string | undefined>>;

export function indexQuantities(texts: string[]): QuantityIndex {
  const subjectsByAmount = new Map<string, Set<string | undefined>>();
  for (const { amount, subject } of texts.flatMap(findQuantities)) {
    subjectsByAmount.set(amount, (subjectsByAmount.get(amount) ?? new Set()).add(subject));
  }
  return subjectsByAmount;
}

export function hasQuantity(index: QuantityIndex, { amount, subject }: Quantity): boolean {
  const subjects = index.get(amount);
  return subjects !== undefined && (!subject || subjects.has(subject) || subjects.has(undefined));
}

export function findQuantities(text: string): Quantity[] {
  const digitText = replaceNumberWords(foldText(text), detectLanguage(text) === 'tr')
    .replace(/\ba (?=(?:hundred|thousand|million|billion)\b)/g, '1 ')
    .replace(HUNDREDS_PATTERN, (_, hundreds = '1', rest = '0') =>
      String(Number(hundreds) * 100 + Number(rest)),
    )
    .replace(/\ba decade\b/g, '10 years');
  return Array.from(digitText.matchAll(NUMBER_PATTERN), ({ 0: digits, index }) =>
    parseQuantity(
      digits,
      digitText.slice(Math.max(0, index - CONTEXT_LENGTH), index),
      digitText.slice(index + digits.length, index + digits.length + CONTEXT_LENGTH),
    ),
  );
}
