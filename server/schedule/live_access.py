"""Who may watch and lead a service during Play set."""

from uuid import UUID

from accounts.models import Role
from core.errors import ApiError, ErrorCode
from schedule.models import Assignment
from teams.models import Membership


def get_watchable_team_id(user_id: UUID, service_id: UUID) -> UUID:
    return _get_membership(user_id, service_id).team_id


def check_can_lead(user_id: UUID, service_id: UUID, item_id: UUID, *, is_starting: bool) -> None:
    """A team leader or the song's leader may start, and may then go on to any song."""
    if _get_membership(user_id, service_id).is_leader:
        return
    leads = Assignment.objects.filter(item__service_id=service_id, user_id=user_id, role=Role.LEAD)
    if is_starting:
        leads = leads.filter(item__public_id=item_id)
    if not leads.exists():
        raise ApiError(
            ErrorCode.LEADER_REQUIRED, "Only a team leader or this song's leader can lead."
        )


def _get_membership(user_id: UUID, service_id: UUID) -> Membership:
    membership = Membership.objects.filter(
        user_id=user_id, team__services__id=service_id, team__services__is_deleted=False
    ).first()
    if membership is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return membership
