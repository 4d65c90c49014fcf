"""Named errors. Each class fixes the HTTP status and the `code` that the app puts into words."""

from collections import defaultdict
from typing import Any, ClassVar

from rokad.core.schemas import ErrorResponse, FieldError


class DomainError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]
    detail: str
    field_errors: list[FieldError] | None = None

    def __init__(self, detail: str | None = None) -> None:
        self.detail = detail or self.detail
        super().__init__(self.detail)


class MalformedRequestError(DomainError):
    status_code = 400
    code = "malformed_request"
    detail = "The request body cannot be parsed."


class NotFoundError(DomainError):
    status_code = 404
    code = "not_found"
    detail = "The record does not exist."


class MethodNotAllowedError(DomainError):
    status_code = 405
    code = "method_not_allowed"
    detail = "The route does not accept this method."


class IdConflictError(DomainError):
    status_code = 409
    code = "id_conflict"
    detail = "The id belongs to a different record."


class BodyTooLargeError(DomainError):
    status_code = 413
    code = "body_too_large"
    detail = "The request body exceeds the limit of 64 KB."


class PhotoTooLargeError(DomainError):
    status_code = 413
    code = "photo_too_large"
    detail = "The photo exceeds the limit of 10 MB."


class InvalidRequestError(DomainError):
    status_code = 422
    code = "validation_error"
    detail = "The request has invalid fields."

    def __init__(self, field_errors: list[FieldError]) -> None:
        super().__init__("; ".join(f"{error.field}: {error.detail}" for error in field_errors))
        self.field_errors = field_errors


class InvalidFieldError(InvalidRequestError):
    def __init__(self, field: str, code: str, detail: str) -> None:
        super().__init__([FieldError(field=field, code=code, detail=detail)])


class InternalError(DomainError):
    status_code = 500
    code = "internal_error"
    detail = "The server failed to process the request."


class ServiceUnavailableError(DomainError):
    status_code = 503
    code = "service_unavailable"
    detail = "A service that the server depends on is unavailable. Retry later."


def declare_errors(*error_classes: type[DomainError]) -> dict[int | str, dict[str, Any]]:
    """Returns the `responses` argument that documents `error_classes` on a route or router."""
    lines_by_status = defaultdict(list)
    for error_class in error_classes:
        line = f"`{error_class.code}`: {error_class.detail}"
        lines_by_status[error_class.status_code].append(line)
    return {
        status_code: {"model": ErrorResponse, "description": "\n\n".join(lines)}
        for status_code, lines in lines_by_status.items()
    }
