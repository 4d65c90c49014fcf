import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {v4 as generateUuid} from 'uuid';

import type {Preferences} from '../services/preferencesStorage';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: (): Preferences => ({
    language: null,
    appearance: 'system',
    customServerUrl: null,
    installationId: generateUuid(),
    lastExpense: null,
  }),
  reducers: {
    preferencesChanged: (
      state,
      {payload}: PayloadAction<Partial<Preferences>>,
    ) => ({...state, ...payload}),
  },
});

export const {preferencesChanged} = preferencesSlice.actions;
