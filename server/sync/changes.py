"""Writes the change log that sync reads.

The team's row lock is held until commit, so revisions become visible in ascending order and a
reader's cursor never skips one.
"""

from collections.abc import Iterable
from uuid import UUID

from sync.models import Change, Collection
from teams.models import Team


def record_changes(
    team: Team,
    collection: Collection,
    record_ids: Iterable[UUID],
    *,
    is_deleted: bool = False,
    owner_id: UUID | None = None,
) -> None:
    """`team` must have been read under its row lock, in the current transaction."""
    changes = [
        Change(
            team=team,
            collection=collection,
            record_id=record_id,
            revision=revision,
            is_deleted=is_deleted,
            owner_id=owner_id,
        )
        for revision, record_id in enumerate(record_ids, start=team.revision + 1)
    ]
    if not changes:
        return
    Change.objects.bulk_create(
        changes,
        update_conflicts=True,
        unique_fields=["team", "collection", "record_id"],
        update_fields=["revision", "is_deleted", "owner"],
    )
    team.revision += len(changes)
    team.save(update_fields=["revision"])
