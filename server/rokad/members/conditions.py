"""SQL conditions on a member's records.

Statuses are literals, because a prepared statement with a parameter cannot use a partial index.
"""

from sqlalchemy import ColumnElement, literal_column
from sqlmodel import and_, col

from rokad.cash.models import CashAssignment
from rokad.cash_requests.models import CashRequest
from rokad.deletion.models import DeletionRequest
from rokad.expenses.models import Expense
from rokad.members.models import Member

IS_PENDING_EXPENSE = col(Expense.status) == literal_column("'pending'")


def belongs_to_member(
    model: type[CashAssignment | CashRequest | DeletionRequest | Expense],
) -> ColumnElement[bool]:
    return and_(model.org_id == Member.org_id, model.member_id == Member.id)


IS_MEMBERS_OPEN_CASH_REQUEST = and_(
    belongs_to_member(CashRequest), CashRequest.status == literal_column("'open'")
)
