import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { createMonth, parseMonth } from '../../cv/dates';
import { CV_LABELS } from '../../cv/labels';
import { useLanguage } from '../../hooks/useLanguage';
import { MAX_FONT_SCALE, SIZE, SPACING, useIsTextLarge } from '../../theme';

/** As many years as months, so that both grids have one height. */
const CELL_COUNT = 12;
const MIN_YEAR = 1940;

export interface PickedMonth {
  month: string;
  isYearOnly: boolean;
}

interface MonthPickerProps {
  value: PickedMonth | null;
  /** Chooses the first page of years when there is no `value`. */
  fallbackMonth: string | null;
  onPick: (picked: PickedMonth) => void;
  onClear?: () => void;
}

/** Asks for the year, then for the month or "Year only". */
export function MonthPicker({ value, fallbackMonth, onPick, onClear }: MonthPickerProps) {
  const { t } = useTranslation();
  const monthNames = CV_LABELS[useLanguage()].months;
  const isTextLarge = useIsTextLarge();
  const currentYear = new Date().getFullYear();
  const [year, setYear] = useState(() => {
    const month = value?.month ?? fallbackMonth;
    return month === null ? currentYear : parseMonth(month).year;
  });
  const [isPickingYear, setIsPickingYear] = useState(value === null);
  const lastYear = currentYear - CELL_COUNT * Math.floor((currentYear - year) / CELL_COUNT);
  const firstYear = lastYear - CELL_COUNT + 1;
  const step = isPickingYear ? CELL_COUNT : 1;

  const cells = monthNames.map((monthName, index) =>
    isPickingYear
      ? {
          label: String(firstYear + index),
          isSelected: value !== null && parseMonth(value.month).year === firstYear + index,
          onPress: () => {
            setYear(firstYear + index);
            setIsPickingYear(false);
          },
        }
      : {
          label: monthName,
          isSelected: value?.month === createMonth(year, index) && !value.isYearOnly,
          onPress: () => onPick({ month: createMonth(year, index), isYearOnly: false }),
        },
  );

  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-back"
          label={t('entry.earlier')}
          isDisabled={year - step < MIN_YEAR}
          onPress={() => setYear(year - step)}
        />
        {isPickingYear ? (
          <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
            {firstYear} – {lastYear}
          </AppText>
        ) : (
          <Chip
            label={String(year)}
            icon="calendar-outline"
            accessibilityHint={t('entry.changeYear')}
            onPress={() => setIsPickingYear(true)}
          />
        )}
        <IconButton
          icon="chevron-forward"
          label={t('entry.later')}
          isDisabled={year + step > currentYear + CELL_COUNT}
          onPress={() => setYear(year + step)}
        />
      </View>
      <View style={styles.grid}>
        {cells.map(cell => (
          <Chip
            key={cell.label}
            {...cell}
            aria-selected={cell.isSelected}
            style={[styles.cell, isTextLarge && styles.wideCell]}
          />
        ))}
      </View>
      <View style={styles.actions}>
        {onClear && (
          <Button
            label={t('entry.clearDate')}
            variant="plain"
            isCompact
            onPress={onClear}
            style={styles.action}
          />
        )}
        {isPickingYear ? (
          !onClear && (
            <AppText variant="callout" color="mutedText" align="center" style={styles.action}>
              {t('entry.yearFirst')}
            </AppText>
          )
        ) : (
          <Button
            label={t('entry.yearOnly')}
            variant={
              value?.isYearOnly && value.month === createMonth(year, 0) ? 'primary' : 'secondary'
            }
            isCompact
            onPress={() => onPick({ month: createMonth(year, 0), isYearOnly: true })}
            style={styles.action}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, flexBasis: '21%', paddingHorizontal: 0 },
  wideCell: { flexBasis: '30%' },
  actions: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  action: { flex: 1 },
});
