import { fromByteArray } from 'base64-js';
import type { FileLocation } from '../adapters/files/types';
import type { CvRecord } from '../storage/cvRecord';
import { selectAccount, selectAppearance, selectLanguage } from './accountSelectors';
import { selectCvList, selectSyncStatus } from './cvSelectors';
import { readPhoto } from './photoThunks';
import { withUserStorage } from './storageThunks';
import { refreshCvs } from './syncThunks';
import type { AppThunk } from './types';

const EXPORT_LOCATION: FileLocation = { root: 'cache', path: 'export/Sayfa-data.json' };

// Hermes implements TextEncoder, but React Native's type definitions do not declare it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** Each photo once, as a data URI under its `photoKey`. */
function encodePhotos(records: CvRecord[]): AppThunk<Promise<Record<string, string>>> {
  return async dispatch => {
    const cvs = records.flatMap(({ cv, conflict }) => [cv, conflict?.theirs?.cv]);
    const photos: Record<string, string> = {};
    for (const photoKey of new Set(cvs.flatMap(cv => cv?.photoKey ?? []))) {
      const jpegBytes = await dispatch(readPhoto(photoKey));
      if (jpegBytes !== null) {
        photos[photoKey] = `data:image/jpeg;base64,${fromByteArray(jpegBytes)}`;
      }
    }
    return photos;
  };
}

function writeExportFile(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    const account = selectAccount(state);
    if (account === null || !state.cvs.isListComplete) {
      throw new Error('The account and its CV list must be fetched once before an export');
    }
    const records = selectCvList(state);
    const data = {
      exportedAt: new Date().toISOString(),
      user: {
        ...account.user,
        uiLanguage: selectLanguage(state),
        appearance: selectAppearance(state),
      },
      entitlement: account.entitlement,
      usage: account.usage,
      cvs: records.map(({ id, cv, editedAt, conflict }) => ({
        id,
        editedAt,
        syncStatus: selectSyncStatus(state, id),
        ...cv,
        conflictingCv: conflict?.theirs?.cv,
      })),
      photos: await dispatch(encodePhotos(records)),
    };
    const bytes = new TextEncoder().encode(JSON.stringify(data, null, 2));
    await services.files.writeFile(EXPORT_LOCATION, bytes);
  };
}

/** `sharedFromCache`: the sync failed, so the file may lack changes made on other phones. */
export function exportAccountData(): AppThunk<Promise<'shared' | 'sharedFromCache' | 'failed'>> {
  return async (dispatch, _, { services }) => {
    const isSynced = await dispatch(refreshCvs());
    try {
      await dispatch(withUserStorage(() => dispatch(writeExportFile())));
      await services.sharing.shareFile({ location: EXPORT_LOCATION, mimeType: 'application/json' });
    } catch {
      return 'failed';
    }
    return isSynced ? 'shared' : 'sharedFromCache';
  };
}
