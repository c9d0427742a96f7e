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

// Model-labelled: [behaviour, messages, the model's operations].
it.each([
  [
    'suffixes after an apostrophe',
    "2019'da Mavi Kargo'da analist olarak başladım, 2021'de ayrıldım",
    addJob('Analist', 'Mavi Kargo', '2019', '2021'),
  ],
  [
    'suffixes without an apostrophe',
    '2020den beri mavi kargoda yazılım mühendisiyim',
    addJob('Yazılım Mühendisi', 'Mavi Kargo', '2020'),
  ],
  [
    'a message typed without Turkish letters',
    'subat 2021 de isik gidada satis temsilcisi oldum',
    addJob('Satış Temsilcisi', 'Işık Gıda', '2021-02'),
  ],
  [
    'dotted and dotless i in capitals',
    "2023'TE İSTANBUL'DA ILGAZ BİLİŞİM'DE IOS GELİŞTİRİCİ OLDUM",
    addJob('iOS Geliştirici', 'Ilgaz Bilişim', '2023', null, { city: 'İstanbul' }),
  ],
  [
    'a softened month name',
    "2018'in Aralığında Ege Un'da kasiyer olarak işe girdim",
    addJob('Kasiyer', 'Ege Un', '2018-12'),
  ],
  ['"geçen yıl"', "Geçen yıl Ada Turizm'de rehber oldum", addJob('Rehber', 'Ada Turizm', '2025')],
  [
    'a month of last year',
    "Geçen sene mart ayında Ada Turizm'e şoför olarak girdim",
    addJob('Şoför', 'Ada Turizm', '2025-03'),
  ],
  ['"üç yıldır"', "Üç yıldır Pera Otel'de aşçıyım", addJob('Aşçı', 'Pera Otel', '2023')],
  [
    'numeric months',
    "03.2017 - 11.2018 arası Pera Otel'de garsondum",
    addJob('Garson', 'Pera Otel', '2017-03', '2018-11'),
  ],
  [
    'an answer to a question',
    ["Ege Un'da muhasebeciyim", 'Ne zaman başladınız?', 'Eylül 2024'],
    addJob('Muhasebeci', 'Ege Un', '2024-09'),
  ],
  [
    'a translated title',
    "2024'te Ege Un'da kıdemli veri analisti oldum",
    addJob('Senior Data Analyst', 'Ege Un', '2024'),
  ],
  [
    'the end of a job',
    "Çınar Market'ten geçen ay ayrıldım",
    updateJob(0, { endDate: '2026-09', isCurrent: false }),
  ],
  ['a promotion', 'Kıdemli pozisyona terfi ettim', updateJob(0, { role: 'Kıdemli İş Analisti' })],
  [
    'rewritten bullets',
    'Maddeleri düzelt',
    updateJob(0, {
      bullets: [
        'Sipariş ekranını yenileyerek teslimatı %20 hızlandırdım.',
        'Günlük raporları hazırladım.',
      ],
    }),
  ],
  [
    'a figure in words',
    'On iki kişilik ekibi yönettim, maliyeti yüzde otuz düşürdüm',
    updateJob(0, { bullets: ['12 kişilik ekibe liderlik ederek maliyetleri %30 azalttım.'] }),
  ],
  [
    'an amount in another notation',
    '2,5 milyon lira tasarruf sağladım',
    updateJob(0, { bullets: ['₺2.500.000 tasarruf sağladım.'] }),
  ],
  [
    '"ön yüz", which is no figure',
    'Sitenin arayüzünü yazdım',
    updateJob(0, { bullets: ['Sitenin ön yüzünü uçtan uca geliştirdim.'] }),
  ],
  [
    'a rewritten summary',
    'Özetimi daha profesyonel yap',
    setField(
      'summary',
      'Veri odaklı çalışan, ekip çalışmasına yatkın bir iş analistiyim. Python ve SQL ile raporlar hazırlıyorum.',
    ),
  ],
  [
    'inflected skills',
    "Excel'i ve proje yönetimini iyi bilirim",
    ['Excel', 'Proje yönetimi'].map(addSkill),
  ],
  ['the skill beside a denied one', 'Go biliyorum, Rust bilmiyorum', addSkill('Go')],
  [
    'a claimed skill beside an advert',
    'İlanda Docker ve Kafka istiyorlar. Docker kullandım.',
    addSkill('Docker'),
  ],
  [
    'a softened field of study',
    "Boğaziçi Üniversitesi'nde endüstri mühendisliğinde yüksek lisans yaptım, 2019'da bitti",
    addItem('education', {
      school: 'Boğaziçi Üniversitesi',
      degree: 'Yüksek Lisans',
      field: 'Endüstri Mühendisliği',
      endDate: '2019',
    }),
  ],
  [
    'two languages with their levels',
    'İngilizcem akıcı, Almancam başlangıç seviyesinde',
    [addLanguage('İngilizce', 'fluent'), addLanguage('Almanca', 'basic')],
  ],
  ['a phone number with dashes', 'Numaram 0555–000–00–12', setField('phone', '0555 000 00 12')],
  [
    'a new location',
    "Kadıköy'e taşındım, artık İstanbul'dayım",
    setField('location', 'Kadıköy, İstanbul'),
  ],
  [
    'an address with a suffix',
    "Sitem ipek.example.com'da",
    addItem('links', { url: 'ipek.example.com' }),
  ],
  [
    'a translated bullet with its figure',
    'Maddeleri İngilizceye çevir',
    updateJob(0, { bullets: ['Sped up delivery by 20% with a new order screen.'] }),
  ],
  [
    'a scale that the user states in other words',
    'yurt dışına mal gönderdim',
    updateJob(0, { bullets: ['Uluslararası sevkiyat yaptım.'] }),
  ],
  [
    'a short inflected noun at the start of a bullet',
    'müşteri ziyaretlerine gittim',
    updateJob(0, { bullets: ['Sahada müşteri ziyaretleri yaptım.'] }),
  ],
  [
    'hundreds in words',
    'günde yaklaşık yüz elli çağrıya bakıyordum',
    updateJob(1, { bullets: ['Günde yaklaşık 150 çağrıyı karşıladım.'] }),
  ],
  [
    'a friend as a reference',
    "referans olarak arkadaşım Ali Er'i ekle, Koton'da müdür olarak çalışıyor",
    addItem('references', { name: 'Ali Er', position: 'Müdür' }),
  ],
])('accepts %s', (_behaviour, messages, operations) => {
  expect(reviewReply(cv, messages, operations).violations).toEqual([]);
});
