import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  // `isOnline` means that the API answers. `isLive` means that the socket is connected.
  initialState: { isOnline: true, isLive: false, isForeground: true, clockOffsetMs: 0 },
  reducers: {
    updateConnection(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectClockOffsetMs: (state) => state.clockOffsetMs,
    selectIsLive: (state) => state.isLive,
    selectIsForeground: (state) => state.isForeground,
    selectCanUseNetwork: (state) => state.isOnline && state.isForeground,
  },
});

export const { updateConnection } = connectionSlice.actions;
export const {
  selectIsOnline,
  selectIsLive,
  selectIsForeground,
  selectCanUseNetwork,
  selectClockOffsetMs,
} = connectionSlice.selectors;
