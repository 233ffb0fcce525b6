from django.db import models
from django.utils import timezone

from songs.models import Song


class PdfFile(models.Model):
    """An uploaded file, whose bytes never change. Song content refers to it by `pdf_file_key`."""

    # The row outlives a deleted team, so that the cleanup task still finds the stored file.
    song = models.ForeignKey(
        Song, null=True, on_delete=models.SET_NULL, related_name="pdf_files", db_index=False
    )
    key = models.UUIDField()
    size_bytes = models.PositiveIntegerField()
    storage_name = models.CharField()
    # Holds the bytes from the upload's commit until storage has accepted them.
    unstored_content = models.BinaryField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="pdf_file_key_is_unique", fields=["song", "key"])
        ]
        indexes = [
            models.Index(
                name="pdf_file_unstored",
                fields=["id"],
                condition=models.Q(unstored_content__isnull=False),
            )
        ]
