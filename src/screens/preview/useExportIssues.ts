import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { DialogContent } from '../../components/Dialog';
import type { IconName } from '../../components/Icon';
import { useToast } from '../../components/ToastProvider';
import type { TextField } from '../../cv/sections';
import { findInvalidTextField, findTextFieldError } from '../../cv/validation';
import type { CvContent } from '../../generated';
import { useFieldErrorMessage } from '../../hooks/useFieldErrorMessage';
import { selectDraftCv } from '../../store/draftSelectors';
import { useAppStore } from '../../store/hooks';
import { selectPhotoFile } from '../../store/photosSlice';
import { refreshCvs } from '../../store/syncThunks';
import type { DraftPdf } from './draftPdf';

const MAX_LISTED_CHARACTER_COUNT = { notice: 8, dialog: 60 };

/** Something wrong with the PDF, worded for a banner over the preview and for a dialog at export. */
interface ExportIssue {
  notice: { icon: IconName; message: string; action?: { label: string; onPress: () => void } };
  dialog: DialogContent;
}

/** Stops the export until the user has corrected a field. */
interface FieldIssue extends ExportIssue {
  openField: () => void;
}

export function useExportIssues() {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const navigation = useNavigation();
  const getErrorMessage = useFieldErrorMessage();

  function createFieldIssue(field: TextField, message: string, dialog: DialogContent): FieldIssue {
    function openField() {
      navigation.navigate('Editor', { focusField: field }, { pop: true });
    }
    const action = { label: dialog.confirmLabel, onPress: openField };
    return { notice: { icon: 'create-outline', message, action }, dialog, openField };
  }

  function findFieldIssue(cv: CvContent): FieldIssue | null {
    if (cv.fullName.trim() === '') {
      return createFieldIssue('fullName', t('preview.missingName.notice'), {
        title: t('preview.missingName.title'),
        message: t('preview.missingName.message'),
        confirmLabel: t('preview.missingName.action'),
      });
    }
    const field = findInvalidTextField(cv);
    if (field === undefined) {
      return null;
    }
    const label = t(`common.fields.${field}`);
    return createFieldIssue(field, t('preview.invalidField.notice', { field: label }), {
      title: t('preview.invalidField.title', { field: label }),
      message: getErrorMessage(findTextFieldError(field, cv[field])) ?? '',
      confirmLabel: t('preview.invalidField.action'),
    });
  }

  async function retryPhotoDownload() {
    await store.dispatch(refreshCvs());
    const { photoKey } = selectDraftCv(store.getState());
    if (photoKey !== null && selectPhotoFile(store.getState(), photoKey) === null) {
      showToast({ message: t('preview.missingPhoto.retryFailed'), isError: true });
    }
  }

  function createPhotoIssue(): ExportIssue {
    return {
      notice: {
        icon: 'image-outline',
        message: t('preview.missingPhoto.notice'),
        action: { label: t('common.retry'), onPress: retryPhotoDownload },
      },
      dialog: {
        title: t('preview.missingPhoto.title'),
        message: t('preview.missingPhoto.message'),
        confirmLabel: t('preview.missingPhoto.action'),
      },
    };
  }

  function createCharacterIssue(unsupportedCharacters: string[]): ExportIssue {
    function listCharacters(maxCount: number) {
      const characters = unsupportedCharacters.slice(0, maxCount).join(' ');
      const count = unsupportedCharacters.length - maxCount;
      return count > 0
        ? t('preview.unsupportedCharacters.truncated', { characters, count })
        : characters;
    }
    return {
      notice: {
        icon: 'text-outline',
        message: t('preview.unsupportedCharacters.notice', {
          characters: listCharacters(MAX_LISTED_CHARACTER_COUNT.notice),
        }),
      },
      dialog: {
        title: t('preview.unsupportedCharacters.title'),
        message: t('preview.unsupportedCharacters.message', {
          characters: listCharacters(MAX_LISTED_CHARACTER_COUNT.dialog),
        }),
        confirmLabel: t('preview.unsupportedCharacters.action'),
      },
    };
  }

  /** What the PDF leaves out of the CV. The user may accept each and export anyway. */
  function findOmissions({ isPhotoMissing, unsupportedCharacters }: DraftPdf): ExportIssue[] {
    return [
      ...(isPhotoMissing ? [createPhotoIssue()] : []),
      ...(unsupportedCharacters.length > 0 ? [createCharacterIssue(unsupportedCharacters)] : []),
    ];
  }

  return { findFieldIssue, findOmissions };
}
