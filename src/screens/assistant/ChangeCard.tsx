import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DetailText } from '../../components/DetailText';
import type { Change, ChangeGroup, ChangeStatus, DiffLine } from '../../cv/diff';
import { useSectionLabel } from '../../hooks/useSectionLabel';
import {
  RADIUS,
  SPACING,
  useThemedStyles,
  type Colors,
  type TextVariant,
  type Tone,
} from '../../theme';

const STATUS_TONES: Record<ChangeStatus, Tone> = {
  added: 'success',
  changed: 'neutral',
  removed: 'danger',
};

const LINE_VARIANTS: Record<Exclude<DiffLine['kind'], 'detail'>, TextVariant> = {
  title: 'body',
  paragraph: 'body',
  bullet: 'callout',
};

interface LineTextProps {
  kind: DiffLine['kind'];
  text: string;
  isRemoved: boolean;
  isMuted: boolean;
}

function LineText({ kind, text, isRemoved, isMuted }: LineTextProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const color = isRemoved || isMuted ? 'mutedText' : 'text';
  const removedLabel = isRemoved ? t('assistant.previousText', { text }) : undefined;
  if (kind === 'detail') {
    return (
      <View accessible role="group" aria-label={removedLabel ?? text}>
        <DetailText text={text} color={color} style={isRemoved && styles.removedText} />
      </View>
    );
  }
  const variant = isRemoved && kind === 'paragraph' ? 'callout' : LINE_VARIANTS[kind];
  return (
    <View style={[styles.line, kind === 'bullet' && styles.bullet]}>
      {kind === 'bullet' && (
        <AppText aria-hidden variant={variant} color="mutedText">
          •
        </AppText>
      )}
      <AppText
        aria-label={removedLabel}
        variant={variant}
        color={color}
        style={[styles.text, isRemoved && styles.removedText]}
      >
        {text}
      </AppText>
    </View>
  );
}

function ChangeLines({ change, isUndone }: { change: Change; isUndone: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      {change.field && (
        <AppText variant="secondary" color="mutedText">
          {t(`common.fields.${change.field}`)}
        </AppText>
      )}
      {change.lines.flatMap(({ kind, before, after }, index) => {
        const isSecondary = kind === 'detail' && (before === null || before === after);
        return [
          before !== null && before !== after && (
            <LineText key={`before-${index}`} kind={kind} text={before} isRemoved isMuted />
          ),
          after !== null && (
            <LineText
              key={`after-${index}`}
              kind={kind}
              text={after}
              isRemoved={false}
              isMuted={isUndone || isSecondary}
            />
          ),
        ];
      })}
    </>
  );
}

export function ChangeCard({ group, isUndone }: { group: ChangeGroup; isUndone: boolean }) {
  const { t } = useTranslation();
  const getSectionLabel = useSectionLabel();
  const styles = useThemedStyles(createStyles);
  const isSkills = group.section === 'skills';
  return (
    <Card style={[styles.card, isUndone && styles.undoneCard]}>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="secondaryStrong"
          color={isUndone ? 'mutedText' : 'text'}
          style={styles.text}
        >
          {getSectionLabel(group.section)}
        </AppText>
        <Badge
          label={t(isUndone ? 'assistant.undo.done' : `assistant.status.${group.status}`)}
          tone={isUndone ? 'neutral' : STATUS_TONES[group.status]}
        />
      </View>
      <View style={isSkills ? styles.tags : styles.items}>
        {group.changes.map(change => (
          <View key={change.id} style={isSkills ? styles.tag : styles.item}>
            <ChangeLines change={change} isUndone={isUndone} />
          </View>
        ))}
      </View>
    </Card>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    card: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
    undoneCard: {
      backgroundColor: colors.canvas,
      borderColor: colors.strongBorder,
      borderStyle: 'dashed',
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACING.sm,
    },
    items: { gap: SPACING.md },
    item: { gap: SPACING.xxs },
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    tag: {
      maxWidth: '100%',
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.field,
      backgroundColor: colors.mutedSurface,
    },
    line: { flexDirection: 'row', gap: SPACING.sm },
    bullet: { marginTop: SPACING.xs },
    text: { flexShrink: 1, minWidth: 0 },
    removedText: { textDecorationLine: 'line-through' },
  });
}
