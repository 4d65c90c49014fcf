import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import {api} from '../api';
import type {ApiClient} from '../api/client';
import type {Platform} from '../platform';
import {alertsSlice} from './alertsSlice';
import {connectivitySlice} from './connectivitySlice';
import {draftsSlice} from './draftsSlice';
import {preferencesSlice} from './preferencesSlice';
import {sessionSlice} from './sessionSlice';

export const rootReducer = combineSlices(
  api,
  alertsSlice,
  connectivitySlice,
  draftsSlice,
  preferencesSlice,
  sessionSlice,
);

/** The extra argument of every thunk and listener. */
export interface Dependencies {
  platform: Platform;
  apiClient: ApiClient;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Dependencies,
  UnknownAction
>;
