import {useNavigation} from '@react-navigation/native';

import {useMembership} from '../../hooks';

/** Wraps a handler so that it opens Subscribe instead while the plan is expired. */
export function usePlanGuard(): (handler: () => void) => () => void {
  const navigation = useNavigation();
  const isExpired = useMembership().organization.plan_status === 'expired';
  return handler =>
    isExpired ? () => navigation.navigate('Subscribe') : handler;
}
