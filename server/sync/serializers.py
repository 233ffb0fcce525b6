from rest_framework import serializers

from availability.serializers import AwayPeriodSerializer
from core.serializers import ApiSerializer
from notes.serializers import PersonalNoteSerializer
from notifications.serializers import NotificationSerializer
from schedule.serializers import ServiceSerializer
from songs.serializers import SongSummarySerializer
from sync.cursor import CURSOR_PATTERN
from sync.models import Collection
from teams.serializers import MemberSerializer, TeamSerializer


class SyncQuerySerializer(ApiSerializer):
    since = serializers.RegexField(
        CURSOR_PATTERN,
        required=False,
        allow_blank=True,
        help_text="The cursor of the previous response. Omit it for the first sync.",
    )


class DeletionSerializer(ApiSerializer):
    collection = serializers.ChoiceField(Collection.choices)
    id = serializers.UUIDField(source="record_id")


class SyncPageSerializer(ApiSerializer):
    """The records that changed after `since`. Only `team` is present on every page."""

    cursor = serializers.CharField(help_text="Opaque. Send it as `since` in the next request.")
    has_more = serializers.BooleanField()
    team = TeamSerializer(source="membership")
    members = MemberSerializer(source="records.members", many=True)
    songs = SongSummarySerializer(source="records.songs", many=True)
    services = ServiceSerializer(source="records.services", many=True)
    notes = PersonalNoteSerializer(source="records.notes", many=True, help_text="The caller's.")
    away_periods = AwayPeriodSerializer(
        source="records.awayPeriods",
        many=True,
        help_text="The whole team's for a leader, and otherwise the caller's.",
    )
    notifications = NotificationSerializer(
        source="records.notifications",
        many=True,
        help_text="The caller's, from the last 7 days. A first sync has none.",
    )
    deletions = DeletionSerializer(many=True)
