import {fireEvent, screen, userEvent} from '@testing-library/react-native';

import type {
  EmployeeDashboardResponse,
  ExpenseDetailResponse,
  TimelineEntry,
} from '../../../src/api';
import {buildEmployeeDashboard, buildPage} from '../../factories';
import {createFakePlatform} from '../../fakes';
import {createExpenseServer} from '../../store/support/expenseServer';
import {navigateTo, renderApp} from '../../support';
import {fillField, pressButton, waitForRoute} from '../../support/interactions';

export const TIMELINE_ROUTE = 'GET /members/{id}/timeline';
export const DASHBOARD_ROUTE = 'GET /dashboard/employee';

interface HomeData {
  dashboard?: Partial<EmployeeDashboardResponse>;
  entries?: TimelineEntry[];
}

/** Without `dashboard` and `entries`, Home lists what the test submits, from ₹3,000. */
export async function renderHome({dashboard, entries}: HomeData = {}) {
  const platform = createFakePlatform();
  const server = createExpenseServer(platform.api);
  if (dashboard) {
    platform.api.on(DASHBOARD_ROUTE, buildEmployeeDashboard(dashboard));
  }
  if (entries) {
    platform.api.on(TIMELINE_ROUTE, buildPage(entries));
  }
  const app = await renderApp({role: 'employee', platform});
  await screen.findByText('Cash with you');
  return {...app, server};
}

export async function renderDetail(
  expense: ExpenseDetailResponse,
  homeData?: HomeData,
) {
  const app = await renderHome(homeData);
  app.api.on('GET /expenses/{id}', expense);
  await navigateTo('ExpenseDetail', {expenseId: expense.id});
  await screen.findByRole('button', {name: 'Repeat'});
  return app;
}

export async function triggerSwipeAction(testId: string, actionName: string) {
  fireEvent(await screen.findByTestId(testId), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
}

export function enterAmount(amount: string) {
  return fillField('Amount', amount);
}

export async function takePhoto(position = 1) {
  await pressButton('Camera');
  await screen.findByRole('button', {name: `View photo ${position}`});
}

export async function fillExpenseForm(amount: string) {
  await pressButton('Add expense');
  await enterAmount(amount);
  await userEvent.press(screen.getByRole('radio', {name: 'Food'}));
  await takePhoto();
}

export async function addExpense(amount: string) {
  await fillExpenseForm(amount);
  await pressButton(/^Submit/);
  await waitForRoute('Home');
}
