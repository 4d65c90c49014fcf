from typing import Literal

from rokad.cash.schemas import CashAssignmentResponse
from rokad.expenses.schemas import ExpenseListItem


class ExpenseEntry(ExpenseListItem):
    type: Literal["expense"]


class CashEntry(CashAssignmentResponse):
    type: Literal["cash"]


TimelineEntry = ExpenseEntry | CashEntry
