import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

import {api, type AccountResponse, type MembershipResponse} from '../api';

export interface SessionState {
  token: string | null;
  userId: string | null;
  organizationId: string | null;
  /** The last `GET /me`. Unlike the query cache, it survives a switch of business. */
  account: AccountResponse | null;
}

const initialState: SessionState = {
  token: null,
  userId: null,
  organizationId: null,
  account: null,
};

export function findMembership(
  account: AccountResponse | null,
  organizationId: string | null,
): MembershipResponse | undefined {
  return account?.memberships.find(
    membership => membership.organization.id === organizationId,
  );
}

/** Keeps the selected business while the account belongs to it; otherwise prefers an active one. */
function chooseOrganizationId(
  account: AccountResponse,
  selectedId: string | null,
): string | null {
  const membership =
    findMembership(account, selectedId) ??
    account.memberships.find(({active}) => active) ??
    account.memberships[0];
  return membership?.organization.id ?? null;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (
      _state,
      {payload}: PayloadAction<Partial<SessionState>>,
    ) => ({
      ...initialState,
      ...payload,
    }),
    sessionEnded: () => initialState,
    accountRestored(state, {payload}: PayloadAction<AccountResponse>) {
      state.account = payload;
    },
    organizationSelected(state, {payload}: PayloadAction<string>) {
      state.organizationId = payload;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      api.endpoints.getAccount.matchFulfilled,
      (state, {payload}) => {
        state.account = copyWithStructuralSharing(
          original(state)?.account,
          payload,
        );
        state.userId = payload.id;
        state.organizationId = chooseOrganizationId(
          payload,
          state.organizationId,
        );
      },
    );
  },
});

export const {
  sessionStarted,
  sessionEnded,
  accountRestored,
  organizationSelected,
} = sessionSlice.actions;
