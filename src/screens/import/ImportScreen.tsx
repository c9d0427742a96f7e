import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../../components/BackButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useToast } from '../../components/ToastProvider';
import type { CvContent } from '../../generated';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { draftEdited } from '../../store/draftSlice';
import { useAppDispatch } from '../../store/hooks';
import { ImportFailureState } from './ImportFailureState';
import { ImportIntro } from './ImportIntro';
import { ImportProgress } from './ImportProgress';
import { ImportReview } from './ImportReview';
import { usePdfImport } from './usePdfImport';

/** A screen that appears without an animation reports no end of its transition. */
const MAX_TRANSITION_DURATION_MS = 600;

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { haptics } = useServices();
  const { state, choosePdf, retryImport, offerPro, cancelUpload } = usePdfImport(closeScreen);

  function closeScreen() {
    cancelUpload();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function applyCv(cv: CvContent, count: number) {
    // A second tap while the screen slides away must not add a second undo step.
    if (navigation.isFocused()) {
      dispatch(draftEdited({ cv }));
      haptics.playEffect('success');
      showToast({ message: t('pdfImport.review.applied', { count }) });
      navigation.goBack();
    }
  }

  const openFirstPicker = useEffectEvent(() => {
    if (state.status === 'idle' && navigation.isFocused()) {
      void choosePdf();
    }
  });

  // iOS does not present the picker while this screen is still sliding in.
  useEffect(() => {
    const timer = setTimeout(handleTransitionEnd, MAX_TRANSITION_DURATION_MS);
    const unsubscribe = navigation.addListener('transitionEnd', handleTransitionEnd);
    function stopWaiting() {
      clearTimeout(timer);
      unsubscribe();
    }
    function handleTransitionEnd() {
      stopWaiting();
      openFirstPicker();
    }
    return stopWaiting;
  }, [navigation]);

  if (state.status === 'reviewing') {
    return (
      <ImportReview
        fileName={state.fileName}
        result={state.result}
        onApply={applyCv}
        onClose={closeScreen}
      />
    );
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('pdfImport.title')}
          leading={<BackButton kind="close" onPress={closeScreen} />}
        />
      }
    >
      <ScreenScrollView>
        {state.status === 'idle' && <ImportIntro onChoose={choosePdf} />}
        {state.status === 'sending' && (
          <ImportProgress
            fileName={state.fileName}
            uploadedRatio={state.uploadedRatio}
            onCancel={closeScreen}
          />
        )}
        {state.status === 'failed' && (
          <ImportFailureState
            failure={state.failure}
            onChoose={choosePdf}
            onRetry={retryImport}
            onUpgrade={offerPro}
            onClose={closeScreen}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
