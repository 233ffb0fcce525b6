from typing import Any

from django.db import models
from django.utils import timezone


class VersionedRecord(models.Model):
    """A record that devices create and edit offline.

    Deletion is soft, so that a late retry of the creating request cannot restore the record.
    """

    id = models.UUIDField(primary_key=True)
    version = models.PositiveIntegerField(default=0)
    updated_at = models.DateTimeField(default=timezone.now)
    is_deleted = models.BooleanField(default=False)

    class Meta:
        abstract = True

    def save_next_version(self, **changes: Any) -> None:
        for name, value in changes.items():
            setattr(self, name, value)
        self.version += 1
        self.updated_at = timezone.now()
        self.save(force_insert=self._state.adding)
