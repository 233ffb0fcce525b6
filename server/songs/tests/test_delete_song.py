from songs.models import Song
from tests.api import create_client, get_error
from tests.factories import SongFactory


def test_delete_song_keeps_the_row(team, leader):
    song = SongFactory(team=team)

    assert create_client(leader).delete(f"/songs/{song.id}").status_code == 204
    assert Song.objects.get().is_deleted


def test_delete_song_succeeds_when_already_deleted(team, leader):
    song = SongFactory(team=team, is_deleted=True, version=2)

    assert create_client(leader).delete(f"/songs/{song.id}?version=1").status_code == 204


def test_delete_song_returns_409_when_version_is_stale(team, leader):
    song = SongFactory(team=team, version=2)

    response = create_client(leader).delete(f"/songs/{song.id}?version=1")

    assert get_error(response) == (409, "version_conflict")
    assert not Song.objects.get().is_deleted


def test_delete_song_returns_403_for_a_member(team, member):
    song = SongFactory(team=team)

    assert get_error(create_client(member).delete(f"/songs/{song.id}")) == (403, "leader_required")
    assert not Song.objects.get().is_deleted
