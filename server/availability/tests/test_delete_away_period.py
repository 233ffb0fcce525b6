from tests.api import create_client, get_sync_page, put_away_period


def test_delete_away_period_leaves_a_tombstone(team, leader, member):
    period_id = put_away_period(member, team).json()["id"]

    create_client(member).delete(f"/away-periods/{period_id}")

    assert get_sync_page(leader, team)["deletions"] == [
        {"collection": "awayPeriods", "id": period_id}
    ]
