from typing import NamedTuple
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from accounts.models import User
from songs.models import Song, SongRevision
from teams.access import get_membership

REVISION_PAGE_SIZE = 50


class RevisionPage(NamedTuple):
    revisions: list[SongRevision]
    has_more: bool


def get_song(*, user: User, song_id: UUID) -> Song:
    return get_object_or_404(Song, id=song_id, team__memberships__user=user, is_deleted=False)


def select_songs(*, user: User, team_id: UUID, ids: list[UUID]) -> QuerySet[Song]:
    return get_membership(user, team_id).team.songs.filter(id__in=ids, is_deleted=False)


def get_revision_page(*, user: User, song_id: UUID, before: int | None = None) -> RevisionPage:
    queryset = get_song(user=user, song_id=song_id).revisions.order_by("-id")
    if before is not None:
        queryset = queryset.filter(id__lt=before)
    revisions = list(queryset[: REVISION_PAGE_SIZE + 1])
    return RevisionPage(revisions[:REVISION_PAGE_SIZE], len(revisions) > REVISION_PAGE_SIZE)
