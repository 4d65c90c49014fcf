from uuid import UUID

from pydantic import BaseModel

from rokad.core.fields import Name
from rokad.core.schemas import RequestBody


class SiteCreate(RequestBody):
    id: UUID
    name: Name


class SiteUpdate(RequestBody):
    name: Name | None = None
    active: bool | None = None


class SiteResponse(BaseModel):
    id: UUID
    name: str
    active: bool
