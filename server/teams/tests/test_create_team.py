import re

import pytest

from teams.models import Team
from tests.api import create_client, get_error


def test_create_team_makes_the_caller_its_leader(user):
    body = {"name": "Sunday Band", "timeZone": "Pacific/Auckland"}

    response = create_client(user).post("/teams", body)

    assert response.status_code == 201
    assert response.json().items() >= {**body, "role": "leader"}.items()


def test_create_team_issues_an_unambiguous_invite_code(user):
    team = create_client(user).post("/teams", {"name": "Sunday Band"}).json()

    assert re.fullmatch(r"[A-HJ-NP-Z2-9]{8}", team["inviteCode"])


@pytest.mark.parametrize(
    ("field", "value"), [("name", "A"), ("name", "A" * 61), ("timeZone", "Mars/Olympus")]
)
def test_create_team_returns_400_for_an_invalid_field(user, field, value):
    response = create_client(user).post("/teams", {"name": "Sunday Band", field: value})

    assert list(response.json()["fields"]) == [field]
    assert not Team.objects.exists()


def test_create_team_returns_400_past_the_team_limit(member, monkeypatch):
    monkeypatch.setattr("teams.operations.MAX_TEAMS_PER_USER", 1)

    response = create_client(member).post("/teams", {"name": "Youth Band"})

    assert get_error(response) == (400, "limit_reached")
    assert Team.objects.count() == 1
