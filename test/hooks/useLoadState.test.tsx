import {act, renderHook, waitFor} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {Provider} from 'react-redux';

import {useExpensesInfiniteQuery} from '../../src/api';
import {usePagedLoadState} from '../../src/hooks';
import {createStore} from '../../src/store';
import {buildExpenseListItem, buildPage, createId} from '../factories';
import {createFakePlatform, TIMEOUT} from '../fakes';

const [FIRST, SECOND, THIRD] = [1, 2, 3].map(() =>
  buildExpenseListItem({id: createId()}),
);

async function renderExpenseList() {
  const platform = createFakePlatform();
  const store = createStore(platform);
  platform.api.on('GET /expenses', ({query}) =>
    query.get('cursor') === 'page-2'
      ? buildPage([SECOND, THIRD])
      : buildPage([FIRST, SECOND], 'page-2'),
  );
  const {result} = renderHook(
    () => usePagedLoadState(useExpensesInfiniteQuery({})),
    {
      wrapper: ({children}: {children: ReactNode}) => (
        <Provider store={store}>{children}</Provider>
      ),
    },
  );
  await waitFor(() => expect(result.current.data).toHaveLength(2));
  return {api: platform.api, result};
}

test('the next page is appended, without an item that is on both pages', async () => {
  const {result} = await renderExpenseList();

  await act(async () => result.current.fetchNextPage?.());

  await waitFor(() =>
    expect(result.current.data).toEqual([FIRST, SECOND, THIRD]),
  );
});

test('a status change replaces only that item', async () => {
  const {api, result} = await renderExpenseList();
  const unchangedItem = result.current.data?.[0];
  api.on('GET /expenses', buildPage([FIRST, {...SECOND, status: 'approved'}]));

  await act(async () => result.current.refetch());

  await waitFor(() => expect(result.current.data?.[1].status).toBe('approved'));
  expect(result.current.data?.[0]).toBe(unchangedItem);
});

test('a failed refresh keeps the items and gives the cause', async () => {
  const {api, result} = await renderExpenseList();
  api.on('GET /expenses', TIMEOUT);

  await act(async () => result.current.refetch());

  await waitFor(() =>
    expect(result.current.errorMessage).toMatch(/taking too long/),
  );
  expect(result.current.data).toHaveLength(2);
});
