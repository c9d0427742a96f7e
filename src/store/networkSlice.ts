import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const networkSlice = createSlice({
  name: 'network',
  // Online until the monitor says otherwise, so that no offline banner flashes at launch.
  initialState: { isOnline: true },
  reducers: {
    networkChanged(network, { payload: isOnline }: PayloadAction<boolean>) {
      network.isOnline = isOnline;
    },
  },
  selectors: { selectIsOnline: network => network.isOnline },
});

export const networkReducer = networkSlice.reducer;
export const { networkChanged } = networkSlice.actions;
export const { selectIsOnline } = networkSlice.selectors;
