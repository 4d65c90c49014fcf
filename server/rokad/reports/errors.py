from rokad.core.errors import DomainError

MAX_EXPORT_ROW_COUNT = 30_000
MAX_BILL_COUNT = 2_000


class ExportTooLargeError(DomainError):
    status_code = 413
    code = "export_too_large"
    detail = (
        f"The export exceeds the limit of {MAX_EXPORT_ROW_COUNT:,} expenses, or of as many cash"
        " entries. Choose a shorter range or one member."
    )


class BillsTooLargeError(DomainError):
    status_code = 413
    code = "bills_too_large"
    detail = (
        f"The archive exceeds the limit of {MAX_BILL_COUNT:,} photos."
        " Choose a shorter range or one member."
    )
