from tests.api import get_sync_page, patch_role, put_away_period
from tests.factories import MembershipFactory


def test_sync_sends_a_member_only_their_own_away_periods(team, leader, member):
    put_away_period(leader, team)
    own_period = put_away_period(member, team).json()

    assert get_sync_page(member, team)["awayPeriods"] == [own_period]


def test_sync_sends_earlier_away_periods_to_a_promoted_member(team, leader, member):
    period = put_away_period(leader, team).json()
    cursor = get_sync_page(member, team)["cursor"]

    patch_role(leader, team, member, "leader")

    assert get_sync_page(member, team, cursor)["awayPeriods"] == [period]


def test_sync_sends_no_away_period_of_others_to_a_demoted_leader(team, leader):
    other_leader = MembershipFactory(team=team, role="leader").user
    cursor = get_sync_page(other_leader, team)["cursor"]
    put_away_period(leader, team)

    patch_role(leader, team, other_leader, "member")

    assert get_sync_page(other_leader, team, cursor)["awayPeriods"] == []
