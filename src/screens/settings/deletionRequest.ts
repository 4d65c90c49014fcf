import type {DeletionRequestResponse} from '../../api';
import {useSession} from '../../hooks';
import {formatFullDate, getCalendarDate} from '../../utils';

/** The open request for the selected business, or for an account that has none. */
export function useOpenDeletionRequest(): DeletionRequestResponse | null {
  const {account, membership} = useSession();
  return (membership ?? account)?.deletion_request ?? null;
}

export function formatDueDate(request: DeletionRequestResponse): string {
  return formatFullDate(getCalendarDate(request.due_at));
}

/** What a request removes: the account alone, one membership, or the whole business. */
export type DeletionScope = 'account' | 'member' | 'business';

export function getRequestScope(
  request: DeletionRequestResponse,
): DeletionScope {
  if (request.closes_business) {
    return 'business';
  }
  return request.member_id === null ? 'account' : 'member';
}
