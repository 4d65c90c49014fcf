import {randomUUID} from 'node:crypto';

import type {
  CashAssignmentCreate,
  CashAssignmentResponse,
  ExpenseCreate,
  ExpenseWriteResponse,
  MemberCreate,
  MemberDetailResponse,
  OrganizationCreate,
} from '../../../src/api/generated';
import {getToday} from '../../../src/utils/dates';
import {
  createEmail,
  loadMember,
  signIn,
  signInMember,
  type Account,
  type Member,
} from './accounts';

/** Creates a business for a new account and returns its admin. */
export async function createBusiness(fields: Partial<OrganizationCreate> = {}) {
  const account = await signIn(createEmail('owner'));
  await account.api.post('/organizations', {
    id: randomUUID(),
    name: 'Sharma Electricals',
    admin_name: 'Anil Sharma',
    ...fields,
  });
  return loadMember(account);
}

/** Adds a member who has not signed in. */
export async function inviteMember(
  admin: Member,
  fields: Partial<MemberCreate> = {},
) {
  const {data} = await admin.api.post<MemberDetailResponse>('/members', {
    id: randomUUID(),
    name: 'Ramesh Kumar',
    email: createEmail('employee'),
    ...fields,
  });
  return data;
}

/** Adds a member and signs them in. */
export async function addMember(
  admin: Member,
  fields: Partial<MemberCreate> = {},
) {
  const {email} = await inviteMember(admin, fields);
  return signInMember(email!);
}

export async function assignCash(
  admin: Member,
  employee: {id: string},
  fields: Partial<CashAssignmentCreate> = {},
) {
  const {data} = await admin.api.post<CashAssignmentResponse>(
    '/cash-assignments',
    {
      id: randomUUID(),
      member_id: employee.id,
      amount: '3000.00',
      date: getToday(),
      ...fields,
    },
  );
  return data;
}

export async function submitExpense(
  employee: Member,
  jpegs: Buffer[],
  fields: Partial<ExpenseCreate> = {},
) {
  const {data: draft} = await employee.api.post('/expenses', {
    id: randomUUID(),
    amount: '1200.00',
    category: 'materials',
    date: getToday(),
    ...fields,
  });
  const photoIds: string[] = [];
  for (const jpeg of jpegs) {
    const form = new FormData();
    form.append(
      'file',
      new Blob([new Uint8Array(jpeg)], {type: 'image/jpeg'}),
      'bill.jpg',
    );
    const {data: photo} = await employee.api.post(
      `/expenses/${draft.id}/photos`,
      form,
    );
    photoIds.push(photo.id);
  }
  const {data} = await employee.api.post<ExpenseWriteResponse>(
    `/expenses/${draft.id}/submit`,
    {photo_ids: photoIds},
  );
  return data;
}

export async function reviewExpense(
  admin: Member,
  {id, version}: {id: string; version: number},
  action: 'approve' | 'reject' | 'reopen',
  reason?: string,
) {
  const {data} = await admin.api.post<ExpenseWriteResponse>(
    `/expenses/${id}/${action}`,
    {version, reason},
  );
  return data;
}

export async function endTrial(admin: Member) {
  await admin.api.put(`/dev/organizations/${admin.organizationId}/trial-end`, {
    trial_ends_at: '2020-01-01T00:00:00Z',
  });
}

/** The last admin's request closes the business, and needs `businessName`. */
export async function requestDeletion(account: Account, businessName?: string) {
  await account.api.post('/deletion-requests', {
    id: randomUUID(),
    business_name: businessName,
  });
}
