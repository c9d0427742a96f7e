export interface CalendarDate {
  year: number;
  /** 1 to 12, or null when the text gives only the year. */
  month: number | null;
}

interface DateContext {
  today: { year: number; month: number };
  /** The date mentioned last before this one. */
  previous: CalendarDate | undefined;
  /** The date from which a duration counts: the previous one, or else the first in the text. */
  anchor: CalendarDate | undefined;
}

interface DateFormat {
  pattern: RegExp;
  /** Returns each date that the match can mean. `groups` are the pattern's capture groups. */
  parse: (groups: string[], context: DateContext) => CalendarDate[];
}

/** Folded names, January first. Turkish names take case suffixes: martta, ocağında. */
const MONTH_NAMES = [
  { full: 'january|oca[kg]', short: 'jan|oca' },
  { full: 'february|subat', short: 'febr?|sub' },
  { full: 'march|mart', short: 'mar' },
  { full: 'april|nisan', short: 'apr|nis' },
  { full: 'mayis', short: 'may' },
  { full: 'june|haziran', short: 'jun|haz' },
  { full: 'july|temmuz', short: 'jul|tem' },
  { full: 'august|agustos', short: 'aug|agu' },
  { full: 'september|eylul', short: 'sept?|eyl' },
  { full: 'october|ekim', short: 'oct|eki' },
  { full: 'november|kasim', short: 'nov|kas' },
  { full: 'december|arali[kg]', short: 'dec|ara' },
];
const CASE_SUFFIX = "(?:'?(?:[iu]n?)?(?:[dt]?[ae]n?)?)";
const FULL_MONTH = `(?:${MONTH_NAMES.map(name => name.full).join('|')})${CASE_SUFFIX}`;
const ANY_MONTH = `${FULL_MONTH}|${MONTH_NAMES.map(name => name.short).join('|')}`;
const MONTH_PATTERNS = MONTH_NAMES.map(
  ({ full, short }) => new RegExp(`^(?:${full}|(?:${short})$)`),
);

const MONTH = `\\b(${ANY_MONTH})\\b\\.?`;
const YEAR = '(?<!\\d)((?:19|20)\\d\\d)(?!\\d)';
const NUMBER = '(?<!\\d)(\\d\\d?)(?!\\d)';
const RANGE = ' ?(?:-|to|and|until|ile|ve) ?';
const COUNT = '\\b(\\d\\d?|an?)';
const PERIOD = '(year|month|yil|sene|ay)s?';
const COUNTED_NOUN =
  '\\w{3,}s\\b|people|kisi|adet|tl\\b|lira|dolar|euro|musteri|kullanici|ogrenci|siparis';
const NAMED_YEAR =
  '\\b(last|this|next|gecen|gectigimiz|bu|gelecek|onumuzdeki) (?:year|yil|sene)\\w*';

function parseMonthName(name = ''): number {
  return MONTH_PATTERNS.findIndex(pattern => pattern.test(name)) + 1;
}

export function isMonthName(key: string): boolean {
  return parseMonthName(key) > 0;
}

function createDates(year: number | string = '', month: number | string = ''): CalendarDate[] {
  const isMonth = Number(month) >= 1 && Number(month) <= 12;
  return [{ year: Number(year), month: isMonth ? Number(month) : null }];
}

function expandYear(twoDigits = '', { today }: DateContext): number {
  const year = 2000 + Number(twoDigits);
  return year > today.year + 10 ? year - 100 : year;
}

function getDirection(word = ''): number {
  return /^(?:this|bu)$/.test(word) ? 0 : /^(?:next|gelecek|onumuzdeki)$/.test(word) ? 1 : -1;
}

function addPeriods(date: CalendarDate | undefined, count: number, period = ''): CalendarDate[] {
  const isMonths = period === 'month' || period === 'ay';
  if (date === undefined || (isMonths && date.month === null)) {
    return [];
  }
  const monthCount = date.year * 12 + (date.month ?? 1) - 1 + count * (isMonths ? 1 : 12);
  return createDates(Math.floor(monthCount / 12), date.month === null ? 0 : (monthCount % 12) + 1);
}

function parseCount(count = ''): number {
  return Number(count) || 1;
}

/** "Two years ago" names a year and no month. */
function subtractFromToday([count, period]: string[], { today }: DateContext): CalendarDate[] {
  const isYears = period !== 'month' && period !== 'ay';
  return addPeriods(isYears ? { ...today, month: null } : today, -parseCount(count), period);
}

function addDuration([count, period]: string[], { anchor }: DateContext): CalendarDate[] {
  return addPeriods(anchor, parseCount(count), period);
}

/** A month without a year is the next one after the previous date, or else the latest one. */
function parseBareMonth([name]: string[], { today, previous }: DateContext): CalendarDate[] {
  const month = parseMonthName(name);
  const latest = createDates(month > today.month ? today.year - 1 : today.year, month);
  return previous
    ? [...latest, ...createDates(previous.year + Number(month < (previous.month ?? 1)), month)]
    : latest;
}

function defineFormat(pattern: string, parse: DateFormat['parse']): DateFormat {
  return { pattern: new RegExp(pattern, 'g'), parse };
}

