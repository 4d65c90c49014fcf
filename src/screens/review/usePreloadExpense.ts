import {skipToken} from '@reduxjs/toolkit/query';

import {useGetExpenseQuery} from '../../api';
import {usePhotoUri} from '../../hooks';

/** Keeps an expense and its first photo in the cache, so that opening it waits for no request. */
export function usePreloadExpense(expenseId: string | undefined): void {
  const {currentData} = useGetExpenseQuery(
    expenseId === undefined ? skipToken : {expenseId},
  );
  usePhotoUri(currentData?.photos[0]?.id, 'full');
}
