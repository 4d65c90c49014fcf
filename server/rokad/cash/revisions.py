"""Subqueries on an original cash row's corrections and its receipt confirmation."""

from sqlalchemy import func, select
from sqlalchemy.orm import aliased
from sqlmodel import col

from rokad.cash.models import CashAssignment, CashReceipt

Correction = aliased(CashAssignment, name="correction")
CORRECTS_ORIGINAL = col(Correction.original_id) == CashAssignment.id
CORRECTION_SUM = select(func.coalesce(func.sum(Correction.amount), 0)).where(CORRECTS_ORIGINAL)
CURRENT_REVISION = select(func.count()).where(CORRECTS_ORIGINAL).correlate_except(Correction)
CONFIRMED_AT = select(col(CashReceipt.confirmed_at)).where(
    col(CashReceipt.cash_assignment_id) == CashAssignment.id,
    col(CashReceipt.revision) == CURRENT_REVISION.scalar_subquery(),
)
