import zoneinfo
from functools import cache

from rest_framework import serializers

from accounts.models import Role
from core.serializers import ApiSerializer
from teams.models import MAX_TEAM_NAME_LENGTH, MIN_TEAM_NAME_LENGTH, TeamRole


@cache
def get_time_zone_names() -> set[str]:
    # These two are files of the time zone database that phones do not recognize as zones.
    return zoneinfo.available_timezones() - {"localtime", "Factory"}


def validate_time_zone(name: str) -> None:
    if name not in get_time_zone_names():
        raise serializers.ValidationError("Choose a time zone from the list.")


class TeamSerializer(ApiSerializer):
    """A team as the caller sees it."""

    id = serializers.UUIDField(source="team.id")
    name = serializers.CharField(source="team.name")
    time_zone = serializers.CharField(source="team.time_zone")
    role = serializers.ChoiceField(TeamRole.choices)
    invite_code = serializers.CharField(
        source="visible_invite_code", allow_null=True, help_text="Null unless the caller leads."
    )
    created_at = serializers.DateTimeField(source="team.created_at")


class MemberSerializer(ApiSerializer):
    user_id = serializers.UUIDField()
    display_name = serializers.CharField(source="user.display_name")
    instruments = serializers.ListField(
        source="user.instruments", child=serializers.ChoiceField(Role.choices)
    )
    role = serializers.ChoiceField(TeamRole.choices)
    joined_at = serializers.DateTimeField()


class CreateTeamSerializer(ApiSerializer):
    name = serializers.CharField(min_length=MIN_TEAM_NAME_LENGTH, max_length=MAX_TEAM_NAME_LENGTH)
    time_zone = serializers.CharField(
        max_length=64,
        validators=[validate_time_zone],
        required=False,
        help_text="An IANA name, such as Pacific/Auckland. A new team defaults to UTC.",
    )


class UpdateTeamSerializer(CreateTeamSerializer):
    name = serializers.CharField(
        min_length=MIN_TEAM_NAME_LENGTH, max_length=MAX_TEAM_NAME_LENGTH, required=False
    )


class UpdateMemberSerializer(ApiSerializer):
    role = serializers.ChoiceField(TeamRole.choices)


class JoinTeamSerializer(ApiSerializer):
    code = serializers.CharField(max_length=40, help_text="Case and spaces are ignored.")
