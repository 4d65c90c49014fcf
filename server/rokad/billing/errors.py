from rokad.core.errors import DomainError


class InvalidReceiptError(DomainError):
    status_code = 400
    code = "invalid_receipt"
    detail = "The receipt is not a current Rokad subscription."


class ReceiptInUseError(DomainError):
    status_code = 409
    code = "receipt_in_use"
    detail = "The subscription belongs to a different business."
