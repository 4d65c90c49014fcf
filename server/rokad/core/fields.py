"""Validated types for text, e-mail addresses and dates in requests."""

import datetime as dt
import re
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field, StringConstraints
from pydantic_core import PydanticCustomError

MIN_DATE = dt.date(2000, 1, 1)
MAX_NOTE_LENGTH = 200
MAX_NAME_LENGTH = 60


def reject_nul(text: str) -> str:
    if "\x00" in text:
        raise PydanticCustomError("invalid_text", "Text must not contain U+0000")
    return text


def reject_encoded_word(email: str) -> str:
    """Some mail servers decode RFC 2047 words in an address, and deliver to another mailbox."""
    if "=?" in email:
        raise PydanticCustomError("value_error", 'E-mail address must not contain "=?"')
    return email


def collapse_whitespace(value: object) -> object:
    """Keep names on one line, because they appear in e-mail subjects and file names."""
    return " ".join(value.split()) if isinstance(value, str) else value


def require_iso_date(value: object) -> object:
    """Refuse the timestamps that Pydantic would convert, since their day depends on a zone."""
    if not re.fullmatch(r"[0-9]{4}-[0-9]{2}-[0-9]{2}", str(value)):
        raise PydanticCustomError("invalid_date", "Date must have the format YYYY-MM-DD")
    return value


Note = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_NOTE_LENGTH),
    AfterValidator(reject_nul),
]
Reason = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NOTE_LENGTH),
    AfterValidator(reject_nul),
]
Name = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH),
    BeforeValidator(collapse_whitespace),
    AfterValidator(reject_nul),
]
BusinessName = Annotated[
    str,
    StringConstraints(min_length=2, max_length=MAX_NAME_LENGTH),
    BeforeValidator(collapse_whitespace),
    AfterValidator(reject_nul),
]
Phone = Annotated[str, StringConstraints(pattern=r"^\+?[0-9]{7,15}$")]
Email = Annotated[EmailStr, AfterValidator(str.lower), AfterValidator(reject_encoded_word)]
# Printable ASCII without spaces: device tokens and store receipts.
OpaqueToken = Annotated[str, StringConstraints(pattern=r"^[!-~]+$", max_length=2048)]

# The upper bound is today in Asia/Kolkata; services check it against the clock.
CalendarDate = Annotated[dt.date, Field(ge=MIN_DATE), BeforeValidator(require_iso_date)]
