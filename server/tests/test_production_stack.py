import re
from urllib.parse import urlsplit
from uuid import uuid4

import httpx
import pytest
from django.db import connection

from config.base_settings import env
from dev.processes import wait_until
from dev.production_stack import PROXY_HEADERS, ProductionStack
from tests.api import build_note_body, create_token
from tests.sockets import DeviceSocket


@pytest.fixture
def stack(transactional_db, tmp_path):
    url = urlsplit(env.str("DATABASE_URL"))._replace(path=f"/{connection.settings_dict['NAME']}")
    with ProductionStack(database_url=url.geturl(), directory=tmp_path) as stack:
        yield stack


def send_request(stack, method, path, body, token=None):
    headers = {**PROXY_HEADERS, **({"Authorization": f"Bearer {token}"} if token else {})}
    return httpx.request(method, stack.api_urls[0] + path, json=body, headers=headers, timeout=30)


def publish(stack, leader, draft):
    path = f"/services/{draft['id']}/publish"
    return send_request(stack, "POST", path, {"version": 1}, create_token(leader))


def test_a_publish_arrives_over_the_other_process_and_by_email(stack, leader, member, draft):
    with DeviceSocket(stack.api_urls[1]) as socket:
        socket.authenticate(create_token(member))

        publish(stack, leader, draft)

        assert socket.receive_type("notification")["notification"]["serviceId"] == draft["id"]
    assert wait_until(lambda: stack.emails)[0]["To"] == member.email


def test_a_publish_while_redis_is_down_succeeds_and_is_emailed_later(stack, leader, member, draft):
    stack.redis.stop()

    response = publish(stack, leader, draft)
    stack.redis.start()

    assert response.json()["status"] == "published"
    assert wait_until(lambda: stack.emails)[0]["To"] == member.email


def test_an_open_socket_receives_signals_again_after_redis_restarts(stack, team, leader):
    token = create_token(leader)
    with DeviceSocket(stack.api_urls[1]) as socket:
        socket.authenticate(token)

        stack.redis.stop()
        stack.redis.start()

        def rename_and_receive():
            send_request(stack, "PATCH", f"/teams/{team.id}", {"name": "Renamed"}, token)
            return socket.receive_pending()

        assert wait_until(rename_and_receive)[0] == {"type": "sync", "teamId": str(team.id)}


def test_logs_hold_no_code_token_or_note(stack, member, song):
    send_request(stack, "POST", "/auth/request", {"email": member.email})
    code = re.search(r"\d{6}", stack.emails[0].get_content())[0]
    session = send_request(stack, "POST", "/auth/verify", {"email": member.email, "code": code})
    token, note = session.json()["token"], build_note_body(song)
    send_request(stack, "PUT", f"/notes/{uuid4()}", note, token).raise_for_status()
    feed_url = send_request(stack, "POST", "/me/calendar-feed", None, token).json()["url"]
    feed_query = urlsplit(feed_url).query
    send_request(stack, "GET", f"/calendar.ics?{feed_query}", None).raise_for_status()

    logs = stack.read_logs()

    secrets = [rf"\b{code}\b", re.escape(token), note["text"], re.escape(feed_query)]
    assert [secret for secret in secrets if re.search(secret, logs)] == []
