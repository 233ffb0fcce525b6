from django.db.models import Q, QuerySet

from accounts.models import User
from schedule.models import Assignment, BandAssignment, Rsvp, Service, ServiceStatus
from songs.models import Song
from teams.models import Team


def select_service_documents() -> QuerySet[Service]:
    """Services with their child rows, in a constant number of queries."""
    return Service.objects.prefetch_related("items__assignments", "band_assignments", "rsvps")


def select_upcoming_services(team: Team) -> QuerySet[Service]:
    """A service is upcoming until its day ends in the team's time zone."""
    return team.services.filter(is_deleted=False, starts_at__gte=team.get_start_of_today())


def filter_assigned(services: QuerySet[Service], user: User) -> QuerySet[Service]:
    return services.filter(
        Q(id__in=Assignment.objects.filter(user=user).values("item__service_id"))
        | Q(id__in=BandAssignment.objects.filter(user=user).values("service_id"))
    )


def filter_mentioning(services: QuerySet[Service], user: User) -> QuerySet[Service]:
    """The services in which `user` is assigned or has replied."""
    replied = services.filter(id__in=Rsvp.objects.filter(user=user).values("service_id"))
    return filter_assigned(services, user) | replied


def count_upcoming_services(*, team: Team, song: Song) -> int:
    services = select_upcoming_services(team).exclude(status=ServiceStatus.CANCELLED)
    return services.filter(items__song=song).distinct().count()
