import type { Language, LanguageLevel, LinkKind } from '../generated';
import type { ListSection } from './sections';

interface CvLabels {
  sections: Record<ListSection | 'summary', string>;
  levels: Record<LanguageLevel, string>;
  linkKinds: Record<LinkKind, string>;
  /** January first. A table, because `Intl` output depends on the operating system. */
  months: readonly string[];
  present: string;
}

/** The words of a CV. The PDF reads them in the CV's language, screens in the interface language. */
export const CV_LABELS: Record<Language, CvLabels> = {
  en: {
    sections: {
      summary: 'Summary',
      experience: 'Experience',
      education: 'Education',
      skills: 'Skills',
      projects: 'Projects',
      languages: 'Languages',
      references: 'References',
      links: 'Links',
    },
    levels: {
      basic: 'Basic',
      intermediate: 'Intermediate',
      advanced: 'Advanced',
      fluent: 'Fluent',
      native: 'Native',
    },
    linkKinds: {
      website: 'Website',
      github: 'GitHub',
      linkedin: 'LinkedIn',
      appstore: 'App Store',
    },
    months: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
    present: 'Present',
  },
  tr: {
    sections: {
      summary: 'Özet',
      experience: 'Deneyim',
      education: 'Eğitim',
      skills: 'Beceriler',
      projects: 'Projeler',
      languages: 'Diller',
      references: 'Referanslar',
      links: 'Bağlantılar',
    },
    levels: {
      basic: 'Başlangıç',
      intermediate: 'Orta',
      advanced: 'İleri',
      fluent: 'Akıcı',
      native: 'Ana dil',
    },
    linkKinds: {
      website: 'Web sitesi',
      github: 'GitHub',
      linkedin: 'LinkedIn',
      appstore: 'App Store',
    },
    months: ['Oca', 'Şub', 'Mar', 'Nis', 'May', 'Haz', 'Tem', 'Ağu', 'Eyl', 'Eki', 'Kas', 'Ara'],
    present: 'Halen',
  },
};
