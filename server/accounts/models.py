import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

MAX_EMAIL_LENGTH = 254
MAX_DISPLAY_NAME_LENGTH = 60


class Role(models.TextChoices):
    """What a person does in a song. A user's instruments are roles too."""

    LEAD = "lead", "Lead vocal"
    VOCALS = "vocals"
    KEYS = "keys"
    ACOUSTIC = "acoustic"
    ELECTRIC = "electric"
    BASS = "bass"
    DRUMS = "drums"
    OTHER = "other"


class AccidentalPref(models.TextChoices):
    SHARP = "sharp"
    FLAT = "flat"
    AUTO = "auto"


class User(AbstractBaseUser):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    email = models.EmailField(max_length=MAX_EMAIL_LENGTH, unique=True)
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, blank=True)
    instruments = ArrayField(models.CharField(choices=Role.choices), default=list)
    accidental_pref = models.CharField(choices=AccidentalPref.choices, default=AccidentalPref.AUTO)
    email_notifications = models.BooleanField(default=True)
    created_at = models.DateTimeField(default=timezone.now)

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="user_email_is_lowercase", condition=models.Q(email=Lower("email"))
            )
        ]


class SignInCode(models.Model):
    """An emailed one-time code. Only the newest code of an address is accepted."""

    email = models.EmailField(max_length=MAX_EMAIL_LENGTH, db_index=True)
    code_hash = models.CharField()
    attempt_count = models.PositiveSmallIntegerField(default=0)
    is_used = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)


class DeviceSession(models.Model):
    """One signed-in device. A token is valid only while its session exists."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    renewed_at = models.DateTimeField(default=timezone.now)
