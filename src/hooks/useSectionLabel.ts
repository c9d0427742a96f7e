import { useTranslation } from 'react-i18next';
import { CV_LABELS } from '../cv/labels';
import type { Section } from '../cv/sections';
import { useLanguage } from './useLanguage';

/** Returns a function that names a section in the interface language. */
export function useSectionLabel(): (section: Section) => string {
  const { t } = useTranslation();
  const labels = CV_LABELS[useLanguage()].sections;
  return section => (section === 'personal' ? t('common.personalSection') : labels[section]);
}
