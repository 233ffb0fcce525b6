from django.db import models

from accounts.models import User
from core.models import VersionedRecord
from songs.models import Song

MAX_NOTE_LENGTH = 500


class PersonalNote(VersionedRecord):
    """Private to `user`: no route or socket message gives it to anyone else."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="notes")
    song = models.ForeignKey(Song, on_delete=models.CASCADE, related_name="+")
    section_label = models.CharField(blank=True)
    text = models.CharField(max_length=MAX_NOTE_LENGTH)
