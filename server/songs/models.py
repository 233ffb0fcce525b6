from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from accounts.models import User
from core.models import VersionedRecord
from teams.models import Team

KEY_PATTERN = r"^[A-G][#b]?m?$"
MAX_TITLE_LENGTH = 120
MIN_BPM = 30
MAX_BPM = 250


class ChartType(models.TextChoices):
    TEXT = "text"
    PDF = "pdf"


class SongContent(models.Model):
    """The fields that a user edits."""

    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    author = models.CharField(null=True)
    original_key = models.CharField()
    bpm = models.PositiveSmallIntegerField(null=True)
    time_sig = models.CharField(null=True)
    tags = ArrayField(models.CharField(), default=list)
    youtube_url = models.CharField(null=True)
    spotify_url = models.CharField(null=True)
    chart_type = models.CharField(choices=ChartType.choices, default=ChartType.TEXT)
    chart_text = models.TextField(null=True)
    # The device chooses the key when it saves the song, and uploads the file afterwards.
    pdf_file_key = models.UUIDField(null=True, db_index=True)
    copyright = models.CharField(null=True)
    ccli_number = models.CharField(null=True)

    class Meta:
        abstract = True

    def get_content(self) -> dict[str, Any]:
        return {field.name: getattr(self, field.name) for field in SongContent._meta.fields}


class Song(SongContent, VersionedRecord):
    team = models.ForeignKey(Team, on_delete=models.CASCADE, related_name="songs")
    updated_by = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="song_key_is_valid", condition=models.Q(original_key__regex=KEY_PATTERN)
            ),
            models.CheckConstraint(
                name="song_bpm_is_in_range", condition=models.Q(bpm__range=(MIN_BPM, MAX_BPM))
            ),
        ]


class RevisionKind(models.TextChoices):
    SAVED = "saved"
    # An edit that lost a conflict, and so never became a version of the song.
    DISCARDED = "discarded"


class SongRevision(SongContent):
    song = models.ForeignKey(Song, on_delete=models.CASCADE, related_name="revisions")
    kind = models.CharField(choices=RevisionKind.choices)
    version = models.PositiveIntegerField(null=True)
    created_by = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)
