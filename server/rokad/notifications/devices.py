"""Device registration. It uses the owner session, because a token can move between businesses."""

from uuid import uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import and_, col, delete, or_

from rokad.auth.errors import InvalidSessionError
from rokad.auth.models import AccountSession
from rokad.core.context import Actor
from rokad.core.owner_session import open_owner_session
from rokad.core.runtime import Runtime
from rokad.notifications.models import DeviceToken
from rokad.notifications.schemas import DeviceRegistration


async def register_device(runtime: Runtime, actor: Actor, device: DeviceRegistration) -> None:
    """A phone has one session and one token, so a row that shares only one of them is stale."""
    session_id = actor.identity.session_id
    is_stale = or_(
        and_(DeviceToken.token == device.token, DeviceToken.session_id != session_id),
        and_(DeviceToken.token != device.token, DeviceToken.session_id == session_id),
    )
    values = {
        "session_id": session_id,
        "platform": device.platform,
        "updated_at": runtime.clock.now(),
    }
    upsert = (
        insert(DeviceToken)
        .values(
            id=uuid4(), org_id=actor.org_id, member_id=actor.member_id, token=device.token, **values
        )
        .on_conflict_do_update(
            index_elements=[col(DeviceToken.member_id), col(DeviceToken.token)], set_=values
        )
    )
    async with open_owner_session(runtime.database) as session:
        # A sign-out may have ended the session since the request was authenticated.
        if not await session.get(AccountSession, session_id, with_for_update={"key_share": True}):
            raise InvalidSessionError
        await session.exec(delete(DeviceToken).where(is_stale))
        await session.exec(upsert)
