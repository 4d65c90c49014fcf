from sqlmodel import col, delete

from rokad.auth.codes import DAY
from rokad.auth.models import AccountSession, SignInCode
from rokad.auth.sessions import SESSION_LIFETIME
from rokad.core.owner_session import open_owner_session
from rokad.core.runtime import Runtime


async def clean_up_sign_ins(runtime: Runtime) -> None:
    """Removes expired sessions, and the codes that no rate limit counts any more."""
    now = runtime.clock.now()
    async with open_owner_session(runtime.database) as session:
        await session.exec(delete(SignInCode).where(col(SignInCode.created_at) < now - DAY))
        await session.exec(
            delete(AccountSession).where(col(AccountSession.last_used_at) < now - SESSION_LIFETIME)
        )
