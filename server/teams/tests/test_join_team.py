from tests.api import create_client, get_error


def post_join(user, code):
    return create_client(user).post("/teams/join", {"code": code})


def test_join_team_adds_the_caller_as_a_member(team, user):
    joined = post_join(user, team.invite_code).json()

    assert (joined["id"], joined["role"]) == (str(team.id), "member")


def test_join_team_ignores_case_and_spaces(team, user):
    code = f" {team.invite_code[:4]} {team.invite_code[4:]}".lower()

    assert post_join(user, code).status_code == 200


def test_join_team_keeps_the_role_of_an_existing_leader(team, leader):
    assert post_join(leader, team.invite_code).json()["role"] == "leader"


def test_join_team_returns_404_for_an_unknown_code(user):
    response = post_join(user, "00000000")

    assert response.status_code == 404
    assert response.json() == {"code": "invalid_invite_code", "message": "Code not valid"}


def test_join_team_returns_429_after_20_attempts(team, user):
    for _ in range(20):
        post_join(user, "00000000")

    assert get_error(post_join(user, team.invite_code)) == (429, "rate_limited")
    assert not user.memberships.exists()


def test_join_team_returns_400_when_the_team_is_full(team, leader, user, monkeypatch):
    monkeypatch.setattr("teams.operations.MAX_MEMBERS_PER_TEAM", 1)

    assert get_error(post_join(user, team.invite_code)) == (400, "limit_reached")
    assert not user.memberships.exists()
