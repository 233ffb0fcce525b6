import pytest

from tests.api import create_client, get_error, get_sync_page


def test_update_me_changes_only_the_given_fields(user):
    client = create_client(user)
    before = client.get("/me").json()

    client.patch("/me", {"accidentalPref": "flat"})

    assert client.get("/me").json() == {**before, "accidentalPref": "flat"}


def test_update_me_drops_repeated_instruments(user):
    response = create_client(user).patch("/me", {"instruments": ["keys", "bass", "keys"]})

    assert response.json()["instruments"] == ["keys", "bass"]


def test_update_me_reaches_teammates_through_sync(team, leader, member):
    cursor = get_sync_page(leader, team)["cursor"]

    create_client(member).patch("/me", {"displayName": "Anna Lind"})

    members = get_sync_page(leader, team, cursor)["members"]
    assert [entry["displayName"] for entry in members] == ["Anna Lind"]


@pytest.mark.parametrize(
    "body",
    [
        {"displayName": " "},
        {"displayName": "a" * 61},
        {"instruments": ["kazoo"]},
        {"accidentalPref": "natural"},
    ],
)
def test_update_me_returns_400_for_an_invalid_field(user, body):
    client = create_client(user)
    before = client.get("/me").json()

    assert get_error(client.patch("/me", body)) == (400, "validation_failed")
    assert client.get("/me").json() == before
