from uuid import uuid4

import pytest

from tests.api import create_client, get_error
from tests.factories import SongFactory


def get_charts(client, team, song_ids):
    return client.get(f"/teams/{team.id}/charts", {"ids": ",".join(map(str, song_ids))})


def test_list_charts_returns_only_the_requested_songs_of_the_library(team, member, song):
    SongFactory(team=team)
    song_ids = [song.id, SongFactory(team=team, is_deleted=True).id, SongFactory().id]

    (chart,) = get_charts(create_client(member), team, song_ids).json()

    assert (chart["id"], chart["chartText"]) == (str(song.id), song.chart_text)


@pytest.mark.parametrize("song_count", [1, 50])
def test_list_charts_makes_three_queries(team, member, song_count, django_assert_num_queries):
    song_ids = [song.id for song in SongFactory.create_batch(song_count, team=team)]
    client = create_client(member)

    with django_assert_num_queries(3):
        get_charts(client, team, song_ids)


def test_list_charts_returns_400_for_51_ids(team, member):
    response = get_charts(create_client(member), team, [uuid4() for _ in range(51)])

    assert get_error(response) == (400, "validation_failed")
