"""The messages that a device may send. docs/api.md describes the protocol."""

import json
from typing import Any

from rest_framework import serializers

from core.serializers import ApiSerializer
from songs.serializers import MAX_SECTION_LABEL_LENGTH, KeyField

MAX_MESSAGE_LENGTH = 2048


class AuthenticateSerializer(ApiSerializer):
    token = serializers.CharField()


class WatchSerializer(ApiSerializer):
    service_id = serializers.UUIDField()


class LeadSerializer(WatchSerializer):
    item_id = serializers.UUIDField()
    section_index = serializers.IntegerField(min_value=0, max_value=10_000)
    section_label = serializers.CharField(
        max_length=MAX_SECTION_LABEL_LENGTH, allow_null=True, allow_blank=True, default=None
    )
    section_occurrence = serializers.IntegerField(min_value=0, max_value=10_000, default=0)
    key = KeyField()
    is_resume = serializers.BooleanField(default=False)


SERIALIZER_BY_TYPE: dict[str, type[ApiSerializer]] = {
    "authenticate": AuthenticateSerializer,
    "ping": ApiSerializer,
    "watch": WatchSerializer,
    "unwatch": ApiSerializer,
    "lead": LeadSerializer,
    "stopLeading": ApiSerializer,
}


class InvalidMessageError(Exception):
    pass


def parse_message(text: str | None) -> tuple[str, dict[str, Any]]:
    """Returns the message's type and its validated values."""
    if text is None or len(text) > MAX_MESSAGE_LENGTH:
        raise InvalidMessageError(f"expected text of at most {MAX_MESSAGE_LENGTH} characters")
    try:
        message = json.loads(text)
        return message["type"], SERIALIZER_BY_TYPE[message["type"]].parse(message)
    except (ValueError, RecursionError, TypeError, KeyError, serializers.ValidationError) as error:
        raise InvalidMessageError("expected a JSON object of a known type") from error
