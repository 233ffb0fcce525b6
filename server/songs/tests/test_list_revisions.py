import pytest

from tests.api import create_client, put_song


def save_titles(user, team, song, titles):
    for version, title in enumerate(titles, start=song.version):
        put_song(user, team, song.id, version=version, title=title)


def get_revisions(user, song, **query):
    return create_client(user).get(f"/songs/{song.id}/revisions", query).json()


def test_list_revisions_returns_every_version_with_its_author_newest_first(
    team, leader, member, song
):
    put_song(member, team, song.id, version=1, chartText="First")
    put_song(leader, team, song.id, version=2, chartText="Second")

    revisions = get_revisions(member, song)["revisions"]

    assert [(entry["version"], entry["chartText"], entry["createdBy"]) for entry in revisions] == [
        (3, "Second", str(leader.id)),
        (2, "First", str(member.id)),
    ]


def test_list_revisions_splits_the_history_into_pages(team, member, song, monkeypatch):
    monkeypatch.setattr("songs.selectors.REVISION_PAGE_SIZE", 2)
    save_titles(member, team, song, "ABC")

    first = get_revisions(member, song)
    second = get_revisions(member, song, before=first["revisions"][-1]["id"])

    assert (first["hasMore"], second["hasMore"]) == (True, False)
    assert [entry["title"] for entry in first["revisions"] + second["revisions"]] == list("CBA")


@pytest.mark.parametrize("titles", ["A", "ABCDE"])
def test_list_revisions_makes_three_queries(team, member, song, titles, django_assert_num_queries):
    save_titles(member, team, song, titles)
    client = create_client(member)

    with django_assert_num_queries(3):
        client.get(f"/songs/{song.id}/revisions")
