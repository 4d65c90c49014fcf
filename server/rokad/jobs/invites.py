"""Sends the invite e-mails that are pending in the `invite` table."""

import datetime as dt
import logging

from sqlmodel import col, delete, select, update

from rokad.core.owner_session import open_owner_session
from rokad.core.runtime import Runtime
from rokad.gateways.mailer import Email, MailDeliveryError, RecipientRefusedError
from rokad.jobs.invite_email import render_invite_email
from rokad.members.invites import INVITE_LIMIT_PERIOD
from rokad.members.models import Invite, Member
from rokad.organizations.models import Organization

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = dt.timedelta(minutes=1)
MAX_RETRY_DELAY = dt.timedelta(hours=1)
# About three days of hourly retries.
MAX_ATTEMPTS = 80


async def send_invites(runtime: Runtime) -> None:
    while invite := await _claim_invite(runtime):
        await _deliver_invite(runtime, invite)
    async with open_owner_session(runtime.database) as session:
        await session.exec(
            delete(Invite).where(
                col(Invite.next_attempt_at).is_(None),
                col(Invite.created_at) < runtime.clock.now() - INVITE_LIMIT_PERIOD,
            )
        )


async def _claim_invite(runtime: Runtime) -> Invite | None:
    """Commits the retry before the attempt, so other workers skip it and a crash only delays it."""
    now = runtime.clock.now()
    statement = (
        select(Invite)
        .where(col(Invite.next_attempt_at) <= now)
        .order_by(col(Invite.next_attempt_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    async with open_owner_session(runtime.database) as session:
        invite = (await session.exec(statement)).first()
        if invite is not None:
            backoff_factor = min(2**invite.attempt_count, MAX_RETRY_DELAY // FIRST_RETRY_DELAY)
            invite.attempt_count += 1
            is_last_attempt = invite.attempt_count >= MAX_ATTEMPTS
            invite.next_attempt_at = (
                None if is_last_attempt else now + FIRST_RETRY_DELAY * backoff_factor
            )
    return invite


async def _deliver_invite(runtime: Runtime, invite: Invite) -> None:
    sent_at = None
    try:
        if email := await _compose_email(runtime, invite):
            await runtime.mailer.send(email)
            sent_at = runtime.clock.now()
    except RecipientRefusedError as error:
        logger.warning("Invite %s was dropped: %s", invite.id, error)
    except MailDeliveryError as error:
        logger.warning("Attempt %d of invite %s failed: %s", invite.attempt_count, invite.id, error)
        return
    async with open_owner_session(runtime.database) as session:
        await session.exec(
            update(Invite).filter_by(id=invite.id).values(next_attempt_at=None, sent_at=sent_at)
        )


async def _compose_email(runtime: Runtime, invite: Invite) -> Email | None:
    """Returns None if signing in with the invited address would no longer give access."""
    statement = (
        select(Member, Organization.name)
        .join_from(Member, Organization)
        .where(
            Member.id == invite.member_id,
            Member.email == invite.email,
            col(Member.active),
            col(Organization.closing_member_id).is_(None),
        )
    )
    async with open_owner_session(runtime.database) as session:
        row = (await session.exec(statement)).first()
    if row is None:
        return None
    member, business_name = row
    return render_invite_email(invite, member.role, business_name)
