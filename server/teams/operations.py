from uuid import UUID

from django.db import transaction

from accounts.models import User
from core.errors import ApiError, ErrorCode
from realtime.events import signal_access_changed, signal_team_changed
from sync.changes import record_changes
from sync.models import Collection
from teams.access import find_membership, lock_team_as_leader, select_teams_for_update
from teams.models import Membership, Team, TeamRole

MAX_TEAMS_PER_USER = 50
MAX_MEMBERS_PER_TEAM = 1000


@transaction.atomic
def create_team(*, user: User, name: str, time_zone: str = "UTC") -> Membership:
    team = Team.objects.create(name=name, time_zone=time_zone, created_by=user)
    return _add_member(team=team, user=user, role=TeamRole.LEADER)


@transaction.atomic
def join_team(*, user: User, code: str) -> Membership:
    invite_code = "".join(code.split()).upper()
    team = select_teams_for_update().filter(invite_code=invite_code).first()
    if team is None:
        raise ApiError(ErrorCode.INVALID_INVITE_CODE)
    return find_membership(user, team.id) or _add_member(team=team, user=user, role=TeamRole.MEMBER)


@transaction.atomic
def update_team(*, user: User, team_id: UUID, changes: dict[str, str]) -> Membership:
    membership = lock_team_as_leader(user, team_id)
    for name, value in changes.items():
        setattr(membership.team, name, value)
    membership.team.save(update_fields=changes.keys())
    signal_team_changed(team_id)
    return membership


@transaction.atomic
def regenerate_invite_code(*, user: User, team_id: UUID) -> Membership:
    membership = lock_team_as_leader(user, team_id)
    membership.team.replace_invite_code()
    signal_team_changed(team_id)
    return membership


def _add_member(*, team: Team, user: User, role: TeamRole) -> Membership:
    if user.memberships.count() >= MAX_TEAMS_PER_USER:
        raise ApiError(ErrorCode.LIMIT_REACHED, f"You can be on up to {MAX_TEAMS_PER_USER} teams.")
    if team.memberships.count() >= MAX_MEMBERS_PER_TEAM:
        raise ApiError(
            ErrorCode.LIMIT_REACHED, f"A team can have up to {MAX_MEMBERS_PER_TEAM:,} members."
        )
    membership = Membership.objects.create(team=team, user=user, role=role)
    record_changes(team, Collection.MEMBERS, [user.id])
    signal_access_changed(user.id)
    return membership
