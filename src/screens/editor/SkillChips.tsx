import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { SkillItem } from '../../generated';
import { useMoveActions } from '../../hooks/useMoveActions';
import { useSortableProps, type MoveHandler } from '../../hooks/useSortableProps';
import { selectDraftCv } from '../../store/draftSelectors';
import { removeDraftItem } from '../../store/draftThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { RADIUS, SIZE, SPACING, useThemedStyles, type Colors } from '../../theme';

const HOLD_DURATION_MS = 260;
/** The gutters, the card's padding and the remove button, which a chip's name cannot use. */
const RESERVED_WIDTH = 112;

export function SkillChips({ onMove }: { onMove: MoveHandler }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const skills = useAppSelector(state => selectDraftCv(state).skills);
  const sortableProps = useSortableProps(onMove);
  return (
    <>
      <View style={styles.chips}>
        <Sortable.Flex
          {...sortableProps}
          gap={SPACING.xs + 2}
          dragActivationDelay={HOLD_DURATION_MS}
        >
          {skills.map((skill, index) => (
            <SkillChip
              key={skill.id}
              skill={skill}
              index={index}
              skillCount={skills.length}
              onMove={onMove}
            />
          ))}
        </Sortable.Flex>
        {skills.length > 1 && (
          <AppText variant="caption" color="mutedText">
            {t('editor.skillDragHint')}
          </AppText>
        )}
      </View>
      <Divider />
    </>
  );
}

interface SkillChipProps {
  skill: SkillItem;
  index: number;
  skillCount: number;
  onMove: MoveHandler;
}

function SkillChip({ skill, index, skillCount, onMove }: SkillChipProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const maxWidth = Math.min(useWindowDimensions().width, SIZE.maxContentWidth) - RESERVED_WIDTH;
  // An empty `onLongPress` keeps the end of a hold from counting as a press.
  const holdProps = { delayLongPress: HOLD_DURATION_MS, onLongPress: () => {} };
  return (
    <View style={styles.chip}>
      <Touchable
        {...holdProps}
        {...useMoveActions(index, skillCount, onMove)}
        aria-label={skill.name}
        onPress={() => navigation.navigate('EntryForm', { section: 'skills', itemId: skill.id })}
        style={[styles.name, { maxWidth }]}
      >
        <AppText variant="callout">{skill.name}</AppText>
      </Touchable>
      <Touchable
        {...holdProps}
        aria-label={t('editor.removeSkill', { name: skill.name })}
        onPress={() => dispatch(removeDraftItem('skills', skill.id))}
        style={styles.remove}
      >
        <Icon name="close" size="small" color="mutedText" />
      </Touchable>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    chips: { gap: SPACING.md, paddingVertical: SPACING.md },
    chip: { flexDirection: 'row', borderRadius: RADIUS.card, backgroundColor: colors.mutedSurface },
    name: {
      minWidth: SIZE.touchTarget,
      minHeight: SIZE.touchTarget,
      justifyContent: 'center',
      paddingVertical: SPACING.xs,
      paddingLeft: SPACING.md + 2,
    },
    remove: {
      width: SIZE.touchTarget,
      marginLeft: -SPACING.sm,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
}
