import pytest

from notes.models import PersonalNote
from tests.api import get_error, get_sync_page, put_note
from tests.factories import SongFactory


def test_put_note_reaches_only_its_author_through_sync(team, leader, member, song):
    note = put_note(member, song).json()

    assert get_sync_page(member, team)["notes"] == [note]
    assert get_sync_page(leader, team)["notes"] == []


def test_put_note_updates_the_text(member, song):
    note_id = put_note(member, song).json()["id"]

    note = put_note(member, song, note_id, version=1, text="Louder").json()

    assert (note["text"], note["version"]) == ("Louder", 2)


def test_put_note_returns_409_with_the_server_record_when_version_is_stale(member, song):
    note = put_note(member, song).json()

    response = put_note(member, song, note["id"], text="Louder")

    assert get_error(response) == (409, "version_conflict")
    assert response.json()["serverRecord"] == note


@pytest.mark.parametrize("version", [0, 1])
def test_put_note_returns_404_for_the_note_of_a_teammate(leader, member, song, version):
    note = put_note(member, song).json()

    response = put_note(leader, song, note["id"], version=version, text="Mine")

    assert get_error(response) == (404, "not_found")
    assert PersonalNote.objects.get().text == note["text"]


def test_put_note_accepts_a_deleted_song(team, member):
    assert put_note(member, SongFactory(team=team, is_deleted=True)).status_code == 200


@pytest.mark.parametrize(("length", "expected_status"), [(0, 400), (500, 200), (501, 400)])
def test_put_note_accepts_1_to_500_characters(member, song, length, expected_status):
    assert put_note(member, song, text="a" * length).status_code == expected_status


def test_put_note_returns_400_past_the_note_limit(member, song, monkeypatch):
    monkeypatch.setattr("notes.operations.MAX_NOTES_PER_SONG", 1)
    put_note(member, song)

    assert get_error(put_note(member, song)) == (400, "limit_reached")
