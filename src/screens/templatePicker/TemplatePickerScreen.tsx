import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TEMPLATE_CATALOG, TEMPLATE_IDS } from '../../cv/templates';
import { FREE_TEMPLATE_IDS, PREMIUM_TEMPLATE_IDS } from '../../cv/templateTiers';
import type { TemplateId } from '../../generated';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { selectDraftCv } from '../../store/draftSelectors';
import { draftEdited } from '../../store/draftSlice';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { TemplateGrid } from './TemplateGrid';

const FILTERS = ['all', 'free', 'pro'] as const;
const TEMPLATE_IDS_BY_FILTER = {
  all: TEMPLATE_IDS,
  free: FREE_TEMPLATE_IDS,
  pro: PREMIUM_TEMPLATE_IDS,
};

export function TemplatePickerScreen({ navigation, route }: ScreenProps<'TemplatePicker'>) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const store = useAppStore();
  const selectedId = useAppSelector(state => selectDraftCv(state).templateId);
  const filter = route.params?.filter ?? 'all';
  const listedIds = TEMPLATE_IDS_BY_FILTER[filter];
  const isSelectionListed = listedIds.includes(selectedId);

  // Stable, so that a tap renders only the two cells whose selection changes.
  const selectTemplate = useCallback(
    (templateId: TemplateId) => {
      if (templateId !== selectDraftCv(store.getState()).templateId) {
        haptics.playEffect('selection');
        store.dispatch(draftEdited({ cv: { templateId } }));
      }
    },
    [haptics, store],
  );

  return (
    <Screen
      header={
        <>
          <ScreenHeader title={t('templatePicker.title')} leading={<BackButton />} />
          <SegmentedControl
            label={t('templatePicker.filterLabel')}
            options={FILTERS.map(value => ({ value, label: t(`templatePicker.filters.${value}`) }))}
            value={filter}
            onChange={value => navigation.setParams({ filter: value })}
          />
        </>
      }
      footer={
        <Button
          label={
            isSelectionListed
              ? t('templatePicker.preview', { template: TEMPLATE_CATALOG[selectedId].name })
              : t('templatePicker.nothingSelected')
          }
          icon={isSelectionListed ? 'document-text-outline' : undefined}
          isDisabled={!isSelectionListed}
          // `pop` returns to a Preview that is already in the stack: a second PdfView crashes Android.
          onPress={() => navigation.navigate('Preview', undefined, { pop: true })}
        />
      }
    >
      <TemplateGrid listedIds={listedIds} selectedId={selectedId} onSelect={selectTemplate} />
    </Screen>
  );
}
