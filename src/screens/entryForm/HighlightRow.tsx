import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { LINE_BREAK, normalizeLine } from '../../cv/normalization';
import { splitBullets } from '../../cv/pastedLists';
import { findBulletError } from '../../cv/validation';
import { LIMITS } from '../../generated';
import { useFieldErrorMessage } from '../../hooks/useFieldErrorMessage';
import { useMoveActions } from '../../hooks/useMoveActions';
import type { MoveHandler } from '../../hooks/useSortableProps';
import { SPACING } from '../../theme';

interface HighlightRowProps {
  initialText: string;
  index: number;
  count: number;
  autoFocus: boolean;
  /** `followingTexts` are new highlights that a line break or a pasted list split off. */
  onChange: (text: string, followingTexts: string[]) => void;
  onRemove: () => void;
  onMove: MoveHandler;
}

/** Holds its own text: the sortable list passes props on a render late, which would move the caret. */
export function HighlightRow({
  initialText,
  index,
  count,
  autoFocus,
  onChange,
  onRemove,
  onMove,
}: HighlightRowProps) {
  const { t } = useTranslation();
  const getErrorMessage = useFieldErrorMessage();
  const moveActions = useMoveActions(index, count, onMove);
  const [text, setText] = useState(initialText);
  const bullet = normalizeLine(text);

  function changeText(typedText: string) {
    const [ownText = '', ...followingTexts] = LINE_BREAK.test(typedText)
      ? splitBullets(typedText)
      : [typedText];
    const isReturnAtEnd = typedText === `${text}\n` && bullet !== '' && count < LIMITS.bulletCount;
    setText(ownText);
    onChange(ownText, isReturnAtEnd ? [''] : followingTexts);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="remove-circle-outline"
        color="mutedText"
        label={t('entry.removeHighlight', { number: index + 1 })}
        onPress={onRemove}
        style={styles.remove}
      />
      <View style={styles.field}>
        <TextField
          {...moveActions}
          label={t('entry.highlight', { number: index + 1 })}
          isLabelHidden
          placeholder={t('entry.highlightHint')}
          multiline
          autoFocus={autoFocus}
          value={text}
          error={bullet === '' ? undefined : getErrorMessage(findBulletError(bullet))}
          maxCharacterCount={LIMITS.textLength.bullet}
          onChangeText={changeText}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  remove: { alignItems: 'flex-start', marginTop: SPACING.xxs + 1, marginRight: -SPACING.md },
  field: { flex: 1 },
});
