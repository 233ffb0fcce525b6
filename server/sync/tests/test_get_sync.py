from uuid import uuid4

from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.api import create_client, get_error, get_sync_page, put_song
from tests.factories import bulk_create_services


def get_titles(page):
    return sorted(song["title"] for song in page["songs"])


def test_first_sync_returns_all_40_songs(team, member):
    for _ in range(40):
        put_song(member, team)

    assert len(get_sync_page(member, team)["songs"]) == 40


def test_sync_omits_chart_text(team, member):
    put_song(member, team)

    assert "chartText" not in get_sync_page(member, team)["songs"][0]


def test_sync_returns_only_changes_after_the_cursor(team, member):
    put_song(member, team, title="Before")
    cursor = get_sync_page(member, team)["cursor"]
    put_song(member, team, title="After")

    assert get_titles(get_sync_page(member, team, cursor)) == ["After"]


def test_sync_omits_the_songs_of_other_teams(team, member, outsider):
    put_song(member, team, title="Ours")
    put_song(outsider, outsider.memberships.get().team, title="Theirs")

    assert get_titles(get_sync_page(member, team)) == ["Ours"]


def test_sync_reports_a_deletion_and_a_new_song_of_the_same_title(team, leader):
    deleted_id = put_song(leader, team, title="Dawn").json()["id"]
    cursor = get_sync_page(leader, team)["cursor"]
    create_client(leader).delete(f"/songs/{deleted_id}")
    new_id = put_song(leader, team, title="Dawn").json()["id"]

    page = get_sync_page(leader, team, cursor)

    assert page["deletions"] == [{"collection": "songs", "id": deleted_id}]
    assert [song["id"] for song in page["songs"]] == [new_id]


def test_sync_splits_changes_into_pages(team, member, monkeypatch):
    monkeypatch.setattr("sync.selectors.PAGE_SIZE", 2)
    for title in "ABC":
        put_song(member, team, title=title)

    first = get_sync_page(member, team)
    second = get_sync_page(member, team, first["cursor"])

    assert (get_titles(first), first["hasMore"]) == (["A", "B"], True)
    assert (get_titles(second), second["hasMore"]) == (["C"], False)


def test_sync_starts_over_when_the_cursor_is_ahead_of_the_database(team, member):
    put_song(member, team, title="Restored")

    assert get_titles(get_sync_page(member, team, since="999")) == ["Restored"]


def test_sync_with_nothing_new_makes_two_queries(team, member, django_assert_num_queries):
    put_song(member, team)
    cursor = get_sync_page(member, team)["cursor"]
    client = create_client(member)

    with django_assert_num_queries(2):
        client.get(f"/teams/{team.id}/sync", {"since": cursor})


def test_sync_is_compressed(team, member):
    put_song(member, team)

    response = create_client(member).get(
        f"/teams/{team.id}/sync", headers={"Accept-Encoding": "gzip"}
    )

    assert response["Content-Encoding"] == "gzip"


def test_sync_returns_400_for_a_malformed_cursor(team, member):
    assert get_sync_page(member, team, since="yesterday")["code"] == "validation_failed"


def test_sync_returns_403_for_a_team_that_does_not_exist(user):
    assert get_error(create_client(user).get(f"/teams/{uuid4()}/sync")) == (403, "not_a_member")


def test_first_sync_omits_earlier_notifications_on_every_page(team, member, published, monkeypatch):
    monkeypatch.setattr("sync.selectors.PAGE_SIZE", 1)
    put_song(member, team)
    pages = [get_sync_page(member, team)]
    while pages[-1]["hasMore"]:
        pages.append(get_sync_page(member, team, pages[-1]["cursor"]))

    assert [page["notifications"] for page in pages] == [[], []]


def test_sync_makes_as_many_queries_for_500_services_as_for_5(team, member, song):
    client = create_client(member)

    def count_queries(service_count):
        with CaptureQueriesContext(connection) as queries:
            page = client.get(f"/teams/{team.id}/sync").json()
        assert len(page["services"]) == service_count
        return len(queries)

    bulk_create_services(team, song, member, 5)
    expected_count = count_queries(5)
    bulk_create_services(team, song, member, 495)

    assert count_queries(500) == expected_count
