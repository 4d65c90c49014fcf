import {api, type Language, type MembershipResponse} from '../api';
import type {AppInfo} from '../platform/appInfo';
import type {RootState} from './rootReducer';
import {findMembership} from './sessionSlice';

export function selectServerUrl(state: RootState, appInfo: AppInfo): string {
  return state.preferences.customServerUrl ?? appInfo.defaultServerUrl;
}

export function selectMembership({
  session,
}: RootState): MembershipResponse | undefined {
  return findMembership(session.account, session.organizationId);
}

export function selectLanguage({preferences, session}: RootState): Language {
  return preferences.language ?? session.account?.language ?? 'en';
}

export function selectUnreadCount(state: RootState): number {
  const {getAdminDashboard, getEmployeeDashboard} = api.endpoints;
  const dashboard =
    getAdminDashboard.select()(state).data ??
    getEmployeeDashboard.select()(state).data;
  return dashboard?.unread_count ?? 0;
}
