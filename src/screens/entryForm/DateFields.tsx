import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DividedCard } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { FieldError } from '../../components/FieldError';
import { Group } from '../../components/Group';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { Touchable } from '../../components/Touchable';
import { formatMonth } from '../../cv/dates';
import { CV_LABELS } from '../../cv/labels';
import { useLanguage } from '../../hooks/useLanguage';
import { SIZE, SPACING } from '../../theme';
import type { EntryFormValues } from './formValues';
import { MonthPicker, type PickedMonth } from './MonthPicker';

const PATHS = {
  start: { month: 'item.startMonth', isYearOnly: 'item.isStartYearOnly' },
  end: { month: 'item.endMonth', isYearOnly: 'item.isEndYearOnly' },
} as const;

export function DateFields({ section }: { section: 'experience' | 'education' }) {
  const { t } = useTranslation();
  const { setValue, trigger, formState, getFieldState } = useFormContext<EntryFormValues>();
  const isCurrent =
    useWatch<EntryFormValues, 'item.isCurrent'>({ name: 'item.isCurrent' }) === true;
  const isExperience = section === 'experience';
  const error = getFieldState(PATHS.start.month, formState).error
    ? t('entry.startRequired')
    : getFieldState(PATHS.end.month, formState).error?.message;

  function changeIsCurrent(value: boolean) {
    setValue('item.isCurrent', value, { shouldDirty: true });
    void trigger(PATHS.end.month);
  }

  return (
    <Group
      caption={isExperience ? t('entry.dates') : t('common.optional', { label: t('entry.dates') })}
    >
      <DividedCard>
        <View>
          <Columns>
            <MonthField side="start" isRequired={isExperience} />
            <MonthField side="end" isCurrent={isCurrent} />
          </Columns>
          {error !== undefined && (
            <View style={styles.error}>
              <FieldError message={error} />
            </View>
          )}
        </View>
        {isExperience && (
          <SwitchRow label={t('entry.isCurrent')} isOn={isCurrent} onChange={changeIsCurrent} />
        )}
      </DividedCard>
    </Group>
  );
}

interface MonthFieldProps {
  side: keyof typeof PATHS;
  isRequired?: boolean;
  /** Shows "Present". Picking a date then ends the role. */
  isCurrent?: boolean;
}

function MonthField({ side, isRequired = false, isCurrent = false }: MonthFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { setValue, getValues, trigger } = useFormContext<EntryFormValues>();
  const paths = PATHS[side];
  const { field, fieldState } = useController<EntryFormValues, typeof paths.month>({
    name: paths.month,
  });
  const isYearOnly = useWatch<EntryFormValues, typeof paths.isYearOnly>({ name: paths.isYearOnly });
  const [isOpen, setIsOpen] = useState(false);
  const value = field.value && !isCurrent ? { month: field.value, isYearOnly } : null;
  const emptyText = isCurrent ? CV_LABELS[language].present : t('entry.chooseDate');
  const text = value ? formatMonth(value.month, value.isYearOnly, language) : emptyText;
  const textColor = value || isCurrent ? 'text' : 'mutedText';

  function pickMonth(picked: PickedMonth | null) {
    setValue(paths.isYearOnly, picked?.isYearOnly ?? false, { shouldDirty: true });
    if (isCurrent) {
      setValue('item.isCurrent', false, { shouldDirty: true });
    }
    field.onChange(picked?.month ?? null);
    void trigger(PATHS.end.month);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`${t(`entry.${side}`)}, ${text}`}
        onPress={() => setIsOpen(true)}
        style={styles.date}
      >
        <AppText variant="secondary" color="mutedText">
          {t(`entry.${side}`)}
        </AppText>
        <AppText color={fieldState.invalid ? 'danger' : textColor}>{text}</AppText>
      </Touchable>
      <Sheet title={t(`entry.${side}Date`)} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <MonthPicker
          value={value}
          fallbackMonth={getValues(PATHS.start.month) || null}
          onPick={pickMonth}
          onClear={value && !isRequired ? () => pickMonth(null) : undefined}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  date: { minHeight: SIZE.touchTarget, gap: SPACING.xs, paddingVertical: SPACING.md },
  error: { paddingBottom: SPACING.md },
});
