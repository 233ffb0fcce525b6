"""Who may read and write a team's records.

Every write locks the team's row first and checks permissions second. That orders the team's
writes, so version checks, roster rules and the sync counter need no other lock.
"""

from uuid import UUID

from django.db.models import QuerySet

from accounts.models import User
from core.errors import ApiError, ErrorCode
from teams.models import Membership, Team


def select_teams_for_update() -> QuerySet[Team]:
    # A fixed order prevents deadlocks between transactions that lock several teams.
    return Team.objects.select_for_update(no_key=True).order_by("id")


def lock_user_teams(user: User) -> list[Team]:
    return list(select_teams_for_update().filter(id__in=user.memberships.values("team_id")))


def find_membership(user: User, team_id: UUID) -> Membership | None:
    return Membership.objects.select_related("team").filter(user=user, team_id=team_id).first()


def get_membership(user: User, team_id: UUID) -> Membership:
    """Raises NOT_FOUND for an outsider, who must not learn that the record exists."""
    membership = find_membership(user, team_id)
    if membership is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return membership


def lock_team_as_member(user: User, team_id: UUID) -> Membership:
    select_teams_for_update().filter(id=team_id).first()
    return get_membership(user, team_id)


def lock_team_as_leader(user: User, team_id: UUID) -> Membership:
    membership = lock_team_as_member(user, team_id)
    require_leader(membership)
    return membership


def require_leader(membership: Membership) -> None:
    if not membership.is_leader:
        raise ApiError(ErrorCode.LEADER_REQUIRED)
