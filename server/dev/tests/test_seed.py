import pytest

from dev.seed import HYMN_DIRECTORY, seed_team
from schedule.selectors import select_upcoming_services

pytestmark = pytest.mark.django_db


def test_seed_team_saves_every_hymn():
    team, _ = seed_team()

    assert team.songs.count() == len(list(HYMN_DIRECTORY.glob("*.txt")))


def test_seed_team_has_two_leaders():
    team, users = seed_team()

    leaders = {membership.user for membership in team.memberships.filter(role="leader")}
    assert leaders == {users["maya"], users["daniel"]}


def test_seed_team_has_past_upcoming_and_draft_services():
    team, _ = seed_team()

    upcoming = select_upcoming_services(team)
    assert set(upcoming.values_list("status", flat=True)) == {"draft", "published"}
    assert team.services.count() > upcoming.count()
