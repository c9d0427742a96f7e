import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AddRow } from '../../components/AddRow';
import type { IconName } from '../../components/Icon';
import { SortableList } from '../../components/SortableList';
import { describeEntry } from '../../cv/entryText';
import { createEntry, getItems } from '../../cv/items';
import type { ListSection, SectionItem } from '../../cv/sections';
import { LIMITS } from '../../generated';
import { useLanguage } from '../../hooks/useLanguage';
import { useSectionLabel } from '../../hooks/useSectionLabel';
import { selectDraftCv } from '../../store/draftSelectors';
import { moveDraftItem } from '../../store/draftThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { EntryRow } from './EntryRow';
import { SectionCard } from './SectionCard';
import { SectionIcon } from './SectionIcon';
import { SkillChips } from './SkillChips';

const ICONS: Record<ListSection, IconName> = {
  experience: 'briefcase-outline',
  education: 'school-outline',
  skills: 'flash-outline',
  projects: 'rocket-outline',
  languages: 'language-outline',
  references: 'people-outline',
  links: 'link-outline',
};

/** How many items the collapsed card names. */
const NAMED_ITEM_COUNT = 2;

export function ListSectionCard({ section }: { section: ListSection }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const getSectionLabel = useSectionLabel();
  const items = useAppSelector(state => getItems(selectDraftCv(state), section));
  const itemCount = items.length;
  const limit = LIMITS.itemCount[section];

  const moveItem = useCallback(
    (fromIndex: number, toIndex: number) => dispatch(moveDraftItem(section, fromIndex, toIndex)),
    [dispatch, section],
  );

  const renderRow = useCallback(
    (item: SectionItem, index: number) => (
      <EntryRow
        section={section}
        item={item}
        index={index}
        itemCount={itemCount}
        onMove={moveItem}
      />
    ),
    [itemCount, moveItem, section],
  );

  function getSubtitle(): string {
    if (itemCount === 0) {
      return t(`editor.hints.${section}`);
    }
    if (section === 'experience') {
      return t('editor.roleCount', { count: itemCount });
    }
    const names = items
      .slice(0, NAMED_ITEM_COUNT)
      .map(item => describeEntry(createEntry(section, item), language).title)
      .join(', ');
    return itemCount > NAMED_ITEM_COUNT
      ? t('editor.namesAndMore', { names, more: itemCount - NAMED_ITEM_COUNT })
      : names;
  }

  return (
    <SectionCard
      label={getSectionLabel(section)}
      subtitle={getSubtitle()}
      leading={<SectionIcon name={ICONS[section]} />}
    >
      {itemCount > 0 &&
        (section === 'skills' ? (
          <SkillChips onMove={moveItem} />
        ) : (
          <SortableList items={items} renderItem={renderRow} onMove={moveItem} />
        ))}
      <AddRow
        label={t(`editor.add.${section}`)}
        limitMessage={itemCount >= limit ? t('editor.sectionFull', { limit }) : undefined}
        onPress={() => navigation.navigate('EntryForm', { section })}
      />
    </SectionCard>
  );
}
