import {formatApiAmount, parseApiAmount} from '../../../src/utils';
import {
  buildAccount,
  buildEmployeeDashboard,
  buildEmployeeMembership,
  buildExpenseEntry,
  buildPage,
} from '../../factories';
import {createErrorReply} from '../../fakes';
import type {FakeApi} from '../../fakes/api';

export const OPENING_BALANCE = 300_000;

interface StoredExpense {
  id: string;
  amount: string;
  status: 'draft_local' | 'pending';
  storedPhotoIds: Set<string>;
  attachedPhotoIds: string[];
}

/** Models the server's expense routes: idempotent creates, and drafts that no list or balance sees. */
export function createExpenseServer(api: FakeApi) {
  const expenses = new Map<string, StoredExpense>();
  const getSubmitted = () =>
    [...expenses.values()].filter(({status}) => status === 'pending');

  function createExpense({id, amount}: {id: string; amount: string}) {
    const expense = expenses.get(id) ?? {
      id,
      amount,
      status: 'draft_local',
      storedPhotoIds: new Set<string>(),
      attachedPhotoIds: [],
    };
    if (expense.status === 'draft_local') {
      expense.amount = amount;
    }
    expenses.set(id, expense);
    const {status, storedPhotoIds} = expense;
    return {id, status, stored_photo_ids: [...storedPhotoIds]};
  }

  function storePhoto(expenseId: string, photoId: string) {
    const expense = expenses.get(expenseId);
    expense?.storedPhotoIds.add(photoId);
    return expense ? {id: photoId} : createErrorReply(404, 'not_found');
  }

  function submitExpense(id: string, photoIds: string[]) {
    const expense = expenses.get(id);
    if (!expense) {
      return createErrorReply(404, 'not_found');
    }
    if (!photoIds.every(photoId => expense.storedPhotoIds.has(photoId))) {
      return createErrorReply(422, 'validation_error');
    }
    if (expense.status === 'draft_local') {
      expense.status = 'pending';
      expense.attachedPhotoIds = photoIds;
    }
    return {id, status: expense.status};
  }

  function getDashboard() {
    const submitted = getSubmitted();
    const balance = submitted.reduce(
      (total, {amount}) => total - parseApiAmount(amount),
      OPENING_BALANCE,
    );
    return buildEmployeeDashboard({
      balance: formatApiAmount(balance),
      recent_expense_ids: submitted.map(({id}) => id),
    });
  }

  /** The server's clean-up job. */
  function deleteDrafts() {
    [...expenses.values()]
      .filter(({status}) => status === 'draft_local')
      .forEach(({id}) => expenses.delete(id));
  }

  api
    .on('GET /me', buildAccount({memberships: [buildEmployeeMembership()]}))
    .on('POST /auth/logout', null)
    .on('GET /dashboard/employee', getDashboard)
    .on('GET /members/{id}/timeline', () =>
      buildPage(
        getSubmitted().map(({id, amount}) => buildExpenseEntry({id, amount})),
      ),
    )
    .on('POST /expenses', ({body}) => createExpense(body))
    .on('POST /expenses/{id}/photos', ({params, body}) =>
      storePhoto(params.id, body.get('id')),
    )
    .on('POST /expenses/{id}/submit', ({params, body}) =>
      submitExpense(params.id, body.photo_ids),
    );

  return {getSubmitted, storePhoto, submitExpense, deleteDrafts};
}
