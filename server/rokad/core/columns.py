"""Column definitions that the table models share. CHECK constraints live in the migrations."""

from enum import StrEnum
from typing import Any

from sqlalchemy import DateTime, Dialect, ForeignKeyConstraint, Numeric, Text, TypeDecorator
from sqlmodel import Field


class TextEnum(TypeDecorator[StrEnum]):
    """Stores an enum as text. Under row policies, a native enum column cannot use its index."""

    impl = Text
    cache_ok = True

    def __init__(self, enum_class: type[StrEnum]) -> None:
        super().__init__()
        self.enum_class = enum_class
        # A lookup is several times faster than calling the class, and runs for each fetched value.
        self._members = {member.value: member for member in enum_class}

    def process_result_value(self, value: str | None, dialect: Dialect) -> StrEnum | None:
        return None if value is None else self._members[value]


def text_column(**options: Any) -> Any:
    return Field(sa_type=Text, **options)


def enum_column(enum_class: type[StrEnum], **options: Any) -> Any:
    return Field(sa_type=TextEnum(enum_class), **options)


def money_column(precision: int = 12, **options: Any) -> Any:
    return Field(sa_type=Numeric(precision, 2), **options)


def timestamp_column(**options: Any) -> Any:
    return Field(sa_type=DateTime(timezone=True), **options)


def tenant_foreign_key(
    column: str, table: str, ondelete: str | None = None
) -> ForeignKeyConstraint:
    """Foreign keys bypass row policies, so each includes `org_id` to stay within one business."""
    return ForeignKeyConstraint(
        ["org_id", column], [f"{table}.org_id", f"{table}.id"], ondelete=ondelete
    )
