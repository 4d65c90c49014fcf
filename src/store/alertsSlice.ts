import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {AlertReference} from '../platform/push';
import {sessionEnded} from './sessionSlice';

interface AlertsState {
  /** A tapped alert, held until its business is on screen. */
  tappedAlert: AlertReference | null;
}

const initialState: AlertsState = {tappedAlert: null};

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertTapped: (_state, {payload}: PayloadAction<AlertReference>) => ({
      tappedAlert: payload,
    }),
    alertHandled: () => initialState,
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const {alertTapped, alertHandled} = alertsSlice.actions;
