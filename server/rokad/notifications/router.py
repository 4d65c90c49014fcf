from fastapi import APIRouter, WebSocket

from rokad.auth.dependencies import MemberActor, MemberContext
from rokad.auth.errors import MEMBER_ERRORS
from rokad.core.errors import declare_errors
from rokad.core.pagination import PageQuery
from rokad.core.runtime import RuntimeDependency
from rokad.core.schemas import Page
from rokad.notifications import devices, service
from rokad.notifications.live_updates import serve_socket
from rokad.notifications.schemas import (
    DeviceRegistration,
    NotificationResponse,
    NotificationsRead,
    UnreadCountResponse,
)

router = APIRouter(tags=["notifications"], responses=declare_errors(*MEMBER_ERRORS))


@router.get("/notifications")
async def list_notifications(context: MemberContext, page: PageQuery) -> Page[NotificationResponse]:
    return await service.list_notifications(context, page)


@router.post("/notifications/read")
async def mark_notifications_read(
    context: MemberContext, body: NotificationsRead
) -> UnreadCountResponse:
    await service.mark_read(context, body.ids)
    return UnreadCountResponse(unread_count=await service.count_unread(context))


@router.post("/devices", status_code=204)
async def register_device(
    runtime: RuntimeDependency, actor: MemberActor, body: DeviceRegistration
) -> None:
    await devices.register_device(runtime, actor, body)


@router.websocket("/ws")
async def stream_notifications(websocket: WebSocket, runtime: RuntimeDependency) -> None:
    await serve_socket(websocket, runtime, websocket.app.state.subscription_registry)
