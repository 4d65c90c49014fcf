import {expect, test} from './support';

test('a demo login in the frame signs the app in', async ({page}) => {
  await page.setViewportSize({width: 1280, height: 900});
  await page.goto('/');

  await page.getByRole('button', {name: 'owner@example.com'}).click();

  const app = page.frameLocator('iframe');
  await expect(app.getByRole('tab', {name: 'Reports'})).toBeVisible();
});

test('a phone-sized window shows the app without the frame', async ({
  employee,
  openApp,
}) => {
  const page = await openApp(employee);

  await expect(page.getByRole('tab', {name: 'Settings'})).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
});
