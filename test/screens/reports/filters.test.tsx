import {screen, userEvent, waitFor} from '@testing-library/react-native';

import {
  addMonths,
  formatFullDate,
  formatMonth,
  getFinancialYearRange,
  getMonthRange,
  getToday,
} from '../../../src/utils';
import {
  buildMember,
  buildPage,
  buildReport,
  buildSite,
  createId,
  EMPLOYEE_ID,
  EMPLOYEE_NAME,
} from '../../factories';
import type {FakeApi} from '../../fakes';
import {pressButton} from '../../support/interactions';
import {getLastQuery, pressOption, renderReports, REPORT} from './support';

const LAST_MONTH = getMonthRange(addMonths(getToday(), -1));

function expectReportQuery(api: FakeApi, expectedQuery: object) {
  return waitFor(() =>
    expect(getLastQuery(api, 'GET /reports')).toEqual({
      ...getMonthRange(),
      ...expectedQuery,
    }),
  );
}

async function selectOnlyRejected() {
  await pressButton('Status, All statuses');
  await pressOption('checkbox', 'All statuses');
  await pressOption('checkbox', 'Rejected');
  await pressButton('Apply');
}

async function openCustomRangeInLastMonth() {
  await pressButton(/^Dates, /);
  await pressOption('radio', 'Choose dates');
  await pressButton('Previous month');
}

function getLastMonthDate(day: number) {
  return LAST_MONTH.from.replace(/01$/, String(day));
}

test.each([
  ['Last month', LAST_MONTH],
  ['This financial year', getFinancialYearRange()],
  ['Last financial year', getFinancialYearRange(addMonths(getToday(), -12))],
])('requests the range of "%s"', async (preset, range) => {
  const {api} = await renderReports();

  await pressButton(/^Dates, /);
  await pressOption('radio', new RegExp(`^${preset}`));

  await expectReportQuery(api, range);
});

test('requests a month of another year', async () => {
  const month = getMonthRange(addMonths(getToday(), -12));
  const {api} = await renderReports();

  await pressButton(/^Dates, /);
  await pressOption('radio', 'Another month');
  await pressButton('Previous year');
  await pressButton(formatMonth(month.from));

  await expectReportQuery(api, month);
});

test('requests a custom range', async () => {
  const range = {from: getLastMonthDate(10), to: getLastMonthDate(20)};
  const {api} = await renderReports();
  await openCustomRangeInLastMonth();

  await pressButton(formatFullDate(range.from));
  await pressButton(formatFullDate(range.to));
  await pressButton('Apply');

  await expectReportQuery(api, range);
});

test('disables end dates before the start date', async () => {
  await renderReports();
  await openCustomRangeInLastMonth();

  await pressButton(formatFullDate(getLastMonthDate(20)));

  expect(
    screen.getByRole('button', {name: formatFullDate(getLastMonthDate(19))}),
  ).toBeDisabled();
});

test('requests one employee', async () => {
  const {api} = await renderReports({
    routes: {'GET /members': buildPage([buildMember()])},
  });

  await pressButton('Employee, Everyone');
  await pressOption('radio', EMPLOYEE_NAME);

  await expectReportQuery(api, {member: EMPLOYEE_ID});
});

test('finds an employee by name in a large team', async () => {
  const members = Array.from({length: 9}, () => buildMember({id: createId()}));
  const match = buildMember({id: createId(), name: 'Zoya Khan'});
  await renderReports({
    routes: {
      'GET /members': ({query}) =>
        buildPage(query.has('search') ? [match] : members),
    },
  });
  await pressButton('Employee, Everyone');

  await userEvent.paste(
    await screen.findByLabelText('Search employees'),
    'zoya',
  );

  expect(
    await screen.findByRole('radio', {name: 'Zoya Khan'}),
  ).toBeOnTheScreen();
});

test('requests the selected statuses', async () => {
  const {api} = await renderReports();

  await selectOnlyRejected();

  await expectReportQuery(api, {status: 'rejected'});
});

test('refuses an empty selection of statuses', async () => {
  await renderReports();

  await pressButton('Status, All statuses');
  await pressOption('checkbox', 'All statuses');
  await pressButton('Apply');

  expect(screen.getByText('Choose at least one status')).toBeOnTheScreen();
});

test('requests one site', async () => {
  const site = buildSite();
  const {api} = await renderReports({
    routes: {'GET /sites': buildPage([site])},
  });

  await pressButton('Site, All sites');
  await pressOption('radio', site.name);

  await expectReportQuery(api, {site: site.id});
});

test('hides the site filter and totals in a business without sites', async () => {
  await renderReports();

  await screen.findByTestId('report-total');

  expect(screen.queryByText(/site/i)).toBeNull();
});

test('clears filters that match nothing', async () => {
  await renderReports({
    routes: {
      'GET /reports': ({query}) =>
        query.has('status') ? buildReport() : REPORT,
    },
  });
  await selectOnlyRejected();

  await pressButton('Clear filters');

  expect(await screen.findByTestId('report-total')).toBeOnTheScreen();
});

test('offers last month when this month is empty', async () => {
  const {api} = await renderReports({routes: {'GET /reports': buildReport()}});

  await pressButton('See last month');

  await expectReportQuery(api, LAST_MONTH);
});
