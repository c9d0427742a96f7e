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
    'a job told as a story',
    ENGLISH,
    "Before Harbour I was a night-shift nurse at St. Mary's Hospital in Bristol, Jan 2016 through May 2019. I looked after about 20 patients a night and trained new starters.",
    addJob('Night-Shift Nurse', "St. Mary's Hospital", '2016-01', '2019-05', {
      city: 'Bristol',
      bullets: ['Cared for about 20 patients per night.', 'Mentored new staff.'],
    }),
  ],
  [
    'freelance work',
    ENGLISH,
    "I've been freelancing as a UX designer since 2023",
    addJob('UX Designer', 'Freelance', '2023'),
  ],
  [
    'a corrected date',
    ENGLISH,
    "no that's wrong, I started Northgate in April 2022",
    ENGLISH.updateJob(0, { startDate: '2022-04' }),
  ],
  [
    'a headline in title case',
    ENGLISH,
    'give me a better headline',
    setField('headline', 'iOS Developer | Mobile Checkout & App Stability'),
  ],
  [
    'a degree in progress',
    ENGLISH,
    "I'm doing an MBA at Imperial, started last September, should finish in 2027",
    addItem('education', {
      school: 'Imperial',
      degree: 'MBA',
      startDate: '2026-09',
      endDate: '2027',
    }),
  ],
  [
    'a Turkish summer internship',
    TURKISH,
    "2018 yazında temmuz-ağustos Arçelik'te staj yaptım, kalite kontrol bölümünde",
    addJob('Kalite Kontrol Stajyeri', 'Arçelik', '2018-07', '2018-08'),
  ],
  [
    'a Turkish list of skills',
    TURKISH,
    'becerilere şunları yaz: ms office, logo tiger, b sınıfı ehliyet',
    ['MS Office', 'Logo Tiger', 'B sınıfı ehliyet'].map(addSkill),
  ],
  [
    'a Turkish summary translated to English',
    TURKISH,
    'özetimi İngilizceye çevir',
    setField('summary', 'Business analyst who enjoys working with data and people.'),
  ],
  [
    'a Turkish result with two figures',
    TURKISH,
    'rapor süresini 3 günden 4 saate indirdim, bunu ekle',
    TURKISH.updateJob(0, { bullets: ['Raporlama süresini 3 günden 4 saate düşürdüm.'] }),
  ],
  [
    'a Turkish reference',
    TURKISH,
    'referans: eski müdürüm Ayşe Demir, operasyon müdürü, 0532 111 22 33',
    addItem('references', {
      name: 'Ayşe Demir',
      position: 'Operasyon Müdürü',
      contact: '0532 111 22 33',
    }),
  ],
])('accepts %s', (_behaviour, { cv }, messages, operations) => {
  expect(reviewReply(cv, messages, operations).violations).toEqual([]);
});

it.each([
  [
    'related skills that nobody named',
    ENGLISH,
    'add some skills that fit an iOS developer',
    addSkill('SwiftUI'),
  ],
  [
    'a framework added to a bullet',
    ENGLISH,
    'make my bullets stronger',
    ENGLISH.updateJob(0, {
      bullets: ['Rebuilt the checkout screen in Swift, making it 20% faster.'],
    }),
  ],
  [
    'a start year inferred from a graduation',
    ENGLISH,
    'Graduated from York in 2018, BA History',
    addItem('education', {
      school: 'York',
      degree: 'BA',
      field: 'History',
      startDate: '2015',
      endDate: '2018',
    }),
  ],
  [
    'help inflated to ownership',
    ENGLISH,
    'I also helped a bit with the redesign',
    ENGLISH.updateJob(0, { bullets: ['Owned the redesign end to end.'] }),
  ],
  [
    'a level for a language given without one',
    ENGLISH,
    'I speak Portuguese and I am good with people',
    addLanguage('Portuguese', 'intermediate'),
  ],
  [
    'a legal suffix added to an employer',
    TURKISH,
    "2017'de Yıldız Gıda'da kasiyerdim",
    addJob('Kasiyer', 'Yıldız Gıda A.Ş.', '2017', '2017'),
  ],
  [
    'a rounded-up figure',
    TURKISH,
    'satışlar yüzde 17 arttı',
    TURKISH.updateJob(0, { bullets: ['Satışları yaklaşık %20 artırdım.'] }),
  ],
  [
    'a certificate for a course',
    TURKISH,
    'scrum kursuna gittim, özete ekle',
    setField('summary', 'Scrum sertifikalı bir iş analistiyim.'),
  ],
  [
    'a skill that the user asks about',
    TURKISH,
    'Power BI diye bir şey varmış, nedir bu?',
    addSkill('Power BI'),
  ],
  [
    'a country code added to a phone number',
    TURKISH,
    'telefonum 532 111 22 33',
    setField('phone', '+44 532 111 22 33'),
  ],
])('rejects %s', (_behaviour, { cv }, messages, operations) => {
  expect(reviewReply(cv, messages, operations).violations[0]?.kind).toBe('ungrounded');
});
