"""The file names that tie the workbook's rows to the photos in the bills archive."""

import datetime as dt
import unicodedata
from functools import lru_cache
from uuid import UUID

# Keeps a file name within one line of its column, and within the 255 bytes that file systems allow.
MAX_NAME_PART_LENGTH = 30


def build_bill_name(date: dt.date, member_name: str, expense_id: UUID, position: int) -> str:
    """Returns a name such as `2026-06-03_Ramesh-Kumar_9f1c04ab_1.jpg`."""
    # The end of the id is random in time-ordered UUIDs too.
    return f"{date}_{_slugify_name(member_name)}_{expense_id.hex[-8:]}_{position + 1}.jpg"


@lru_cache(maxsize=1024)
def _slugify_name(name: str) -> str:
    # Letters, numbers and marks; Indian scripts write their vowels as marks.
    characters = (
        character if unicodedata.category(character)[0] in "LNM" else " " for character in name
    )
    return "-".join("".join(characters)[:MAX_NAME_PART_LENGTH].split())
