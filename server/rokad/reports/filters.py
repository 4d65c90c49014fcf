"""Which records a report covers."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Text, Uuid, any_, bindparam, literal_column
from sqlmodel import and_, col, or_

from rokad.cash.models import CashAssignment
from rokad.core.enums import SPENT_STATUSES, CashKind, ExpenseStatus
from rokad.expenses.models import Expense

# Literals, because PostgreSQL matches a GROUP BY expression only if it has no parameters.
IS_SPENT = col(Expense.status).in_([literal_column(f"'{status}'") for status in SPENT_STATUSES])
IS_ASSIGNMENT = col(CashAssignment.kind) == CashKind.ASSIGNMENT

MEMBER_ID = bindparam("member_id", type_=Uuid)
SITE_ID = bindparam("site_id", type_=Uuid)
STATUSES = bindparam("statuses", type_=ARRAY(Text))


def _match_records(model: type[Expense | CashAssignment]) -> ColumnElement[bool]:
    return and_(
        model.org_id == bindparam("org_id"),
        col(model.date).between(bindparam("from_date"), bindparam("to_date")),
        or_(MEMBER_ID.is_(None), model.member_id == MEMBER_ID),
    )


# A null parameter turns its condition off. Only a custom plan drops that condition and picks the
# matching index, so call `force_custom_plans` first on a connection that is reused.
MATCHES_EXPENSE = and_(
    _match_records(Expense),
    Expense.status != ExpenseStatus.DRAFT_LOCAL,
    or_(SITE_ID.is_(None), Expense.site_id == SITE_ID),
    or_(STATUSES.is_(None), Expense.status == any_(STATUSES)),
)
# Cash has neither a site nor a status, so those filters do not apply.
MATCHES_CASH = _match_records(CashAssignment)


@dataclass(frozen=True)
class ReportFilter:
    """The range includes both ends. Empty `statuses` select all. Drafts are never selected."""

    org_id: UUID
    from_date: dt.date
    to_date: dt.date
    member_id: UUID | None = None
    site_id: UUID | None = None
    statuses: Sequence[ExpenseStatus] = ()

    def get_params(self) -> dict[str, object]:
        """Returns the parameters of `MATCHES_EXPENSE` and `MATCHES_CASH`."""
        return {**vars(self), "statuses": list(self.statuses) or None}
