import secrets
import uuid
from datetime import datetime
from zoneinfo import ZoneInfo

from django.db import models
from django.utils import timezone

from accounts.models import User

MIN_TEAM_NAME_LENGTH = 2
MAX_TEAM_NAME_LENGTH = 60
INVITE_CODE_LENGTH = 8
# Omits 0, O, 1 and I, which are easily confused.
INVITE_CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


class Team(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    name = models.CharField(max_length=MAX_TEAM_NAME_LENGTH)
    time_zone = models.CharField()
    invite_code = models.CharField(
        max_length=INVITE_CODE_LENGTH, unique=True, default=generate_invite_code
    )
    # The sync counter. It is incremented only under this row's lock; see sync.changes.
    revision = models.PositiveBigIntegerField(default=0)
    created_by = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    def get_start_of_today(self) -> datetime:
        now = timezone.now().astimezone(ZoneInfo(self.time_zone))
        return now.replace(hour=0, minute=0, second=0, microsecond=0, fold=0)

    def replace_invite_code(self) -> None:
        self.invite_code = generate_invite_code()
        self.save(update_fields=["invite_code"])


class TeamRole(models.TextChoices):
    LEADER = "leader"
    MEMBER = "member"


class Membership(models.Model):
    team = models.ForeignKey(Team, on_delete=models.CASCADE, related_name="memberships")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="memberships")
    role = models.CharField(choices=TeamRole.choices)
    joined_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="membership_is_unique", fields=["team", "user"]),
            models.CheckConstraint(
                name="membership_role_is_valid", condition=models.Q(role__in=TeamRole.values)
            ),
        ]

    @property
    def is_leader(self) -> bool:
        return self.role == TeamRole.LEADER

    @property
    def visible_invite_code(self) -> str | None:
        return self.team.invite_code if self.is_leader else None
