"""Decides who is notified about a service, and when. Callers hold the team's lock."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet, prefetch_related_objects
from django.utils import timezone

from accounts.models import User
from notifications.models import Notification
from notifications.operations import queue_notifications
from schedule.formatting import format_details, format_heading, format_roles
from schedule.models import Service, ServiceStatus
from schedule.selectors import select_service_documents
from teams.access import select_teams_for_update
from teams.models import Team, TeamRole

UPDATE_MERGE_WINDOW = timedelta(minutes=2)


def notify_status_change(*, team: Team, service: Service) -> None:
    title = "You're scheduled" if service.status == ServiceStatus.PUBLISHED else "Service cancelled"
    user_ids = {*service.get_assigned_user_ids(), *service.unnotified_user_ids}
    _notify_users(team=team, service=service, title=title, user_ids=user_ids)
    Service.objects.filter(id=service.id).update(update_notified_at=None, unnotified_user_ids=[])


def notify_update(*, team: Team, service: Service, user_ids: Iterable[UUID] = ()) -> None:
    """Notifies at once, unless the last notice is recent: then one more follows the window."""
    now = timezone.now()
    pending_ids = {*service.unnotified_user_ids, *user_ids}
    row = Service.objects.filter(id=service.id)
    if service.update_notified_at and now < service.update_notified_at + UPDATE_MERGE_WINDOW:
        row.update(unnotified_user_ids=list(pending_ids))
    else:
        _notify_users(team=team, service=service, title="Setlist updated", user_ids=pending_ids)
        row.update(update_notified_at=now, unnotified_user_ids=[])


def notify_decline(*, team: Team, service: Service, user: User) -> None:
    leaders = User.objects.filter(memberships__team=team, memberships__role=TeamRole.LEADER)
    notifications = [
        Notification(
            user=leader,
            team=team,
            service_id=service.id,
            title=f"{' '.join(user.display_name.split()) or 'A member'} can't make it",
            body=format_heading(service),
        )
        for leader in leaders.exclude(id=user.id)
    ]
    queue_notifications(team=team, notifications=notifications)


def notify_merged_updates() -> None:
    """Sends the notices whose merge window has ended. Takes each team's lock itself."""
    for team_id in set(_filter_due(Service.objects.all()).values_list("team_id", flat=True)):
        with transaction.atomic():
            for team in select_teams_for_update().filter(id=team_id):
                for service in _filter_due(select_service_documents().filter(team=team)):
                    notify_update(team=team, service=service)


def _filter_due(services: QuerySet[Service]) -> QuerySet[Service]:
    window_start = timezone.now() - UPDATE_MERGE_WINDOW
    return services.exclude(unnotified_user_ids=[]).filter(update_notified_at__lte=window_start)


def _notify_users(*, team: Team, service: Service, title: str, user_ids: set[UUID]) -> None:
    prefetch_related_objects([service], "items__song")
    heading = format_heading(service)
    is_cancelled = service.status == ServiceStatus.CANCELLED
    notifications = [
        Notification(
            user=user,
            team=team,
            service_id=service.id,
            title=title,
            body=heading if is_cancelled else f"{heading}\n{format_roles(service, user.id)}",
            email_details="" if is_cancelled else format_details(service),
        )
        for user in User.objects.filter(id__in=user_ids, memberships__team=team)
    ]
    queue_notifications(team=team, notifications=notifications)
