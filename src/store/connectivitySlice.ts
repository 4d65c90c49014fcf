import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {
    isOnline: true,
    /** Counts reconnects and returns to the foreground; after each, data may be stale. */
    resumeCount: 0,
  },
  reducers: {
    connectivityChanged(state, {payload: isOnline}: PayloadAction<boolean>) {
      if (isOnline && !state.isOnline) {
        state.resumeCount += 1;
      }
      state.isOnline = isOnline;
    },
    appForegrounded(state) {
      if (state.isOnline) {
        state.resumeCount += 1;
      }
    },
  },
});

export const {connectivityChanged, appForegrounded} = connectivitySlice.actions;
