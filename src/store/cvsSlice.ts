import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CvRecord } from '../storage/cvRecord';
import { userLoaded } from './userActions';

interface CvsState {
  records: Record<string, CvRecord>;
  isListComplete: boolean;
  /** The last list had a change to the open draft's CV, which waits until the draft closes. */
  hasDeferredChange: boolean;
  /** CVs that a list changed or removed here, but not yet in storage. */
  unstoredIds: string[];
}

export interface ListChanges {
  changedRecords: CvRecord[];
  removedIds: string[];
  hasDeferredChange: boolean;
}

const initialState: CvsState = {
  records: {},
  isListComplete: false,
  hasDeferredChange: false,
  unstoredIds: [],
};

function putRecords(state: CvsState, records: CvRecord[]) {
  for (const record of records) {
    // Immer does not descend into a frozen object, which spares it a walk over every CV.
    state.records[record.id] = Object.freeze(record);
  }
}

const cvsSlice = createSlice({
  name: 'cvs',
  initialState,
  reducers: {
    recordWritten(state, { payload: record }: PayloadAction<CvRecord>) {
      putRecords(state, [record]);
    },
    recordRemoved(state, { payload: cvId }: PayloadAction<string>) {
      delete state.records[cvId];
    },
    listReceived(state, { payload }: PayloadAction<ListChanges>) {
      putRecords(state, payload.changedRecords);
      payload.removedIds.forEach(cvId => delete state.records[cvId]);
      state.isListComplete = true;
      state.hasDeferredChange = payload.hasDeferredChange;
      state.unstoredIds.push(...payload.changedRecords.map(({ id }) => id), ...payload.removedIds);
    },
    listStored(state) {
      state.unstoredIds = [];
    },
  },
  extraReducers: builder =>
    builder.addCase(userLoaded, (state, { payload }) => {
      putRecords(state, payload.records);
      state.isListComplete = payload.isListComplete;
    }),
});

export const cvsReducer = cvsSlice.reducer;
export const { recordWritten, recordRemoved, listReceived, listStored } = cvsSlice.actions;
