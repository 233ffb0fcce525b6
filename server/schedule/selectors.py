from collections.abc import Iterable, Mapping
from typing import Any

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, Q, QuerySet
from django.db.models.functions import JSONObject

from accounts.models import User
from schedule.models import Assignment, BandAssignment, Rsvp, Service, ServiceStatus, SetlistItem
from songs.models import Song
from teams.models import Team


def select_service_documents() -> QuerySet[Service]:
    """Services with their child rows, in a constant number of queries."""
    return Service.objects.prefetch_related("items__assignments", "band_assignments", "rsvps")


def select_service_values(services: QuerySet[Service]) -> Iterable[Mapping[str, Any]]:
    """The same documents as dictionaries, in one query.

    A full sync page has over 20,000 child rows, which take seconds to load as model instances.
    """
    service_id = OuterRef("id")
    items = _aggregate_rows(
        SetlistItem.objects.filter(service=service_id),
        "public_id",
        "song_id",
        "key",
        "notes",
        "section_order",
        assignments=_aggregate_rows(
            Assignment.objects.filter(item=OuterRef("id")), "user_id", "role"
        ),
    )
    band = _aggregate_rows(BandAssignment.objects.filter(service=service_id), "user_id", "role")
    rsvps = _aggregate_rows(Rsvp.objects.filter(service=service_id), "user_id", "status")
    # An annotation cannot have the name of a relation, so the children share one JSON object.
    children = JSONObject(items=items, band_assignments=band, rsvps=rsvps)
    return [{**row, **row["children"]} for row in services.annotate(children=children).values()]


def _aggregate_rows(rows: QuerySet[Any], *names: str, **arrays: ArraySubquery) -> ArraySubquery:
    """Returns `rows` as an array of JSON objects, in their model's default order."""
    json_object = JSONObject(**{name: name for name in names}, **arrays)
    return ArraySubquery(rows.order_by(*rows.model._meta.ordering).values(json=json_object))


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
