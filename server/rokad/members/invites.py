"""Queues invite e-mails, which a job sends after the commit."""

import datetime as dt
from uuid import UUID

from sqlmodel import func, select

from rokad.core.context import TenantContext
from rokad.core.database import run_after_commit
from rokad.core.locks import acquire_advisory_lock
from rokad.gateways.job_queue import JobName
from rokad.members.errors import TooManyInvitesError
from rokad.members.models import Invite

INVITE_LIMIT_PERIOD = dt.timedelta(days=1)


async def queue_invite(context: TenantContext, member_id: UUID, email: str) -> None:
    actor, runtime = context.actor, context.runtime
    now = runtime.clock.now()
    await _require_invite_allowance(context, email, since=now - INVITE_LIMIT_PERIOD)
    context.session.add(
        Invite(
            org_id=actor.org_id,
            member_id=member_id,
            email=email,
            sender_account_id=actor.identity.account_id,
            sender_name=actor.name,
            language=actor.identity.language,
            next_attempt_at=now,
            created_at=now,
        )
    )
    run_after_commit(context.session, lambda: runtime.job_queue.enqueue(JobName.SEND_INVITES))


async def _require_invite_allowance(context: TenantContext, email: str, since: dt.datetime) -> None:
    session, settings = context.session, context.runtime.settings
    sender_id = context.actor.identity.account_id
    await acquire_advisory_lock(session, f"invite-sender:{sender_id}")
    await acquire_advisory_lock(session, f"invite-email:{email}")
    counts = func.count_invites(sender_id, email, since).table_valued(
        "sender_count", "address_count"
    )
    result = await session.exec(select(counts.c.sender_count, counts.c.address_count))
    sender_count, address_count = result.one()
    if sender_count >= settings.invite_daily_limit_per_sender:
        raise TooManyInvitesError(
            f"A user can send {settings.invite_daily_limit_per_sender} invites a day."
        )
    if address_count >= settings.invite_daily_limit_per_address:
        raise TooManyInvitesError(
            f"An address can get {settings.invite_daily_limit_per_address} invites a day."
        )
