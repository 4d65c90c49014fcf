from rokad.core.errors import DomainError, NotFoundError


class ExpenseNotFoundError(NotFoundError):
    detail = "The expense does not exist."


class VersionConflictError(DomainError):
    status_code = 409
    code = "version_conflict"
    detail = "The expense has changed since the given version."


class InvalidStatusError(DomainError):
    status_code = 409
    code = "invalid_status"
    detail = "The record's status does not allow this operation."
