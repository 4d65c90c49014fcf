"""Who is making a request, and the transaction in which it runs."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from rokad.core.enums import Language, PlanStatus, Role
from rokad.core.runtime import Runtime


@dataclass(frozen=True)
class Identity:
    """A signed-in account."""

    session_id: UUID
    account_id: str
    email: str
    language: Language


@dataclass(frozen=True)
class Actor:
    """A signed-in account's membership of one business, as of the start of the request."""

    identity: Identity
    org_id: UUID
    member_id: UUID
    name: str
    role: Role
    active: bool
    default_threshold: Decimal
    plan_status: PlanStatus
    closing_member_id: UUID | None

    @property
    def is_admin(self) -> bool:
        return self.role is Role.ADMIN


@dataclass(frozen=True)
class TenantContext:
    """`session` runs under the actor's row policies, and commits before the response is sent."""

    runtime: Runtime
    actor: Actor
    session: AsyncSession
