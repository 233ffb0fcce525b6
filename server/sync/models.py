from django.db import models
from django.utils import timezone

from accounts.models import User
from teams.models import Team


class Collection(models.TextChoices):
    """The synced collections. Each value is a key of the sync response."""

    MEMBERS = "members"
    SONGS = "songs"
    SERVICES = "services"
    NOTES = "notes"
    AWAY_PERIODS = "awayPeriods"
    NOTIFICATIONS = "notifications"


class Change(models.Model):
    """The latest change to one record. With `is_deleted`, it is the record's tombstone."""

    team = models.ForeignKey(Team, on_delete=models.CASCADE, related_name="changes", db_index=False)
    collection = models.CharField(choices=Collection.choices)
    record_id = models.UUIDField()
    revision = models.PositiveBigIntegerField()
    is_deleted = models.BooleanField()
    # Set for a private record, which only this user receives.
    owner = models.ForeignKey(User, null=True, on_delete=models.CASCADE, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="change_record_is_unique", fields=["team", "collection", "record_id"]
            ),
            models.UniqueConstraint(name="change_revision_is_unique", fields=["team", "revision"]),
        ]


class IdempotencyRecord(models.Model):
    """The response to a successful write, kept to answer a retry of the same request."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    key = models.CharField()
    request_hash = models.CharField()
    response_status = models.PositiveSmallIntegerField(null=True)
    response_body = models.JSONField(null=True)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="idempotency_key_is_unique", fields=["user", "key"])
        ]
