from rokad.core.clock import Clock
from rokad.core.settings import Settings
from rokad.gateways.receipt_verifier import ReceiptVerifier, StoreReceiptVerifier


def create_receipt_verifier(settings: Settings, clock: Clock) -> ReceiptVerifier:
    return StoreReceiptVerifier(clients={})
