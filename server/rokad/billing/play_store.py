"""Client of the Google Play Developer API: https://developers.google.com/android-publisher"""

import datetime as dt
from dataclasses import dataclass

import httpx
import jwt
from pydantic import AwareDatetime, BaseModel, ConfigDict, SecretStr

from rokad.billing.store_api import (
    StorePayload,
    open_store_client,
    parse_account_token,
    quote_path_segment,
    raise_for_lookup_status,
)
from rokad.core.clock import Clock
from rokad.gateways.receipt_verifier import ReceiptRefusedError, VerifiedPurchase

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
JWT_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = dt.timedelta(minutes=5)
# A cancelled subscription runs until its expiry. Google reports a refunded one as expired.
ENTITLED_STATES = (
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
)


class ServiceAccount(BaseModel):
    """The JSON key file of a Google Cloud service account."""

    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: SecretStr
    private_key_id: str
    token_uri: str


class TokenResponse(BaseModel):
    access_token: str


class LineItem(StorePayload):
    product_id: str
    expiry_time: AwareDatetime | None = None


class AccountIdentifiers(StorePayload):
    obfuscated_external_account_id: str | None = None


class SubscriptionPurchase(StorePayload):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[LineItem]
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()


@dataclass(frozen=True)
class PlayStoreClient:
    api_url: str
    package_name: str
    service_account: ServiceAccount
    clock: Clock

    async def fetch_purchase(self, receipt: str) -> VerifiedPurchase:
        """`receipt` is the purchase token."""
        async with open_store_client(self._get_purchases_url()) as client:
            response = await client.get(
                f"subscriptionsv2/tokens/{quote_path_segment(receipt)}",
                headers=await self._fetch_authorization(client),
            )
            raise_for_lookup_status(response)
            purchase = SubscriptionPurchase.model_validate_json(response.content)
        return _build_purchase(receipt, purchase)

    async def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        """Google refunds a purchase that is not acknowledged within three days."""
        purchase_token = quote_path_segment(purchase.purchase_id)
        async with open_store_client(self._get_purchases_url()) as client:
            response = await client.post(
                f"subscriptions/{purchase.product_id}/tokens/{purchase_token}:acknowledge",
                headers=await self._fetch_authorization(client),
                json={},
            )
            response.raise_for_status()

    def _get_purchases_url(self) -> str:
        return f"{self.api_url}/androidpublisher/v3/applications/{self.package_name}/purchases/"

    async def _fetch_authorization(self, client: httpx.AsyncClient) -> dict[str, str]:
        account = self.service_account
        now = self.clock.now()
        claims = {
            "iss": account.client_email,
            "scope": OAUTH_SCOPE,
            "aud": account.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        assertion = jwt.encode(
            claims,
            jwt.Key.load(account.private_key.get_secret_value(), "RS256"),
            "RS256",
            headers={"kid": account.private_key_id},
        )
        response = await client.post(
            account.token_uri, data={"grant_type": JWT_GRANT_TYPE, "assertion": assertion}
        )
        response.raise_for_status()
        token = TokenResponse.model_validate_json(response.content)
        return {"Authorization": f"Bearer {token.access_token}"}


def _build_purchase(purchase_token: str, purchase: SubscriptionPurchase) -> VerifiedPurchase:
    # An item has no expiry while its payment is pending or its plan change is deferred.
    paid_items = [
        (item.expiry_time, item.product_id) for item in purchase.line_items if item.expiry_time
    ]
    if not paid_items:
        raise ReceiptRefusedError("The purchase has not been paid")
    expires_at, product_id = max(paid_items)
    is_entitled = purchase.subscription_state in ENTITLED_STATES
    is_acknowledged = purchase.acknowledgement_state != "ACKNOWLEDGEMENT_STATE_PENDING"
    return VerifiedPurchase(
        purchase_id=purchase_token,
        product_id=product_id,
        expires_at=expires_at,
        is_revoked=not is_entitled,
        account_token=parse_account_token(
            purchase.external_account_identifiers.obfuscated_external_account_id
        ),
        replaced_purchase_id=purchase.linked_purchase_token,
        needs_acknowledgement=is_entitled and not is_acknowledged,
    )
