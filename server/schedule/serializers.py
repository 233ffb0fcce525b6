from typing import Any

from rest_framework import serializers

from accounts.models import Role
from core.serializers import (
    ApiSerializer,
    ErrorSerializer,
    OptionalTextField,
    VersionField,
    validate_year,
)
from schedule.models import MAX_TITLE_LENGTH, RsvpStatus, ServiceStatus
from songs.serializers import MAX_SECTION_LABEL_LENGTH, KeyField

MAX_SERVICE_NOTES_LENGTH = 2000
MAX_ITEM_NOTES_LENGTH = 500
MAX_ITEM_COUNT = 50
MAX_ASSIGNMENT_COUNT = 150
MAX_SECTION_COUNT = 100


class AssignmentSerializer(ApiSerializer):
    user_id = serializers.UUIDField()
    role = serializers.ChoiceField(Role.choices)


class RsvpSerializer(ApiSerializer):
    user_id = serializers.UUIDField()
    status = serializers.ChoiceField(RsvpStatus.choices)


class SetlistItemSerializer(ApiSerializer):
    id = serializers.UUIDField(source="public_id")
    song_id = serializers.UUIDField()
    key = serializers.CharField()
    notes = serializers.CharField(allow_null=True)
    section_order = serializers.ListField(
        child=serializers.CharField(),
        allow_null=True,
        help_text="Section labels in playing order; null for the chart's own order.",
    )
    assignments = AssignmentSerializer(many=True)


class ServiceContentSerializer(ApiSerializer):
    title = serializers.CharField()
    starts_at = serializers.DateTimeField()
    notes = serializers.CharField(allow_null=True)
    band_assignments = AssignmentSerializer(many=True)
    items = SetlistItemSerializer(many=True, help_text="In setlist order.")


class ServiceSerializer(ServiceContentSerializer):
    id = serializers.UUIDField()
    team_id = serializers.UUIDField()
    status = serializers.ChoiceField(ServiceStatus.choices)
    rsvps = RsvpSerializer(many=True)
    version = serializers.IntegerField()
    updated_at = serializers.DateTimeField()
    updated_by = serializers.UUIDField(
        source="updated_by_id", allow_null=True, help_text="Null when the account was deleted."
    )


class ServiceConflictSerializer(ErrorSerializer):
    server_record = ServiceSerializer(required=False, help_text="Set for `version_conflict`.")


class SaveSetlistItemSerializer(ApiSerializer):
    id = serializers.UUIDField(source="public_id")
    song_id = serializers.UUIDField()
    key = KeyField()
    notes = OptionalTextField(max_length=MAX_ITEM_NOTES_LENGTH)
    section_order = serializers.ListField(
        child=serializers.CharField(max_length=MAX_SECTION_LABEL_LENGTH, allow_blank=True),
        max_length=MAX_SECTION_COUNT,
        required=False,
        allow_null=True,
    )
    assignments = serializers.ListSerializer[Any](
        child=AssignmentSerializer(), max_length=MAX_ASSIGNMENT_COUNT
    )


class SaveServiceSerializer(ApiSerializer):
    """An omitted optional field keeps its value."""

    team_id = serializers.UUIDField()
    version = VersionField()
    title = serializers.CharField(
        max_length=MAX_TITLE_LENGTH, error_messages={"blank": "Enter a title."}
    )
    starts_at = serializers.DateTimeField(validators=[validate_year])
    notes = OptionalTextField(max_length=MAX_SERVICE_NOTES_LENGTH)
    band_assignments = serializers.ListSerializer[Any](
        child=AssignmentSerializer(),
        max_length=MAX_ASSIGNMENT_COUNT,
        required=False,
        help_text="The device copies the band into the rows; the server stores both as sent.",
    )
    items = serializers.ListSerializer[Any](
        child=SaveSetlistItemSerializer(),
        max_length=MAX_ITEM_COUNT,
        error_messages={"max_length": f"A setlist can have up to {MAX_ITEM_COUNT} songs."},
    )

    def validate_items(self, items: list[dict[str, Any]]) -> list[dict[str, Any]]:
        if len({item["public_id"] for item in items}) < len(items):
            raise serializers.ValidationError("Two rows of this setlist have the same id.")
        return items


class ServiceVersionSerializer(ApiSerializer):
    version = VersionField()


class SaveRsvpSerializer(ApiSerializer):
    status = serializers.ChoiceField(RsvpStatus.choices)
