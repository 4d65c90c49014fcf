from pydantic import BaseModel

from rokad.core.enums import Store
from rokad.core.fields import OpaqueToken
from rokad.core.schemas import RequestBody


class ReceiptVerification(RequestBody):
    """`receipt` is the App Store transaction id or the Google Play purchase token."""

    store: Store
    receipt: OpaqueToken


class OperatorContactResponse(BaseModel):
    email: str
