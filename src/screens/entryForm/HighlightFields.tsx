import { useCallback, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AddRow } from '../../components/AddRow';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { Group } from '../../components/Group';
import { SortableList } from '../../components/SortableList';
import { moveItem } from '../../cv/items';
import { LIMITS } from '../../generated';
import { createHighlight, type EntryFormValues, type Highlight } from './formValues';
import { HighlightRow } from './HighlightRow';

export function HighlightFields() {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext<EntryFormValues>();
  const highlights = useWatch<EntryFormValues, 'highlights'>({ name: 'highlights' });
  const [focusedId, setFocusedId] = useState<string>();
  const count = highlights.length;
  const limit = LIMITS.bulletCount;

  const editHighlights = useCallback(
    (edit: (current: Highlight[]) => Highlight[]) =>
      setValue('highlights', edit(getValues('highlights')), { shouldDirty: true }),
    [getValues, setValue],
  );

  const moveHighlight = useCallback(
    (fromIndex: number, toIndex: number) =>
      editHighlights(current => moveItem(current, fromIndex, toIndex)),
    [editHighlights],
  );

  const renderHighlight = useCallback(
    ({ id, text }: Highlight, index: number) => {
      function replaceWith(replacements: Highlight[]) {
        editHighlights(current =>
          current.flatMap(other => (other.id === id ? replacements : other)),
        );
      }
      return (
        <HighlightRow
          initialText={text}
          index={index}
          count={count}
          autoFocus={id === focusedId}
          onChange={(newText, followingTexts) => {
            const following = followingTexts.map(createHighlight);
            setFocusedId(current => following.at(-1)?.id ?? current);
            replaceWith([{ id, text: newText }, ...following]);
          }}
          onRemove={() => replaceWith([])}
          onMove={moveHighlight}
        />
      );
    },
    [count, editHighlights, focusedId, moveHighlight],
  );

  function addHighlight() {
    const highlight = createHighlight('');
    setFocusedId(highlight.id);
    editHighlights(current => [...current, highlight]);
  }

  return (
    <Group
      caption={t('entry.highlights')}
      accessory={
        <AppText variant="secondaryStrong" color={count > limit ? 'danger' : 'mutedText'}>
          {t('entry.highlightCount', { used: count, limit })}
        </AppText>
      }
    >
      {count > limit && (
        <FieldError message={t('entry.tooManyHighlights', { limit, excess: count - limit })} />
      )}
      <Card>
        {count > 0 && (
          <SortableList items={highlights} renderItem={renderHighlight} onMove={moveHighlight} />
        )}
        <AddRow
          label={t('entry.addHighlight')}
          limitMessage={count >= limit ? t('entry.highlightLimit', { limit }) : undefined}
          onPress={addHighlight}
        />
      </Card>
    </Group>
  );
}
