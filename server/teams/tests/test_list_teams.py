import pytest

from tests.api import create_client
from tests.factories import MembershipFactory


def test_list_teams_returns_only_the_teams_of_the_caller(team, member, outsider):
    teams = create_client(member).get("/teams").json()

    assert [entry["id"] for entry in teams] == [str(team.id)]


def test_list_teams_shows_the_invite_code_to_leaders_only(team, leader, member):
    assert create_client(leader).get("/teams").json()[0]["inviteCode"] == team.invite_code
    assert create_client(member).get("/teams").json()[0]["inviteCode"] is None


@pytest.mark.parametrize("team_count", [1, 10])
def test_list_teams_makes_two_queries(user, team_count, django_assert_num_queries):
    MembershipFactory.create_batch(team_count, user=user)
    client = create_client(user)

    with django_assert_num_queries(2):
        client.get("/teams")
