"""Follows renewals, lapses and refunds, which the stores do not report by themselves."""

import datetime as dt
import logging

from sqlmodel import and_, col, or_, select

from rokad.billing.entitlement import RENEWAL_MARGIN, lock_organization, refresh_plan
from rokad.billing.models import Subscription
from rokad.billing.service import acknowledge_purchase, build_subscription
from rokad.core.enums import PlanStatus
from rokad.core.owner_session import open_owner_session
from rokad.core.runtime import Runtime
from rokad.gateways.receipt_verifier import ReceiptRefusedError, StoreUnavailableError
from rokad.organizations.models import Organization

logger = logging.getLogger(__name__)

CHECK_INTERVAL = dt.timedelta(days=1)
# Both stores can recover a failed payment for this long, and Google then drops the token.
RECOVERY_PERIOD = dt.timedelta(days=60)


async def recheck_subscriptions(runtime: Runtime) -> None:
    # First, so that plans get their renewal margin even if the stores' timeouts exhaust the job's.
    await _refresh_ending_plans(runtime)
    failure_count = 0
    for subscription in await _list_due_subscriptions(runtime):
        try:
            await _recheck_subscription(runtime, subscription)
        except StoreUnavailableError as error:
            logger.warning("Re-check for organization %s failed: %s", subscription.org_id, error)
            failure_count += 1
    if failure_count:
        raise StoreUnavailableError(f"{failure_count} subscription re-checks failed")


async def _refresh_ending_plans(runtime: Runtime) -> None:
    now = runtime.clock.now()
    statement = select(Organization.id).where(
        or_(
            and_(Organization.plan_status == PlanStatus.TRIAL, Organization.trial_ends_at <= now),
            and_(
                Organization.plan_status == PlanStatus.ACTIVE,
                col(Organization.subscription_expires_at) <= now + RENEWAL_MARGIN,
            ),
        )
    )
    async with open_owner_session(runtime.database) as session:
        org_ids = (await session.exec(statement)).all()
    for org_id in org_ids:
        async with open_owner_session(runtime.database) as session:
            await refresh_plan(session, await lock_organization(session, org_id), now)


async def _list_due_subscriptions(runtime: Runtime) -> list[Subscription]:
    now = runtime.clock.now()
    is_stale = and_(
        Subscription.checked_at <= now - CHECK_INTERVAL,
        Subscription.expires_at > now - RECOVERY_PERIOD,
    )
    is_lapse_unconfirmed = and_(
        Subscription.expires_at <= now, Subscription.checked_at < Subscription.expires_at
    )
    async with open_owner_session(runtime.database) as session:
        result = await session.exec(
            select(Subscription)
            .where(or_(is_stale, is_lapse_unconfirmed, col(Subscription.needs_acknowledgement)))
            .order_by(col(Subscription.checked_at))
        )
        return list(result)


async def _recheck_subscription(runtime: Runtime, subscription: Subscription) -> None:
    store, org_id = subscription.store, subscription.org_id
    now = runtime.clock.now()
    try:
        purchase = await runtime.receipt_verifier.verify(store, subscription.purchase_id)
    except ReceiptRefusedError:
        purchase = None
    async with open_owner_session(runtime.database) as session:
        organization = await lock_organization(session, org_id)
        stored = await session.get_one(Subscription, (store, subscription.purchase_id))
        if stored.checked_at != subscription.checked_at:
            # A request stored a newer answer while the store was answering this one.
            return
        if purchase is None or purchase.purchase_id != stored.purchase_id:
            # The period already paid for runs out by itself.
            stored.checked_at = now
            stored.needs_acknowledgement = False
        else:
            await session.merge(build_subscription(org_id, store, purchase, now))
        await refresh_plan(session, organization, now)
    if purchase is not None:
        await acknowledge_purchase(runtime, store, purchase)
