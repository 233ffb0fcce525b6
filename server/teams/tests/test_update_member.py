from functools import partial

import pytest

from tests.api import get_error, get_sync_page, patch_role
from tests.concurrency import run_concurrently
from tests.factories import MembershipFactory


def test_update_member_promotes_a_member(team, leader, member):
    patch_role(leader, team, member, "leader")

    page = get_sync_page(member, team)
    assert (page["team"]["role"], page["members"][0]["role"]) == ("leader", "leader")


def test_update_member_lets_one_of_two_leaders_step_down(team, leader):
    MembershipFactory(team=team, role="leader")

    assert patch_role(leader, team, leader, "member").json()["role"] == "member"


def test_update_member_returns_409_for_the_last_leader(team, leader, member):
    assert get_error(patch_role(leader, team, leader, "member")) == (409, "last_leader")
    assert leader.memberships.get().is_leader


def test_update_member_returns_404_for_a_user_of_another_team(team, leader, outsider):
    assert get_error(patch_role(leader, team, outsider, "member")) == (404, "not_found")
    assert outsider.memberships.get().is_leader


@pytest.mark.django_db(transaction=True)
def test_one_leader_remains_when_two_demote_each_other_at_once(team, leader):
    other_leader = MembershipFactory(team=team, role="leader").user

    responses = run_concurrently(
        partial(patch_role, leader, team, other_leader, "member"),
        partial(patch_role, other_leader, team, leader, "member"),
    )

    assert sorted(response.status_code for response in responses) == [200, 403]
    assert team.memberships.filter(role="leader").count() == 1
