import { useTranslation } from 'react-i18next';
import { version } from '../../../app.json';
import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { DividedCard } from '../../components/Card';
import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { LanguageControl } from '../../components/LanguageControl';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { ScreenProps } from '../../navigation/types';
import { selectAppearance, selectLanguage } from '../../store/accountSelectors';
import { updateSettings } from '../../store/accountThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { PlanSection } from './PlanSection';
import { SettingsRow } from './SettingsRow';
import { useDataDownload } from './useDataDownload';
import { useSignOut } from './useSignOut';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  const currentAppearance = useAppSelector(selectAppearance);
  const { isDownloading, downloadData } = useDataDownload();
  const { isSigningOut, confirmSignOut } = useSignOut();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('settings.title')}
          leading={<BackButton isDisabled={isSigningOut} />}
        />
      }
    >
      <ScreenScrollView>
        <PlanSection />
        <LanguageControl
          label={t('settings.language')}
          value={language}
          onChange={uiLanguage => dispatch(updateSettings({ uiLanguage }))}
        />
        <Group caption={t('settings.appearance.title')}>
          <SegmentedControl
            label={t('settings.appearance.title')}
            options={APPEARANCES.map(value => ({
              value,
              label: t(`settings.appearance.${value}`),
            }))}
            value={currentAppearance}
            onChange={appearance => dispatch(updateSettings({ appearance }))}
          />
        </Group>
        <Group caption={t('settings.account')}>
          <DividedCard>
            <SettingsRow
              icon="download-outline"
              title={t('settings.download.action')}
              isBusy={isDownloading}
              onPress={downloadData}
            />
            <SettingsRow
              icon="log-out-outline"
              title={t('settings.signOut.action')}
              isBusy={isSigningOut}
              onPress={confirmSignOut}
            />
            <SettingsRow
              icon="trash-outline"
              title={t('deleteAccount.title')}
              isDestructive
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </DividedCard>
        </Group>
        <Group caption={t('settings.about')}>
          <DividedCard>
            <SettingsRow
              icon="document-text-outline"
              title={t('settings.licences.title')}
              onPress={() => navigation.navigate('Licences')}
            />
            <Row
              title={t('settings.version')}
              leading={<Icon name="information-circle-outline" color="mutedText" />}
              trailing={<AppText color="mutedText">{version}</AppText>}
            />
          </DividedCard>
        </Group>
        <AppText variant="caption" color="mutedText" align="center">
          {t('signIn.privacy')}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
