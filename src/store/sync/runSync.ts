import { isServerUnavailable } from '../../api/apiError';
import type { CvRecord } from '../../storage/cvRecord';
import { selectHasPendingSettings, syncAccount } from '../accountThunks';
import { syncStorePurchase } from '../billingThunks';
import { selectRecords } from '../cvSelectors';
import { selectIsOnline } from '../networkSlice';
import { removeUnusedPhotos } from '../photoThunks';
import { selectSessionStatus, selectUserId } from '../sessionSlice';
import { syncFinished, syncStarted } from '../syncSlice';
import type { AppThunk, RootState } from '../types';
import { removeFormerUsers } from './formerUsers';
import { downloadPhoto, uploadPhoto } from './photoTransfers';
import { pullCvs } from './pullCvs';
import { canPush, pushCv } from './pushCv';
import type { SyncOptions, SyncOutcome } from './syncScheduler';

/** Deletions go first, to make room under the CV limit. Saves go oldest first, to keep their order. */
function selectPushOrder(state: RootState): CvRecord[] {
  const records = selectRecords(state).filter(canPush).reverse();
  return [
    ...records.filter(record => record.pendingMutation === 'delete'),
    ...records.filter(record => record.pendingMutation !== 'delete'),
  ];
}

function runSteps({ shouldRefresh }: SyncOptions): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    let hasFailed = false;

    /** One failed step does not block the others, unless they would all fail in the same way. */
    async function runStep(step: AppThunk<Promise<void>>) {
      try {
        await dispatch(step);
      } catch (error) {
        if (isServerUnavailable(error)) {
          throw error;
        }
        hasFailed = true;
      }
    }

    if (shouldRefresh) {
      await runStep(removeFormerUsers());
      await runStep(syncAccount());
      // Not awaited: a slow app store must not hold up the CVs.
      void dispatch(syncStorePurchase());
    } else if (selectHasPendingSettings(getState())) {
      await runStep(syncAccount());
    }
    for (const { id } of selectPushOrder(getState())) {
      await runStep(pushCv(id));
    }
    if (shouldRefresh) {
      await runStep(pullCvs());
      for (const record of selectRecords(getState())) {
        await runStep(downloadPhoto(record));
      }
    }
    for (const record of selectRecords(getState())) {
      if (record.isPhotoUploadPending && record.pendingMutation !== 'delete') {
        await runStep(uploadPhoto(record));
      }
    }
    await runStep(removeUnusedPhotos());
    return !hasFailed;
  };
}

/** One pass over everything that differs from the server. Only the scheduler calls it. */
export function runSync(options: SyncOptions): AppThunk<Promise<SyncOutcome>> {
  return async (dispatch, getState) => {
    if (selectSessionStatus(getState()) !== 'signedIn') {
      return 'skipped';
    }
    if (!selectIsOnline(getState())) {
      dispatch(syncFinished({ hasFailed: true }));
      return 'skipped';
    }
    const userId = selectUserId(getState());
    dispatch(syncStarted());
    const isComplete = await dispatch(runSteps(options)).catch(() => false);
    if (userId !== selectUserId(getState())) {
      return 'skipped';
    }
    dispatch(syncFinished({ hasFailed: !isComplete }));
    return isComplete ? 'completed' : 'failed';
  };
}
