import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { Provider } from '../../generated';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/networkSlice';
import { signIn } from '../../store/sessionThunks';
import { SPACING, useIsTextLarge } from '../../theme';
import { Brand } from './Brand';
import { SignInBanner } from './SignInBanner';
import { SignInIllustration } from './SignInIllustration';

const PROVIDER_BUTTONS = [
  { provider: 'platform', icon: 'logo-apple', variant: 'primary' },
  { provider: 'google', icon: 'logo-google', variant: 'secondary' },
] as const;

const MAX_COLUMN_WIDTH = 440;
/** Below this window height the text is set smaller, which leaves room for the illustration. */
const COMPACT_WINDOW_HEIGHT = 700;

export function SignInScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isTextLarge = useIsTextLarge();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT || isTextLarge;
  const bottomInset = useBottomInset();
  const [pendingProvider, setPendingProvider] = useState<Provider | null>(null);
  const [failedProvider, setFailedProvider] = useState<Provider | null>(null);

  async function startSignIn(provider: Provider) {
    setFailedProvider(null);
    setPendingProvider(provider);
    const result = await dispatch(signIn(provider));
    setPendingProvider(null);
    setFailedProvider(result === 'failed' ? provider : null);
  }

  return (
    <Screen>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          isCompact && styles.compactContent,
          { paddingBottom: bottomInset },
        ]}
      >
        <SignInIllustration />
        <View style={[styles.column, !isCompact && styles.introduction]}>
          <Brand />
          <AppText role="heading" variant={isCompact ? 'title' : 'largeTitle'}>
            {t('signIn.headline')}
          </AppText>
          <AppText variant={isCompact ? 'callout' : 'body'} color="mutedText">
            {t('signIn.description')}
          </AppText>
        </View>
        <View style={styles.column}>
          <SignInBanner onRetry={failedProvider ? () => startSignIn(failedProvider) : undefined} />
          {PROVIDER_BUTTONS.map(({ provider, ...buttonProps }) => (
            <Button
              key={provider}
              {...buttonProps}
              label={t(`signIn.continueWith.${provider}`)}
              isLoading={pendingProvider === provider}
              isDisabled={pendingProvider === null ? !isOnline : pendingProvider !== provider}
              onPress={() => startSignIn(provider)}
            />
          ))}
          <AppText variant="caption" color="mutedText" align="center" style={styles.privacy}>
            {t('signIn.privacy')}
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, paddingTop: SPACING.lg },
  compactContent: { gap: SPACING.lg },
  column: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
  introduction: { gap: SPACING.md, paddingBottom: SPACING.sm },
  privacy: { marginTop: SPACING.xs },
});
