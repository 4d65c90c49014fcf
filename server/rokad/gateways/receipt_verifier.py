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
    """The store's identifier of the subscription: constant across renewals, and a valid receipt."""
    product_id: str
    expires_at: datetime
    is_revoked: bool
    account_token: UUID | None
    """The organization id that the app attached to the purchase."""
    replaced_purchase_id: str | None = None
    """The subscription that this one supersedes, after an upgrade or a downgrade."""
    needs_acknowledgement: bool = False


class ReceiptRefusedError(Exception):
    """The store does not know the receipt, or no credentials are configured for the store."""


class StoreUnavailableError(Exception):
    """The store gave no usable answer. A retry may succeed."""


class ReceiptVerifier(Protocol):
    async def verify(self, store: Store, receipt: str) -> VerifiedPurchase: ...

    async def acknowledge(self, store: Store, purchase: VerifiedPurchase) -> None:
        """Reports `purchase` as delivered, or raises `StoreUnavailableError`."""


class StoreClient(Protocol):
    async def fetch_purchase(self, receipt: str) -> VerifiedPurchase: ...

    async def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None: ...


class StoreReceiptVerifier:
    def __init__(self, clients: Mapping[Store, StoreClient]) -> None:
        self._clients = clients

    async def verify(self, store: Store, receipt: str) -> VerifiedPurchase:
        if store not in self._clients:
            raise ReceiptRefusedError(f"No credentials are configured for store {store.value!r}")
        return await self._clients[store].fetch_purchase(receipt)

    async def acknowledge(self, store: Store, purchase: VerifiedPurchase) -> None:
        await self._clients[store].acknowledge_purchase(purchase)
