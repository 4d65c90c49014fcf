import axios, {isAxiosError, type AxiosInstance} from 'axios';
import {randomUUID} from 'node:crypto';

import {requestToken} from '../../../dev/requestToken';
import type {
  AccountResponse,
  MembershipResponse,
} from '../../../src/api/generated';

export interface Account {
  email: string;
  token: string;
  /** Calls the API as this account. Rejects on an HTTP error status. */
  api: AxiosInstance;
  memberships: MembershipResponse[];
}

/** An account together with its first membership. */
export interface Member extends Account {
  id: string;
  name: string;
  organizationId: string;
}

export const getServerUrl = () => `${process.env.PREVIEW_URL}/api`;

export function createEmail(prefix = 'user') {
  return `${prefix}.${randomUUID().slice(0, 8)}@example.com`;
}

function createClient(token: string) {
  const client = axios.create({
    baseURL: getServerUrl(),
    headers: {Authorization: `Bearer ${token}`},
    paramsSerializer: {indexes: null},
    proxy: false,
  });
  client.interceptors.response.use(undefined, error => {
    if (isAxiosError(error) && error.response) {
      error.message += ` at ${error.config?.url}: ${JSON.stringify(error.response.data)}`;
    }
    throw error;
  });
  return client;
}

export async function signIn(email = createEmail()): Promise<Account> {
  const token = await requestToken(getServerUrl(), email);
  const api = createClient(token);
  const {data} = await api.get<AccountResponse>('/me');
  return {email, token, api, memberships: data.memberships};
}

export async function loadMember(account: Account): Promise<Member> {
  const {data} = await account.api.get<AccountResponse>('/me');
  const [{id, name, organization}] = data.memberships;
  account.api.defaults.headers['X-Organization-Id'] = organization.id;
  return {
    ...account,
    memberships: data.memberships,
    id,
    name,
    organizationId: organization.id,
  };
}

export async function signInMember(email: string) {
  return loadMember(await signIn(email));
}

export async function getLastCode(email: string): Promise<string> {
  const {data} = await axios.get(`${getServerUrl()}/dev/last-code`, {
    params: {email},
    proxy: false,
  });
  return data.code;
}
