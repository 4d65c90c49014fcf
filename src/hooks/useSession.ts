import {useCallback, useState} from 'react';

import type {AccountResponse, MembershipResponse} from '../api';
import {selectMembership} from '../store/selectors';
import {signIn, switchBusiness} from '../store/sessionThunks';
import {useAppDispatch, useAppSelector} from './useStore';

interface Session {
  account: AccountResponse | null;
  /** The membership in the selected business, which may be inactive. */
  membership: MembershipResponse | undefined;
}

/** For screens that also appear without an account or a membership. */
export function useSession(): Session {
  const account = useAppSelector(state => state.session.account);
  return {account, membership: useAppSelector(selectMembership)};
}

/** For screens that the navigator shows only with a membership. */
export function useMembership(): MembershipResponse {
  const membership = useAppSelector(selectMembership);
  // A screen can render once more between sign-out and its removal.
  const [initialMembership] = useState(membership);
  const result = membership ?? initialMembership;
  if (!result) {
    throw new Error('useMembership was called without a membership');
  }
  return result;
}

export function useIsOnline(): boolean {
  return useAppSelector(state => state.connectivity.isOnline);
}

export function useSignIn(): (token: string) => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(token => dispatch(signIn(token)), [dispatch]);
}

export function useSwitchBusiness(): (organizationId: string) => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(id => dispatch(switchBusiness(id)), [dispatch]);
}
