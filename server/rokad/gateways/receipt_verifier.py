"""Verification of subscription receipts with the app stores."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from rokad.core.enums import Store


@dataclass(frozen=True)
class VerifiedPurchase:
    purchase_id: str
    """The store's identifier of the subscription, constant across renewals."""
    product_id: str
    expires_at: datetime
    is_revoked: bool
    account_token: UUID | None
    """The organization id that the app attached to the purchase."""


class ReceiptRefusedError(Exception):
    """The store does not know the receipt, or no credentials are configured for the store."""


class StoreUnavailableError(Exception):
    """The store did not answer. A retry may succeed."""


class ReceiptVerifier(Protocol):
    async def verify(self, store: Store, receipt: str) -> VerifiedPurchase: ...


class StoreClient(Protocol):
    async def fetch_purchase(self, receipt: str) -> VerifiedPurchase: ...


class StoreReceiptVerifier:
    def __init__(self, clients: Mapping[Store, StoreClient]) -> None:
        self._clients = clients

    async def verify(self, store: Store, receipt: str) -> VerifiedPurchase:
        if store not in self._clients:
            raise ReceiptRefusedError(f"No credentials are configured for store {store.value!r}")
        return await self._clients[store].fetch_purchase(receipt)
