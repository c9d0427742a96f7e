import type { CvContent, Language } from '../generated';
import { createBlankCv } from './blankCv';

const JOB_DETAILS = {
  current: { organization: 'Northgate', startMonth: '2023-03', endMonth: null },
  previous: { organization: 'Kuzey Bank', startMonth: '2020-06', endMonth: '2023-02' },
  first: { organization: 'Lumen Studio', startMonth: '2017-09', endMonth: '2020-05' },
};

const ENGLISH_TEXT = {
  location: 'London',
  summary:
    'Product designer with nine years in retail, banking and health. I turn research into clear, accessible products and help small teams ship them.',
  headline: 'Lead Product Designer',
  jobs: [
    {
      ...JOB_DETAILS.current,
      role: 'Lead Product Designer',
      bullets: [
        'Redesigned checkout for two million customers, raising conversion by 18%.',
        'Built the design system that six product teams use every day.',
        'Hired and mentored a team of five designers.',
      ],
    },
    {
      ...JOB_DETAILS.previous,
      role: 'Senior Product Designer',
      bullets: [
        'Cut the time to open an account from twelve minutes to four.',
        'Ran weekly research sessions with small-business owners.',
        'Brought the mobile app up to WCAG AA.',
      ],
    },
    {
      ...JOB_DETAILS.first,
      role: 'Interaction Designer',
      bullets: [
        'Designed booking and reminder flows for three hospital groups.',
        'Introduced prototyping and usability tests to the studio.',
      ],
    },
  ],
  education: { school: 'University of Leeds', degree: 'BA', field: 'Graphic Design' },
  skills: ['User research', 'Design systems', 'Prototyping', 'Accessibility', 'Figma', 'Mentoring'],
  languages: ['English', 'Turkish'],
};

const TURKISH_TEXT: typeof ENGLISH_TEXT = {
  location: 'İstanbul',
  summary:
    'Perakende, bankacılık ve sağlıkta dokuz yıllık deneyime sahip ürün tasarımcısıyım. Araştırmayı sade ve erişilebilir ürünlere dönüştürüyorum.',
  headline: 'Ürün Tasarımı Lideri',
  jobs: [
    {
      ...JOB_DETAILS.current,
      role: 'Ürün Tasarımı Lideri',
      bullets: [
        'İki milyon müşterinin ödeme akışını yenileyerek dönüşümü %18 artırdım.',
        'Altı ürün ekibinin her gün kullandığı tasarım sistemini kurdum.',
        'Beş kişilik tasarım ekibini kurdum ve yetiştirdim.',
      ],
    },
    {
      ...JOB_DETAILS.previous,
      role: 'Kıdemli Ürün Tasarımcısı',
      bullets: [
        'Hesap açma süresini on iki dakikadan dört dakikaya indirdim.',
        'Küçük işletme sahipleriyle haftalık araştırmalar yürüttüm.',
        'Mobil uygulamayı WCAG AA düzeyine taşıdım.',
      ],
    },
    {
      ...JOB_DETAILS.first,
      role: 'Etkileşim Tasarımcısı',
      bullets: [
        'Üç hastane grubunun randevu ve hatırlatma akışlarını tasarladım.',
        'Stüdyoda prototipleme ve kullanılabilirlik testlerini başlattım.',
      ],
    },
  ],
  education: { school: 'Ege Üniversitesi', degree: 'Lisans', field: 'Grafik Tasarım' },
  skills: [
    'Araştırma',
    'Tasarım sistemleri',
    'Prototipleme',
    'Erişilebilirlik',
    'Figma',
    'Mentorluk',
  ],
  languages: ['Türkçe', 'İngilizce'],
};

function createIllustrationCv(language: Language, text: typeof ENGLISH_TEXT): CvContent {
  const datePrecision = { isStartYearOnly: false, isEndYearOnly: false };
  return {
    ...createBlankCv('CV', language),
    fullName: 'Deniz Aksoy',
    headline: text.headline,
    email: 'deniz@example.com',
    location: text.location,
    summary: text.summary,
    experience: text.jobs.map(job => ({
      ...job,
      ...datePrecision,
      id: job.organization,
      city: text.location,
      isCurrent: job.endMonth === null,
    })),
    education: [
      {
        ...text.education,
        ...datePrecision,
        id: 'degree',
        startMonth: '2013-09',
        endMonth: '2017-06',
      },
    ],
    skills: text.skills.map(name => ({ id: name, name })),
    languages: text.languages.map((name, index) => ({
      id: name,
      language: name,
      level: index === 0 ? 'native' : 'fluent',
    })),
  };
}

/** The fictional CV that illustrations show. It is never saved. */
export const ILLUSTRATION_CVS: Record<Language, CvContent> = {
  en: createIllustrationCv('en', ENGLISH_TEXT),
  tr: createIllustrationCv('tr', TURKISH_TEXT),
};
