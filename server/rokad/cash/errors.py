from rokad.core.errors import DomainError, NotFoundError


class CashNotFoundError(NotFoundError):
    detail = "The cash assignment or return does not exist."


class AmountConflictError(DomainError):
    status_code = 409
    code = "amount_conflict"
    detail = "The current total differs from `expected_amount`."


class InsufficientBalanceError(DomainError):
    status_code = 409
    code = "insufficient_balance"
    detail = "A return cannot exceed the member's balance."
