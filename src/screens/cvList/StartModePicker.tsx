import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Columns } from '../../components/Columns';
import { Group } from '../../components/Group';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useUsage } from '../../hooks/useUsage';
import { RADIUS, SPACING, useThemedStyles, type Colors } from '../../theme';

export type StartMode = 'blank' | 'fromPdf';

interface StartModePickerProps {
  value: StartMode;
  isOnline: boolean;
  onChange: (mode: StartMode) => void;
}

export function StartModePicker({ value, isOnline, onChange }: StartModePickerProps) {
  const { t } = useTranslation();
  const usage = useUsage();

  function getImportHint(): string {
    if (!isOnline) {
      return t('cvList.newCvSheet.needsConnection');
    }
    if (usage === null) {
      return t('cvList.newCvSheet.fromPdfHint');
    }
    const count = usage.importLimit - usage.importUsed;
    return count > 0
      ? t('cvList.newCvSheet.importsLeft', { count })
      : t('cvList.newCvSheet.noImportsLeft');
  }

  return (
    <Group caption={t('cvList.newCvSheet.startWith')}>
      <Columns role="radiogroup" aria-label={t('cvList.newCvSheet.startWith')}>
        <StartModeOption
          icon="create-outline"
          title={t('cvList.newCvSheet.blank')}
          hint={t('cvList.newCvSheet.blankHint')}
          isSelected={value === 'blank'}
          onPress={() => onChange('blank')}
        />
        <StartModeOption
          icon="document-attach-outline"
          title={t('cvList.newCvSheet.fromPdf')}
          hint={getImportHint()}
          isSelected={value === 'fromPdf'}
          isDisabled={!isOnline}
          onPress={() => onChange('fromPdf')}
        />
      </Columns>
    </Group>
  );
}

interface StartModeOptionProps {
  icon: IconName;
  title: string;
  hint: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function StartModeOption({
  icon,
  title,
  hint,
  isSelected,
  isDisabled,
  onPress,
}: StartModeOptionProps) {
  const styles = useThemedStyles(createStyles);
  const color = isDisabled ? 'mutedText' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={`${title}, ${hint}`}
      aria-checked={isSelected}
      // Not `disabled`, which would dim the hint that gives the reason.
      aria-disabled={isDisabled}
      onPress={isDisabled ? undefined : onPress}
      style={[
        styles.option,
        isSelected && styles.selectedOption,
        isDisabled && styles.disabledOption,
      ]}
    >
      <View style={styles.icons}>
        <Icon name={isDisabled ? 'cloud-offline-outline' : icon} color={color} />
        {isSelected && <Icon name="checkmark-circle" size="medium" color="primary" />}
      </View>
      <AppText variant="calloutStrong" color={color}>
        {title}
      </AppText>
      <AppText variant="caption" color="mutedText">
        {hint}
      </AppText>
    </Touchable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    option: {
      flexGrow: 1,
      padding: SPACING.md,
      borderRadius: RADIUS.field,
      borderWidth: 1.5,
      borderColor: colors.border,
    },
    selectedOption: { borderColor: colors.primary },
    disabledOption: { borderColor: colors.mutedSurface, backgroundColor: colors.mutedSurface },
    icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACING.sm },
  });
}
