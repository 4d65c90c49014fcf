import {randomUUID} from 'node:crypto';

import type {Category} from '../../../src/api/generated';
import {addDays, getToday} from '../../../src/utils/dates';
import {
  addMember,
  assignCash,
  createBusiness,
  createEmail,
  inviteMember,
  reviewExpense,
  signInMember,
  submitExpense,
  type Member,
} from '../../e2e/support';
import type {CreateBill} from '../../e2e/support/bills';

export interface Business {
  admin: Member;
  /** Holds cash, and has pending, approved and rejected expenses. */
  employee: Member;
  /** Has a negative balance. */
  owedEmployee: Member;
}

export async function loadDemoBusiness(): Promise<Business> {
  return {
    admin: await signInMember('owner@example.com'),
    employee: await signInMember('ramesh@example.com'),
    owedEmployee: await signInMember('sunil@example.com'),
  };
}

/** Returns the latest date with a materials expense. Early in a month, it is in the previous one. */
export async function getLatestMaterialsDate({admin, employee}: Business) {
  const {data} = await admin.api.get('/expenses', {
    params: {member: employee.id, category: 'materials', limit: 1},
  });
  return data.items[0].date as string;
}

const LONG_TEXT =
  'Armoured copper cable, distribution boards and earthing plates for the third and fourth floors, bought from the wholesale market because our usual supplier was closed for the whole festival week';
const CATEGORIES: Category[] = [
  'materials',
  'travel',
  'tools',
  'fuel',
  'food',
  'other',
];

/** Creates a business whose names, notes and amounts are close to their limits. */
export async function createExtremeBusiness(
  createBill: CreateBill,
): Promise<Business> {
  const admin = await createBusiness({
    name: 'Shri Venkateshwara Electricals and Engineering Works Pvt Ltd',
    admin_name: 'Lakshminarasimhan Balasubramaniam Krishnamoorthy',
    default_threshold: '999999.99',
  });
  const employee = await addMember(admin, {
    name: 'Venkatanarasimharajuvaripeta Subrahmanyeswara Rao Chowdary',
    email: createEmail('venkatanarasimharajuvaripeta.subrahmanyeswara'),
    phone: '+919876543210',
  });
  const owedEmployee = await addMember(admin, {
    name: 'श्रीमती राजराजेश्वरी चंद्रशेखर त्रिपाठी विश्वकर्मा',
  });
  await inviteMember(admin, {
    name: 'Mohammed Abdul Rahman Siddiqui Hyderabadwala',
  });
  const {data: site} = await admin.api.post('/sites', {
    id: randomUUID(),
    name: 'Prestige Lakeside Habitat, Tower 14, Varthur Main Road',
  });

  async function submitLargeExpense(member: Member, index: number) {
    const amount = `${999999 - index}.99`;
    const bills = await Promise.all([1, 2, 3].map(() => createBill(amount)));
    return submitExpense(member, bills, {
      amount,
      category: CATEGORIES[index],
      note: LONG_TEXT,
      site_id: site.id,
    });
  }

  for (let dayCount = 0; dayCount < 18; dayCount += 1) {
    const date = addDays(getToday(), -dayCount);
    await assignCash(admin, employee, {
      amount: '999999.99',
      date,
      note: LONG_TEXT,
    });
  }
  await reviewExpense(admin, await submitLargeExpense(employee, 0), 'approve');
  await reviewExpense(
    admin,
    await submitLargeExpense(employee, 1),
    'reject',
    LONG_TEXT,
  );
  await submitLargeExpense(employee, 2);
  for (const index of [3, 4, 5]) {
    await submitLargeExpense(owedEmployee, index);
  }
  await owedEmployee.api.post('/cash-requests', {
    id: randomUUID(),
    amount: '999999.99',
    note: LONG_TEXT,
  });
  return {admin, employee, owedEmployee};
}
