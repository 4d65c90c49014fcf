import datetime as dt

from rokad.organizations.models import Organization
from rokad.organizations.plan import count_trial_days_remaining, get_plan_status
from rokad.organizations.schemas import OrganizationResponse


def build_organization_response(
    organization: Organization, now: dt.datetime
) -> OrganizationResponse:
    return OrganizationResponse(
        id=organization.id,
        name=organization.name,
        currency=organization.currency,
        default_threshold=organization.default_threshold,
        plan_status=get_plan_status(
            organization.trial_ends_at, organization.subscription_expires_at, now
        ),
        trial_ends_at=organization.trial_ends_at,
        trial_days_remaining=count_trial_days_remaining(organization.trial_ends_at, now),
        subscription_expires_at=organization.subscription_expires_at,
        is_closing=organization.closing_member_id is not None,
    )
