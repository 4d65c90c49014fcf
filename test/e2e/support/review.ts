import {expect, type Page} from '@playwright/test';

import type {ExpenseWriteResponse} from '../../../src/api/generated';
import type {Member} from './accounts';
import {getButton} from './controls';

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

export async function openQueue(page: Page) {
  await page.getByRole('tab', {name: /^Review/}).click();
}

export async function openExpense(page: Page, amount: string) {
  await openQueue(page);
  await getButton(page, new RegExp(` · ${amount} · `))
    .last()
    .click();
  await expect(getButton(page, 'Reject')).toBeEnabled();
}

export async function getStatus(admin: Member, {id}: {id: string}) {
  return (await admin.api.get(`/expenses/${id}`)).data.status;
}

export function editAmount(
  employee: Member,
  {id, version, category, date, photos}: ExpenseWriteResponse,
  amount: string,
) {
  const photo_ids = photos.map(photo => photo.id);
  return employee.api.put(`/expenses/${id}`, {
    version,
    amount,
    category,
    date,
    photo_ids,
  });
}
