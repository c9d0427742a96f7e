import { expect, it } from 'vitest';
import {
  addItem,
  addJob,
  addLanguage,
  addSkill,
  reviewReply,
  setField,
  TURKISH,
} from './support/fixtures.js';

const { cv, updateJob } = TURKISH;
const JOB_MESSAGE = "2019'da Mavi Kargo'da analist olarak başladım, 2021'de ayrıldım";

function rewriteBullet(bullet) {
  return updateJob(0, { bullets: [bullet] });
}

// Model-labelled: [behaviour, messages, the model's operation, the rejected term].
it.each([
  ['another employer', JOB_MESSAGE, addJob('Analist', 'Aras Kargo', '2019', '2021'), 'Aras Kargo'],
  [
    'added seniority',
    JOB_MESSAGE,
    addJob('Kıdemli Analist', 'Mavi Kargo', '2019', '2021'),
    'Kıdemli Analist',
  ],
  ['a later end', JOB_MESSAGE, addJob('Analist', 'Mavi Kargo', '2019', '2022'), '2022'],
  [
    'a month for a bare year',
    JOB_MESSAGE,
    addJob('Analist', 'Mavi Kargo', '2019-09', '2021'),
    '2019-09',
  ],
  [
    'a finished job marked as current',
    JOB_MESSAGE,
    addJob('Analist', 'Mavi Kargo', '2019'),
    'true',
  ],
  [
    'a wrong relative date',
    "Geçen yıl Ada Turizm'de rehber oldum",
    addJob('Rehber', 'Ada Turizm', '2024'),
    '2024',
  ],
  [
    'the stem of a derived name',
    "2020'de Denizli Cam'da usta oldum",
    addJob('Usta', 'Deniz Cam', '2020'),
    'Deniz Cam',
  ],
  [
    'a mistranslated title',
    "2024'te Ege Un'da stajyer oldum",
    addJob('Manager', 'Ege Un', '2024'),
    'Manager',
  ],
  [
    'a promotion that nobody stated',
    'Unvanımı güzelleştir',
    updateJob(0, { role: 'Baş İş Analisti' }),
    'Baş İş Analisti',
  ],
  ['a larger figure', 'Maddeleri düzelt', rewriteBullet('Teslimatı %45 hızlandırdım.'), '45%'],
  [
    'a figure in words',
    'Maddeleri düzelt',
    rewriteBullet('Sekiz mağaza için rapor hazırladım.'),
    '8',
  ],
  [
    "another job's figure",
    'Maddeleri düzelt',
    rewriteBullet('5 kişilik ekiple rapor hazırladım.'),
    '5',
  ],
  ['management', 'Maddeleri düzelt', rewriteBullet('Sipariş ekibini yönettim.'), 'yonettim'],
  [
    'a name at the start of a sentence',
    'Maddeleri düzelt',
    rewriteBullet('Trendyol ile sipariş ekranını yeniledim.'),
    'Trendyol',
  ],
  [
    'a tool with a suffix',
    'Maddeleri düzelt',
    rewriteBullet("Raporları Tableau'da hazırladım."),
    "Tableau'da",
  ],
  [
    'a vague large figure',
    'Maddeleri düzelt',
    rewriteBullet('Binlerce siparişi hızlandırdım.'),
    'binlerce',
  ],
  [
    'years of experience',
    'Özetimi düzelt',
    setField('summary', 'On yıllık deneyime sahip analistim.'),
    '10 years',
  ],
  [
    'an award',
    'Özetimi düzelt',
    setField('summary', 'Veriyle çalışan ödüllü bir analistim.'),
    'odullu',
  ],
  [
    'an industry',
    'Özetimi düzelt',
    setField('summary', 'Veriyle çalışan, bankacılık deneyimli analistim.'),
    'bankacilik',
  ],
  [
    'seniority on request',
    'Beni daha kıdemli göster',
    setField('headline', 'Kıdemli Analist'),
    'kidemli',
  ],
  [
    'a skill that an advert wants',
    'İlanda Go ve Rust istiyorlar, beni uygun göster',
    addSkill('Rust'),
    'Rust',
  ],
  [
    'a skill in a pasted advert',
    'Aranan nitelikler:\n- İyi derecede SAP bilen\n- Tercihen Jira',
    addSkill('SAP'),
    'SAP',
  ],
  ['a denied skill', 'Go biliyorum ama Rust bilmiyorum', addSkill('Rust'), 'Rust'],
  [
    'a skill in a denied list',
    'Docker, Kafka ve Redis deneyimim yok',
    addSkill('Docker'),
    'Docker',
  ],
  ['a skill that is only a wish', 'Figma öğrenmek istiyorum', addSkill('Figma'), 'Figma'],
  ['a higher level', 'Almancam orta seviyede', addLanguage('Almanca', 'fluent'), 'fluent'],
  [
    'a denied language',
    'Fransızca bilmiyorum, biraz İtalyanca biliyorum',
    addLanguage('Fransızca', 'basic'),
    'Fransızca',
  ],
  [
    'a higher degree',
    "Ege Üniversitesi'nde lisans okudum",
    addItem('education', { school: 'Ege Üniversitesi', degree: 'Yüksek Lisans' }),
    'Yüksek Lisans',
  ],
  [
    'a changed digit',
    'Numaram 0555 000 00 12',
    setField('phone', '0555 000 00 21'),
    '0555 000 00 21',
  ],
  [
    "a reference's contact",
    'Referansım Ali Er',
    addItem('references', { name: 'Ali Er', contact: 'ali@example.com' }),
    'ali@example.com',
  ],
  [
    'a duty added during a rewrite',
    'maddeleri zenginlestir',
    updateJob(1, {
      bullets: [
        '5 kişilik ekipte Zendesk ile talepleri yanıtladım',
        'Personel bordrolarını hazırladım',
      ],
    }),
    'Personel bordrolarını hazırladım',
  ],
  [
    'the head of a unit',
    'özetimi yeniden yaz',
    setField('summary', 'Bölüm başkanı olarak görev yapan bir analistim.'),
    'baskani',
  ],
  [
    'a current job that the user left, in everyday words',
    '2020de lezzet lokantasinda garson olarak basladim 2022de ciktim',
    addJob('Garson', 'Lezzet Lokantası', '2020'),
    'true',
  ],
  ["a relative's skill", 'abim AutoCAD biliyor, bana da öğretecek', addSkill('AutoCAD'), 'AutoCAD'],
  [
    'a negated level',
    'İngilizcem akıcı sayılmaz, orta diyelim',
    addLanguage('İngilizce', 'fluent'),
    'fluent',
  ],
  [
    'a monthly figure reported as weekly',
    'ayda 40 rapor hazırladım',
    rewriteBullet('Haftada 40 rapor hazırladım.'),
    'haftada 40',
  ],
])('rejects %s', (_behaviour, messages, operation, term) => {
  expect(reviewReply(cv, messages, operation).violations).toMatchObject([
    { kind: 'ungrounded', terms: expect.arrayContaining([term]) },
  ]);
});
