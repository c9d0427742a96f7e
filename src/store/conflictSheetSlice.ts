import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { draftSaved } from './draftSlice';

const conflictSheetSlice = createSlice({
  name: 'conflictSheet',
  /** The CVs whose conflict the user has put off. Not stored, so the next launch asks again. */
  initialState: { postponedCvIds: [] as string[] },
  reducers: {
    conflictsPostponed(state, { payload: cvIds }: PayloadAction<string[]>) {
      state.postponedCvIds = cvIds;
    },
    conflictReopened(state, { payload: cvId }: PayloadAction<string>) {
      state.postponedCvIds = state.postponedCvIds.filter(id => id !== cvId);
    },
  },
  extraReducers(builder) {
    // A save cannot sync before its conflict is resolved, so it asks again.
    builder.addCase(draftSaved, (state, { payload }) => {
      state.postponedCvIds = state.postponedCvIds.filter(id => id !== payload.cvId);
    });
  },
  selectors: { selectPostponedCvIds: state => state.postponedCvIds },
});

export const conflictSheetReducer = conflictSheetSlice.reducer;
export const { conflictsPostponed, conflictReopened } = conflictSheetSlice.actions;
export const { selectPostponedCvIds } = conflictSheetSlice.selectors;
