"""One-time codes that prove control of an e-mail address. They never look at accounts."""

import asyncio
import datetime as dt
import logging
import secrets
from concurrent.futures import ThreadPoolExecutor
from typing import cast

from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher
from sqlalchemy import ColumnElement, ScalarSelect
from sqlmodel import case, col, delete, func, or_, select, update

from rokad.auth.code_email import render_code_email
from rokad.auth.errors import (
    EmailUnavailableError,
    InvalidCodeError,
    TooManyAttemptsError,
    TooManyCodesError,
)
from rokad.auth.models import SignInCode
from rokad.core.enums import Language
from rokad.core.errors import InvalidFieldError
from rokad.core.locks import acquire_advisory_lock
from rokad.core.owner_session import open_owner_session
from rokad.core.runtime import Runtime
from rokad.gateways.mailer import MailDeliveryError, RecipientRefusedError

logger = logging.getLogger(__name__)

CODE_LIFETIME = dt.timedelta(minutes=10)
MAX_ATTEMPTS = 5
HOUR = dt.timedelta(hours=1)
DAY = dt.timedelta(days=1)

# OWASP's minimum parameters: about 20 ms and 19 MiB per hash, against 170 ms and 64 MiB by default.
hasher = PasswordHash([Argon2Hasher(time_cost=2, memory_cost=19456, parallelism=1)])
# The allocator keeps a hash's 19 MiB for each thread that has computed one.
HASH_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="hash")


async def send_code(runtime: Runtime, email: str, language: Language, client_ip: str) -> None:
    """E-mails a new code, which cancels the address's previous one."""
    record = SignInCode(
        email=email, language=language, client_ip=client_ip, created_at=runtime.clock.now()
    )
    await _insert_within_limits(runtime, record)
    code = f"{secrets.randbelow(1_000_000):06d}"
    code_hash = await asyncio.get_running_loop().run_in_executor(HASH_EXECUTOR, hasher.hash, code)
    await _deliver_code(runtime, record, code)
    # A code is valid only once it is sent, so an undelivered one offers no attempts.
    is_new_code = col(SignInCode.id) == record.id
    async with open_owner_session(runtime.database) as session:
        await acquire_advisory_lock(session, f"code-email:{email}")
        await session.exec(
            update(SignInCode)
            .where(
                col(SignInCode.email) == email,
                or_(is_new_code, col(SignInCode.code_hash).is_not(None)),
            )
            .values(code_hash=case((is_new_code, code_hash)))
        )


async def consume_code(runtime: Runtime, email: str, code: str) -> Language:
    """Checks `code` and uses it up. Returns the language in which it was requested."""
    record = await _count_attempt(runtime, email)
    is_correct = await asyncio.get_running_loop().run_in_executor(
        HASH_EXECUTOR, hasher.verify, code, cast(str, record.code_hash)
    )
    if not is_correct:
        raise InvalidCodeError
    async with open_owner_session(runtime.database) as session:
        result = await session.exec(
            update(SignInCode)
            .where(col(SignInCode.id) == record.id, col(SignInCode.code_hash).is_not(None))
            .values(code_hash=None)
        )
    if result.rowcount == 0:
        raise InvalidCodeError
    return record.language


async def _insert_within_limits(runtime: Runtime, record: SignInCode) -> None:
    def count_since(period: dt.timedelta, *conditions: ColumnElement[bool]) -> ScalarSelect[int]:
        is_recent = col(SignInCode.created_at) > record.created_at - period
        return select(func.count()).where(is_recent, *conditions).scalar_subquery()

    settings = runtime.settings
    has_email = col(SignInCode.email) == record.email
    has_ip = col(SignInCode.client_ip) == record.client_ip
    is_over_limit = or_(
        count_since(HOUR, has_email, has_ip) >= settings.sign_in_hourly_limit_per_address_and_ip,
        count_since(DAY, has_email) >= settings.sign_in_daily_limit_per_address,
        count_since(HOUR, has_ip) >= settings.sign_in_hourly_limit_per_ip,
    )
    async with open_owner_session(runtime.database) as session:
        await acquire_advisory_lock(session, f"code-ip:{record.client_ip}")
        await acquire_advisory_lock(session, f"code-email:{record.email}")
        if await session.scalar(select(is_over_limit)):
            raise TooManyCodesError(
                f"Sign-in codes are limited to {settings.sign_in_hourly_limit_per_address_and_ip}"
                f" an hour and {settings.sign_in_daily_limit_per_address} a day per address,"
                f" and {settings.sign_in_hourly_limit_per_ip} an hour per client IP."
            )
        session.add(record)


async def _deliver_code(runtime: Runtime, record: SignInCode, code: str) -> None:
    try:
        await runtime.mailer.send(render_code_email(record.email, record.language, code))
    except RecipientRefusedError as error:
        raise InvalidFieldError(
            "email", "value_error", "The mail server refused the address"
        ) from error
    except MailDeliveryError as error:
        logger.error("Sign-in code was not sent: %s", error)
        # Retries during an SMTP outage must not use up the user's hourly limit.
        async with open_owner_session(runtime.database) as session:
            await session.exec(delete(SignInCode).where(col(SignInCode.id) == record.id))
        raise EmailUnavailableError from error


async def _count_attempt(runtime: Runtime, email: str) -> SignInCode:
    """Commits the attempt before the code is checked, so parallel and failed guesses all count."""
    statement = select(SignInCode).where(
        SignInCode.email == email,
        SignInCode.created_at > runtime.clock.now() - CODE_LIFETIME,
        col(SignInCode.code_hash).is_not(None),
    )
    async with open_owner_session(runtime.database) as session:
        record = (await session.exec(statement.with_for_update())).first()
        if record is None:
            raise InvalidCodeError
        if record.attempt_count >= MAX_ATTEMPTS:
            raise TooManyAttemptsError
        record.attempt_count += 1
    return record
