from availability.models import AwayPeriod
from tests.api import get_error, get_sync_page, put_away_period


def test_put_away_period_reaches_the_leader_through_sync(team, leader, member):
    period = put_away_period(member, team).json()

    assert period["userId"] == str(member.id)
    assert get_sync_page(leader, team)["awayPeriods"] == [period]


def test_put_away_period_accepts_a_single_day(team, member):
    response = put_away_period(member, team, startDate="2030-01-06", endDate="2030-01-06")

    assert response.status_code == 200


def test_put_away_period_returns_400_when_it_ends_before_it_starts(team, member):
    response = put_away_period(member, team, startDate="2030-01-06", endDate="2030-01-05")

    assert list(response.json()["fields"]) == ["endDate"]
    assert not AwayPeriod.objects.exists()


def test_put_away_period_returns_409_when_version_is_stale(team, member):
    period = put_away_period(member, team).json()

    response = put_away_period(member, team, period["id"], endDate="2030-02-01")

    assert get_error(response) == (409, "version_conflict")
    assert response.json()["serverRecord"] == period
