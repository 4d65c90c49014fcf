"""Which records a report covers."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, literal_column
from sqlmodel import and_, col

from rokad.cash.models import CashAssignment
from rokad.core.enums import SPENT_STATUSES, CashKind, ExpenseStatus
from rokad.expenses.models import Expense

# Literals, because PostgreSQL matches a GROUP BY expression only if it has no parameters.
IS_SPENT = col(Expense.status).in_([literal_column(f"'{status}'") for status in SPENT_STATUSES])
IS_ASSIGNMENT = col(CashAssignment.kind) == CashKind.ASSIGNMENT


@dataclass(frozen=True)
class ReportFilter:
    """The range includes both ends. Empty `statuses` select all. Drafts are never selected."""

    org_id: UUID
    from_date: dt.date
    to_date: dt.date
    member_id: UUID | None = None
    site_id: UUID | None = None
    statuses: Sequence[ExpenseStatus] = ()

    def match_expenses(self) -> ColumnElement[bool]:
        condition = and_(self._match_records(Expense), Expense.status != ExpenseStatus.DRAFT_LOCAL)
        if self.site_id:
            condition &= col(Expense.site_id) == self.site_id
        if self.statuses:
            condition &= col(Expense.status).in_(self.statuses)
        return condition

    def match_cash(self) -> ColumnElement[bool]:
        """Cash has neither a site nor a status, so those filters do not apply."""
        return self._match_records(CashAssignment)

    def _match_records(self, model: type[Expense | CashAssignment]) -> ColumnElement[bool]:
        condition = and_(
            model.org_id == self.org_id, col(model.date).between(self.from_date, self.to_date)
        )
        if self.member_id:
            condition &= col(model.member_id) == self.member_id
        return condition
