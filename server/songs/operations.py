from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.template.defaultfilters import pluralize

from accounts.models import User
from core.errors import ApiError, ErrorCode
from schedule.selectors import count_upcoming_services
from songs.models import RevisionKind, Song, SongRevision
from sync.changes import record_changes
from sync.models import Collection
from sync.versions import check_base_version, check_delete_version
from teams.access import lock_team_as_leader, lock_team_as_member
from teams.models import Team

MAX_SONGS_PER_TEAM = 10_000


@transaction.atomic
def save_song(*, user: User, song_id: UUID, team_id: UUID, version: int, **content: Any) -> Song:
    team = lock_team_as_member(user, team_id).team
    song = Song.objects.filter(id=song_id).first()
    if song and song.team_id != team.id:
        raise ApiError(ErrorCode.NOT_FOUND)
    check_base_version(song, version)

    song = song or _build_song(team=team, song_id=song_id)
    song.save_next_version(updated_by=user, **content)
    song.revisions.create(
        kind=RevisionKind.SAVED,
        version=song.version,
        created_by=user,
        created_at=song.updated_at,
        **song.get_content(),
    )
    record_changes(team, Collection.SONGS, [song.id])
    return song


@transaction.atomic
def save_discarded_edit(*, user: User, song_id: UUID, **content: Any) -> SongRevision:
    song = get_object_or_404(Song, id=song_id)
    lock_team_as_member(user, song.team_id)
    return song.revisions.create(
        kind=RevisionKind.DISCARDED, created_by=user, **{**song.get_content(), **content}
    )


@transaction.atomic
def delete_song(*, user: User, song_id: UUID, version: int | None = None) -> None:
    song = get_object_or_404(Song, id=song_id)
    team = lock_team_as_leader(user, song.team_id).team
    song.refresh_from_db()
    if song.is_deleted:
        return
    check_delete_version(song, version)
    if count := count_upcoming_services(team=team, song=song):
        raise ApiError(ErrorCode.SONG_IN_USE, f"Used in {count} upcoming service{pluralize(count)}")
    song.save_next_version(updated_by=user, is_deleted=True)
    record_changes(team, Collection.SONGS, [song.id], is_deleted=True)


def _build_song(*, team: Team, song_id: UUID) -> Song:
    if team.songs.filter(is_deleted=False).count() >= MAX_SONGS_PER_TEAM:
        raise ApiError(
            ErrorCode.LIMIT_REACHED, f"A library can hold up to {MAX_SONGS_PER_TEAM:,} songs."
        )
    return Song(id=song_id, team=team)
