import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {getMonthRange} from '../../../src/utils';
import {
  buildCategoryTotal,
  buildMemberTotal,
  buildReport,
  buildSiteTotal,
  buildStatusTotal,
  createId,
  EMPLOYEE_ID,
  EMPLOYEE_NAME,
} from '../../factories';
import {createDeferredReply, createErrorReply} from '../../fakes';
import {expectAccessibleControls, getCurrentRoute} from '../../support';
import {pressButton} from '../../support/interactions';
import {getLastQuery, renderReports, REPORT} from './support';

const REJECTED_TOTALS = {total: '0.00', excluded_total: '900.00'};
const REJECTED_REPORT = buildReport({
  expense_count: 1,
  by_category: [buildCategoryTotal({category: 'tools', ...REJECTED_TOTALS})],
  by_member: [buildMemberTotal(REJECTED_TOTALS)],
  by_status: [buildStatusTotal({status: 'rejected', total: '900.00'})],
});

test('totals this month for everyone, without rejected expenses', async () => {
  const {api} = await renderReports();

  expect(await screen.findByTestId('report-total')).toHaveTextContent(
    '₹1,650.50',
  );
  expect(screen.queryByRole('button', {name: /^Tools/})).toBeNull();
  expect(getLastQuery(api, 'GET /reports')).toEqual(getMonthRange());
});

test('gives every control a role and a label', async () => {
  await renderReports();

  await screen.findByTestId('report-total');

  expectAccessibleControls();
});

test('opens the spent expenses of a pressed slice', async () => {
  const {api} = await renderReports();
  const chart = await screen.findByTestId('chart', {
    includeHiddenElements: true,
  });

  fireEvent(chart, 'pressItem', 1);

  await waitFor(() =>
    expect(getLastQuery(api, 'GET /expenses')).toEqual({
      ...getMonthRange(),
      category: 'fuel',
      status: 'approved,pending',
    }),
  );
});

test.each([
  ['Materials, ₹1,200', {category: 'materials'}],
  ['Rejected, ₹900', {statuses: ['rejected']}],
  [`${EMPLOYEE_NAME}, ₹1,650.50`, {memberId: EMPLOYEE_ID}],
])('opens the expenses behind "%s"', async (name, params) => {
  await renderReports();

  await pressButton(name);

  expect(getCurrentRoute()).toMatchObject({name: 'ReportExpenses', params});
});

test('shows what was spent without a site beside the sites', async () => {
  const report = {...REPORT, by_site: [buildSiteTotal({total: '1000.00'})]};

  await renderReports({routes: {'GET /reports': report}});

  expect(await screen.findByText('No site')).toBeOnTheScreen();
  expect(screen.getByText('₹650.50')).toBeOnTheScreen();
});

test('shows the rest of a long employee list on request', async () => {
  const members = Array.from({length: 9}, (_, index) =>
    buildMemberTotal({member_id: createId(), member_name: `Employee ${index}`}),
  );
  await renderReports({
    routes: {'GET /reports': {...REPORT, by_member: members}},
  });

  await pressButton('Show more');

  expect(screen.getByRole('button', {name: /^Employee 8/})).toBeOnTheScreen();
});

test('charts rejected expenses as not counted when nothing was spent', async () => {
  await renderReports({routes: {'GET /reports': REJECTED_REPORT}});

  expect(await screen.findByTestId('report-total')).toHaveTextContent('₹900');
  expect(screen.getByText('Not counted')).toBeOnTheScreen();
});

test('opens rejected and withdrawn expenses from a total that is not counted', async () => {
  await renderReports({routes: {'GET /reports': REJECTED_REPORT}});

  await pressButton('Tools, ₹900');

  expect(getCurrentRoute()?.params).toMatchObject({
    statuses: ['rejected', 'withdrawn'],
  });
});

test('does not load the chart library for an empty report', async () => {
  const {platform} = await renderReports({
    routes: {'GET /reports': buildReport()},
  });

  await screen.findByText('Nothing to show');

  expect(platform.charts.loadSurface).not.toHaveBeenCalled();
});

test('shows a skeleton while the report loads', async () => {
  const {reply, resolve} = createDeferredReply();
  await renderReports({routes: {'GET /reports': reply}});
  await screen.findByRole('progressbar', {name: 'Loading'});

  resolve(REPORT);

  expect(await screen.findByTestId('report-total')).toBeOnTheScreen();
});

test('loads the report on Retry after a failure', async () => {
  const {api} = await renderReports({
    routes: {'GET /reports': createErrorReply(500, 'internal_error')},
  });
  await screen.findByText('Could not load this');
  api.on('GET /reports', REPORT);

  await pressButton('Retry');

  expect(await screen.findByTestId('report-total')).toBeOnTheScreen();
});