/** Patterns read folded text in which number words are digits. */
export const DATE_FORMATS: DateFormat[] = [
  defineFormat(YEAR, ([year]) => createDates(year)),
  // A round figure with a currency or a counted noun is no year.
  defineFormat(`[$€£₺]\\d{4}|(?:19|20)[05]0\\+? (?:${COUNTED_NOUN})`, () => []),
  // 03/2021
  defineFormat(`${NUMBER}(?: ?/ ?|[.-])${YEAR}`, ([month, year]) => createDates(year, month)),
  // 01.03.2021 is day first, unless only the first number can be a month.
  defineFormat(`${NUMBER}[./-]${NUMBER}[./-]${YEAR}`, ([first, second, year]) =>
    createDates(year, Number(second) > 12 ? first : second),
  ),
  // 2021-03-15
  defineFormat(`${YEAR}[./-]${NUMBER}[./-]${NUMBER}`, ([year, month]) => createDates(year, month)),
  // 2021-03 is a month and 2019-21 a range of years; 2011-12 can be either.
  defineFormat(
    `${YEAR}(?:[./]| ?- ?)${NUMBER}(?![./]\\d| ${MONTH})`,
    ([year = '', digits = '']) => {
      const endYear = Number(year) + ((Number(digits) - (Number(year) % 100) + 100) % 100);
      const isRange = digits.length === 2 && endYear - Number(year) <= 15;
      return [...createDates(year, digits), ...(isRange ? createDates(endYear) : [])];
    },
  ),
  // 03/21
  defineFormat('(?<![\\d/])(0[1-9]|1[0-2])/(\\d\\d)(?![\\d/])', ([month, year], context) =>
    createDates(expandYear(year, context), month),
  ),
  // Sept. 2019, March 5, 2020, March of 2020
  defineFormat(
    `${MONTH}(?: \\d\\d?(?:st|nd|rd|th)?| of| ayi\\w*)?[,/-]?\\s{0,3}${YEAR}`,
    ([name, year]) => createDates(year, parseMonthName(name)),
  ),
  // Mar '19
  defineFormat(`${MONTH} ?'(\\d\\d)\\b`, ([name, year], context) =>
    createDates(expandYear(year, context), parseMonthName(name)),
  ),
  // In "June 09" the number is a year or a day.
  defineFormat(`${MONTH} (\\d\\d)\\b`, ([name = '', year], context) => [
    ...parseBareMonth([name], context),
    ...createDates(expandYear(year, context), parseMonthName(name)),
  ]),
  defineFormat("(?<![\\w'])'(\\d\\d)\\b", ([year], context) =>
    createDates(expandYear(year, context)),
  ),
  // Jun – Aug 2020
  defineFormat(`${MONTH}${RANGE}${MONTH},? ${YEAR}`, ([startName, endName, year]) => {
    const [startMonth, endMonth] = [parseMonthName(startName), parseMonthName(endName)];
    return [
      ...createDates(Number(year) - Number(startMonth > endMonth), startMonth),
      ...createDates(year, endMonth),
    ];
  }),
  // 2020 Mart, 2020'nin mart ayında. In "2018 March 2020" the month belongs to the second year.
  defineFormat(
    `${YEAR}(?:'?n?[iu]n| yil\\w*| senesi\\w*)? ${MONTH}(?!\\.? \\d{4}(?! (?:${ANY_MONTH})\\b))`,
    ([year, name]) => createDates(year, parseMonthName(name)),
  ),
  defineFormat(NAMED_YEAR, ([word], { today }) => createDates(today.year + getDirection(word))),
  defineFormat(`${NAMED_YEAR} (?:in )?${MONTH}`, ([word, name], { today }) =>
    createDates(today.year + getDirection(word), parseMonthName(name)),
  ),
  defineFormat(`${MONTH} (?:of )?${NAMED_YEAR}`, ([name, word], { today }) =>
    createDates(today.year + getDirection(word), parseMonthName(name)),
  ),
  defineFormat(
    '\\b(last|this|next|gecen|gectigimiz|bu|gelecek|onumuzdeki) (?:month|ay(?:dan|in|a)?)\\b',
    ([word], { today }) => addPeriods(today, getDirection(word), 'month'),
  ),
  defineFormat(
    '\\b(?:today|yesterday|(?:this|last) week|bugun|dun|(?:bu|gecen) hafta)\\b',
    (_, { today }) => [today],
  ),
  defineFormat(
    '\\b(?:last (?:spring|summer|autumn|fall)|gecen (?:ilkbahar|yaz|sonbahar))\\b',
    (_, { today }) => [
      ...createDates(today.year - 1),
      ...(today.month > 6 ? createDates(today.year) : []),
    ],
  ),
  defineFormat(`${COUNT} ${PERIOD} (?:ago|once|evvel)\\b`, subtractFromToday),
  defineFormat(`${COUNT} ${PERIOD}[dt]ir\\b`, subtractFromToday),
  defineFormat(
    `\\bfor(?:(?<=\\bbeen\\b[^.\\n]{0,80})| the last| the past) ${COUNT} ${PERIOD}\\b`,
    subtractFromToday,
  ),
  defineFormat(`(?:${COUNT} ${PERIOD})(?<=yil|sene|ay)\\b`, addDuration),
  defineFormat(`${COUNT} ${PERIOD} later\\b`, addDuration),
  defineFormat(`\\b(?:for|after|stayed|spent) ${COUNT} ${PERIOD}\\b`, addDuration),
  defineFormat(`\\b(${FULL_MONTH})\\b`, parseBareMonth),
  // Short names are also ordinary words ("may", "ara"), so they need a preposition.
  defineFormat(`(?<=\\b(?:in|since|from|until|till|last|this) )${MONTH}`, parseBareMonth),
];
