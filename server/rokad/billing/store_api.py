"""What the clients of the two stores share."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus
from urllib.parse import quote
from uuid import UUID

import httpx
import jwt
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from rokad.gateways.receipt_verifier import ReceiptRefusedError, StoreUnavailableError

TIMEOUT_SECONDS = 5
# 401 and 403 are absent: they mean that the server's credentials are wrong, not the receipt.
REFUSAL_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)


class StorePayload(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


@asynccontextmanager
async def open_store_client(base_url: str) -> AsyncIterator[httpx.AsyncClient]:
    """Raises `StoreUnavailableError` if a request in the block fails or its body is malformed."""
    # The causes are dropped because they quote the URL or body, which contain the receipt.
    try:
        async with httpx.AsyncClient(base_url=base_url, timeout=TIMEOUT_SECONDS) as client:
            yield client
    except httpx.HTTPStatusError as error:
        message = f"{error.request.url.host} answered with status {error.response.status_code}"
        raise StoreUnavailableError(message) from None
    except (httpx.HTTPError, jwt.DecodeError, ValidationError) as error:
        message = f"Request to {base_url} failed with {type(error).__name__}"
        raise StoreUnavailableError(message) from None


def raise_for_lookup_status(response: httpx.Response) -> None:
    if response.status_code in REFUSAL_STATUSES:
        raise ReceiptRefusedError(f"The store refused the receipt with {response.status_code}")
    response.raise_for_status()


def quote_path_segment(value: str) -> str:
    # `quote` keeps dots, and a segment of ".." would select another route.
    return quote(value, safe="") if value.strip(".") else value.replace(".", "%2E")


def parse_account_token(value: str | None) -> UUID | None:
    try:
        return UUID(value or "")
    except ValueError:
        return None
