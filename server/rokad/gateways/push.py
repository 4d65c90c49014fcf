"""Push delivery: the interface that a push vendor's adapter would implement."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from rokad.core.enums import DevicePlatform, NotificationType


@dataclass(frozen=True)
class PushDevice:
    token: str
    platform: DevicePlatform


@dataclass(frozen=True)
class PushMessage:
    member_id: UUID
    devices: list[PushDevice]
    title: str
    body: str
    type: NotificationType
    ref_id: UUID


class PushGateway(Protocol):
    async def send(self, message: PushMessage) -> None: ...
