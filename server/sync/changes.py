"""Writes the change log that sync reads.

`team` must have been read under its row lock, in the current transaction. The lock is held until
commit, so revisions become visible in ascending order and a reader's cursor never skips one.
"""

from collections.abc import Iterable, Mapping
from uuid import UUID

from realtime.events import signal_team_changed
from sync.models import Change, Collection
from teams.models import Team


def record_changes(
    team: Team, collection: Collection, record_ids: Iterable[UUID], *, is_deleted: bool = False
) -> None:
    """Logs changes that the whole team receives, and tells its devices to sync."""
    if owner_ids := dict.fromkeys(record_ids):
        _append_changes(team, collection, owner_ids, is_deleted)
        signal_team_changed(team.id)


def record_private_changes(
    team: Team, collection: Collection, owner_ids: Mapping[UUID, UUID], *, is_deleted: bool = False
) -> None:
    """Logs changes that one user each receives. `owner_ids` maps record ids to user ids."""
    _append_changes(team, collection, owner_ids, is_deleted)


def _append_changes(
    team: Team, collection: Collection, owner_ids: Mapping[UUID, UUID | None], is_deleted: bool
) -> None:
    Change.objects.bulk_create(
        [
            Change(
                team=team,
                collection=collection,
                record_id=record_id,
                revision=revision,
                is_deleted=is_deleted,
                owner_id=owner_ids[record_id],
            )
            for revision, record_id in enumerate(owner_ids, start=team.revision + 1)
        ],
        update_conflicts=True,
        unique_fields=["team", "collection", "record_id"],
        update_fields=["revision", "is_deleted"],
    )
    team.revision += len(owner_ids)
    team.save(update_fields=["revision"])
