from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from django.contrib.postgres.fields import ArrayField
from django.db import models

from accounts.models import Role, User
from core.models import VersionedRecord
from songs.models import KEY_PATTERN, Song
from teams.models import Team

MAX_TITLE_LENGTH = 80


class ServiceStatus(models.TextChoices):
    DRAFT = "draft"
    PUBLISHED = "published"
    CANCELLED = "cancelled"


class Service(VersionedRecord):
    """A church service. With its items and assignments, it is one versioned document."""

    team = models.ForeignKey(Team, on_delete=models.CASCADE, related_name="services")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    starts_at = models.DateTimeField()
    notes = models.TextField(null=True)
    status = models.CharField(choices=ServiceStatus.choices, default=ServiceStatus.DRAFT)
    updated_by = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")
    # When "Setlist updated" was last sent, and who has not been told of the edits since.
    update_notified_at = models.DateTimeField(null=True)
    unnotified_user_ids = ArrayField(models.UUIDField(), default=list)

    class Meta:
        indexes = [
            models.Index(
                name="service_has_pending_update",
                fields=["update_notified_at"],
                condition=~models.Q(unnotified_user_ids=[]),
            )
        ]

    def get_local_start(self) -> datetime:
        return self.starts_at.astimezone(ZoneInfo(self.team.time_zone))

    def is_upcoming(self) -> bool:
        return self.starts_at >= self.team.get_start_of_today()

    def get_assignments(self) -> list["Assignment | BandAssignment"]:
        row_assignments = [entry for item in self.items.all() for entry in item.assignments.all()]
        return [*self.band_assignments.all(), *row_assignments]

    def get_assigned_user_ids(self) -> set[UUID]:
        return {assignment.user_id for assignment in self.get_assignments()}

    def get_roles(self, user_id: UUID) -> list[Role]:
        roles = {entry.role for entry in self.get_assignments() if entry.user_id == user_id}
        return [role for role in Role if role in roles]


class SetlistItem(models.Model):
    service = models.ForeignKey(Service, on_delete=models.CASCADE, related_name="items")
    # The id that devices know. It is unique within the service only.
    public_id = models.UUIDField()
    song = models.ForeignKey(Song, on_delete=models.CASCADE, related_name="setlist_items")
    position = models.PositiveSmallIntegerField()
    key = models.CharField()
    notes = models.TextField(null=True)
    # Section labels in playing order. Null means the chart's own order.
    section_order = ArrayField(models.CharField(), null=True)

    class Meta:
        ordering = ["position"]
        constraints = [
            models.UniqueConstraint(name="item_id_is_unique", fields=["service", "public_id"]),
            models.UniqueConstraint(name="item_position_is_unique", fields=["service", "position"]),
            models.CheckConstraint(
                name="item_key_is_valid", condition=models.Q(key__regex=KEY_PATTERN)
            ),
        ]


class Assignment(models.Model):
    item = models.ForeignKey(SetlistItem, on_delete=models.CASCADE, related_name="assignments")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    role = models.CharField(choices=Role.choices)

    class Meta:
        ordering = ["id"]
        constraints = [
            models.UniqueConstraint(name="assignment_is_unique", fields=["item", "user", "role"])
        ]


class BandAssignment(models.Model):
    """A role for the whole service."""

    service = models.ForeignKey(Service, on_delete=models.CASCADE, related_name="band_assignments")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    role = models.CharField(choices=Role.choices)

    class Meta:
        ordering = ["id"]
        constraints = [
            models.UniqueConstraint(
                name="band_assignment_is_unique", fields=["service", "user", "role"]
            )
        ]


class RsvpStatus(models.TextChoices):
    ACCEPTED = "accepted"
    DECLINED = "declined"


class Rsvp(models.Model):
    service = models.ForeignKey(Service, on_delete=models.CASCADE, related_name="rsvps")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+")
    status = models.CharField(choices=RsvpStatus.choices)

    class Meta:
        ordering = ["id"]
        constraints = [models.UniqueConstraint(name="rsvp_is_unique", fields=["service", "user"])]
