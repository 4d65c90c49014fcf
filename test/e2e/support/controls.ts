import type {Page} from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

export function confirmDialog(page: Page, name: string) {
  return page
    .getByTestId('confirm-dialog')
    .getByRole('button', {name, exact: true})
    .click();
}

/** Goes from Admin Home to Employee Detail. */
export async function openEmployee(page: Page, {name}: {name: string}) {
  await page.getByRole('button', {name}).click();
  return page;
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', {name, exact: true}).fill(text);
}

export async function openSettingsRow(page: Page, name: string) {
  await page.getByRole('tab', {name: 'Settings'}).click();
  await getButton(page, name).click();
}
