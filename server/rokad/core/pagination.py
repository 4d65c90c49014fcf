"""Keyset pagination. A cursor holds the sort key of a page's last row, so depth costs nothing."""

import base64
import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from types import GenericAlias
from typing import Annotated, Any, TypeVar

from fastapi import Depends, Query
from pydantic import AfterValidator, AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, SQLColumnExpression, bindparam, literal_column, tuple_

from rokad.core.errors import InvalidFieldError
from rokad.core.fields import reject_nul

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 100
MAX_CURSOR_LENGTH = 1024

RowT = TypeVar("RowT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])

# A forged cursor must not reach PostgreSQL with a value that the column's type cannot hold.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    dt.datetime: Annotated[
        AwareDatetime,
        Field(ge=dt.datetime(1970, 1, 1, tzinfo=dt.UTC), le=dt.datetime(9999, 1, 1, tzinfo=dt.UTC)),
        AfterValidator(lambda value: value.astimezone(dt.UTC)),
    ],
    Decimal: Annotated[
        Decimal,
        Field(max_digits=14, decimal_places=2),
        AfterValidator(lambda value: round(value, 2)),
    ],
    int: Annotated[int, Field(ge=0, lt=2**31)],
    str: Annotated[str, AfterValidator(reject_nul)],
}


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=MAX_CURSOR_LENGTH)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageQuery = Annotated[PageRequest, Depends(get_page_request)]


class Keyset:
    """A total order on `columns`, which are not null and end with a unique one.

    Rows must expose each column as an attribute under the column's name or label.
    """

    def __init__(self, *columns: SQLColumnExpression[Any], descending: bool = False) -> None:
        self._key = tuple_(*columns)
        self._columns = list(self._key.clauses)
        self._parameters = [
            bindparam(f"cursor_{column.key}", type_=column.type) for column in self._columns
        ]
        self._descending = descending
        python_types = (column.type.python_type for column in self._columns)
        value_types = tuple(CURSOR_VALUE_TYPES.get(type_, type_) for type_ in python_types)
        cursor_type: Any = GenericAlias(tuple, value_types)
        self._adapter: TypeAdapter[tuple[Any, ...]] = TypeAdapter(cursor_type)

    def paginate(self, statement: SelectT, page: PageRequest) -> SelectT:
        statement = self.add_page_clauses(statement, page.limit, has_cursor=page.cursor is not None)
        return statement.params(self.read_cursor(page))

    def add_page_clauses(self, statement: SelectT, limit: int, *, has_cursor: bool) -> SelectT:
        """Orders and limits `statement`. It selects one extra row, which `split_page` drops."""
        if has_cursor:
            key, boundary = self._key, tuple_(*self._parameters)
            statement = statement.where(key < boundary if self._descending else key > boundary)
        order = (column.desc() if self._descending else column for column in self._columns)
        # With a bound limit, PostgreSQL would plan the prepared statement anew for each request.
        return statement.order_by(*order).limit(literal_column(str(limit + 1)))

    def split_page(
        self, rows: Sequence[RowT], page: PageRequest
    ) -> tuple[Sequence[RowT], str | None]:
        """Returns the page's rows and the cursor of the next page, if there is one."""
        if len(rows) <= page.limit:
            return rows, None
        values = [getattr(rows[page.limit - 1], str(column.key)) for column in self._columns]
        return rows[: page.limit], base64.urlsafe_b64encode(to_json(values)).decode()

    def read_cursor(self, page: PageRequest) -> dict[str, Any]:
        """Returns the values of the parameters that `add_page_clauses` introduces."""
        if page.cursor is None:
            return {}
        try:
            values = self._adapter.validate_json(base64.urlsafe_b64decode(page.cursor))
        except ValueError as error:
            raise InvalidFieldError(
                "cursor", "invalid_cursor", "Cursor must be a `next_cursor` of this list"
            ) from error
        return dict(zip((parameter.key for parameter in self._parameters), values, strict=True))
