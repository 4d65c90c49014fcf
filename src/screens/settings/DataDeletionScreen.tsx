import type {ReactElement} from 'react';

import {useSession} from '../../hooks';
import {DeletionForm} from './DeletionForm';
import {useOpenDeletionRequest} from './deletionRequest';
import {DeletionStatus} from './DeletionStatus';

export function DataDeletionScreen(): ReactElement {
  const {membership} = useSession();
  const request = useOpenDeletionRequest();
  if (request) {
    return <DeletionStatus request={request} />;
  }
  if (!membership) {
    return <DeletionForm scope="account" />;
  }
  return (
    <DeletionForm scope={membership.is_last_admin ? 'business' : 'member'} />
  );
}
