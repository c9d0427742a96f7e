import { useTranslation } from 'react-i18next';
import { useSectionLabel } from '../../hooks/useSectionLabel';
import type { ChangedSection } from '../../store/sync/cvComparison';

/** Returns a function that names a section, or a setting of a CV, in the interface language. */
export function usePartLabel(): (part: ChangedSection) => string {
  const { t } = useTranslation();
  const getSectionLabel = useSectionLabel();
  return part => {
    switch (part) {
      case 'title':
        return t('common.cvTitle');
      case 'language':
        return t('common.cvLanguage');
      case 'template':
      case 'photo':
        return t(`conflict.parts.${part}`);
      default:
        return getSectionLabel(part);
    }
  };
}
