import {useNavigation} from '@react-navigation/native';

import {useMembership} from './useSession';

/** False for a closing business, which cannot subscribe. */
export function useIsSubscriptionRequired(): boolean {
  const {role, organization} = useMembership();
  return (
    role === 'admin' &&
    organization.plan_status === 'expired' &&
    !organization.is_closing
  );
}

/** Wraps a handler so that it opens Subscribe instead while a subscription is required. */
export function usePlanGuard(): (handler: () => void) => () => void {
  const navigation = useNavigation();
  const isSubscriptionRequired = useIsSubscriptionRequired();
  return handler =>
    isSubscriptionRequired ? () => navigation.navigate('Subscribe') : handler;
}
