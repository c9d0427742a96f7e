import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import type { Account } from '../../generated';
import { useAllowanceResetMessage } from '../../hooks/useAllowanceResetMessage';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow } from '../../hooks/useNow';
import { usePaywall } from '../../hooks/usePaywall';
import { formatDate } from '../../i18n/dateFormat';
import { selectIsPro, selectUsage } from '../../store/accountSelectors';
import { useAppSelector } from '../../store/hooks';
import { SIZE, SPACING } from '../../theme';
import { AllowanceMeter } from './AllowanceMeter';
import { useManageSubscription } from './useManageSubscription';

export function PlanCard({ account }: { account: Account }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useNow();
  const isPro = useAppSelector(state => selectIsPro(state, nowMs));
  const usage = useAppSelector(state => selectUsage(state, nowMs)) ?? account.usage;
  const getResetMessage = useAllowanceResetMessage();
  const openPaywall = usePaywall();
  const manageSubscription = useManageSubscription();
  const { period, expiresAt } = account.entitlement;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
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
          <Button
            isCompact
            label={t('settings.plan.goPro')}
            onPress={() => openPaywall('upgrade')}
          />
        )}
      </View>
      {expiresAt !== null && (
        <AppText variant="callout">
          {t(isPro ? 'settings.plan.renews' : 'settings.plan.expired', {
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
      <Skeleton width="45%" height={SIZE.touchTarget} />
      <Skeleton width="100%" height={SPACING.xxl} />
      <Skeleton width="100%" height={SPACING.xxl} />
      <Skeleton width="60%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  planName: { flex: 1 },
});
