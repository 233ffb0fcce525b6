import pytest

from dev.seed import HYMN_DIRECTORY, seed_team

pytestmark = pytest.mark.django_db


def test_seed_team_saves_every_hymn():
    team, _ = seed_team()

    assert team.songs.count() == len(list(HYMN_DIRECTORY.glob("*.txt")))


def test_seed_team_has_two_leaders():
    team, users = seed_team()

    leaders = {membership.user for membership in team.memberships.filter(role="leader")}
    assert leaders == {users["maya"], users["daniel"]}
