"""Changes to existing memberships."""

from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import User
from availability.operations import delete_member_away_periods, resend_away_periods
from core.errors import ApiError, ErrorCode
from realtime.events import signal_access_changed
from schedule.operations import unassign_from_upcoming_services
from sync.changes import record_changes
from sync.models import Collection
from teams.access import lock_team_as_leader, lock_team_as_member, require_leader
from teams.models import Membership, Team, TeamRole


@transaction.atomic
def change_member_role(*, user: User, team_id: UUID, user_id: UUID, role: str) -> Membership:
    team = lock_team_as_leader(user, team_id).team
    membership = get_object_or_404(team.memberships, user_id=user_id)
    if role != TeamRole.LEADER:
        _require_another_leader(team=team, user_id=user_id)
    elif not membership.is_leader:
        resend_away_periods(team=team)
    membership.role = role
    membership.save(update_fields=["role"])
    record_changes(team, Collection.MEMBERS, [user_id])
    return membership


@transaction.atomic
def remove_member(*, user: User, team_id: UUID, user_id: UUID) -> None:
    """Any member may leave. Removing someone else takes a leader, and replaces the invite code."""
    caller = lock_team_as_member(user, team_id)
    if user_id != user.id:
        require_leader(caller)
        caller.team.replace_invite_code()
    end_membership(team=caller.team, user_id=user_id)


def end_membership(*, team: Team, user_id: UUID) -> None:
    """The caller holds the lock of `team`."""
    membership = get_object_or_404(team.memberships, user_id=user_id)
    _require_another_leader(team=team, user_id=user_id)
    unassign_from_upcoming_services(team=team, user=membership.user)
    delete_member_away_periods(team=team, user=membership.user)
    team.notifications.filter(user_id=user_id).delete()
    membership.delete()
    record_changes(team, Collection.MEMBERS, [user_id], is_deleted=True)
    signal_access_changed(user_id)


def _require_another_leader(*, team: Team, user_id: UUID) -> None:
    if not team.memberships.filter(role=TeamRole.LEADER).exclude(user_id=user_id).exists():
        raise ApiError(
            ErrorCode.LAST_LEADER, f"{team.name} needs a leader. Promote someone else first."
        )
