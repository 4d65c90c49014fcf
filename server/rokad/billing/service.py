"""Plan changes. They use the owner session, because a purchase is unique across businesses."""

import datetime as dt
import logging
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from rokad.billing.entitlement import lock_organization, refresh_plan
from rokad.billing.errors import InvalidReceiptError, ReceiptInUseError
from rokad.billing.models import Subscription
from rokad.billing.schemas import ReceiptVerification
from rokad.core.enums import Store
from rokad.core.errors import ServiceUnavailableError
from rokad.core.owner_session import open_owner_session
from rokad.core.runtime import Runtime
from rokad.gateways.receipt_verifier import (
    ReceiptRefusedError,
    StoreUnavailableError,
    VerifiedPurchase,
)
from rokad.organizations.models import Organization

logger = logging.getLogger(__name__)


async def verify_subscription(
    runtime: Runtime, org_id: UUID, body: ReceiptVerification
) -> Organization:
    purchase = await _fetch_current_purchase(runtime, body)
    organization = await _bind_purchase(runtime, org_id, body.store, purchase)
    try:
        await acknowledge_purchase(runtime, body.store, purchase)
    except StoreUnavailableError as error:
        logger.warning("Acknowledgement is left to the re-check job: %s", error)
    return organization


async def acknowledge_purchase(runtime: Runtime, store: Store, purchase: VerifiedPurchase) -> None:
    """Call this after the purchase is stored: the store refunds an unacknowledged one."""
    if not purchase.needs_acknowledgement:
        return
    await runtime.receipt_verifier.acknowledge(store, purchase)
    async with open_owner_session(runtime.database) as session:
        await session.exec(
            update(Subscription)
            .filter_by(store=store, purchase_id=purchase.purchase_id)
            .values(needs_acknowledgement=False)
        )


async def extend_plan(runtime: Runtime, org_id: UUID, duration: dt.timedelta) -> dt.datetime:
    """Adds `duration` to the end of the trial or plan, or to now if later. Returns the new end."""
    now = runtime.clock.now()
    async with open_owner_session(runtime.database) as session:
        organization = await lock_organization(session, org_id)
        current_end = max(
            now, organization.trial_ends_at, organization.subscription_expires_at or now
        )
        organization.plan_extended_until = current_end + duration
        await refresh_plan(session, organization, now)
    return current_end + duration


def build_subscription(
    org_id: UUID, store: Store, purchase: VerifiedPurchase, now: dt.datetime
) -> Subscription:
    # An App Store customer who resubscribes for another business keeps the same purchase id.
    is_transferred = purchase.account_token not in (None, org_id)
    return Subscription(
        store=store,
        purchase_id=purchase.purchase_id,
        org_id=org_id,
        product_id=purchase.product_id,
        expires_at=purchase.expires_at,
        is_revoked=purchase.is_revoked or is_transferred,
        replaced_purchase_id=purchase.replaced_purchase_id,
        needs_acknowledgement=purchase.needs_acknowledgement,
        checked_at=now,
    )


async def _fetch_current_purchase(runtime: Runtime, body: ReceiptVerification) -> VerifiedPurchase:
    try:
        purchase = await runtime.receipt_verifier.verify(body.store, body.receipt)
    except ReceiptRefusedError as error:
        raise InvalidReceiptError(f"{error}.") from error
    except StoreUnavailableError as error:
        logger.warning("Receipt verification failed: %s", error)
        raise ServiceUnavailableError("The store is unavailable. Retry later.") from error
    if purchase.product_id not in runtime.settings.subscription_product_ids:
        raise InvalidReceiptError(f"Product {purchase.product_id!r} is not a Rokad plan.")
    if purchase.is_revoked or purchase.expires_at <= runtime.clock.now():
        raise InvalidReceiptError("The subscription has expired or has been revoked.")
    return purchase


async def _bind_purchase(
    runtime: Runtime, org_id: UUID, store: Store, purchase: VerifiedPurchase
) -> Organization:
    now = runtime.clock.now()
    async with open_owner_session(runtime.database) as session:
        bound_org_ids = await _list_bound_org_ids(session, store, purchase)
        # A plan change made in the store's own app has no token, and stays with its business.
        owner_id = purchase.account_token or next(iter(bound_org_ids), None)
        if owner_id is None:
            raise InvalidReceiptError("The purchase has no account token.")
        if owner_id != org_id:
            raise ReceiptInUseError
        organizations = {
            affected_id: await lock_organization(session, affected_id)
            for affected_id in sorted({org_id, *bound_org_ids})
        }
        await session.merge(build_subscription(org_id, store, purchase, now))
        for organization in organizations.values():
            await refresh_plan(session, organization, now)
    return organizations[org_id]


async def _list_bound_org_ids(
    session: AsyncSession, store: Store, purchase: VerifiedPurchase
) -> list[UUID]:
    """Returns the businesses that hold `purchase` or the purchase that it replaces."""
    purchase_ids = [purchase.purchase_id, purchase.replaced_purchase_id]
    result = await session.exec(
        select(Subscription.org_id).where(
            Subscription.store == store, col(Subscription.purchase_id).in_(purchase_ids)
        )
    )
    return list(result)
