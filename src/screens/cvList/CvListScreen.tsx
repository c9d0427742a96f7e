import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CircleButton } from '../../components/CircleButton';
import { ListSeparator } from '../../components/ListSeparator';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useContentStyle } from '../../components/ScreenScrollView';
import { useToast } from '../../components/ToastProvider';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/types';
import type { CvRecord } from '../../storage/cvRecord';
import { selectCanAddCv, selectCvList, selectListStatus } from '../../store/cvSelectors';
import { openNewCv } from '../../store/cvThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/networkSlice';
import { refreshCvs } from '../../store/syncThunks';
import { SHADOW, SIZE, useColors } from '../../theme';
import { CvListPlaceholder } from './CvListPlaceholder';
import { CvMenuSheet } from './CvMenuSheet';
import { NewCvSheet, type NewCv } from './NewCvSheet';
import { SwipeableCvCard } from './SwipeableCvCard';
import { useCvActions } from './useCvActions';
import { useScrollToNewest } from './useScrollToNewest';

/**
 * Each card lays out a page when it mounts, so cards mount in small batches near the viewport.
 * Android draws an SVG again each time that a clipped view is reattached.
 */
const VIRTUALIZATION = {
  initialNumToRender: 6,
  maxToRenderPerBatch: 3,
  windowSize: 7,
  removeClippedSubviews: false,
};

export function CvListScreen({ navigation }: ScreenProps<'CvList'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const nowMs = useNow();
  const records = useAppSelector(selectCvList);
  const isLoaded = useAppSelector(selectListStatus) === 'loaded';
  const isOnline = useAppSelector(selectIsOnline);
  const canAddCv = useAppSelector(selectCanAddCv);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isNewCvOpen, setIsNewCvOpen] = useState(false);
  const [menu, setMenu] = useState<{ record: CvRecord; isOpen: boolean } | null>(null);
  const listRef = useScrollToNewest(records[0]?.id);
  const openSwipeableRef = useRef<SwipeableMethods>(null);
  const openMenu = useCallback((record: CvRecord) => setMenu({ record, isOpen: true }), []);
  const actions = useCvActions();
  // The empty state has a create button of its own.
  const hasFloatingButton = !isLoaded || records.length > 0;
  const contentStyle = useContentStyle(hasFloatingButton ? SIZE.button : 0);

  async function refreshList() {
    setIsRefreshing(true);
    const isRefreshed = await dispatch(refreshCvs());
    setIsRefreshing(false);
    if (!isRefreshed) {
      showToast({ message: t('cvList.refreshFailed'), isError: true });
    }
  }

  function startNewCv() {
    if (canAddCv) {
      setIsNewCvOpen(true);
    } else {
      void actions.showLimitDialog();
    }
  }

  function createCv({ title, language, startMode }: NewCv) {
    setIsNewCvOpen(false);
    dispatch(openNewCv(title, language));
    navigation.navigate('Editor');
    if (startMode === 'fromPdf') {
      navigation.navigate('Import');
    }
  }

  return (
    <Screen
      header={
        <>
          <ScreenHeader
            isLarge
            title={t('cvList.title')}
            trailing={
              <CircleButton
                icon="settings-outline"
                label={t('settings.title')}
                onPress={() => navigation.navigate('Settings')}
              />
            }
          />
          {!isOnline && isLoaded && (
            <Banner icon="cloud-offline-outline" message={t('cvList.offline')} />
          )}
        </>
      }
      floating={
        hasFloatingButton && (
          <Button icon="add" label={t('cvList.newCv')} onPress={startNewCv} style={styles.newCv} />
        )
      }
    >
      <FlatList
        {...VIRTUALIZATION}
        ref={listRef}
        data={records}
        renderItem={({ item }) => (
          <SwipeableCvCard
            record={item}
            nowMs={nowMs}
            actions={actions}
            onOpenMenu={openMenu}
            openSwipeableRef={openSwipeableRef}
          />
        )}
        ListEmptyComponent={<CvListPlaceholder onCreate={startNewCv} />}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            tintColor={colors.mutedText}
            colors={[colors.text]}
            progressBackgroundColor={colors.surface}
            onRefresh={refreshList}
          />
        }
        ItemSeparatorComponent={ListSeparator}
        contentContainerStyle={[contentStyle, styles.list]}
        onScrollBeginDrag={() => openSwipeableRef.current?.close()}
      />
      <NewCvSheet isOpen={isNewCvOpen} onClose={() => setIsNewCvOpen(false)} onCreate={createCv} />
      {menu && (
        <CvMenuSheet
          record={menu.record}
          isOpen={menu.isOpen && records.some(({ id }) => id === menu.record.id)}
          actions={actions}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  newCv: { alignSelf: 'flex-end', boxShadow: SHADOW.floating },
});
