from typing import Any

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction, OpenApiParameter

from core.serializers import ErrorSerializer

MAX_IDEMPOTENCY_KEY_LENGTH = 100
IDEMPOTENCY_HEADER = OpenApiParameter(
    "Idempotency-Key",
    {"type": "string", "maxLength": MAX_IDEMPOTENCY_KEY_LENGTH},
    location=OpenApiParameter.HEADER,
    description="Unique per mutation. A retry with the same key gets the first success again.",
)


class ApiSchema(AutoSchema):
    """Adds the error responses that follow from a route's shape. Views declare the others."""

    def _get_response_bodies(self, direction: Direction = "response") -> Any:
        responses = super()._get_response_bodies(direction)
        for status in self._get_implied_error_statuses():
            responses.setdefault(status, self._get_response_for_code(ErrorSerializer, status))
        return dict(sorted(responses.items()))

    def _get_implied_error_statuses(self) -> list[str]:
        statuses = ["400", "503"]
        if self.method in ("POST", "PUT", "PATCH"):
            statuses += ["413", "415"]
        if self.view.permission_classes:
            statuses.append("401")
        if self.view.throttle_classes:
            statuses.append("429")
        if "{" in self.path:
            statuses.append("404")
        if IDEMPOTENCY_HEADER in self.get_override_parameters():
            statuses.append("422")
        return statuses
