"""The web page's proof that the visitor has entered their e-mail code.

It is a short-lived reference to a session. The session's own token never leaves the server, so
a page left open in a shared browser gives no access to the API.
"""

import datetime as dt

import jwt
from sqlmodel import col, exists, or_, select

from rokad.auth.codes import consume_code
from rokad.auth.errors import InvalidSessionError
from rokad.auth.models import Account, AccountSession
from rokad.auth.schemas import CodeVerification
from rokad.auth.service import sign_in
from rokad.auth.sessions import TOKEN_ALGORITHM, authenticate_account, encode_token, load_token_key
from rokad.core.owner_session import open_owner_session
from rokad.core.runtime import Runtime
from rokad.members.models import Member

AUDIENCE = "deletion-page"
LIFETIME = dt.timedelta(minutes=15)


async def create_page_token(runtime: Runtime, verification: CodeVerification) -> str | None:
    """Returns None, and creates no account, if no account or member has the address."""
    is_known = or_(
        exists().where(col(Account.email) == verification.email),
        exists().where(col(Member.email) == verification.email),
    )
    async with open_owner_session(runtime.database) as session:
        has_data = await session.scalar(select(is_known))
    if not has_data:
        await consume_code(runtime, verification.email, verification.code)
        return None
    identity = await authenticate_account(runtime, await sign_in(runtime, verification))
    claims = {
        "aud": AUDIENCE,
        "sub": identity.account_id,
        "sid": str(identity.session_id),
        "exp": runtime.clock.now() + LIFETIME,
    }
    return jwt.encode(claims, load_token_key(runtime.settings), TOKEN_ALGORITHM)


def exchange_page_token(runtime: Runtime, page_token: str) -> str:
    """Returns the token of the session that `page_token` refers to."""
    key = load_token_key(runtime.settings)
    try:
        # PyJWT would compare the expiry with the system's time and not the runtime's clock.
        claims = jwt.decode(
            page_token, key, [TOKEN_ALGORITHM], {"verify_exp": False}, audience=AUDIENCE
        )
    except jwt.InvalidTokenError as error:
        raise InvalidSessionError from error
    if claims["exp"] < runtime.clock.now().timestamp():
        raise InvalidSessionError
    return encode_token(
        runtime.settings, AccountSession(id=claims["sid"], account_id=claims["sub"])
    )
