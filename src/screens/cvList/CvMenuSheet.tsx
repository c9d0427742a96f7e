import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import type { CvRecord } from '../../storage/cvRecord';
import { SPACING } from '../../theme';
import type { CvActions } from './useCvActions';

interface CvMenuSheetProps {
  record: CvRecord;
  actions: CvActions;
  isOpen: boolean;
  onClose: () => void;
}

/** Offers a card's actions to users who do not know the swipe. */
export function CvMenuSheet({ record, actions, isOpen, onClose }: CvMenuSheetProps) {
  const { t } = useTranslation();

  function runAction(action: CvActions['editCv']) {
    // The rows can still be pressed while the sheet slides away.
    if (isOpen) {
      onClose();
      action(record);
    }
  }

  return (
    <Sheet title={record.cv.title} isOpen={isOpen} onClose={onClose}>
      <View style={styles.rows}>
        <Row
          title={t('cvList.actions.edit')}
          leading={<Icon name="create-outline" color="mutedText" />}
          onPress={() => runAction(actions.editCv)}
        />
        <Divider />
        <Row
          title={t('cvList.actions.duplicate')}
          leading={<Icon name="copy-outline" color="mutedText" />}
          onPress={() => runAction(actions.copyCv)}
        />
        <Divider />
        <Row
          title={t('common.delete')}
          titleColor="danger"
          leading={<Icon name="trash-outline" color="danger" />}
          onPress={() => runAction(actions.confirmDeletion)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: SPACING.xs },
});
