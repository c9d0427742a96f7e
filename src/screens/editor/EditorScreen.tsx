import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { LIST_SECTIONS } from '../../cv/sections';
import type { ScreenProps } from '../../navigation/types';
import { typingEnded } from '../../store/draftSlice';
import { useAppDispatch } from '../../store/hooks';
import { CvOptionsCard } from './CvOptionsCard';
import { EditorHeader } from './EditorHeader';
import { EditorToolbar, TOOLBAR_HEIGHT } from './EditorToolbar';
import { ListSectionCard } from './ListSectionCard';
import { PersonalCard } from './PersonalCard';
import { SummaryCard } from './SummaryCard';

/** Selects nothing from the draft itself, so that a keystroke renders only the parts that show it. */
export function EditorScreen({ route }: ScreenProps<'Editor'>) {
  const dispatch = useAppDispatch();
  const focusField = route.params?.focusField;

  useFocusEffect(useCallback(() => () => dispatch(typingEnded()), [dispatch]));

  return (
    <Screen header={<EditorHeader />} floating={<EditorToolbar />}>
      <ScreenScrollView floatingHeight={TOOLBAR_HEIGHT}>
        <PersonalCard focusField={focusField === 'summary' ? undefined : focusField} />
        <SummaryCard isFocusRequested={focusField === 'summary'} />
        {LIST_SECTIONS.map(section => (
          <ListSectionCard key={section} section={section} />
        ))}
        <CvOptionsCard />
      </ScreenScrollView>
    </Screen>
  );
}
