from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import User
from core.errors import ApiError, ErrorCode
from notes.models import PersonalNote
from realtime.events import signal_private_change
from songs.models import Song
from sync.changes import record_private_changes
from sync.models import Collection
from sync.versions import check_base_version, check_delete_version
from teams.access import lock_team_as_member
from teams.models import Team

MAX_NOTES_PER_SONG = 100


@transaction.atomic
def save_note(
    *, user: User, note_id: UUID, song_id: UUID, version: int, section_label: str, text: str
) -> PersonalNote:
    # A deleted song is accepted, so that a note written offline does not fail to sync.
    song = get_object_or_404(Song, id=song_id)
    team = lock_team_as_member(user, song.team_id).team
    note = PersonalNote.objects.filter(id=note_id).first()
    if note and (note.user_id, note.song_id) != (user.id, song.id):
        raise ApiError(ErrorCode.NOT_FOUND)
    check_base_version(note, version)

    note = note or _build_note(user=user, song=song, note_id=note_id)
    note.save_next_version(section_label=section_label, text=text)
    _record_change(team=team, note=note)
    return note


@transaction.atomic
def delete_note(*, user: User, note_id: UUID, version: int | None = None) -> None:
    note = get_object_or_404(user.notes, id=note_id)
    team = lock_team_as_member(user, note.song.team_id).team
    note.refresh_from_db()
    if note.is_deleted:
        return
    check_delete_version(note, version)
    note.save_next_version(is_deleted=True, text="")
    _record_change(team=team, note=note)


def _build_note(*, user: User, song: Song, note_id: UUID) -> PersonalNote:
    if user.notes.filter(song=song, is_deleted=False).count() >= MAX_NOTES_PER_SONG:
        raise ApiError(
            ErrorCode.LIMIT_REACHED, f"You can have up to {MAX_NOTES_PER_SONG} notes on a song."
        )
    return PersonalNote(id=note_id, user=user, song=song)


def _record_change(*, team: Team, note: PersonalNote) -> None:
    owner_ids = {note.id: note.user_id}
    record_private_changes(team, Collection.NOTES, owner_ids, is_deleted=note.is_deleted)
    signal_private_change(team_id=team.id, user_id=note.user_id)
