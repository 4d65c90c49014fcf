"""Request body limits. They apply before authentication, which runs after the body is parsed."""

import re

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from rokad.core.errors import BodyTooLargeError, PhotoTooLargeError

MAX_JSON_BYTES = 64 * 1024
MAX_PHOTO_BYTES = 10 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024
PHOTO_UPLOAD_PATH = re.compile(r"/expenses/[^/]+/photos$")


class BodyLimitMiddleware:
    """Unlike Starlette's own middleware, this answers in the API's error format."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self.app(scope, receive, send)
            return

        is_photo = PHOTO_UPLOAD_PATH.search(scope["path"]) is not None
        max_bytes = MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES if is_photo else MAX_JSON_BYTES
        error_class = PhotoTooLargeError if is_photo else BodyTooLargeError
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes > max_bytes:
                raise error_class
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise error_class
            return message

        await self.app(scope, receive_within_limit, send)
