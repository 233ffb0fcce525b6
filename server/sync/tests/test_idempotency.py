from uuid import uuid4

from songs.models import Song
from tests.api import get_error, put_song

HEADERS = {"Idempotency-Key": "mutation-1"}


def test_a_retry_returns_the_first_response_after_later_edits(team, leader, member):
    song_id = uuid4()
    first = put_song(member, team, song_id, headers=HEADERS)
    put_song(leader, team, song_id, version=1, title="Later")

    retry = put_song(member, team, song_id, headers=HEADERS)

    assert retry.json() == first.json()
    assert Song.objects.get().title == "Later"


def test_a_key_with_another_body_returns_422(team, member):
    song_id = uuid4()
    put_song(member, team, song_id, headers=HEADERS)

    response = put_song(member, team, song_id, headers=HEADERS, version=1)

    assert get_error(response) == (422, "idempotency_key_reused")
    assert Song.objects.get().version == 1


def test_a_refusal_does_not_consume_the_key(team, member):
    song_id = uuid4()
    put_song(member, team, song_id, headers=HEADERS, title="")

    assert put_song(member, team, song_id, headers=HEADERS).status_code == 200


def test_keys_are_separate_for_each_user(team, leader, member):
    put_song(member, team, headers=HEADERS)

    assert put_song(leader, team, headers=HEADERS).status_code == 200


def test_a_key_over_100_characters_returns_400(team, member):
    response = put_song(member, team, headers={"Idempotency-Key": "a" * 101})

    assert get_error(response) == (400, "invalid_request")
