"""The open sockets of one API process, and the items that wait to be sent on each."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from enum import Enum, auto
from uuid import UUID

from rokad.core.context import Actor

MAX_QUEUE_SIZE = 500


class Command(Enum):
    VERIFY_ACCESS = auto()
    CLOSE = auto()


class Subscription:
    """A queue of JSON messages and commands. Writing never waits, so a slow socket delays none."""

    def __init__(self) -> None:
        self._queue: asyncio.Queue[str | Command] = asyncio.Queue()
        self._is_closed = False

    def put(self, item: str | Command) -> None:
        if self._queue.qsize() >= MAX_QUEUE_SIZE:
            self.close()
        if not self._is_closed:
            self._queue.put_nowait(item)

    def close(self) -> None:
        """Discards the backlog. The client fetches what it missed when it reconnects."""
        self._is_closed = True
        while not self._queue.empty():
            self._queue.get_nowait()
        self._queue.put_nowait(Command.CLOSE)

    async def get(self) -> str | Command:
        return await self._queue.get()


class SubscriptionRegistry:
    """Accepts subscriptions only while it is open, which is while the listener is connected."""

    def __init__(self) -> None:
        self._by_member: defaultdict[UUID, set[Subscription]] = defaultdict(set)
        self._actors: dict[Subscription, Actor] = {}
        self._is_open = asyncio.Event()

    def open(self) -> None:
        self._is_open.set()

    def close(self) -> None:
        """Closes every subscription, and each new one until `open`, since events are being lost."""
        self._is_open.clear()
        for subscription in self._actors:
            subscription.close()

    async def wait_until_open(self) -> None:
        await self._is_open.wait()

    @contextmanager
    def subscribe(self, actor: Actor) -> Iterator[Subscription]:
        subscription = Subscription()
        if not self._is_open.is_set():
            subscription.close()
        self._actors[subscription] = actor
        self._by_member[actor.member_id].add(subscription)
        try:
            yield subscription
        finally:
            del self._actors[subscription]
            self._by_member[actor.member_id].remove(subscription)
            if not self._by_member[actor.member_id]:
                del self._by_member[actor.member_id]

    def has_subscriber(self, member_id: UUID) -> bool:
        return member_id in self._by_member

    def publish(self, member_id: UUID, message: str) -> None:
        for subscription in self._by_member.get(member_id, ()):
            subscription.put(message)

    def request_access_check(self, record_id: UUID) -> None:
        """`record_id` is a session, member or organization whose access may have ended."""
        for subscription, actor in self._actors.items():
            if record_id in (actor.identity.session_id, actor.member_id, actor.org_id):
                subscription.put(Command.VERIFY_ACCESS)
