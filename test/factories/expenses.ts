import type {
  DuplicateResponse,
  ExpenseDetailResponse,
  ExpenseEntry,
  ExpenseEventResponse,
  ExpenseListItem,
  ExpenseWriteResponse,
  PhotoResponse,
} from '../../src/api/generated';
import {getToday} from '../../src/utils/dates';
import {
  createId,
  defineFactory,
  EMPLOYEE_ID,
  EMPLOYEE_NAME,
  getTimestamp,
} from './common';

function getExpenseFields() {
  return {
    id: createId(),
    member_id: EMPLOYEE_ID,
    amount: '1200.00',
    category: 'materials',
    date: getToday(),
    note: '',
    site_id: null,
    status: 'pending',
    reject_reason: null,
    version: 1,
  } as const;
}

export const buildPhoto = defineFactory<PhotoResponse>(() => ({
  id: createId(),
  blob_path: 'photos/bill.jpg',
  width: 1200,
  height: 1600,
}));

export const buildExpenseWrite = defineFactory<ExpenseWriteResponse>(() => ({
  ...getExpenseFields(),
  photos: [buildPhoto()],
  reviewed_by: null,
  reviewed_at: null,
  created_at: getTimestamp(),
  updated_at: getTimestamp(),
}));

export const buildExpenseDetail = defineFactory<ExpenseDetailResponse>(() => ({
  ...buildExpenseWrite(),
  member_name: EMPLOYEE_NAME,
  member_balance: '1800.00',
  is_member_erased: false,
  site_name: null,
  edit_count: 0,
  duplicates: [],
}));

export const buildExpenseListItem = defineFactory<ExpenseListItem>(() => ({
  ...getExpenseFields(),
  member_name: EMPLOYEE_NAME,
  site_name: null,
  cover_photo_id: createId(),
  is_possible_duplicate: false,
}));

export const buildExpenseEntry = defineFactory<ExpenseEntry>(() => ({
  ...buildExpenseListItem(),
  type: 'expense',
}));

export const buildExpenseEvent = defineFactory<ExpenseEventResponse>(() => ({
  id: createId(),
  action: 'submitted',
  actor_name: EMPLOYEE_NAME,
  version: 1,
  reason: null,
  changes: [],
  created_at: getTimestamp(),
}));

export const buildDuplicate = defineFactory<DuplicateResponse>(() => ({
  id: createId(),
  match: 'photo',
  member_name: EMPLOYEE_NAME,
  amount: '1200.00',
  date: getToday(),
  status: 'approved',
}));
