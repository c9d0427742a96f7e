import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { CvMiniature } from '../../components/CvMiniature';
import { Flag } from '../../components/Flag';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { joinParts } from '../../cv/entryText';
import { TEMPLATE_CATALOG } from '../../cv/templates';
import { useLanguage } from '../../hooks/useLanguage';
import { formatShortDate, getRelativeDay } from '../../i18n/dateFormat';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { PAGE_ASPECT_RATIO } from '../../pdf/layout/page';
import type { CvRecord } from '../../storage/cvRecord';
import { selectSyncStatus } from '../../store/cvSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsSyncing } from '../../store/syncSlice';
import { SIZE, SPACING, useIsTextLarge } from '../../theme';
import { SyncProblemBanner } from './SyncProblemBanner';
import type { CvActions } from './useCvActions';

const PAGE_WIDTH = { max: 78, shareOfWindow: 0.2 };

function usePageWidth(): number {
  return Math.min(PAGE_WIDTH.max, useWindowDimensions().width * PAGE_WIDTH.shareOfWindow);
}

export interface CvCardProps {
  record: CvRecord;
  nowMs: number;
  actions: CvActions;
  onOpenMenu: (record: CvRecord) => void;
  /** A touch on a swiped card only moves or closes it. */
  isSwiped: boolean;
}

export function CvCard({ record, nowMs, actions, onOpenMenu, isSwiped }: CvCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const pageWidth = usePageWidth();
  const isTextLarge = useIsTextLarge();
  const { id, cv, editedAt } = record;
  const syncStatus = useAppSelector(state => selectSyncStatus(state, id));
  const isSending = useAppSelector(state => syncStatus === 'pending' && selectIsSyncing(state));
  const format = joinParts(LANGUAGE_NAMES[cv.language], TEMPLATE_CATALOG[cv.templateId].name);
  const lastEdit = t(`cvList.edited.${getRelativeDay(editedAt, nowMs)}`, {
    date: formatShortDate(editedAt, language, nowMs),
  });
  const syncLabel =
    syncStatus === 'pending' && t(isSending ? 'cvList.syncing' : 'cvList.waitingToSync');
  const openMenu = isSwiped ? undefined : () => onOpenMenu(record);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable
          aria-label={[cv.title, format, lastEdit, syncLabel].filter(Boolean).join(', ')}
          accessibilityActions={[
            { name: 'duplicate', label: t('cvList.actions.duplicate') },
            { name: 'delete', label: t('common.delete') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete'
              ? actions.confirmDeletion(record)
              : actions.copyCv(record)
          }
          onPress={isSwiped ? undefined : () => actions.editCv(record)}
          onLongPress={openMenu}
          style={styles.summary}
        >
          {!isTextLarge && <CvMiniature cv={cv} width={pageWidth} />}
          <View style={styles.details}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {cv.title}
            </AppText>
            <View style={styles.format}>
              <Flag language={cv.language} />
              <AppText variant="secondary" color="mutedText" style={styles.formatText}>
                {format}
              </AppText>
            </View>
            <AppText variant="secondary" color="mutedText">
              {lastEdit}
            </AppText>
            {syncLabel && (
              <Badge icon={isSending ? 'sync-outline' : 'cloud-upload-outline'} label={syncLabel} />
            )}
          </View>
        </Touchable>
        <Touchable
          aria-label={t('cvList.actions.more', { title: cv.title })}
          onPress={openMenu}
          style={styles.menuButton}
        >
          <Icon name="ellipsis-vertical" size="medium" color="mutedText" />
        </Touchable>
      </View>
      {(syncStatus === 'conflict' || syncStatus === 'refused') && (
        <View style={styles.problem}>
          <SyncProblemBanner record={record} actions={actions} />
        </View>
      )}
    </Card>
  );
}

export function CvCardSkeleton() {
  const pageWidth = usePageWidth();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Skeleton width={pageWidth} height={pageWidth / PAGE_ASPECT_RATIO} />
        <View style={[styles.details, styles.skeletonDetails]}>
          <Skeleton width="65%" height={SPACING.lg} />
          <Skeleton width="50%" />
          <Skeleton width="35%" />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0 },
  row: { flexDirection: 'row' },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md + SPACING.xxs,
    padding: SPACING.md,
    paddingRight: 0,
  },
  details: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  skeletonDetails: { gap: SPACING.sm },
  format: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + SPACING.xxs },
  formatText: { flexShrink: 1 },
  menuButton: { width: SIZE.touchTarget, alignItems: 'center', justifyContent: 'center' },
  problem: { padding: SPACING.sm, paddingTop: 0 },
});
