import hashlib
import json
from collections.abc import Callable
from functools import wraps
from typing import Any

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from core.errors import ApiError, ErrorCode
from core.schema import IDEMPOTENCY_HEADER, MAX_IDEMPOTENCY_KEY_LENGTH
from sync.models import IdempotencyRecord


def idempotent(handler: Callable[..., Response]) -> Callable[..., Response]:
    """Makes a view method answer a repeated Idempotency-Key with the stored response.

    The record commits with the write. A refusal rolls both back, and a concurrent retry waits
    on the record's unique index.
    """

    @extend_schema(parameters=[IDEMPOTENCY_HEADER])
    @wraps(handler)
    def handle_once(view: APIView, request: AuthenticatedRequest, **kwargs: Any) -> Response:
        key = request.headers.get(IDEMPOTENCY_HEADER.name)
        if not key:
            return handler(view, request, **kwargs)
        if len(key) > MAX_IDEMPOTENCY_KEY_LENGTH or not key.isprintable():
            raise ApiError(ErrorCode.INVALID_REQUEST)

        request_hash = _hash_request(request)
        with transaction.atomic():
            record, is_new = IdempotencyRecord.objects.get_or_create(
                user=request.user, key=key, defaults={"request_hash": request_hash}
            )
            if is_new:
                response = handler(view, request, **kwargs)
                record.response_status, record.response_body = response.status_code, response.data
                record.save(update_fields=["response_status", "response_body"])
                return response
        if record.request_hash != request_hash:
            raise ApiError(ErrorCode.IDEMPOTENCY_KEY_REUSED)
        return Response(record.response_body, status=record.response_status)

    return handle_once


def _hash_request(request: AuthenticatedRequest) -> str:
    canonical_json = json.dumps(
        [request.method, request.get_full_path(), request.data], sort_keys=True
    )
    return hashlib.sha256(canonical_json.encode()).hexdigest()
