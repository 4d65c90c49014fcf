import type {ReactElement} from 'react';

import {radius} from '../../theme';
import {RowsSkeleton, SkeletonBlock} from '../feedback/Skeleton';
import {usePagerHeight} from './BillPhotoPager';

export function ExpenseSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock height={usePagerHeight()} borderRadius={radius.card} />
      <RowsSkeleton rowCount={4} />
    </>
  );
}
