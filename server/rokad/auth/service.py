"""Accounts. They span businesses, so they use the owner session."""

import datetime as dt
from uuid import UUID

from sqlalchemy import exists
from sqlalchemy.orm import aliased
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from rokad.auth.codes import consume_code
from rokad.auth.models import Account, AccountSession
from rokad.auth.permissions import can_read
from rokad.auth.schemas import AccountResponse, CodeVerification, MembershipResponse
from rokad.auth.sessions import encode_token
from rokad.core.context import Identity
from rokad.core.enums import DeletionStatus, Language
from rokad.core.idempotency import insert_if_absent
from rokad.core.owner_session import open_owner_session
from rokad.core.runtime import Runtime
from rokad.deletion.models import DeletionRequest
from rokad.deletion.schemas import DeletionRequestResponse
from rokad.members.admins import IS_LAST_ADMIN
from rokad.members.models import Member
from rokad.organizations.models import Organization
from rokad.organizations.responses import build_organization_response


async def sign_in(runtime: Runtime, body: CodeVerification) -> str:
    """Returns a session token, creating the account at its first sign-in."""
    language = await consume_code(runtime, body.email, body.code)
    now = runtime.clock.now()
    async with open_owner_session(runtime.database) as session:
        account_id = await ensure_account(session, body.email, language, now)
        account_session = AccountSession(account_id=account_id, created_at=now, last_used_at=now)
        session.add(account_session)
    return encode_token(runtime.settings, account_session)


async def ensure_account(
    session: AsyncSession, email: str, language: Language, now: dt.datetime
) -> str:
    """Returns the id of the account of a verified address, with its invites linked."""
    await insert_if_absent(session, Account(email=email, language=language, created_at=now))
    account_id = (await session.exec(select(Account.id).where(Account.email == email))).one()
    await _link_invites(session, account_id, email)
    return account_id


async def _link_invites(session: AsyncSession, account_id: str, email: str) -> None:
    """Gives the account every membership that was created for its address."""
    membership = aliased(Member)
    is_already_member = exists().where(
        col(membership.org_id) == Member.org_id, col(membership.user_id) == account_id
    )
    await session.exec(
        update(Member)
        .where(col(Member.email) == email, col(Member.user_id).is_(None), ~is_already_member)
        .values(user_id=account_id)
    )


async def set_language(runtime: Runtime, identity: Identity, language: Language) -> None:
    async with open_owner_session(runtime.database) as session:
        await session.exec(
            update(Account).where(col(Account.id) == identity.account_id).values(language=language)
        )


async def get_account(runtime: Runtime, identity: Identity) -> AccountResponse:
    async with open_owner_session(runtime.database) as session:
        await _link_invites(session, identity.account_id, identity.email)
        memberships = await session.exec(
            select(Member, Organization, IS_LAST_ADMIN)
            .join_from(Member, Organization)
            .where(Member.user_id == identity.account_id)
            .order_by(col(Member.created_at), col(Member.id))
        )
        open_requests = await session.exec(
            select(DeletionRequest).where(
                DeletionRequest.account_id == identity.account_id,
                DeletionRequest.status == DeletionStatus.OPEN,
            )
        )
    requests_by_member = {
        request.member_id: DeletionRequestResponse.model_validate(request, from_attributes=True)
        for request in open_requests
    }
    now = runtime.clock.now()
    return AccountResponse(
        id=UUID(identity.account_id),
        email=identity.email,
        language=identity.language,
        deletion_request=requests_by_member.get(None),
        memberships=[
            MembershipResponse(
                id=member.id,
                name=member.name,
                role=member.role,
                active=can_read(member.id, organization.closing_member_id, is_active=member.active),
                email_alerts=member.email_alerts,
                is_last_admin=is_last_admin,
                organization=build_organization_response(organization, now),
                deletion_request=requests_by_member.get(member.id),
            )
            for member, organization, is_last_admin in memberships
        ],
    )
