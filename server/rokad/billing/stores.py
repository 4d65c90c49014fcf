import jwt

from rokad.billing.app_store import AppStoreClient
from rokad.billing.play_store import PlayStoreClient, ServiceAccount
from rokad.core.clock import Clock
from rokad.core.enums import Store
from rokad.core.settings import Settings
from rokad.gateways.receipt_verifier import ReceiptVerifier, StoreClient, StoreReceiptVerifier


def create_receipt_verifier(settings: Settings, clock: Clock) -> ReceiptVerifier:
    """Returns a verifier that refuses every receipt of a store with no credentials."""
    clients: dict[Store, StoreClient] = {}
    if settings.apple_issuer_id or settings.apple_key_id or settings.apple_private_key_file:
        clients[Store.APP_STORE] = _create_app_store_client(settings, clock)
    if settings.google_service_account_file:
        clients[Store.PLAY_STORE] = PlayStoreClient(
            api_url=settings.google_api_url,
            package_name=settings.google_package_name,
            service_account=ServiceAccount.model_validate_json(
                settings.google_service_account_file.read_bytes()
            ),
            clock=clock,
        )
    return StoreReceiptVerifier(clients)


def _create_app_store_client(settings: Settings, clock: Clock) -> AppStoreClient:
    if not (settings.apple_issuer_id and settings.apple_key_id and settings.apple_private_key_file):
        raise ValueError(
            "APPLE_ISSUER_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY_FILE must be set together"
        )
    return AppStoreClient(
        api_url=settings.apple_api_url,
        bundle_id=settings.apple_bundle_id,
        issuer_id=settings.apple_issuer_id,
        key_id=settings.apple_key_id,
        private_key=jwt.Key.load(settings.apple_private_key_file.read_text(), "ES256"),
        clock=clock,
    )
