from tests.api import build_song_body, create_client


def test_save_discarded_edit_adds_it_to_the_history(team, member, song):
    client = create_client(member)

    client.post(f"/songs/{song.id}/revisions", build_song_body(team, chartText="Mine"))

    (revision,) = client.get(f"/songs/{song.id}/revisions").json()["revisions"]
    assert revision.items() >= {"kind": "discarded", "version": None, "chartText": "Mine"}.items()


def test_save_discarded_edit_leaves_the_song_unchanged(team, member, song):
    client = create_client(member)
    before = client.get(f"/songs/{song.id}").json()

    client.post(f"/songs/{song.id}/revisions", build_song_body(team, chartText="Mine"))

    assert client.get(f"/songs/{song.id}").json() == before
