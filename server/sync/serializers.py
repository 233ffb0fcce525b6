from rest_framework import serializers

from core.serializers import ApiSerializer
from songs.serializers import SongSummarySerializer
from sync.models import Collection
from teams.serializers import MemberSerializer, TeamSerializer


class SyncQuerySerializer(ApiSerializer):
    since = serializers.RegexField(
        r"^[0-9]{1,18}$",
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
    deletions = DeletionSerializer(many=True)
