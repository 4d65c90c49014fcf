import {getButton} from '../e2e/support/controls';
import {buildMember} from '../factories';
import {createBusiness, expect, goOffline, scene} from './support';

scene('admin-home/content', async ({page, business, openApp}) => {
  await openApp(business.admin);
  await expect(page.getByText(business.employee.name)).toBeVisible();
});

scene('admin-home/empty', async ({page, openApp, t}) => {
  await openApp(await createBusiness());
  await expect(page.getByText(t('members:home.emptyTitle'))).toBeVisible();
});

scene('admin-home/loading', async ({page, business, network, openApp}) => {
  await network.holdRequests('GET /dashboard');
  await openApp(business.admin);
  await expect(page.getByRole('tab').first()).toBeVisible();
});

scene('admin-home/error', async ({page, business, network, openApp, t}) => {
  await network.failRequests('GET /members');
  await openApp(business.admin);
  await expect(getButton(page, t('common:actions.retry'))).toBeVisible();
});

scene('admin-home/offline', async ({page, business, openApp, t}) => {
  await openApp(business.admin);
  await expect(page.getByText(business.employee.name)).toBeVisible();
  await goOffline(page);
  await expect(page.getByText(t('common:states.offlineCached'))).toBeVisible();
});

scene('admin-home/search', async ({page, business, network, openApp, t}) => {
  await network.transformResponses('GET /dashboard', body => ({
    ...body,
    employee_count: 20,
  }));
  await openApp(business.admin);
  await page.getByLabel(t('members:home.search')).fill('zz');
  await expect(page.getByText(t('members:home.noMatchTitle'))).toBeVisible();
});

scene(
  'admin-home/former-members',
  async ({page, business, network, openApp, t}) => {
    await network.transformResponses('GET /members', body => ({
      ...body,
      items: [
        {...body.items[0], has_joined: false, open_cash_request: null},
        {...body.items[1], active: false},
        buildMember({
          name: 'Former employee',
          active: false,
          is_erased: true,
          balance: '90.00',
        }),
      ],
    }));
    await openApp(business.admin);
    await expect(
      page.getByText(t('members:status.formerEmployee')),
    ).toBeAttached();
  },
);

for (const [name, fields, titleKey] of [
  ['plan-expired', {plan_status: 'expired'}, 'plan:expired.planTitle'],
  ['closing', {is_closing: true}, 'members:home.closingTitle'],
] as const) {
  scene(`admin-home/${name}`, async ({page, business, network, openApp, t}) => {
    await network.transformResponses('GET /me', body => {
      Object.assign(body.memberships[0].organization, fields);
      return body;
    });
    await openApp(business.admin);
    if (name === 'plan-expired') {
      await getButton(page, t('common:actions.back')).click();
    }
    await expect(page.getByText(t(titleKey))).toBeVisible();
  });
}

scene('member-form/add', async ({page, business, openApp, t}) => {
  await openApp(business.admin);
  await getButton(page, t('members:form.add.employee')).click();
  await expect(page.getByText(t('members:form.phone'))).toBeVisible();
});

scene('member-form/validation', async ({page, business, openApp, t}) => {
  await openApp(business.admin);
  await getButton(page, t('members:form.add.employee')).click();
  await page
    .getByRole('textbox', {name: t('members:form.threshold')})
    .fill('45,50');
  await getButton(page, t('members:form.saveAndInvite')).click();
  await expect(
    page.getByText(t('common:validation.nameRequired')),
  ).toBeVisible();
});

scene('member-form/edit', async ({page, business, network, openApp, t}) => {
  await network.transformResponses('GET /members/{id}', body => ({
    ...body,
    has_records: false,
  }));
  await openApp(business.admin);
  await page.getByText(business.employee.name).click();
  await getButton(page, t('common:actions.edit')).click();
  await expect(
    getButton(page, t('members:form.delete.employee')),
  ).toBeVisible();
});

scene('member-form/email-warning', async ({page, business, openApp, t}) => {
  await openApp(business.admin);
  await page.getByText(business.employee.name).click();
  await getButton(page, t('common:actions.edit')).click();
  await page
    .getByRole('textbox', {name: t('common:fields.email')})
    .fill('new@example.com');
  await getButton(page, t('common:actions.save')).click();
  await expect(page.getByTestId('confirm-dialog')).toBeVisible();
});

const DETAIL_STATES = {
  content: {},
  'not-joined': {
    has_joined: false,
    has_records: false,
    balance: '0.00',
    is_low_balance: true,
  },
  deletion: {active: false, deletion_due_at: '2030-02-10T06:30:00Z'},
  erased: {name: 'Former employee', active: false, is_erased: true},
};

for (const [name, fields] of Object.entries(DETAIL_STATES)) {
  scene(
    `employee-detail/${name}`,
    async ({page, business, network, openApp, t}) => {
      await network.transformResponses('GET /members/{id}', body => ({
        ...body,
        ...fields,
      }));
      if (name === 'not-joined') {
        await network.transformResponses('GET /members/{id}/timeline', () => ({
          items: [],
          next_cursor: null,
        }));
      }
      await openApp(business.admin);
      await page.getByText(business.employee.name).click();
      await expect(
        page.getByText(t('members:detail.balance'), {exact: true}),
      ).toBeVisible();
    },
  );
}

scene('employee-detail/owed', async ({page, business, openApp, t}) => {
  await openApp(business.admin);
  await page.getByText(business.owedEmployee.name).click();
  await expect(getButton(page, t('cash:assign.action'))).toBeVisible();
});

scene('employee-detail/deactivate', async ({page, business, openApp, t}) => {
  await openApp(business.admin);
  await page.getByText(business.employee.name).click();
  await getButton(page, t('members:access.deactivate')).click();
  await expect(page.getByTestId('confirm-dialog')).toBeVisible();
});

scene('employee-detail/offline', async ({page, business, openApp, t}) => {
  await openApp(business.admin);
  await page.getByText(business.employee.name).click();
  await expect(getButton(page, t('members:access.deactivate'))).toBeVisible();
  await goOffline(page);
  await expect(
    page.getByText(t('common:states.offlineCached')).last(),
  ).toBeVisible();
});

scene('employee-detail/loading', async ({page, business, network, openApp}) => {
  await network.holdRequests('GET /members/{id}');
  await openApp(business.admin);
  await page.getByText(business.employee.name).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
});

scene(
  'employee-detail/error',
  async ({page, business, network, openApp, t}) => {
    await network.failRequests('GET /members/{id}');
    await openApp(business.admin);
    await page.getByText(business.employee.name).click();
    await expect(getButton(page, t('common:actions.retry'))).toBeVisible();
  },
);

for (const name of ['list', 'detail', 'add']) {
  scene(`admins/${name}`, async ({page, business, openApp, t}) => {
    await openApp(business.admin);
    await page.getByRole('tab', {name: t('navigation:tabs.Settings')}).click();
    await page
      .getByRole('button', {
        name: new RegExp(`^${t('navigation:titles.Admins')}`),
      })
      .click();
    const ownRow = page.getByText(t('members:status.you'), {exact: true});
    await expect(ownRow).toBeVisible();
    if (name === 'detail') {
      await ownRow.click();
    } else if (name === 'add') {
      await getButton(page, t('members:form.add.admin')).click();
    }
  });
}
