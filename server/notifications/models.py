import uuid

from django.db import models
from django.utils import timezone

from accounts.models import DeviceSession, User
from teams.models import Team


class Platform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class DeviceToken(models.Model):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_tokens")
    token = models.CharField(unique=True)
    platform = models.CharField(choices=Platform.choices)
    # Signing out deletes the session, and the token with it.
    session = models.OneToOneField(DeviceSession, null=True, on_delete=models.CASCADE)


class Notification(models.Model):
    """A message to one user. Sync delivers it to the devices that missed the push."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="notifications")
    team = models.ForeignKey(Team, on_delete=models.CASCADE, related_name="notifications")
    service_id = models.UUIDField()
    title = models.CharField()
    body = models.TextField()
    email_details = models.TextField(blank=True)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)


class Transport(models.TextChoices):
    PUSH = "push"
    EMAIL = "email"


class OutboxEntry(models.Model):
    """A send that has not succeeded yet. It commits with the change that caused it."""

    notification = models.ForeignKey(Notification, on_delete=models.CASCADE)
    transport = models.CharField(choices=Transport.choices)
    attempt_count = models.PositiveIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now, db_index=True)
