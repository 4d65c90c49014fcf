import {
  createBusiness,
  expect,
  goOffline,
  scene,
  type LaunchOptions,
  type Member,
  type SceneContext,
} from './support';

async function openNotifications(
  {page, openApp, t}: SceneContext,
  member: Member,
  options?: LaunchOptions,
) {
  const name = t('common:header.notifications');
  await openApp(member, options);
  await page.getByRole('button', {name}).click();
  await expect(page.getByRole('heading', {name, exact: true})).toBeVisible();
}

scene('notifications/admin', context =>
  openNotifications(context, context.business.admin),
);

scene('notifications/employee-denied', context =>
  openNotifications(context, context.business.employee, {
    deniedPermissions: ['notifications'],
  }),
);

scene('notifications/empty', async context =>
  openNotifications(context, await createBusiness()),
);

scene('notifications/loading', async context => {
  await context.network.holdRequests('GET /notifications');
  await openNotifications(context, context.business.admin);
});

scene('notifications/error', async context => {
  await context.network.failRequests('GET /notifications');
  await openNotifications(context, context.business.admin);
});

scene('notifications/offline', async context => {
  await openNotifications(context, context.business.admin);
  await context.network.waitUntilIdle();
  await goOffline(context.page);
});
