from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import User
from core.errors import ApiError, ErrorCode
from schedule import notices
from schedule.models import Assignment, BandAssignment, Rsvp, Service, ServiceStatus
from schedule.selectors import filter_mentioning, select_service_documents, select_upcoming_services
from schedule.serializers import ServiceContentSerializer
from schedule.setlist import Values, replace_band, replace_items, require_playable_songs
from sync.changes import record_changes
from sync.models import Collection
from sync.versions import check_base_version, check_delete_version
from teams.access import lock_team_as_leader
from teams.models import Team

MAX_SERVICES_PER_TEAM = 20_000


@transaction.atomic
def save_service(
    *,
    user: User,
    service_id: UUID,
    team_id: UUID,
    version: int,
    items: list[Values],
    band_assignments: list[Values] | None = None,
    **fields: Any,
) -> Service:
    team = lock_team_as_leader(user, team_id).team
    service = select_service_documents().filter(id=service_id).first()
    if service and service.team_id != team.id:
        raise ApiError(ErrorCode.NOT_FOUND)
    check_base_version(service, version)

    service = service or _build_service(team=team, service_id=service_id)
    previous_content = ServiceContentSerializer(service).data
    previous_user_ids = service.get_assigned_user_ids()
    was_upcoming = version > 0 and service.is_upcoming()
    previous_date = service.get_local_start().date() if version > 0 else None
    service.save_next_version(updated_by=user, **fields)
    if service.get_local_start().date() != previous_date:
        # The replies were for another day.
        Rsvp.objects.filter(service=service).delete()
    replace_items(team=team, service=service, items=items)
    require_playable_songs(service)
    if band_assignments is not None:
        replace_band(team=team, service=service, assignments=band_assignments)
    record_changes(team, Collection.SERVICES, [service.id])

    service = select_service_documents().get(id=service_id)
    if (
        service.status == ServiceStatus.PUBLISHED
        and (was_upcoming or service.is_upcoming())
        and ServiceContentSerializer(service).data != previous_content
    ):
        user_ids = previous_user_ids | service.get_assigned_user_ids()
        notices.notify_update(team=team, service=service, user_ids=user_ids)
    return service


@transaction.atomic
def change_service_status(
    *, user: User, service_id: UUID, version: int, status: ServiceStatus
) -> Service:
    team, service = _lock_service_as_leader(user=user, service_id=service_id)
    check_base_version(service, version)
    if service.status == status:
        return service
    if service.status == ServiceStatus.DRAFT and status == ServiceStatus.CANCELLED:
        # Its members were never told of it, so no notification or calendar event may name it.
        raise ApiError(ErrorCode.SERVICE_NOT_PUBLISHED)
    service.save_next_version(updated_by=user, status=status)
    require_playable_songs(service)
    record_changes(team, Collection.SERVICES, [service.id])
    notices.notify_status_change(team=team, service=service)
    return service


@transaction.atomic
def delete_service(*, user: User, service_id: UUID, version: int | None = None) -> None:
    team, service = _lock_service_as_leader(user=user, service_id=service_id)
    if service.is_deleted:
        return
    check_delete_version(service, version)
    if service.status == ServiceStatus.PUBLISHED:
        raise ApiError(ErrorCode.SERVICE_PUBLISHED)
    service.save_next_version(updated_by=user, is_deleted=True)
    record_changes(team, Collection.SERVICES, [service.id], is_deleted=True)


def unassign_from_upcoming_services(*, team: Team, user: User) -> None:
    """Leaves each version as it is, so that a leader's edit in progress does not conflict."""
    services = filter_mentioning(select_upcoming_services(team), user)
    service_ids = list(services.values_list("id", flat=True))
    Assignment.objects.filter(user=user, item__service__in=service_ids).delete()
    BandAssignment.objects.filter(user=user, service__in=service_ids).delete()
    Rsvp.objects.filter(user=user, service__in=service_ids).delete()
    record_changes(team, Collection.SERVICES, service_ids)


def _lock_service_as_leader(*, user: User, service_id: UUID) -> tuple[Team, Service]:
    team = lock_team_as_leader(user, get_object_or_404(Service, id=service_id).team_id).team
    return team, select_service_documents().get(id=service_id)


def _build_service(*, team: Team, service_id: UUID) -> Service:
    if team.services.filter(is_deleted=False).count() >= MAX_SERVICES_PER_TEAM:
        raise ApiError(
            ErrorCode.LIMIT_REACHED, f"A team can have up to {MAX_SERVICES_PER_TEAM:,} services."
        )
    return Service(id=service_id, team=team)
