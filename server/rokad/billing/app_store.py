"""Client of the App Store Server API: https://developer.apple.com/documentation/appstoreserverapi"""

import datetime as dt
from dataclasses import dataclass
from enum import IntEnum
from typing import Any

import jwt
from pydantic import AwareDatetime

from rokad.billing.store_api import (
    StorePayload,
    open_store_client,
    parse_account_token,
    quote_path_segment,
    raise_for_lookup_status,
)
from rokad.core.clock import Clock
from rokad.gateways.receipt_verifier import ReceiptRefusedError, VerifiedPurchase

TOKEN_LIFETIME = dt.timedelta(minutes=5)


class SubscriptionStatus(IntEnum):
    ACTIVE = 1
    EXPIRED = 2
    BILLING_RETRY = 3
    BILLING_GRACE_PERIOD = 4
    REVOKED = 5


class LastTransaction(StorePayload):
    status: SubscriptionStatus
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(StorePayload):
    last_transactions: list[LastTransaction]


class StatusResponse(StorePayload):
    data: list[SubscriptionGroup]


class TransactionInfo(StorePayload):
    original_transaction_id: str
    product_id: str
    expires_date: AwareDatetime
    app_account_token: str | None = None


class RenewalInfo(StorePayload):
    grace_period_expires_date: AwareDatetime | None = None


@dataclass(frozen=True)
class AppStoreClient:
    api_url: str
    bundle_id: str
    issuer_id: str
    key_id: str
    private_key: jwt.Key
    clock: Clock

    async def fetch_purchase(self, receipt: str) -> VerifiedPurchase:
        """`receipt` is any transaction id. The API returns all of that customer's subscriptions."""
        async with open_store_client(self.api_url) as client:
            response = await client.get(
                f"/inApps/v1/subscriptions/{quote_path_segment(receipt)}",
                headers={"Authorization": f"Bearer {self._create_token()}"},
            )
            raise_for_lookup_status(response)
            purchases = [
                _build_purchase(last_transaction)
                for group in StatusResponse.model_validate_json(response.content).data
                for last_transaction in group.last_transactions
            ]
        if not purchases:
            raise ReceiptRefusedError("The transaction's customer has no subscription")
        return max(purchases, key=lambda item: (item.purchase_id == receipt, item.expires_at))

    async def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        """Does nothing: an App Store transaction is finished on the phone."""

    def _create_token(self) -> str:
        now = self.clock.now()
        claims = {
            "iss": self.issuer_id,
            "iat": now,
            "exp": now + TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self.bundle_id,
        }
        return jwt.encode(claims, self.private_key, "ES256", headers={"kid": self.key_id})


def _build_purchase(last_transaction: LastTransaction) -> VerifiedPurchase:
    transaction = TransactionInfo.model_validate(
        _decode_payload(last_transaction.signed_transaction_info)
    )
    expires_at = transaction.expires_date
    if last_transaction.status is SubscriptionStatus.BILLING_GRACE_PERIOD:
        renewal = RenewalInfo.model_validate(_decode_payload(last_transaction.signed_renewal_info))
        expires_at = renewal.grace_period_expires_date or expires_at
    return VerifiedPurchase(
        purchase_id=transaction.original_transaction_id,
        product_id=transaction.product_id,
        expires_at=expires_at,
        is_revoked=last_transaction.status is SubscriptionStatus.REVOKED,
        account_token=parse_account_token(transaction.app_account_token),
    )


def _decode_payload(signed_payload: str) -> dict[str, Any]:
    # TLS authenticates the payload: it comes straight from Apple and never from a phone.
    return jwt.decode(signed_payload, options={"verify_signature": False})
