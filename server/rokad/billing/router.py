from fastapi import APIRouter

from rokad.auth.dependencies import AdminActor
from rokad.auth.errors import ADMIN_ERRORS
from rokad.billing import service
from rokad.billing.errors import InvalidReceiptError, ReceiptInUseError
from rokad.billing.schemas import OperatorContactResponse, ReceiptVerification
from rokad.core.errors import declare_errors
from rokad.core.runtime import RuntimeDependency
from rokad.organizations.responses import build_organization_response
from rokad.organizations.schemas import OrganizationResponse

router = APIRouter(tags=["billing"])


@router.post(
    "/subscriptions/verify",
    responses=declare_errors(*ADMIN_ERRORS, InvalidReceiptError, ReceiptInUseError),
)
async def verify_subscription(
    runtime: RuntimeDependency, actor: AdminActor, body: ReceiptVerification
) -> OrganizationResponse:
    organization = await service.verify_subscription(runtime, actor.org_id, body)
    return build_organization_response(organization, runtime.clock.now())


@router.get("/operator-contact")
async def get_operator_contact(runtime: RuntimeDependency) -> OperatorContactResponse:
    return OperatorContactResponse(email=runtime.settings.operator_email)
