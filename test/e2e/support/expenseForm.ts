import {expect, type Page} from '@playwright/test';

import {type Account} from './accounts';
import {attachPhotos} from './device';

interface ExpenseInput {
  amount: string;
  jpegs: Buffer[];
  category?: string;
}

/** Opens the expense form from Employee Home and fills it in, without submitting. */
export async function fillExpenseForm(
  page: Page,
  {amount, jpegs, category = 'Materials'}: ExpenseInput,
) {
  await page.getByRole('button', {name: 'Add expense'}).click();
  await page.getByRole('textbox', {name: 'Amount'}).fill(amount);
  await page.getByRole('radio', {name: category}).click();
  if (jpegs.length > 0) {
    await attachPhotos(page.getByRole('button', {name: 'Gallery'}), ...jpegs);
    await expect(page.getByRole('button', {name: /^View photo/})).toHaveCount(
      jpegs.length,
    );
  }
}

export function getSubmitButton(page: Page) {
  return page.getByRole('button', {name: /^Submit( ₹.*)?$/});
}

export async function listItems(member: Account, path: string) {
  return (await member.api.get(path)).data.items;
}
