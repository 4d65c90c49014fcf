import type {
  CashAssignmentDetailResponse,
  CashAssignmentResponse,
  CashCorrectionResponse,
  CashEntry,
  CashRequestResponse,
} from '../../src/api/generated';
import {getToday} from '../../src/utils/dates';
import {
  ADMIN_ID,
  ADMIN_NAME,
  createId,
  defineFactory,
  EMPLOYEE_ID,
  EMPLOYEE_NAME,
  getTimestamp,
} from './common';

export const buildCashAssignment = defineFactory<CashAssignmentResponse>(
  () => ({
    id: createId(),
    member_id: EMPLOYEE_ID,
    member_name: EMPLOYEE_NAME,
    kind: 'assignment',
    amount: '3000.00',
    original_amount: '3000.00',
    date: getToday(),
    note: '',
    confirmed_at: null,
    created_at: getTimestamp(),
  }),
);

export const buildCashAssignmentDetail =
  defineFactory<CashAssignmentDetailResponse>(() => ({
    ...buildCashAssignment(),
    created_by: ADMIN_ID,
    created_by_name: ADMIN_NAME,
    member_balance: '3000.00',
    corrections: [],
  }));

export const buildCashEntry = defineFactory<CashEntry>(() => ({
  ...buildCashAssignment(),
  type: 'cash',
}));

export const buildCashCorrection = defineFactory<CashCorrectionResponse>(
  () => ({
    id: createId(),
    previous_amount: '3000.00',
    amount: '300.00',
    reason: 'Typed an extra zero',
    created_by_name: ADMIN_NAME,
    created_at: getTimestamp(),
  }),
);

export const buildCashRequest = defineFactory<CashRequestResponse>(() => ({
  id: createId(),
  member_id: EMPLOYEE_ID,
  amount: '2000.00',
  note: '',
  status: 'open',
  created_at: getTimestamp(),
}));
