import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row';
import { describeEntry } from '../../cv/entryText';
import { createEntry } from '../../cv/items';
import type { ListSection, SectionItem } from '../../cv/sections';
import { useLanguage } from '../../hooks/useLanguage';
import { useMoveActions } from '../../hooks/useMoveActions';
import type { MoveHandler } from '../../hooks/useSortableProps';
import { useIsTextLarge } from '../../theme';

interface EntryRowProps {
  section: ListSection;
  item: SectionItem;
  index: number;
  itemCount: number;
  onMove: MoveHandler;
}

export function EntryRow({ section, item, index, itemCount, onMove }: EntryRowProps) {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  return (
    <Row
      {...describeEntry(createEntry(section, item), useLanguage())}
      {...useMoveActions(index, itemCount, onMove)}
      hasSubtitleParts
      lineCount={isTextLarge ? 4 : 2}
      onPress={() => navigation.navigate('EntryForm', { section, itemId: item.id })}
    />
  );
}
