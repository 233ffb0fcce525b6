from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q

from notes.models import PersonalNote
from schedule.selectors import select_service_values
from songs.models import Song
from sync.cursor import Cursor
from sync.models import Change, Collection
from teams.models import Membership

PAGE_SIZE = 1000
SONG_SUMMARY_COLUMNS = [
    column.attname for column in Song._meta.fields if column.name != "chart_text"
]


class ChangeRow(NamedTuple):
    revision: int
    collection: str
    record_id: UUID
    is_deleted: bool


@dataclass
class SyncPage:
    membership: Membership
    cursor: Cursor
    has_more: bool = False
    records: dict[str, Iterable[object]] = field(default_factory=lambda: defaultdict(list))
    deletions: list[ChangeRow] = field(default_factory=list)


def get_sync_page(*, membership: Membership, since: Cursor) -> SyncPage:
    team = membership.team
    if since.revision == team.revision:
        return SyncPage(membership, cursor=since)
    # A cursor is ahead of the counter when the database has been restored from a backup.
    if since.revision == 0 or since.revision > team.revision:
        since = Cursor(first_sync_revision=team.revision)

    queryset = Change.objects.filter(
        Q(owner=None) | Q(owner_id=membership.user_id),
        team=team,
        revision__range=(since.revision + 1, team.revision),
    )
    if since.revision < since.first_sync_revision:
        queryset = queryset.exclude(
            collection=Collection.NOTIFICATIONS, revision__lte=since.first_sync_revision
        )
    rows = queryset.order_by("revision").values_list(*ChangeRow._fields)
    changes = [ChangeRow(*row) for row in rows[: PAGE_SIZE + 1]]
    has_more = len(changes) > PAGE_SIZE
    changes = changes[:PAGE_SIZE]
    return SyncPage(
        membership,
        cursor=since._replace(revision=changes[-1].revision if has_more else team.revision),
        has_more=has_more,
        records=_select_changed_records(membership, changes),
        deletions=[change for change in changes if change.is_deleted],
    )


def _select_changed_records(
    membership: Membership, changes: list[ChangeRow]
) -> dict[str, Iterable[object]]:
    record_ids: dict[str, list[UUID]] = defaultdict(list)
    for change in changes:
        if not change.is_deleted:
            record_ids[change.collection].append(change.record_id)
    records: dict[str, Iterable[object]] = defaultdict(list)
    for collection, ids in record_ids.items():
        records[collection] = _select_records(membership, Collection(collection), ids)
    return records


def _select_records(
    membership: Membership, collection: Collection, ids: list[UUID]
) -> Iterable[object]:
    team = membership.team
    match collection:
        case Collection.MEMBERS:
            return team.memberships.filter(user_id__in=ids).select_related("user")
        case Collection.SONGS:
            songs = Song.objects.filter(team=team, id__in=ids, is_deleted=False)
            return list(songs.values(*SONG_SUMMARY_COLUMNS))
        case Collection.SERVICES:
            return select_service_values(team.services.filter(id__in=ids, is_deleted=False))
        case Collection.NOTES:
            return PersonalNote.objects.filter(
                user_id=membership.user_id, id__in=ids, is_deleted=False
            )
        case Collection.AWAY_PERIODS:
            periods = team.away_periods.filter(id__in=ids, is_deleted=False)
            return periods if membership.is_leader else periods.filter(user_id=membership.user_id)
        case Collection.NOTIFICATIONS:
            notifications = team.notifications.filter(user_id=membership.user_id, id__in=ids)
            return notifications.order_by("created_at")
