from tests.api import create_client, get_error
from tests.factories import SongFactory


def test_get_song_includes_the_chart_text(team, member):
    song = SongFactory(team=team)

    assert create_client(member).get(f"/songs/{song.id}").json()["chartText"] == song.chart_text


def test_get_song_returns_404_for_a_deleted_song(team, member):
    song = SongFactory(team=team, is_deleted=True)

    assert get_error(create_client(member).get(f"/songs/{song.id}")) == (404, "not_found")
