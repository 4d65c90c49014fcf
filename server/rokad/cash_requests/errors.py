from rokad.core.errors import DomainError, NotFoundError


class CashRequestNotFoundError(NotFoundError):
    detail = "The cash request does not exist."


class CashRequestOpenError(DomainError):
    status_code = 409
    code = "cash_request_open"
    detail = "The member already has an open cash request."


class CashRequestClosedError(DomainError):
    status_code = 409
    code = "cash_request_closed"
    detail = "The cash request is no longer open."
