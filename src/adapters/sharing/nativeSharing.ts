import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { getFileName } from '../files/getFileName';
import type { FileStore } from '../files/types';
import { hasErrorCode } from '../hasErrorCode';
import type { SharedFile, Sharing } from './types';

export function createNativeSharing(files: FileStore): Sharing {
  async function shareFile({ location, mimeType }: SharedFile) {
    // `urls` would send Android's multiple-file intent, which print services do not accept.
    await Share.open({ url: files.getUri(location), type: mimeType, failOnCancel: false });
  }

  async function saveFile({ location, mimeType }: SharedFile) {
    try {
      const [result] = await saveDocuments({
        sourceUris: [files.getUri(location)],
        fileName: getFileName(location),
        mimeType,
      });
      if (result.error) {
        throw new Error(`saveDocuments failed: ${result.error}`);
      }
      return 'saved' as const;
    } catch (error) {
      if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
        return 'cancelled' as const;
      }
      throw error;
    }
  }

  return { shareFile, saveFile: Platform.OS === 'android' ? saveFile : null };
}
