import {array, boolean, number, object, string} from 'yup';

import type {
  AccountResponse,
  AdminDashboardResponse,
  EmployeeDashboardResponse,
  MemberResponse,
  Page,
  TimelineEntry,
} from '../api';
import type {KeyValueStorage} from '../platform/storage';
import {parseStoredJson} from './storedJson';

const STORAGE_KEY = 'homeSnapshot';
/** Increment this when a response below gains a field that a screen requires. */
const FORMAT_VERSION = 1;

/** The last responses behind the home screen, for a launch without a connection. */
interface HomeSnapshot {
  organizationId: string | null;
  account: AccountResponse;
  adminDashboard?: AdminDashboardResponse;
  employees?: Page<MemberResponse>;
  employeeDashboard?: EmployeeDashboardResponse;
  timeline?: Page<TimelineEntry>;
}

const id = string().required();
const amount = string()
  .matches(/^-?\d+\.\d{2}$/)
  .required();

/** Checks identities, amounts and structure; `version` vouches for the other fields. */
const snapshotSchema = object({
  version: number().oneOf([FORMAT_VERSION]).required(),
  snapshot: object({
    organizationId: string().nullable().defined(),
    account: object({
      id,
      memberships: array(
        object({
          id,
          role: string().oneOf(['admin', 'employee']).required(),
          active: boolean().required(),
          organization: object({id, name: string().required()}).required(),
        }),
      ).required(),
    }).required(),
    adminDashboard: object({total_cash_out: amount}).optional(),
    employees: object({
      items: array(object({id, balance: amount})).required(),
    }).optional(),
    employeeDashboard: object({
      balance: amount,
      recent_expense_ids: array(id).required(),
      sites: array(object({id})).required(),
    }).optional(),
    timeline: object({
      items: array(object({id, amount})).required(),
    }).optional(),
  }).required(),
});

export async function loadHomeSnapshot(
  storage: KeyValueStorage,
): Promise<HomeSnapshot | null> {
  const text = await storage.getItem(STORAGE_KEY);
  const stored = parseStoredJson(text, snapshotSchema);
  return stored && (stored.snapshot as HomeSnapshot);
}

export function saveHomeSnapshot(
  storage: KeyValueStorage,
  snapshot: HomeSnapshot,
): Promise<void> {
  return storage.setItem(
    STORAGE_KEY,
    JSON.stringify({version: FORMAT_VERSION, snapshot}),
  );
}

export function deleteHomeSnapshot(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
