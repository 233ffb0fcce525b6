import csv

import pytest

from tests.api import build_item, create_client, post_service_action, put_service
from tests.factories import SongFactory


def publish_service(leader, team, songs, starts_at="2020-03-01T10:00:00Z"):
    items = [build_item(song) for song in songs]
    service = put_service(leader, team, startsAt=starts_at, items=items).json()
    return post_service_action(leader, service, "publish").json()


def get_rows(leader, team, start_date="2020-01-01", end_date="2099-12-31"):
    query = {"startDate": start_date, "endDate": end_date}
    response = create_client(leader).get(f"/teams/{team.id}/song-usage", query)
    return list(csv.reader(response.content.decode().splitlines()))


def test_song_usage_counts_a_song_once_per_service(team, leader):
    song = SongFactory(team=team, title="Holy, Holy", author="Heber", ccli_number="1156")
    publish_service(leader, team, [song, song])
    publish_service(leader, team, [song])

    assert get_rows(leader, team) == [
        ["Title", "Author", "CCLI number", "Count"],
        ["Holy, Holy", "Heber", "1156", "2"],
    ]


def test_song_usage_ignores_draft_cancelled_and_future_services(team, leader, song):
    put_service(leader, team, startsAt="2020-03-01T10:00:00Z", items=[build_item(song)])
    post_service_action(leader, publish_service(leader, team, [song]), "cancel")
    publish_service(leader, team, [song], "2099-01-01T10:00:00Z")

    assert get_rows(leader, team)[1:] == []


@pytest.mark.parametrize(("day", "expected_row_count"), [("2020-02-29", 0), ("2020-03-01", 1)])
def test_song_usage_reads_dates_in_the_time_zone_of_the_team(
    team, leader, song, day, expected_row_count
):
    create_client(leader).patch(f"/teams/{team.id}", {"timeZone": "Pacific/Auckland"})
    publish_service(leader, team, [song], "2020-03-01T09:00:00+13:00")

    assert len(get_rows(leader, team, day, day)[1:]) == expected_row_count


def test_song_usage_includes_a_deleted_song(team, leader, song):
    publish_service(leader, team, [song])
    create_client(leader).delete(f"/songs/{song.id}")

    assert get_rows(leader, team)[1][0] == song.title


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@Home"])
def test_song_usage_keeps_a_formula_as_text(team, leader, text):
    publish_service(leader, team, [SongFactory(team=team, title=text, author=text)])

    assert get_rows(leader, team)[1][:2] == [f"'{text}", f"'{text}"]
