import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useServices } from '../../hooks/useServices';
import { selectDraftCv, selectDraftOpenId } from '../../store/draftSelectors';
import { draftEdited } from '../../store/draftSlice';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { storeDraftPhoto } from '../../store/photoThunks';
import { SPACING } from '../../theme';

type PickStatus = 'idle' | 'picking' | 'denied' | 'failed';

export function PhotoRow() {
  const { t } = useTranslation();
  const { device, photoPicker } = useServices();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const hasPhoto = useAppSelector(state => selectDraftCv(state).photoKey !== null);
  const [status, setStatus] = useState<PickStatus>('idle');

  async function pickPhoto() {
    const openId = selectDraftOpenId(store.getState());
    setStatus('picking');
    try {
      const result = await photoPicker.pickPhoto({
        title: t('editor.photo.cropTitle'),
        confirm: t('editor.photo.cropConfirm'),
        cancel: t('common.cancel'),
      });
      if (result.status === 'picked') {
        const photoKey = await dispatch(storeDraftPhoto(result.jpegBytes));
        // The user may have opened another CV while the crop was being written.
        if (selectDraftOpenId(store.getState()) === openId) {
          dispatch(draftEdited({ cv: { photoKey } }));
        }
      }
      setStatus(result.status === 'denied' ? 'denied' : 'idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      <View style={styles.row}>
        <Row
          title={t(hasPhoto ? 'editor.photo.change' : 'editor.photo.add')}
          titleVariant="bodyStrong"
          leading={<Icon name="image-outline" />}
          disabled={status === 'picking'}
          onPress={pickPhoto}
          style={styles.pickButton}
        />
        {hasPhoto && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('editor.photo.remove')}
            onPress={() => dispatch(draftEdited({ cv: { photoKey: null } }))}
            style={styles.removeButton}
          />
        )}
      </View>
      {status === 'denied' && (
        <View style={styles.notice}>
          <Banner
            tone="warning"
            icon="lock-closed-outline"
            message={t('editor.photo.denied')}
            action={{ label: t('editor.photo.openSettings'), onPress: device.openAppSettings }}
          />
        </View>
      )}
      {status === 'failed' && (
        <View style={styles.notice}>
          <Banner tone="danger" icon="alert-circle-outline" message={t('editor.photo.failed')} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  pickButton: { flex: 1 },
  removeButton: { alignItems: 'flex-end' },
  notice: { paddingBottom: SPACING.lg },
});
