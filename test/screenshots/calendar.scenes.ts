import {formatFullDate} from '../../src/utils/dateFormat';
import {getMonthRange} from '../../src/utils/dates';
import {
  addMember,
  createBusiness,
  expect,
  getLatestMaterialsDate,
  goOffline,
  scene,
  type Member,
  type SceneContext,
} from './support';

async function openCalendar({page, openApp, t}: SceneContext, member: Member) {
  await openApp(member);
  await page.getByRole('tab', {name: t('navigation:tabs.Calendar')}).click();
}

for (const role of ['admin', 'employee'] as const) {
  scene(`calendar/${role}`, async context => {
    const {page, business, t} = context;
    await openCalendar(context, business[role]);
    const date = await getLatestMaterialsDate(business);
    if (date < getMonthRange().from) {
      await page
        .getByRole('button', {name: t('common:dates.previousMonth')})
        .click();
    }
    await page
      .getByRole('button', {name: new RegExp(`^${formatFullDate(date)}, `)})
      .click();
    await expect(page.getByTestId('expense-row').last()).toBeVisible();
  });
}

scene('calendar/empty', async context => {
  await openCalendar(context, await addMember(await createBusiness()));
  await expect(
    context.page.getByText(context.t('calendar:empty.title')),
  ).toBeVisible();
});

scene('calendar/loading', async context => {
  const {page, business, network, t} = context;
  await network.holdRequests('GET /reports/calendar');
  await network.holdRequests('GET /timeline');
  await openCalendar(context, business.employee);
  await expect(
    page.getByRole('progressbar', {name: t('common:states.loading')}),
  ).toBeVisible();
});

scene('calendar/error', async context => {
  const {page, business, network, t} = context;
  await network.failRequests('GET /reports/calendar');
  await network.failRequests('GET /timeline');
  await openCalendar(context, business.employee);
  await expect(
    page.getByRole('button', {name: t('common:actions.retry')}),
  ).toBeVisible();
});

scene('calendar/offline', async context => {
  const {page, business, network, t} = context;
  await openCalendar(context, business.employee);
  await network.waitUntilIdle();
  await goOffline(page);
  await page
    .getByRole('button', {name: t('common:dates.previousMonth')})
    .click();
  await expect(page.getByText(t('calendar:offline'))).toBeVisible();
});
