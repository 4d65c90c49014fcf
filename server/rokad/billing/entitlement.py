"""Derives a business's plan from its subscriptions and the operator's extension."""

import datetime as dt
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import col, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from rokad.billing.models import Subscription
from rokad.core.errors import NotFoundError
from rokad.organizations.models import Organization
from rokad.organizations.plan import get_plan_status

RENEWAL_MARGIN = dt.timedelta(days=1)


async def lock_organization(session: AsyncSession, org_id: UUID) -> Organization:
    organization = await session.get(Organization, org_id, with_for_update={"key_share": True})
    if organization is None:
        raise NotFoundError(f"Organization {org_id} does not exist.")
    return organization


async def refresh_plan(session: AsyncSession, organization: Organization, now: dt.datetime) -> None:
    """Recomputes the plan of `organization`, which the caller has locked."""
    successor = aliased(Subscription)
    subscriptions = await session.exec(
        select(Subscription).where(
            Subscription.org_id == organization.id,
            ~col(Subscription.is_revoked),
            ~exists().where(col(successor.replaced_purchase_id) == Subscription.purchase_id),
        )
    )
    end_times = [_get_access_end(subscription, now) for subscription in subscriptions]
    if organization.plan_extended_until:
        end_times.append(organization.plan_extended_until)
    organization.subscription_expires_at = max(end_times, default=None)
    organization.plan_status = get_plan_status(
        organization.trial_ends_at, organization.subscription_expires_at, now
    )


def _get_access_end(subscription: Subscription, now: dt.datetime) -> dt.datetime:
    # Only a check after the expiry tells a lapse from a renewal. Until the store has answered
    # one, each refresh keeps the plan a margin ahead, however long the store is unavailable.
    if subscription.checked_at < subscription.expires_at:
        return max(subscription.expires_at, now + RENEWAL_MARGIN)
    return subscription.expires_at
