"""Enumerations shared by tables and schemas. Columns store them as text with a CHECK."""

from enum import StrEnum


class Role(StrEnum):
    ADMIN = "admin"
    EMPLOYEE = "employee"


class PlanStatus(StrEnum):
    TRIAL = "trial"
    ACTIVE = "active"
    EXPIRED = "expired"


class Language(StrEnum):
    ENGLISH = "en"
    HINDI = "hi"


class Category(StrEnum):
    TRAVEL = "travel"
    MATERIALS = "materials"
    FOOD = "food"
    TOOLS = "tools"
    FUEL = "fuel"
    OTHER = "other"


class ExpenseStatus(StrEnum):
    DRAFT_LOCAL = "draft_local"
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


# The statuses that count in a balance and in "Spent".
SPENT_STATUSES = (ExpenseStatus.PENDING, ExpenseStatus.APPROVED)


class ExpenseAction(StrEnum):
    SUBMITTED = "submitted"
    EDITED = "edited"
    RESUBMITTED = "resubmitted"
    APPROVED = "approved"
    REJECTED = "rejected"
    REOPENED = "reopened"
    WITHDRAWN = "withdrawn"


class CashKind(StrEnum):
    ASSIGNMENT = "assignment"
    RETURN = "return"


class CashRequestStatus(StrEnum):
    OPEN = "open"
    FULFILLED = "fulfilled"
    DECLINED = "declined"
    CANCELLED = "cancelled"


class NotificationType(StrEnum):
    EXPENSE_SUBMITTED = "expense_submitted"
    EXPENSE_UPDATED = "expense_updated"
    EXPENSE_APPROVED = "expense_approved"
    EXPENSE_REJECTED = "expense_rejected"
    EXPENSE_REOPENED = "expense_reopened"
    EXPENSE_WITHDRAWN = "expense_withdrawn"
    LOW_BALANCE = "low_balance"
    CASH_ASSIGNED = "cash_assigned"
    CASH_RETURNED = "cash_returned"
    CASH_CORRECTED = "cash_corrected"
    CASH_REQUESTED = "cash_requested"
    CASH_REQUEST_DECLINED = "cash_request_declined"
    DELETION_REQUESTED = "deletion_requested"


class DeletionStatus(StrEnum):
    OPEN = "open"
    DONE = "done"


class Store(StrEnum):
    APP_STORE = "app_store"
    PLAY_STORE = "play_store"


class DevicePlatform(StrEnum):
    ANDROID = "android"
    IOS = "ios"
