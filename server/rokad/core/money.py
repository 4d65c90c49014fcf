"""Rupee amounts: `Decimal` in Python and a decimal string in JSON, so no float is involved."""

import re
from decimal import Decimal
from typing import Annotated

from pydantic import BeforeValidator, Field, PlainSerializer, WithJsonSchema
from pydantic_core import PydanticCustomError

MAX_AMOUNT = Decimal(1_000_000)
AMOUNT_PATTERN = r"^[0-9]{1,12}(\.[0-9]{1,2})?$"


def format_amount(amount: Decimal) -> str:
    return f"{amount:z.2f}"


def parse_amount(value: object) -> Decimal:
    if not isinstance(value, str) or not re.fullmatch(AMOUNT_PATTERN, value):
        raise PydanticCustomError(
            "invalid_amount",
            'Amount must be an unsigned decimal string with at most 2 decimals, such as "1250.50"',
        )
    return Decimal(value)


Money = Annotated[
    Decimal,
    PlainSerializer(format_amount, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^-?[0-9]+\.[0-9]{2}$"}),
]

MoneyInput = Annotated[
    Decimal,
    Field(le=MAX_AMOUNT),
    BeforeValidator(parse_amount),
    WithJsonSchema({"type": "string", "pattern": AMOUNT_PATTERN}),
]
ExpenseAmount = Annotated[MoneyInput, Field(ge=Decimal("0.01"))]
CashAmount = Annotated[MoneyInput, Field(ge=Decimal(1))]
