import type { Language } from '../generated';
import { CV_LABELS } from './labels';

export interface DateRange {
  startMonth: string | null;
  isStartYearOnly: boolean;
  endMonth: string | null;
  isEndYearOnly: boolean;
  isCurrent?: boolean;
}

/** `month` is `yyyy-mm`. It never passes through `Date`, so the time zone cannot shift it. */
export function parseMonth(month: string): { year: number; monthIndex: number } {
  return { year: Number(month.slice(0, 4)), monthIndex: Number(month.slice(5)) - 1 };
}

export function createMonth(year: number, monthIndex: number): string {
  return `${year}-${String(monthIndex + 1).padStart(2, '0')}`;
}

export function formatMonth(month: string, isYearOnly: boolean, language: Language): string {
  const { year, monthIndex } = parseMonth(month);
  return isYearOnly ? String(year) : `${CV_LABELS[language].months[monthIndex]} ${year}`;
}

/** Returns an empty string when `range` has no date, and one date when both ends read the same. */
export function formatDateRange(range: DateRange, language: Language): string {
  const start = range.startMonth && formatMonth(range.startMonth, range.isStartYearOnly, language);
  const end = range.isCurrent
    ? CV_LABELS[language].present
    : range.endMonth && formatMonth(range.endMonth, range.isEndYearOnly, language);
  return [...new Set([start, end])].filter(Boolean).join(' – ');
}

/** A year-only end compares as December of that year. */
export function isEndBeforeStart({ startMonth, endMonth, isEndYearOnly }: DateRange): boolean {
  if (startMonth === null || endMonth === null) {
    return false;
  }
  const lastMonth = isEndYearOnly ? createMonth(parseMonth(endMonth).year, 11) : endMonth;
  return lastMonth < startMonth;
}
