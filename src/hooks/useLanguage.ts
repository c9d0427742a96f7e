import { useTranslation } from 'react-i18next';
import type { Language } from '../generated';

/** The interface language. A CV's own language is `cv.language`. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === 'tr' ? 'tr' : 'en';
}
