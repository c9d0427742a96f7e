import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import type { Account } from '../../generated';
import { useAllowanceResetMessage } from '../../hooks/useAllowanceResetMessage';
import { useIsPro } from '../../hooks/useIsPro';
import { useLanguage } from '../../hooks/useLanguage';
import { usePaywall } from '../../hooks/usePaywall';
import { useUsage } from '../../hooks/useUsage';
import { formatDate } from '../../i18n/dateFormat';
import { SIZE, SPACING, TYPOGRAPHY, useIsTextLarge } from '../../theme';
import { AllowanceMeter, AllowanceMeterSkeleton } from './AllowanceMeter';
import { useManageSubscription } from './useManageSubscription';

export function PlanCard({ account }: { account: Account }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isPro = useIsPro();
  const usage = useUsage() ?? account.usage;
  const getResetMessage = useAllowanceResetMessage();
  const isTextLarge = useIsTextLarge();
  const openPaywall = usePaywall();
  const manageSubscription = useManageSubscription();
  const { period, expiresAt } = account.entitlement;
  return (
    <Card style={styles.card}>
      <View style={[styles.heading, !isTextLarge && styles.headingRow]}>
        <View style={styles.planName}>
          <AppText role="heading" variant="header">
            {isPro ? t(`settings.plan.pro.${period}`) : t('settings.plan.free')}
          </AppText>
          <AppText variant="secondary" color="mutedText">
            {t(`settings.plan.signedInWith.${account.user.provider}`)}
          </AppText>
        </View>
        {isPro && (
          <Button
            isCompact
            variant="secondary"
            label={t('settings.plan.manage')}
            onPress={manageSubscription}
          />
        )}
        {!isPro && account.isBillingAvailable && (
          <Button isCompact label={t('common.goPro')} onPress={() => openPaywall('upgrade')} />
        )}
      </View>
      {expiresAt !== null && (
        <AppText variant="callout">
          {t(isPro ? 'settings.plan.renews' : 'paywall.expiredOn', {
            date: formatDate(expiresAt, language),
          })}
        </AppText>
      )}
      <AllowanceMeter
        label={t('settings.plan.assistantMessages')}
        usedCount={usage.assistantUsed}
        limit={usage.assistantLimit}
      />
      <AllowanceMeter
        label={t('settings.plan.pdfImports')}
        usedCount={usage.importUsed}
        limit={usage.importLimit}
      />
      <AppText variant="caption" color="mutedText">
        {getResetMessage(usage.resetsAt)}
      </AppText>
    </Card>
  );
}

export function PlanCardSkeleton() {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} style={styles.card}>
      <View style={styles.skeletonHeading}>
        <Skeleton width="35%" height={TYPOGRAPHY.header.fontSize} />
        <Skeleton width="45%" />
      </View>
      <AllowanceMeterSkeleton />
      <AllowanceMeterSkeleton />
      <Skeleton width="60%" height={TYPOGRAPHY.caption.lineHeight} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingVertical: SPACING.lg },
  heading: { gap: SPACING.sm },
  headingRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  planName: { flexShrink: 1 },
  skeletonHeading: { height: SIZE.touchTarget, justifyContent: 'space-evenly' },
});
