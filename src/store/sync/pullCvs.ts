import { fetchCvs, type ListedCv } from '../../api/cvApi';
import { zStoredCv } from '../../generated';
import { hasQueuedMutation } from '../../storage/cvRecord';
import { listReceived, listStored, type ListChanges } from '../cvsSlice';
import { withUserStorage } from '../storageThunks';
import type { AppThunk, RootState } from '../types';
import { adoptRevision, toServerRevision } from './recordTransitions';

function getListChanges({ cvs: { records }, draft }: RootState, list: ListedCv[]): ListChanges {
  const changes: ListChanges = { changedRecords: [], removedIds: [], hasDeferredChange: false };
  const listedCvs = new Map(list.map(listedCv => [listedCv.id, listedCv]));

  for (const cvId of new Set([...Object.keys(records), ...listedCvs.keys()])) {
    const record = records[cvId] ?? null;
    const listedCv = listedCvs.get(cvId);
    if (record && (hasQueuedMutation(record) || record.baseVersion === listedCv?.version)) {
      continue;
    }
    if (cvId === draft?.cvId) {
      // The record keeps the version that the draft was opened at, so saving it will conflict.
      changes.hasDeferredChange = true;
    } else if (listedCv === undefined) {
      changes.removedIds.push(cvId);
    } else {
      // A CV that this version of the app cannot read must not hide the others.
      const { data: storedCv } = zStoredCv.safeParse(listedCv);
      if (storedCv) {
        changes.changedRecords.push(adoptRevision(cvId, record, toServerRevision(storedCv)));
      }
    }
  }
  return changes;
}

/** Must not overlap a push: a list requested before a save was confirmed would revert that save. */
export function pullCvs(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const list = await fetchCvs(api);
    await dispatch(
      withUserStorage(async storage => {
        // Store first here: no draft can open in between, and a full disk still shows the list.
        dispatch(listReceived(getListChanges(getState(), list)));
        const { records, unstoredIds } = getState().cvs;
        for (const cvId of unstoredIds) {
          const record = records[cvId];
          await (record ? storage.writeRecord(record) : storage.removeRecord(cvId));
        }
        await storage.markListComplete();
        dispatch(listStored());
      }),
    );
  };
}
