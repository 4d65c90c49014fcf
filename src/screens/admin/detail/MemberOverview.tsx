import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MemberDetailResponse} from '../../../api';
import {Banner} from '../../../components';
import {useMembership} from '../../../hooks';
import {CashRequestCard} from './CashRequestCard';
import {ContactCard} from './ContactCard';
import {DeletionRequestCard} from './DeletionRequestCard';
import {EmployeeBalanceCard} from './EmployeeBalanceCard';
import {InviteCard} from './InviteCard';
import {StatementCard} from './StatementCard';

/** The cards above an employee's timeline. An admin holds no cash, and gets only the others. */
export function MemberOverview({
  member,
}: {
  member: MemberDetailResponse;
}): ReactElement {
  const {t} = useTranslation('members');
  const {organization} = useMembership();
  const isEmployee = member.role === 'employee';
  const isReadOnly = member.is_erased || organization.is_closing;
  return (
    <>
      {member.is_erased && (
        <Banner tone="neutral" message={t('detail.erased')} />
      )}
      {member.deletion_due_at && (
        <DeletionRequestCard
          memberId={member.id}
          dueAt={member.deletion_due_at}
          hasBills={isEmployee}
        />
      )}
      {isEmployee && (
        <EmployeeBalanceCard member={member} isReadOnly={isReadOnly} />
      )}
      {!isReadOnly && member.open_cash_request && (
        <CashRequestCard member={member} request={member.open_cash_request} />
      )}
      {!isReadOnly && member.active && !member.has_joined && (
        <InviteCard member={member} />
      )}
      {isEmployee && member.has_records && (
        <StatementCard memberId={member.id} />
      )}
      {!member.is_erased && (
        <ContactCard member={member} isReadOnly={isReadOnly} />
      )}
    </>
  );
}
