import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';

interface FormScreenProps {
  title: string;
  isDirty: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of an entry form. It asks before it closes over typed text. */
export function FormScreen({ title, isDirty, onSubmit, onClose, children }: FormScreenProps) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();

  async function requestClose() {
    if (!isDirty || (await confirmDiscard(t('entry.discardMessage')))) {
      onClose();
    }
  }

  useAndroidBack(true, requestClose);

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          leading={<BackButton kind="close" onPress={requestClose} />}
          trailing={<Button isCompact label={t('common.done')} onPress={onSubmit} />}
        />
      }
    >
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
