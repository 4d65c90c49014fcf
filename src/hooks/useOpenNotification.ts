import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import {api, type NotificationResponse} from '../api';
import {useMembership} from './useSession';
import {useAppDispatch} from './useStore';

type NotificationTarget = Pick<
  NotificationResponse,
  'id' | 'ref_id' | 'read'
> & {
  type: string;
};

const CASH_RECORD_TYPES = ['cash_assigned', 'cash_returned', 'cash_corrected'];

/** Returns the function that opens a notification's record and marks it read. */
export function useOpenNotification(): (
  notification: NotificationTarget,
) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isAdmin = useMembership().role === 'admin';

  return useCallback(
    ({id, type, ref_id: refId, read}) => {
      if (!read) {
        dispatch(
          api.endpoints.markNotificationsRead.initiate(
            {notificationsRead: {ids: [id]}},
            {track: false},
          ),
        );
      }
      if (type.startsWith('expense_')) {
        const routeName = isAdmin ? 'ExpenseReview' : 'ExpenseDetail';
        navigation.dispatch(StackActions.push(routeName, {expenseId: refId}));
      } else if (CASH_RECORD_TYPES.includes(type)) {
        navigation.dispatch(
          StackActions.push('CashDetail', {cashAssignmentId: refId}),
        );
      } else if (isAdmin) {
        navigation.dispatch(
          StackActions.push('EmployeeDetail', {memberId: refId}),
        );
      } else {
        navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Home'}));
      }
    },
    [dispatch, navigation, isAdmin],
  );
}
