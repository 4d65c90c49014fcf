import {screen, userEvent} from '@testing-library/react-native';

import type {FakeApi} from '../../fakes';
import {
  buildCategoryTotal,
  buildMemberTotal,
  buildReport,
  buildStatusTotal,
} from '../../factories';
import {openTab, renderApp, type RenderOptions} from '../../support';

/** ₹1,650.50 spent on two categories, and ₹900 rejected in a third. */
export const REPORT = buildReport({
  expense_total: '1650.50',
  expense_count: 3,
  by_category: [
    buildCategoryTotal({category: 'materials', total: '1200.00'}),
    buildCategoryTotal({category: 'fuel', total: '450.50'}),
    buildCategoryTotal({
      category: 'tools',
      total: '0.00',
      excluded_total: '900.00',
    }),
  ],
  by_member: [buildMemberTotal({total: '1650.50', excluded_total: '900.00'})],
  by_status: [
    buildStatusTotal({status: 'approved', total: '1200.00'}),
    buildStatusTotal({status: 'rejected', total: '900.00'}),
    buildStatusTotal({status: 'pending', total: '450.50'}),
  ],
});

export async function renderReports(options: RenderOptions = {}) {
  const app = await renderApp({
    ...options,
    routes: {'GET /reports': REPORT, ...options.routes},
  });
  await openTab('Reports');
  return app;
}

export async function pressOption(
  role: 'radio' | 'checkbox',
  name: string | RegExp,
) {
  await userEvent.press(await screen.findByRole(role, {name}));
}

/** Returns the last request's query parameters. A repeated one is joined with commas. */
export function getLastQuery(api: FakeApi, route: string) {
  const query = api.getRequests(route).at(-1)?.query ?? new URLSearchParams();
  return Object.fromEntries(
    [...query.keys()].map(key => [key, query.getAll(key).join()]),
  );
}
