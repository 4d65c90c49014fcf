import {screen} from '@testing-library/react-native';

import * as listRowModule from '../../../src/components/rows/ListRow';
import {addDays, getToday} from '../../../src/utils';
import {buildExpenseEntry, buildNotification, buildPage} from '../../factories';
import {renderHome, TIMELINE_ROUTE} from './support';

function buildEntries(rowCount: number) {
  return Array.from({length: rowCount}, (_, index) =>
    buildExpenseEntry({
      note: `Bill ${index}`,
      date: addDays(getToday(), -Math.floor(index / 10)),
    }),
  );
}

test('mounts at most 40 of 10,000 rows', async () => {
  await renderHome({entries: buildEntries(10_000)});

  const rows = await screen.findAllByTestId('expense-row');

  expect(rows.length).toBeLessThanOrEqual(40);
});

test('renders one row again when one status changes', async () => {
  const entries = buildEntries(5);
  const renderRow = jest.spyOn(listRowModule, 'ListRow');
  const {api, receiveNotification} = await renderHome({entries});
  await screen.findByText('Bill 4');
  entries[2] = {...entries[2], status: 'approved', version: 2};
  api.on(TIMELINE_ROUTE, buildPage(entries));
  renderRow.mockClear();

  await receiveNotification(buildNotification({type: 'expense_approved'}));
  await screen.findByText('Approved');

  expect(renderRow.mock.calls.map(([{title}]) => title)).toEqual(['Bill 2']);
});
