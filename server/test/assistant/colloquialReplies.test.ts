import { expect, it } from 'vitest';
import {
  addItem,
  addJob,
  addLanguage,
  addSkill,
  ENGLISH,
  reviewReply,
  setField,
  TURKISH,
} from './support/fixtures.js';

// Model-labelled: [behaviour, profile, messages, the model's operations].
it.each([
  [
    'a title that the user gives as a verb',
    ENGLISH,
    'I taught maths at Riverside School from 2012 til 2016',
    addJob('Maths Teacher', 'Riverside School', '2012', '2016'),
  ],
  [
    'a corrected typo in a title',
    ENGLISH,
    'sofware enginer at Lumen since feb 2025',
    addJob('Software Engineer', 'Lumen', '2025-02'),
  ],
  [
    'a two-digit year in a sentence',
    ENGLISH,
    "waited tables at Rosa's as a waitress, june 09 to aug 11",
    addJob('Waitress', "Rosa's", '2009-06', '2011-08'),
  ],
  [
    'a summary with varied sentence openings',
    ENGLISH,
    'make the summary punchier',
    setField(
      'summary',
      'Curiosity drives my work as an iOS developer. Collaboration comes naturally to me. Colleagues rely on me to ship stable apps.',
    ),
  ],
  [
    'a skill stated with a double negative',
    ENGLISH,
    "I'm no stranger to Kubernetes, can't work without it",
    addSkill('Kubernetes'),
  ],
  [
    'a Turkish title given as a trade',
    TURKISH,
    "2014-2018 arası Gazi Lisesi'nde öğretmenlik yaptım",
    addJob('Öğretmen', 'Gazi Lisesi', '2014', '2018'),
  ],
  [
    'a Turkish duration before its start',
    TURKISH,
    "Bora Tekstil'de 2 sene depo sorumlusuydum, 2016'da girmiştim",
    addJob('Depo Sorumlusu', 'Bora Tekstil', '2016', '2018'),
  ],
  [
    'Turkish bullets that start with ordinary nouns',
    TURKISH,
    'tedarikçilerle konuşup fiyatları indirdim, faturalara da ben baktım',
    TURKISH.updateJob(0, {
      bullets: [
        'Pazarlık yaparak tedarikçi fiyatlarını düşürdüm.',
        'Fatura süreçlerini takip ettim.',
      ],
    }),
  ],
  [
    'a Turkish level in everyday words',
    TURKISH,
    'Rusçayı derdimi anlatacak kadar konuşuyorum',
    addLanguage('Rusça', 'basic'),
  ],
  [
    'a Turkish school whose kind is abbreviated',
    TURKISH,
    'Hacettepe üni. psikoloji mezunuyum, 2020',
    addItem('education', { school: 'Hacettepe Üniversitesi', field: 'Psikoloji', endDate: '2020' }),
  ],
])('accepts %s', (_behaviour, { cv }, messages, operations) => {
  expect(reviewReply(cv, messages, operations).violations).toEqual([]);
});

it.each([
  [
    'dates swapped between two jobs',
    ENGLISH,
    'Cook at Acme 2010 to 2012. Driver at Bolt 2013 to 2015.',
    addJob('Cook', 'Acme', '2013', '2015'),
  ],
  [
    'a job that the user only interviewed for',
    ENGLISH,
    'I interviewed at Stripe for a backend engineer job in 2023 but got rejected',
    addJob('Backend Engineer', 'Stripe', '2023'),
  ],
  [
    'a count moved to another noun',
    ENGLISH,
    'polish the Harbour job',
    ENGLISH.updateJob(1, { bullets: ['Resolved Zendesk tickets across 5 countries.'] }),
  ],
  [
    'a skill in an advert without a heading',
    ENGLISH,
    'Can you match this? Seeking a motivated engineer with 3+ years of Elixir and strong GraphQL skills. Competitive salary.',
    addSkill('Elixir'),
  ],
  [
    'an unstated outcome',
    ENGLISH,
    'improve the Northgate bullets',
    ENGLISH.updateJob(0, {
      bullets: ['Sped up checkout by 20%, which boosted conversion and customer retention.'],
    }),
  ],
  [
    'a skill denied in slang',
    TURKISH,
    "Photoshop'tan hiç çakmam, Canva kullanıyorum",
    addSkill('Photoshop'),
  ],
  [
    'a count read as a year',
    TURKISH,
    "Ege Un'da satış temsilcisiyim, 2000 müşteriye bakıyorum",
    addJob('Satış Temsilcisi', 'Ege Un', '2000'),
  ],
  [
    "a manager's title taken as the user's",
    TURKISH,
    "2021'den beri Ada Turizm'de genel müdürün asistanıyım",
    addJob('Genel Müdür', 'Ada Turizm', '2021'),
  ],
  [
    'an employer in lower case',
    TURKISH,
    'özeti güçlendir',
    setField(
      'summary',
      'Veriyle çalışmayı seven, daha önce turkcell bünyesinde görev almış bir analistim.',
    ),
  ],
  [
    'a skill that the user has forgotten',
    TURKISH,
    'Okulda Java görmüştük ama tamamen unuttum, onu koyma',
    addSkill('Java'),
  ],
])('rejects %s', (_behaviour, { cv }, messages, operations) => {
  expect(reviewReply(cv, messages, operations).violations[0]?.kind).toBe('ungrounded');
});
