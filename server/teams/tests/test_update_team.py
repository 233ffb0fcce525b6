from tests.api import create_client, get_error, get_sync_page


def test_update_team_reaches_members_through_sync(team, leader, member):
    changes = {"name": "Evening Band", "timeZone": "Europe/Oslo"}

    create_client(leader).patch(f"/teams/{team.id}", changes)

    assert get_sync_page(member, team)["team"].items() >= changes.items()


def test_update_team_returns_400_for_an_unknown_time_zone(team, leader):
    response = create_client(leader).patch(f"/teams/{team.id}", {"timeZone": "Mars/Olympus"})

    assert get_error(response) == (400, "validation_failed")
    assert get_sync_page(leader, team)["team"]["timeZone"] == "UTC"
