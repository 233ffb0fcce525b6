import re
from uuid import UUID

from rest_framework import serializers

from core.serializers import ApiSerializer, ErrorSerializer, OptionalTextField, VersionField
from songs.models import KEY_PATTERN, MAX_BPM, MAX_TITLE_LENGTH, MIN_BPM, ChartType, RevisionKind

MAX_AUTHOR_LENGTH = 200
MAX_COPYRIGHT_LENGTH = 300
MAX_TAG_COUNT = 20
MAX_TAG_LENGTH = 40
MAX_URL_LENGTH = 500
MAX_CHART_TEXT_LENGTH = 20_000
MAX_SECTION_LABEL_LENGTH = 200
MAX_CHARTS_PER_REQUEST = 50

TIME_SIGNATURE_PATTERN = re.compile(r"[1-9][0-9]?/(1|2|4|8|16|32)")
CCLI_NUMBER_PATTERN = re.compile(r"[0-9]+")
YOUTUBE_URL_PATTERN = re.compile(
    r"https://((www\.|m\.|music\.)?youtube\.com|youtu\.be)([/?#]\S*)?", re.IGNORECASE | re.ASCII
)
SPOTIFY_URL_PATTERN = re.compile(r"https://open\.spotify\.com([/?#]\S*)?", re.IGNORECASE | re.ASCII)
UNMATCHED_BRACKET_PATTERN = re.compile(r"\[(?![^\[\]\n]*\])")


def validate_brackets(chart_text: str) -> None:
    if match := UNMATCHED_BRACKET_PATTERN.search(chart_text):
        line_number = chart_text.count("\n", 0, match.start()) + 1
        raise serializers.ValidationError(f"Line {line_number} has a [ with no closing ].")


class KeyField(serializers.RegexField):
    def __init__(self) -> None:
        super().__init__(KEY_PATTERN, error_messages={"invalid": "Choose a key, like G or Bbm."})


class SongMetadataSerializer(ApiSerializer):
    title = serializers.CharField()
    author = serializers.CharField(allow_null=True)
    original_key = serializers.CharField()
    bpm = serializers.IntegerField(allow_null=True)
    time_sig = serializers.CharField(allow_null=True)
    tags = serializers.ListField(child=serializers.CharField())
    youtube_url = serializers.CharField(allow_null=True)
    spotify_url = serializers.CharField(allow_null=True)
    chart_type = serializers.ChoiceField(ChartType.choices)
    pdf_file_key = serializers.UUIDField(allow_null=True)
    copyright = serializers.CharField(allow_null=True)
    ccli_number = serializers.CharField(allow_null=True)


class SongSummarySerializer(SongMetadataSerializer):
    id = serializers.UUIDField()
    team_id = serializers.UUIDField()
    version = serializers.IntegerField()
    updated_at = serializers.DateTimeField()
    updated_by = serializers.UUIDField(
        source="updated_by_id", allow_null=True, help_text="Null when the account was deleted."
    )


class SongSerializer(SongSummarySerializer):
    chart_text = serializers.CharField(allow_null=True)


class SongConflictSerializer(ErrorSerializer):
    server_record = SongSerializer(required=False, help_text="Set for `version_conflict`.")


class SongRevisionSerializer(SongMetadataSerializer):
    id = serializers.IntegerField()
    song_id = serializers.UUIDField()
    kind = serializers.ChoiceField(RevisionKind.choices)
    version = serializers.IntegerField(allow_null=True, help_text="Null for a discarded edit.")
    chart_text = serializers.CharField(allow_null=True)
    created_at = serializers.DateTimeField()
    created_by = serializers.UUIDField(
        source="created_by_id", allow_null=True, help_text="Null when the account was deleted."
    )


class SongRevisionPageSerializer(ApiSerializer):
    revisions = SongRevisionSerializer(many=True, help_text="Newest first.")
    has_more = serializers.BooleanField()


class RevisionQuerySerializer(ApiSerializer):
    before = serializers.IntegerField(
        min_value=0, required=False, help_text="The last id of the previous page."
    )


class ChartQuerySerializer(ApiSerializer):
    ids = serializers.CharField(
        help_text=f"Up to {MAX_CHARTS_PER_REQUEST} song ids, separated by commas."
    )

    def validate_ids(self, text: str) -> list[UUID]:
        field = serializers.ListField(
            child=serializers.UUIDField(), max_length=MAX_CHARTS_PER_REQUEST
        )
        return list(field.run_validation(text.split(",")))


class SongContentSerializer(ApiSerializer):
    title = serializers.CharField(
        max_length=MAX_TITLE_LENGTH, error_messages={"blank": "Enter a title."}
    )
    author = OptionalTextField(max_length=MAX_AUTHOR_LENGTH)
    original_key = KeyField()
    bpm = serializers.IntegerField(
        min_value=MIN_BPM, max_value=MAX_BPM, required=False, allow_null=True
    )
    time_sig = OptionalTextField(
        max_length=5,
        pattern=TIME_SIGNATURE_PATTERN,
        error_messages={"invalid": "Enter a time signature, like 4/4 or 6/8."},
    )
    tags = serializers.ListField(
        child=serializers.CharField(max_length=MAX_TAG_LENGTH),
        max_length=MAX_TAG_COUNT,
        required=False,
    )
    youtube_url = OptionalTextField(
        max_length=MAX_URL_LENGTH,
        pattern=YOUTUBE_URL_PATTERN,
        error_messages={"invalid": "Use an https link to youtube.com or youtu.be."},
    )
    spotify_url = OptionalTextField(
        max_length=MAX_URL_LENGTH,
        pattern=SPOTIFY_URL_PATTERN,
        error_messages={"invalid": "Use an https link to open.spotify.com."},
    )
    copyright = OptionalTextField(max_length=MAX_COPYRIGHT_LENGTH)
    ccli_number = OptionalTextField(
        max_length=12,
        pattern=CCLI_NUMBER_PATTERN,
        error_messages={"invalid": "A CCLI number has only digits."},
    )
    chart_type = serializers.ChoiceField(ChartType.choices, required=False)
    pdf_file_key = serializers.UUIDField(required=False, allow_null=True)
    chart_text = serializers.CharField(
        max_length=MAX_CHART_TEXT_LENGTH,
        trim_whitespace=False,
        validators=[validate_brackets],
        required=False,
        allow_null=True,
        allow_blank=True,
    )


class SaveSongSerializer(SongContentSerializer):
    """An omitted optional field keeps its value."""

    team_id = serializers.UUIDField()
    version = VersionField()
