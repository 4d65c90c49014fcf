import type {ReactElement} from 'react';

import {
  CardSkeleton,
  QueryPlaceholder,
  RowsSkeleton,
  Screen,
  type LoadState,
} from '../../components';

/** Stands in for a cash form until `query` has data. */
export function FormPlaceholder({
  query,
}: {
  query: LoadState<unknown>;
}): ReactElement {
  return (
    <Screen>
      <QueryPlaceholder
        query={query}
        skeleton={
          <>
            <RowsSkeleton rowCount={1} />
            <CardSkeleton />
          </>
        }
      />
    </Screen>
  );
}
