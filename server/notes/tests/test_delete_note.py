from notes.models import PersonalNote
from tests.api import create_client, get_error, get_sync_page, put_note


def test_delete_note_sends_the_tombstone_only_to_its_author(team, leader, member, song):
    note_id = put_note(member, song).json()["id"]

    create_client(member).delete(f"/notes/{note_id}")

    assert get_sync_page(member, team)["deletions"] == [{"collection": "notes", "id": note_id}]
    assert get_sync_page(leader, team)["deletions"] == []


def test_delete_note_erases_the_text(member, song):
    note_id = put_note(member, song).json()["id"]

    create_client(member).delete(f"/notes/{note_id}")

    assert PersonalNote.objects.get().text == ""


def test_delete_note_returns_409_when_version_is_stale(member, song):
    note_id = put_note(member, song).json()["id"]
    put_note(member, song, note_id, version=1)

    response = create_client(member).delete(f"/notes/{note_id}?version=1")

    assert get_error(response) == (409, "version_conflict")
    assert not PersonalNote.objects.get().is_deleted
