from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import User
from core.errors import ApiError, ErrorCode
from schedule import notices
from schedule.models import Rsvp, RsvpStatus, Service, ServiceStatus
from schedule.selectors import select_service_documents
from sync.changes import record_changes
from sync.models import Collection
from teams.access import lock_team_as_member


@transaction.atomic
def save_rsvp(*, user: User, service_id: UUID, status: str) -> Service:
    """Leaves the service's version as it is, so that a reply never conflicts with an edit."""
    team = lock_team_as_member(user, get_object_or_404(Service, id=service_id).team_id).team
    service = select_service_documents().get(id=service_id)
    if service.is_deleted:
        raise ApiError(ErrorCode.RECORD_DELETED, "This service was deleted.")
    if user.id not in service.get_assigned_user_ids():
        raise ApiError(ErrorCode.NOT_ASSIGNED)
    if any((rsvp.user_id, rsvp.status) == (user.id, status) for rsvp in service.rsvps.all()):
        return service

    Rsvp.objects.update_or_create(service=service, user=user, defaults={"status": status})
    record_changes(team, Collection.SERVICES, [service.id])
    is_scheduled = service.status != ServiceStatus.CANCELLED and service.is_upcoming()
    if status == RsvpStatus.DECLINED and is_scheduled:
        notices.notify_decline(team=team, service=service, user=user)
    return select_service_documents().get(id=service_id)
