"""A filtered, paged select. Each variant is built once, because building one takes about 1 ms."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from functools import cache, lru_cache
from types import GenericAlias
from typing import Any, TypeVar

from pydantic import BaseModel, TypeAdapter
from sqlalchemy import ColumnElement

from rokad.core.context import TenantContext
from rokad.core.pagination import Keyset, PageRequest
from rokad.core.queries import AnyRow, AnySelect, fetch_rows
from rokad.core.schemas import Page

ModelT = TypeVar("ModelT", bound=BaseModel)


@dataclass(frozen=True, eq=False)
class ListQuery:
    """`filters` maps a parameter's name to a condition that applies unless its value is None."""

    statement: AnySelect
    keyset: Keyset
    filters: Mapping[str, ColumnElement[bool]] = field(default_factory=dict)

    async def fetch_candidates(
        self, context: TenantContext, page: PageRequest, **params: Any
    ) -> Sequence[AnyRow]:
        """Returns the page's rows and the extra one, for `Keyset.split_page`."""
        filter_names = tuple(name for name in self.filters if params.get(name) is not None)
        statement = _build_statement(self, filter_names, page.limit, page.cursor is not None)
        return await fetch_rows(context, statement, **params, **self.keyset.read_cursor(page))

    async def fetch_page(
        self, context: TenantContext, item_class: type[ModelT], page: PageRequest, **params: Any
    ) -> Page[ModelT]:
        candidates = await self.fetch_candidates(context, page, **params)
        rows, next_cursor = self.keyset.split_page(candidates, page)
        # Row._asdict looks the names up for each row, which takes longer than the validation.
        names = rows[0]._fields if rows else ()
        items = [dict(zip(names, row, strict=True)) for row in rows]
        return Page(items=_get_adapter(item_class).validate_python(items), next_cursor=next_cursor)


@cache
def _get_adapter(item_class: type[BaseModel]) -> TypeAdapter[list[Any]]:
    list_type: Any = GenericAlias(list, item_class)
    return TypeAdapter(list_type)


@lru_cache(maxsize=256)
def _build_statement(
    query: ListQuery, filter_names: tuple[str, ...], limit: int, has_cursor: bool
) -> AnySelect:
    statement = query.statement.where(*(query.filters[name] for name in filter_names))
    return query.keyset.add_page_clauses(statement, limit, has_cursor=has_cursor)
