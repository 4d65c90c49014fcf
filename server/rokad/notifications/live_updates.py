"""The WebSocket protocol: credentials in, then `ready` and each new notification out."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.websockets import WebSocketState
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from rokad.auth.errors import InvalidSessionError, NotAMemberError
from rokad.auth.permissions import require_access
from rokad.auth.sessions import authenticate_member
from rokad.core.context import Actor
from rokad.core.errors import DomainError
from rokad.core.runtime import Runtime
from rokad.notifications.schemas import SocketCredentials
from rokad.notifications.subscriptions import Command, Subscription, SubscriptionRegistry

HANDSHAKE_TIMEOUT_SECONDS = 10
SEND_TIMEOUT_SECONDS = 10
SESSION_ENDED_CLOSE_CODE = 4401
MEMBERSHIP_ENDED_CLOSE_CODE = 4403
READY_MESSAGE = '{"event":"ready"}'


async def serve_socket(
    websocket: WebSocket, runtime: Runtime, registry: SubscriptionRegistry
) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        close_code = await _run_protocol(websocket, runtime, registry)
        if websocket.client_state is WebSocketState.CONNECTED:
            await websocket.close(close_code)


async def _run_protocol(
    websocket: WebSocket, runtime: Runtime, registry: SubscriptionRegistry
) -> int:
    """Returns the close code."""
    try:
        async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
            message = await websocket.receive()
        credentials = SocketCredentials.model_validate_json(message.get("text") or "")
    except (TimeoutError, ValidationError):
        return status.WS_1008_POLICY_VIOLATION

    try:
        actor = await _authenticate(runtime, credentials.token, credentials.organization_id)
        async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
            await registry.wait_until_open()
        with registry.subscribe(actor) as subscription:
            # A revocation between the authentication and the subscription sent no event here.
            subscription.put(Command.VERIFY_ACCESS)
            subscription.put(READY_MESSAGE)
            await _forward_items(websocket, subscription, runtime, credentials.token, actor)
    except InvalidSessionError:
        return SESSION_ENDED_CLOSE_CODE
    except DomainError:
        return MEMBERSHIP_ENDED_CLOSE_CODE
    except (TimeoutError, SQLAlchemyError):
        return status.WS_1013_TRY_AGAIN_LATER
    return status.WS_1013_TRY_AGAIN_LATER


async def _authenticate(runtime: Runtime, token: str, org_id: UUID | None) -> Actor:
    actor = await authenticate_member(runtime, token, org_id)
    require_access(actor, is_read=True)
    return actor


async def _forward_items(
    websocket: WebSocket, subscription: Subscription, runtime: Runtime, token: str, actor: Actor
) -> None:
    watcher = asyncio.create_task(_close_on_disconnect(websocket, subscription))
    try:
        while (item := await subscription.get()) is not Command.CLOSE:
            if item is Command.VERIFY_ACCESS:
                current_actor = await _authenticate(runtime, token, actor.org_id)
                if current_actor.member_id != actor.member_id:
                    raise NotAMemberError
            else:
                async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                    await websocket.send_text(item)
    finally:
        watcher.cancel()


async def _close_on_disconnect(websocket: WebSocket, subscription: Subscription) -> None:
    while websocket.client_state is WebSocketState.CONNECTED:
        await websocket.receive()
    subscription.close()
