from tests.api import create_client, get_error


def test_regenerate_invite_code_expires_the_previous_code(team, leader, user):
    create_client(leader).post(f"/teams/{team.id}/invite-code")

    response = create_client(user).post("/teams/join", {"code": team.invite_code})

    assert get_error(response) == (404, "invalid_invite_code")


def test_regenerate_invite_code_returns_a_working_code(team, leader, user):
    code = create_client(leader).post(f"/teams/{team.id}/invite-code").json()["inviteCode"]

    assert create_client(user).post("/teams/join", {"code": code}).status_code == 200
