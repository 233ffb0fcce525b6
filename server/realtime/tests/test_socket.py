from uuid import uuid4

import pytest

from realtime.consumer import MAX_MESSAGES_PER_WINDOW, CloseCode
from realtime.messages import MAX_MESSAGE_LENGTH
from tests.api import build_note_body, build_song_body, create_token


def test_a_change_tells_only_the_devices_of_its_team_to_sync(
    team, leader, member, outsider, open_socket, create_live_client
):
    member_socket, outsider_socket = open_socket(member), open_socket(outsider)

    create_live_client(leader).put(f"/songs/{uuid4()}", json=build_song_body(team))

    assert member_socket.receive() == {"type": "sync", "teamId": str(team.id)}
    assert outsider_socket.receive_pending() == []


def test_a_note_signals_only_the_devices_of_its_author(
    leader, member, song, open_socket, create_live_client
):
    author_socket, teammate_socket = open_socket(member), open_socket(leader)

    create_live_client(member).put(f"/notes/{uuid4()}", json=build_note_body(song))

    assert author_socket.receive()["type"] == "sync"
    assert teammate_socket.receive_pending() == []


def test_a_publish_pushes_the_notification(leader, member, draft, open_socket, create_live_client):
    socket = open_socket(member)

    create_live_client(leader).post(f"/services/{draft['id']}/publish", json={"version": 1})

    notification = socket.receive_type("notification")["notification"]
    assert (notification["serviceId"], notification["title"]) == (draft["id"], "You're scheduled")


def test_an_open_socket_subscribes_to_a_joined_team(
    team, leader, user, open_socket, create_live_client
):
    socket = open_socket(user)
    create_live_client(user).post("/teams/join", json={"code": team.invite_code})
    socket.receive_type("sync")

    create_live_client(leader).patch(f"/teams/{team.id}", json={"name": "Renamed"})

    assert socket.receive() == {"type": "sync", "teamId": str(team.id)}


def test_a_removed_member_gets_no_further_signals(
    team, leader, member, open_socket, create_live_client
):
    socket, client = open_socket(member), create_live_client(leader)
    client.delete(f"/teams/{team.id}/members/{member.id}")
    # One signal is for the roster change, and one for the lost membership.
    socket.receive_type("sync")
    socket.receive_type("sync")

    client.patch(f"/teams/{team.id}", json={"name": "Renamed"})

    assert socket.receive_pending() == []


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/me")])
def test_revoking_the_session_closes_its_socket(
    user, open_socket, create_live_client, method, path
):
    token = create_token(user)
    socket = open_socket()
    socket.authenticate(token)

    create_live_client(token=token).request(method, path)

    assert socket.receive_close_code() == CloseCode.NOT_AUTHENTICATED


def test_an_invalid_token_closes_the_socket(open_socket):
    socket = open_socket()

    socket.send("authenticate", token="invalid")

    assert socket.receive_close_code() == CloseCode.NOT_AUTHENTICATED


def test_a_socket_that_does_not_authenticate_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr("realtime.consumer.AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    assert open_socket().receive_close_code() == CloseCode.AUTHENTICATION_TIMEOUT


@pytest.mark.parametrize(
    "message",
    [
        "{",
        "[]",
        '{"type": "unknown"}',
        '{"type": "watch"}',
        b"{}",
        '{"type": "ping"}' + " " * MAX_MESSAGE_LENGTH,
    ],
    ids=["malformed", "array", "unknown type", "missing field", "binary", "oversized"],
)
def test_an_invalid_message_closes_the_socket(user, open_socket, message):
    socket = open_socket(user)

    socket.connection.send(message)

    assert socket.receive_close_code() == CloseCode.INVALID_MESSAGE


def test_too_many_messages_close_the_socket(user, open_socket, monkeypatch):
    monkeypatch.setattr("realtime.consumer.RATE_WINDOW_SECONDS", 3600)
    socket = open_socket(user)

    for _ in range(MAX_MESSAGES_PER_WINDOW):
        socket.send("ping")

    assert socket.receive_close_code() == CloseCode.RATE_LIMITED


def test_a_socket_past_the_limit_of_its_session_is_closed(user, open_socket, monkeypatch):
    monkeypatch.setattr("realtime.consumer.MAX_SOCKETS_PER_SESSION", 1)
    token = create_token(user)
    open_socket().authenticate(token)
    socket = open_socket()

    socket.send("authenticate", token=token)

    assert socket.receive_close_code() == CloseCode.RATE_LIMITED
