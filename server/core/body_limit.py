"""Refuses an oversized request body. Django's ASGI handler would spool all of it first."""

import json
import re
from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass
from typing import Any

from core.errors import ApiError, ErrorCode

Receive = Callable[[], Awaitable[Mapping[str, Any]]]
Send = Callable[[Mapping[str, Any]], Awaitable[None]]
Application = Callable[..., Awaitable[None]]

MAX_BODY_BYTES = 1024 * 1024


@dataclass(frozen=True)
class BodyLimit:
    path_pattern: str
    max_bytes: int
    error_code: ErrorCode


DEFAULT_LIMIT = BodyLimit(".*", MAX_BODY_BYTES, ErrorCode.BODY_TOO_LARGE)


class BodyLimitMiddleware:
    def __init__(self, application: Application, limits: Sequence[BodyLimit]) -> None:
        self.application = application
        self.limits = limits

    def _get_limit(self, path: str) -> BodyLimit:
        matches = (limit for limit in self.limits if re.fullmatch(limit.path_pattern, path))
        return next(matches, DEFAULT_LIMIT)

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        limit = self._get_limit(scope["path"])
        max_bytes, error = limit.max_bytes, ApiError(limit.error_code)
        if int(dict(scope["headers"]).get(b"content-length", 0)) > max_bytes:
            await _send_error(send, error)
            return

        received_bytes = 0

        # A chunked body declares no length. Django abandons the request on a disconnect.
        async def receive_within_limit() -> Mapping[str, Any]:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            return {"type": "http.disconnect"} if received_bytes > max_bytes else message

        await self.application(scope, receive_within_limit, send)
        if received_bytes > max_bytes:
            await _send_error(send, error)


async def _send_error(send: Send, error: ApiError) -> None:
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": error.status, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(error.body).encode()})
