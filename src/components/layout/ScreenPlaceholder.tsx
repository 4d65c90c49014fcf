import type {ReactElement, ReactNode} from 'react';

import {QueryPlaceholder, type LoadState} from '../feedback/QueryState';
import {CardSkeleton, RowsSkeleton} from '../feedback/Skeleton';
import {Screen} from './Screen';

const FORM_SKELETON = (
  <>
    <RowsSkeleton rowCount={1} />
    <CardSkeleton />
  </>
);

interface ScreenPlaceholderProps {
  query: LoadState<unknown>;
  skeleton?: ReactNode;
}

/** Stands in for a whole screen until `query` has data. */
export function ScreenPlaceholder({
  query,
  skeleton = FORM_SKELETON,
}: ScreenPlaceholderProps): ReactElement {
  return (
    <Screen>
      <QueryPlaceholder query={query} skeleton={skeleton} />
    </Screen>
  );
}
