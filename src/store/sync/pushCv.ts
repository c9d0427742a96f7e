import { v4 as createUuid } from 'uuid';
import { getRefusal } from '../../api/apiError';
import { deleteServerCv, putCv } from '../../api/cvApi';
import { hasQueuedMutation, type CvRecord } from '../../storage/cvRecord';
import { selectCvRecord } from '../cvSelectors';
import { updateRecord } from '../storageThunks';
import type { AppThunk } from '../types';
import {
  confirmDeletion,
  confirmSave,
  rejectMutation,
  startSave,
  toServerRevision,
} from './recordTransitions';

export function canPush(record: CvRecord | null): record is CvRecord {
  return record !== null && hasQueuedMutation(record) && record.conflict === null;
}

/** Sends the record's oldest mutation and stores the answer. Rejects when there is no answer. */
function sendMutation({ id, baseVersion, inFlightMutation }: CvRecord): AppThunk<Promise<void>> {
  return async (dispatch, _, { api }) => {
    try {
      if (inFlightMutation) {
        const { cv, mutationId } = inFlightMutation;
        const storedCv = await putCv(api, id, { ...cv, version: baseVersion, mutationId });
        await dispatch(updateRecord(id, record => confirmSave(record, toServerRevision(storedCv))));
      } else {
        await deleteServerCv(api, id, baseVersion);
        await dispatch(updateRecord(id, confirmDeletion));
      }
    } catch (error) {
      const problem = getRefusal(error);
      if (problem === null) {
        throw error;
      }
      await dispatch(updateRecord(id, record => rejectMutation(record, problem)));
    }
  };
}

/** Sends one CV's queue in order, until it is empty, in conflict or refused. */
export function pushCv(cvId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    do {
      // The mutation id is stored before the request, so that a retry after a restart repeats it.
      await dispatch(updateRecord(cvId, record => startSave(record, createUuid())));
      const record = selectCvRecord(getState(), cvId);
      if (!canPush(record)) {
        return;
      }
      if (record.inFlightMutation !== null || record.pendingMutation === 'delete') {
        await dispatch(sendMutation(record));
      }
    } while (selectCvRecord(getState(), cvId)?.refusal === null);
  };
}
