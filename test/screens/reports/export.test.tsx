import {screen, waitFor} from '@testing-library/react-native';

import {DownloadError} from '../../../src/platform/files';
import {getMonthRange} from '../../../src/utils';
import {
  buildMember,
  buildPage,
  EMPLOYEE_ID,
  EMPLOYEE_NAME,
} from '../../factories';
import {createDeferredReply, createErrorReply, TIMEOUT} from '../../fakes';
import {pressButton} from '../../support/interactions';
import {getLastQuery, pressOption, renderReports} from './support';

const EXPORT_ROUTE = 'GET /reports/export';
const WORKBOOK = new ArrayBuffer(8);
const FAILURE_MESSAGE = 'Could not export, try again';
const OFFLINE_MESSAGE = 'Export needs an internet connection';

test('shares a workbook with the filters on screen', async () => {
  const {api, platform} = await renderReports({
    routes: {
      [EXPORT_ROUTE]: WORKBOOK,
      'GET /members': buildPage([buildMember()]),
    },
  });
  await pressButton('Employee, Everyone');
  await pressOption('radio', EMPLOYEE_NAME);

  await pressButton('Export to Excel');

  await waitFor(() => expect(platform.sharing.shareFile).toHaveBeenCalled());
  expect(getLastQuery(api, EXPORT_ROUTE)).toEqual({
    ...getMonthRange(),
    member: EMPLOYEE_ID,
  });
});

test('ignores a second tap during an export', async () => {
  const {reply, resolve} = createDeferredReply();
  const {api, platform} = await renderReports({
    routes: {[EXPORT_ROUTE]: reply},
  });

  await pressButton('Export to Excel');
  await pressButton('Export to Excel');
  resolve(WORKBOOK);

  await waitFor(() => expect(platform.sharing.shareFile).toHaveBeenCalled());
  expect(api.getRequests(EXPORT_ROUTE)).toHaveLength(1);
});

test.each([
  ['a server error', createErrorReply(500, 'internal_error')],
  ['a timeout', TIMEOUT],
])('asks to try again after %s', async (_cause, reply) => {
  await renderReports({routes: {[EXPORT_ROUTE]: reply}});

  await pressButton('Export to Excel');

  expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('removes the failure when a retry succeeds', async () => {
  const {api} = await renderReports({routes: {[EXPORT_ROUTE]: TIMEOUT}});
  await pressButton('Export to Excel');
  await screen.findByText(FAILURE_MESSAGE);
  api.on(EXPORT_ROUTE, WORKBOOK);

  await pressButton('Export to Excel');

  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
});

test('names the limit of a workbook that is too large', async () => {
  await renderReports({
    routes: {[EXPORT_ROUTE]: createErrorReply(413, 'export_too_large')},
  });

  await pressButton('Export to Excel');

  expect(
    await screen.findByText(/30,000 expenses. Choose fewer dates/),
  ).toBeOnTheScreen();
});

test('names the limit of a bills archive that is too large', async () => {
  const {platform} = await renderReports();
  platform.files.downloadExport.mockRejectedValue(new DownloadError(413));

  await pressButton(/^Download bills/);

  expect(
    await screen.findByText(/2,000 bill photos. Choose fewer dates/),
  ).toBeOnTheScreen();
});

test('says that export needs a connection', async () => {
  const {setConnected} = await renderReports();
  await setConnected(false);

  await pressButton('Export to Excel');

  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

test('stops asking for a connection once it returns', async () => {
  const {setConnected} = await renderReports();
  await setConnected(false);
  await pressButton('Export to Excel');

  await setConnected(true);

  expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
});
