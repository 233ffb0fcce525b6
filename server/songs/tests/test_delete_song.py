import pytest

from songs.models import Song
from tests.api import (
    build_item,
    create_client,
    format_days_from_now,
    get_error,
    post_service_action,
    put_service,
)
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


@pytest.mark.parametrize(
    ("service_count", "expected_message"),
    [(1, "Used in 1 upcoming service"), (2, "Used in 2 upcoming services")],
)
def test_delete_song_returns_409_when_upcoming_services_use_it(
    team, leader, song, service_count, expected_message
):
    for _ in range(service_count):
        put_service(leader, team, items=[build_item(song), build_item(song)])

    response = create_client(leader).delete(f"/songs/{song.id}")

    assert response.json() == {"code": "song_in_use", "message": expected_message}
    assert not Song.objects.get().is_deleted


def test_delete_song_is_blocked_by_a_service_earlier_today(team, leader, song):
    team.time_zone = "Pacific/Auckland"
    team.save()
    put_service(
        leader, team, startsAt=team.get_start_of_today().isoformat(), items=[build_item(song)]
    )

    assert get_error(create_client(leader).delete(f"/songs/{song.id}")) == (409, "song_in_use")


def test_delete_song_ignores_a_past_service(team, leader, song):
    put_service(leader, team, startsAt=format_days_from_now(-2), items=[build_item(song)])

    assert create_client(leader).delete(f"/songs/{song.id}").status_code == 204


def test_delete_song_ignores_a_cancelled_service(leader, song, published):
    post_service_action(leader, published, "cancel")

    assert create_client(leader).delete(f"/songs/{song.id}").status_code == 204
