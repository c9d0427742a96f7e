import type { Language } from '../generated';

const LOCALES: Record<Language, string> = { en: 'en-GB', tr: 'tr-TR' };

/** "14:05", in the phone's time zone. `timestamp` is ISO 8601, here and below. */
export function formatTime(timestamp: string, language: Language): string {
  return new Date(timestamp).toLocaleTimeString(LOCALES[language], {
    hour: '2-digit',
    minute: '2-digit',
  });
}

/** "9 February 2027" */
export function formatDate(timestamp: string, language: Language): string {
  return new Date(timestamp).toLocaleDateString(LOCALES[language], {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}

/** "9 Feb", or "9 Feb 2026" outside the year of `nowMs`. */
export function formatShortDate(timestamp: string, language: Language, nowMs: number): string {
  const date = new Date(timestamp);
  const isCurrentYear = date.getFullYear() === new Date(nowMs).getFullYear();
  return date.toLocaleDateString(LOCALES[language], {
    day: 'numeric',
    month: 'short',
    year: isCurrentYear ? undefined : 'numeric',
  });
}

/** Compares calendar days in the phone's time zone, not periods of 24 hours. */
export function getRelativeDay(timestamp: string, nowMs: number): 'today' | 'yesterday' | 'other' {
  const day = new Date(timestamp).toDateString();
  const now = new Date(nowMs);
  if (day === now.toDateString()) {
    return 'today';
  }
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  return day === yesterday.toDateString() ? 'yesterday' : 'other';
}
