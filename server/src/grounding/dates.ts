import { DATE_FORMATS, type CalendarDate } from './dateFormats.js';
import { replaceNumberWords } from './numberWords.js';
import { createWordPattern, foldText } from './text.js';

const OPEN_END_PATTERN = createWordPattern(
  'present|current(?:ly)?|ongoing|now|still|since|today|to date',
  'halen|hala|devam|gunumuz\\w*|su ?an\\w*|simdi\\w*|beri|bugun\\w*|guncel|calisiyorum|(?:yil|sene|ay)[dt]ir',
);
const JOB_END_PATTERN = createWordPattern(
  'left|quit|resigned|retired|stopped|fired|sacked|laid off|let go|redundant|closed down',
  'until|till?|through|ended|finished|no longer|used to',
  'ayril\\w+|birak\\w+|cik(?:tim|aril\\w+|ardilar)|kovul\\w+|istifa|emekli|kapandi|bitti|kadar|arasi\\w*',
  '\\d{4} ?(?:-|to|and) ?(?:[a-z]+\\.? )?\\d{4}',
);

function formatDate({ year, month }: CalendarDate): string {
  return month === null ? String(year) : `${year}-${String(month).padStart(2, '0')}`;
}

/**
 * Returns the dates that `text` states, in order, as `yyyy` or `yyyy-mm`. Relative dates count from
 * `now`. Where formats overlap, the leftmost and then the longest match wins.
 */
export function findDates(text: string, now: Date): string[] {
  const digitText = replaceNumberWords(foldText(text), true).replace(/[^\S\n]+/g, ' ');
  const matches = DATE_FORMATS.flatMap(({ pattern, parse }) =>
    Array.from(digitText.matchAll(pattern), match => ({ match, parse })),
  ).sort((a, b) => a.match.index - b.match.index || b.match[0].length - a.match[0].length);

  const today = { year: now.getUTCFullYear(), month: now.getUTCMonth() + 1 };
  const firstAbsolute = matches.find(({ match }) => /\d{4}/.test(match[0]));
  const [firstDate] =
    firstAbsolute?.parse(firstAbsolute.match.slice(1), {
      today,
      previous: undefined,
      anchor: undefined,
    }) ?? [];
  const dates: CalendarDate[] = [];
  let endIndex = 0;
  for (const { match, parse } of matches) {
    if (match.index >= endIndex) {
      endIndex = match.index + match[0].length;
      const previous = dates.at(-1);
      dates.push(...parse(match.slice(1), { today, previous, anchor: previous ?? firstDate }));
    }
  }
  return dates.map(formatDate);
}

/** True when `text` says that something continues: "Present", "Halen", "Devam ediyor". */
export function hasOpenEndDate(text: string): boolean {
  return OPEN_END_PATTERN.test(foldText(text));
}

export function hasJobEnd(text: string): boolean {
  return JOB_END_PATTERN.test(foldText(text));
}
