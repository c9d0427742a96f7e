import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TextField } from '../../components/TextField';
import { useIsPro } from '../../hooks/useIsPro';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/networkSlice';
import { refreshCvs } from '../../store/syncThunks';
import { SIZE, SPACING } from '../../theme';
import { useDataDownload } from '../settings/useDataDownload';
import { useManageSubscription } from '../settings/useManageSubscription';
import { matchesDeletionWord } from './deletionWord';
import { ErasedDataCard } from './ErasedDataCard';
import { useAccountDeletion } from './useAccountDeletion';

/** Keeps the button under the field above the keyboard too. */
const KEYBOARD_CLEARANCE = SIZE.button + 2 * SPACING.xl;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const isTablet = useWindowDimensions().width > SIZE.maxContentWidth;
  const dispatch = useAppDispatch();
  const isPro = useIsPro();
  const isOnline = useAppSelector(selectIsOnline);
  const manageSubscription = useManageSubscription();
  const { isDownloading, downloadData } = useDataDownload();
  const { isDeleting, hasFailed, startDeletion } = useAccountDeletion();
  const [typedWord, setTypedWord] = useState('');
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const word = t('deleteAccount.word');
  const canDelete = isOnline && !isDownloading && matchesDeletionWord(typedWord, word);

  // The counts must include what other phones have saved since the last sync.
  useEffect(() => {
    void dispatch(refreshCvs());
  }, [dispatch]);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('deleteAccount.title')}
          leading={<BackButton isDisabled={isDeleting} />}
        />
      }
    >
      <ScreenScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        // The failure banner would otherwise push the button off a short screen.
        onContentSizeChange={() => hasFailed && scrollRef.current?.scrollToEnd()}
      >
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {t('deleteAccount.heading')}
          </AppText>
          <AppText variant="callout" color="mutedText">
            {t('deleteAccount.introduction')}
          </AppText>
        </View>
        <ErasedDataCard />
        <AppText variant="secondary" color="mutedText" style={styles.text}>
          {t('deleteAccount.keptRecord')}
        </AppText>
        {isPro && (
          <Banner
            icon="card-outline"
            tone="warning"
            message={t('deleteAccount.subscription')}
            action={{ label: t('deleteAccount.manageSubscription'), onPress: manageSubscription }}
          />
        )}
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('deleteAccount.downloadFirst')}
          isLoading={isDownloading}
          isDisabled={isDeleting}
          onPress={downloadData}
        />
        <View style={[styles.confirmation, !isTablet && styles.bottomAligned]}>
          {!isOnline && (
            <Banner icon="cloud-offline-outline" message={t('deleteAccount.offline')} />
          )}
          {isOnline && hasFailed && (
            <Banner icon="alert-circle-outline" tone="danger" message={t('deleteAccount.failed')} />
          )}
          <TextField
            variant="box"
            label={t('deleteAccount.wordLabel', { word })}
            value={typedWord}
            onChangeText={setTypedWord}
            readOnly={isDeleting}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            enterKeyHint="done"
          />
          <Button
            variant="danger"
            label={t(getSubmitLabelKey(isDeleting, hasFailed))}
            isLoading={isDeleting}
            isDisabled={!isDeleting && !canDelete}
            onPress={startDeletion}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

function getSubmitLabelKey(isDeleting: boolean, hasFailed: boolean) {
  if (isDeleting) {
    return 'deleteAccount.deleting';
  }
  return hasFailed ? 'deleteAccount.retry' : 'deleteAccount.submit';
}

const styles = StyleSheet.create({
  text: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  confirmation: { gap: SPACING.md, paddingTop: SPACING.xs },
  bottomAligned: { marginTop: 'auto' },
});
