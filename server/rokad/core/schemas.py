from typing import Generic, TypeVar

from pydantic import BaseModel, ConfigDict

ItemT = TypeVar("ItemT")


class RequestBody(BaseModel):
    """Refuses unknown fields, so that a misspelled one is not silently dropped."""

    model_config = ConfigDict(extra="forbid")


class Page(BaseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class FieldError(BaseModel):
    field: str
    code: str
    detail: str


class ErrorResponse(BaseModel):
    code: str
    detail: str
    field_errors: list[FieldError] | None = None
