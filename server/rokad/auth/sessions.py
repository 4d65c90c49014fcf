"""Session tokens. A token is a signed reference to a row, so deleting the row revokes it."""

import datetime as dt
from collections.abc import Sequence
from functools import cache
from typing import Any
from uuid import UUID

import jwt
from sqlalchemy import Row, Select, Uuid, bindparam, func, select
from sqlmodel import and_, col, delete, update

from rokad.auth.errors import InvalidSessionError, NotAMemberError, OrganizationRequiredError
from rokad.auth.models import Account, AccountSession
from rokad.core.context import Actor, Identity
from rokad.core.owner_session import open_owner_connection
from rokad.core.runtime import Runtime
from rokad.core.settings import Settings
from rokad.members.models import Member
from rokad.organizations.models import Organization
from rokad.organizations.plan import get_plan_status

SESSION_LIFETIME = dt.timedelta(days=90)
LAST_USED_RESOLUTION = dt.timedelta(days=1)
TOKEN_ALGORITHM = "HS256"  # noqa: S105

SessionRow = Row[*tuple[Any, ...]]

# Every request runs this statement, so it is built once. It yields one row per membership.
SELECT_SESSION: Select[*tuple[Any, ...]] = (
    select(
        col(AccountSession.id).label("session_id"),
        col(AccountSession.last_used_at),
        col(AccountSession.account_id),
        col(Account.email),
        col(Account.language),
        col(Member.id).label("member_id"),
        col(Member.org_id),
        col(Member.name),
        col(Member.role),
        col(Member.active),
        col(Organization.default_threshold),
        col(Organization.trial_ends_at),
        col(Organization.subscription_expires_at),
        col(Organization.closing_member_id),
    )
    .join_from(AccountSession, Account)
    .outerjoin(
        Member,
        and_(
            Member.user_id == Account.id,
            Member.org_id == func.coalesce(bindparam("org_id", type_=Uuid), Member.org_id),
        ),
    )
    .outerjoin(Organization, col(Organization.id) == Member.org_id)
    .where(col(AccountSession.id) == bindparam("session_id"))
)


def encode_token(settings: Settings, account_session: AccountSession) -> str:
    claims = {"sub": account_session.account_id, "jti": str(account_session.id)}
    return jwt.encode(claims, load_token_key(settings), TOKEN_ALGORITHM)


async def authenticate_account(runtime: Runtime, token: str) -> Identity:
    rows = await _fetch_session_rows(runtime, token, org_id=None)
    return _build_identity(rows[0])


async def authenticate_member(runtime: Runtime, token: str, org_id: UUID | None) -> Actor:
    """Returns the account's membership of `org_id`, or its only one. It may be deactivated."""
    rows = await _fetch_session_rows(runtime, token, org_id)
    row, *other_rows = [row for row in rows if row.active] or rows
    if other_rows:
        raise OrganizationRequiredError
    if row.member_id is None:
        raise NotAMemberError
    return Actor(
        identity=_build_identity(row),
        org_id=row.org_id,
        member_id=row.member_id,
        name=row.name,
        role=row.role,
        active=row.active,
        default_threshold=row.default_threshold,
        plan_status=get_plan_status(
            row.trial_ends_at, row.subscription_expires_at, runtime.clock.now()
        ),
        closing_member_id=row.closing_member_id,
    )


async def revoke_session(runtime: Runtime, session_id: UUID) -> None:
    async with open_owner_connection(runtime.database) as connection:
        await connection.execute(delete(AccountSession).where(col(AccountSession.id) == session_id))


def load_token_key(settings: Settings) -> jwt.Key:
    return _load_key(settings.secret_key.get_secret_value())


@cache
def _load_key(secret: str) -> jwt.Key:
    return jwt.Key.load(secret, TOKEN_ALGORITHM)


def _decode_session_id(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(token, load_token_key(settings), [TOKEN_ALGORITHM])
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise InvalidSessionError from error
    return UUID(claims["jti"])


async def _fetch_session_rows(
    runtime: Runtime, token: str, org_id: UUID | None
) -> Sequence[SessionRow]:
    session_id = _decode_session_id(runtime.settings, token)
    now = runtime.clock.now()
    async with open_owner_connection(runtime.database) as connection:
        result = await connection.execute(
            SELECT_SESSION, {"session_id": session_id, "org_id": org_id}
        )
        rows = result.all()
        if not rows or now - rows[0].last_used_at > SESSION_LIFETIME:
            raise InvalidSessionError
        if now - rows[0].last_used_at > LAST_USED_RESOLUTION:
            await connection.execute(
                update(AccountSession)
                .where(col(AccountSession.id) == session_id)
                .values(last_used_at=now)
            )
    return rows


def _build_identity(row: SessionRow) -> Identity:
    return Identity(row.session_id, row.account_id, row.email, row.language)
