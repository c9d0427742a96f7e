import type { Language } from '../http/commonSchemas.js';
import type { Violation } from './violation.js';

const QUESTIONS = {
  jobDetails: {
    en: 'What is the role and the company, and when did you start?',
    tr: 'Pozisyonunuz ve şirketin adı nedir, ne zaman başladınız?',
  },
  startDate: {
    en: 'When did you start? The year is enough.',
    tr: 'Ne zaman başladınız? Yalnızca yılı yazmanız yeterli.',
  },
  endDate: {
    en: 'When did it end, or are you still there?',
    tr: 'Ne zaman sona erdi, yoksa hâlâ devam ediyor mu?',
  },
  dateOrder: {
    en: 'The end would be before the start. When did it start, and when did it end?',
    tr: 'Bitiş tarihi başlangıçtan önce görünüyor. Ne zaman başladı, ne zaman bitti?',
  },
  level: {
    en: 'How well do you speak it: basic, intermediate, advanced, fluent or native?',
    tr: 'Bu dili hangi düzeyde biliyorsunuz: başlangıç, orta, ileri, akıcı ya da ana dil?',
  },
  skills: {
    en: 'I only add skills that you say you have. Which ones have you used yourself?',
    tr: 'Yalnızca sahip olduğunuzu söylediğiniz becerileri ekliyorum. Hangilerini kendiniz kullandınız?',
  },
  tooMany: {
    en: 'There is no room for more there. What should I remove or combine first?',
    tr: 'Orada daha fazlasına yer kalmadı. Önce neyi çıkarayım ya da birleştireyim?',
  },
  tooLong: {
    en: 'That is too long to fit. Which part matters most?',
    tr: 'Bu metin sığmayacak kadar uzun. Sizin için en önemli kısmı hangisi?',
  },
  unchanged: {
    en: 'That would leave your CV as it is. What would you like to change?',
    tr: 'Bu istek CV’nizde bir değişiklik yapmıyor. Neyi değiştirmek istersiniz?',
  },
  details: {
    en: 'I only write what you have told me. Which details should I use?',
    tr: 'Yalnızca sizin verdiğiniz bilgileri yazıyorum. Hangi ayrıntıları kullanmamı istersiniz?',
  },
} satisfies Record<string, Record<Language, string>>;

type Topic = keyof typeof QUESTIONS;

/** Keyed by a violation's error code, field, section or kind. */
const TOPICS: Record<string, Topic> = {
  end_before_start: 'dateOrder',
  too_many: 'tooMany',
  too_long: 'tooLong',
  role: 'jobDetails',
  organization: 'jobDetails',
  startDate: 'startDate',
  endDate: 'endDate',
  isCurrent: 'endDate',
  level: 'level',
  skills: 'skills',
  unchanged: 'unchanged',
};

/** Returns a fixed question about the first violation. It never repeats a rejected value. */
export function getFallbackQuestion([violation]: Violation[], language: Language): string {
  const errorCode = violation?.kind === 'invalid' ? violation.terms?.[0] : undefined;
  const keys = [errorCode, violation?.field, violation?.section, violation?.kind];
  const topic = keys.map(key => TOPICS[key ?? '']).find(Boolean) ?? 'details';
  return QUESTIONS[topic][language];
}
