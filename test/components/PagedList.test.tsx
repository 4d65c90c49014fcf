import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  EmptyState,
  ListRow,
  PagedList,
  type PagedLoadState,
} from '../../src/components';
import {renderComponent} from './renderComponent';

function renderList(query: Partial<PagedLoadState<string>>) {
  renderComponent(
    <PagedList
      query={{data: undefined, refetch: jest.fn(), ...query}}
      getKey={name => name}
      getSectionTitle={name => name[0]}
      renderItem={name => <ListRow title={name} />}
      empty={<EmptyState icon="receipt" title="No expenses yet" />}
    />,
  );
}

test('shows a skeleton before the first page arrives', () => {
  renderList({});

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('shows the empty state for no items', () => {
  renderList({data: []});

  expect(screen.getByText('No expenses yet')).toBeOnTheScreen();
});

test('offers a retry when the first page fails', () => {
  const refetch = jest.fn();
  renderList({errorMessage: 'The server did not answer', refetch});

  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('keeps cached rows under a notice while offline', async () => {
  renderList({data: ['Diesel'], isOffline: true});

  expect(await screen.findByText('Diesel')).toBeOnTheScreen();
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
});

test('gives consecutive items with the same section title one heading', async () => {
  renderList({data: ['Diesel', 'Drill bits', 'Tea']});

  const headings = await screen.findAllByRole('heading');

  expect(headings.map(heading => heading.props.children)).toEqual(['D', 'T']);
});

test('loads the next page at the end of the list', async () => {
  const fetchNextPage = jest.fn();

  renderList({data: ['Diesel'], hasNextPage: true, fetchNextPage});

  await waitFor(() => expect(fetchNextPage).toHaveBeenCalled());
});

test('loads a failed next page only when the user retries', async () => {
  const fetchNextPage = jest.fn();
  renderList({
    data: ['Diesel'],
    hasNextPage: true,
    errorMessage: 'The server did not answer',
    fetchNextPage,
  });
  await screen.findByText('Diesel');

  fireEvent.press(screen.getByRole('button', {name: /Could not load more/}));

  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});
