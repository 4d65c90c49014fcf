import datetime as dt
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from rokad.core.columns import text_column, timestamp_column


class Site(SQLModel, table=True):
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        Index("site_name_idx", "org_id", text("lower(name)"), unique=True),
    )

    id: UUID = Field(primary_key=True)
    org_id: UUID = Field(foreign_key="organization.id", ondelete="CASCADE")
    name: str = text_column()
    active: bool = True
    created_at: dt.datetime = timestamp_column()
