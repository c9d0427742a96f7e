import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const syncSlice = createSlice({
  name: 'sync',
  initialState: { isSyncing: false, hasFailed: false },
  reducers: {
    syncStarted: () => ({ isSyncing: true, hasFailed: false }),
    syncFinished: (_, { payload }: PayloadAction<{ hasFailed: boolean }>) => ({
      isSyncing: false,
      hasFailed: payload.hasFailed,
    }),
  },
  selectors: { selectIsSyncing: sync => sync.isSyncing },
});

export const syncReducer = syncSlice.reducer;
export const { syncStarted, syncFinished } = syncSlice.actions;
export const { selectIsSyncing } = syncSlice.selectors;
