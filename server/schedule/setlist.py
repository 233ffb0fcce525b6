"""Validates and writes the child rows of a service."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from rest_framework.exceptions import ValidationError

from schedule.models import Assignment, BandAssignment, Service, ServiceStatus, SetlistItem
from songs.models import Song
from sync.models import Collection
from teams.models import Team

Values = dict[str, Any]


def replace_items(*, team: Team, service: Service, items: list[Values]) -> None:
    """Makes `items` the setlist of `service`. An omitted field keeps the stored item's value."""
    stored_items = {item.public_id: item for item in service.items.all()}
    _check_songs(
        team=team,
        song_ids={item["song_id"] for item in items}
        - {item.song_id for item in stored_items.values()},
    )
    assignable_ids = _get_assignable_user_ids(
        team=team,
        service=service,
        assignments=[assignment for item in items for assignment in item["assignments"]],
    )

    new_items, new_assignments = [], []
    for position, values in enumerate(items, start=1):
        stored_item = stored_items.get(values["public_id"], SetlistItem())
        item = SetlistItem(
            service=service,
            position=position,
            public_id=values["public_id"],
            song_id=values["song_id"],
            key=values["key"],
            notes=values.get("notes", stored_item.notes),
            section_order=values.get("section_order", stored_item.section_order),
        )
        new_items.append(item)
        new_assignments += [
            Assignment(item=item, user_id=user_id, role=role)
            for user_id, role in _get_unique_pairs(values["assignments"], assignable_ids)
        ]
    SetlistItem.objects.filter(service=service).delete()
    SetlistItem.objects.bulk_create(new_items)
    Assignment.objects.bulk_create(new_assignments)


def replace_band(*, team: Team, service: Service, assignments: list[Values]) -> None:
    assignable_ids = _get_assignable_user_ids(team=team, service=service, assignments=assignments)
    BandAssignment.objects.filter(service=service).delete()
    BandAssignment.objects.bulk_create(
        BandAssignment(service=service, user_id=user_id, role=role)
        for user_id, role in _get_unique_pairs(assignments, assignable_ids)
    )


def require_playable_songs(service: Service) -> None:
    """Refuses a deleted song in a service that is still to be played."""
    if service.status == ServiceStatus.CANCELLED or not service.is_upcoming():
        return
    if song := Song.objects.filter(setlist_items__service=service, is_deleted=True).first():
        message = f"“{song.title}” was deleted from the library. Remove it from the setlist first."
        raise ValidationError({"items": message})


def _check_songs(*, team: Team, song_ids: set[UUID]) -> None:
    if team.songs.filter(id__in=song_ids, is_deleted=False).count() < len(song_ids):
        raise ValidationError({"items": "A song in this setlist isn't in the team's library."})


def _get_assignable_user_ids(
    *, team: Team, service: Service, assignments: list[Values]
) -> set[UUID]:
    """Returns the ids of members, and of former members whom the service still lists.

    An edit made offline can name someone who has left since. That is no error, and the
    assignment is dropped. Anyone who was never on the team is refused.
    """
    user_ids = {assignment["user_id"] for assignment in assignments}
    members = team.memberships.filter(user_id__in=user_ids)
    assignable_ids = {*members.values_list("user_id", flat=True), *service.get_assigned_user_ids()}
    other_ids = user_ids - assignable_ids
    tombstones = team.changes.filter(collection=Collection.MEMBERS, record_id__in=other_ids)
    if tombstones.count() < len(other_ids):
        raise ValidationError({"items": "Someone assigned here isn't on this team."})
    return assignable_ids


def _get_unique_pairs(assignments: list[Values], user_ids: set[UUID]) -> Iterable[tuple[UUID, str]]:
    return dict.fromkeys(
        (assignment["user_id"], assignment["role"])
        for assignment in assignments
        if assignment["user_id"] in user_ids
    )
