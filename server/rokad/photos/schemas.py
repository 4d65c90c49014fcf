from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class PhotoResponse(BaseModel):
    id: UUID
    blob_path: str
    width: int
    height: int
