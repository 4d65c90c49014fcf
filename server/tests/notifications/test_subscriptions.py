from types import SimpleNamespace
from uuid import uuid4

import pytest

from rokad.notifications.subscriptions import MAX_QUEUE_SIZE, Command, SubscriptionRegistry

ACTOR = SimpleNamespace(member_id=uuid4())


@pytest.fixture
def registry():
    registry = SubscriptionRegistry()
    registry.open()
    return registry


def test_subscriber_that_stops_reading_is_closed(registry, run_async):
    with registry.subscribe(ACTOR) as subscription:
        for index in range(MAX_QUEUE_SIZE + 1):
            registry.publish(ACTOR.member_id, str(index))

        assert run_async(subscription.get) is Command.CLOSE


def test_subscriber_that_stops_reading_does_not_affect_another(registry, run_async):
    messages = [str(index) for index in range(MAX_QUEUE_SIZE + 2)]
    received = []

    with registry.subscribe(ACTOR), registry.subscribe(ACTOR) as subscription:
        for message in messages:
            registry.publish(ACTOR.member_id, message)
            received.append(run_async(subscription.get))

    assert received == messages


def test_subscription_during_a_listener_outage_is_closed(registry, run_async):
    registry.close()

    with registry.subscribe(ACTOR) as subscription:
        assert run_async(subscription.get) is Command.CLOSE


def test_ended_subscription_is_removed(registry):
    with registry.subscribe(ACTOR):
        pass

    assert not registry.has_subscriber(ACTOR.member_id)
