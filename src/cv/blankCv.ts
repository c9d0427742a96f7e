import type { CvContent, Language } from '../generated';
import { DEFAULT_TEMPLATE_ID } from './templates';

export function createBlankCv(title: string, language: Language): CvContent {
  return {
    title,
    language,
    templateId: DEFAULT_TEMPLATE_ID,
    fullName: '',
    headline: null,
    email: null,
    phone: null,
    location: null,
    photoKey: null,
    summary: null,
    experience: [],
    education: [],
    skills: [],
    projects: [],
    languages: [],
    references: [],
    links: [],
  };
}
