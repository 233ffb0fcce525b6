from uuid import uuid4

import pytest

from songs.models import Song
from tests.api import create_client, get_error, put_song
from tests.factories import SongFactory


def test_put_song_creates_version_1_with_every_field(team, member):
    fields = {
        "title": "Señor",
        "author": "Anonymous",
        "originalKey": "Bbm",
        "bpm": 72,
        "timeSig": "6/8",
        "tags": ["Hymn"],
        "youtubeUrl": "https://youtu.be/abc",
        "spotifyUrl": "https://open.spotify.com/track/abc",
        "copyright": "Public domain",
        "ccliNumber": "22025",
        "chartText": "  [G]Hello\n",
    }

    song_id = put_song(member, team, **fields).json()["id"]

    stored = create_client(member).get(f"/songs/{song_id}").json()
    assert stored.items() >= {**fields, "version": 1, "updatedBy": str(member.id)}.items()


def test_put_song_increments_the_version(team, member):
    song = SongFactory(team=team)

    assert put_song(member, team, song.id, version=1).json()["version"] == 2


def test_put_song_keeps_an_omitted_field(team, member):
    song = SongFactory(team=team, author="John Newton")

    assert put_song(member, team, song.id, version=1).json()["author"] == "John Newton"


@pytest.mark.parametrize("empty_value", ["", None])
def test_put_song_clears_an_empty_field(team, member, empty_value):
    song = SongFactory(team=team, author="John Newton")

    assert put_song(member, team, song.id, version=1, author=empty_value).json()["author"] is None


@pytest.mark.parametrize("version", [0, 1, 3])
def test_put_song_returns_409_with_the_server_record_when_version_differs(team, member, version):
    song = SongFactory(team=team, version=2)

    response = put_song(member, team, song.id, version=version)

    assert get_error(response) == (409, "version_conflict")
    assert response.json()["serverRecord"]["chartText"] == song.chart_text
    assert Song.objects.get().title == song.title


@pytest.mark.parametrize("version", [0, 1])
def test_put_song_returns_410_when_the_song_was_deleted(team, member, version):
    song = SongFactory(team=team, is_deleted=True)

    assert get_error(put_song(member, team, song.id, version=version)) == (410, "record_deleted")
    assert Song.objects.get().is_deleted


def test_put_song_returns_410_when_an_edited_song_does_not_exist(team, member):
    assert get_error(put_song(member, team, uuid4(), version=3)) == (410, "record_deleted")


def test_put_song_returns_404_for_the_song_id_of_another_team(team, member):
    song = SongFactory()

    assert get_error(put_song(member, team, song.id, version=1)) == (404, "not_found")
    assert Song.objects.get().version == 1


def test_put_song_returns_400_when_the_library_is_full(team, member, monkeypatch):
    monkeypatch.setattr("songs.operations.MAX_SONGS_PER_TEAM", 1)
    SongFactory(team=team)

    assert get_error(put_song(member, team)) == (400, "limit_reached")
    assert Song.objects.count() == 1


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "a" * 120),
        ("bpm", 30),
        ("bpm", 250),
        ("chartText", "a" * 20_000),
        ("chartText", ""),
        ("youtubeUrl", "https://www.youtube.com/watch?v=abc"),
        ("youtubeUrl", "https://m.youtube.com/watch?v=abc"),
        ("youtubeUrl", "https://music.youtube.com/watch?v=abc"),
    ],
    ids=lambda value: str(value)[:30],
)
def test_put_song_accepts_a_valid_value(team, member, field, value):
    assert put_song(member, team, **{field: value}).json()[field] == value


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", " "),
        ("title", "a" * 121),
        ("title", "a\0"),
        ("originalKey", "H"),
        ("originalKey", "Gmaj"),
        ("bpm", 29),
        ("bpm", 251),
        ("timeSig", "4/3"),
        ("ccliNumber", "12a"),
        ("copyright", "a" * 301),
        ("pdfFileKey", "chart.pdf"),
        ("tags", ["a"] * 21),
        ("tags", ["a" * 41]),
        ("chartText", "a" * 20_001),
        ("chartText", "[G Hello [C]world"),
        ("chartText", "[G\n]"),
        ("youtubeUrl", "http://youtube.com/watch"),
        ("youtubeUrl", "https://youtube.com.example.org/watch"),
        ("youtubeUrl", "https://youtube.com@example.org/watch"),
        ("spotifyUrl", "https://spotify.com/track/abc"),
    ],
    ids=lambda value: repr(value)[:40],
)
def test_put_song_returns_400_for_an_invalid_value(team, member, field, value):
    response = put_song(member, team, **{field: value})

    assert list(response.json()["fields"]) == [field]
    assert not Song.objects.exists()


def test_put_song_names_the_line_of_an_unmatched_bracket(team, member):
    response = put_song(member, team, chartText="[G]One\n[C Two")

    assert response.json()["message"] == "Line 2 has a [ with no closing ]."
