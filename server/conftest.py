import threading
from contextlib import ExitStack

import httpx
import pytest
import uvicorn

from dev import outbox
from dev.processes import wait_until
from teams.models import TeamRole
from tests.api import build_item, create_token, post_service_action, put_service
from tests.factories import MembershipFactory, SongFactory, TeamFactory, UserFactory
from tests.sockets import DeviceSocket


@pytest.fixture
def team(db):
    return TeamFactory()


@pytest.fixture
def leader(team):
    return MembershipFactory(team=team, role=TeamRole.LEADER).user


@pytest.fixture
def member(team):
    return MembershipFactory(team=team).user


@pytest.fixture
def outsider(db):
    """The leader of another team."""
    return MembershipFactory(role=TeamRole.LEADER).user


@pytest.fixture
def user(db):
    """A user with no team."""
    return UserFactory()


@pytest.fixture
def song(team):
    return SongFactory(team=team)


@pytest.fixture
def draft(team, leader, member, song):
    """The response body of a draft service in which `member` plays keys."""
    return put_service(leader, team, items=[build_item(song, (member, "keys"))]).json()


@pytest.fixture
def published(leader, draft):
    return post_service_action(leader, draft, "publish").json()


@pytest.fixture
def pushes():
    outbox.pushes.clear()
    return outbox.pushes


@pytest.fixture
def server_url(transactional_db):
    """Serves the ASGI application from a thread of the test process."""
    config = uvicorn.Config("config.asgi:application", port=0, lifespan="off", log_config=None)
    server = uvicorn.Server(config)
    thread = threading.Thread(target=server.run)
    thread.start()
    wait_until(lambda: server.started)
    yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    server.should_exit = True
    thread.join()


@pytest.fixture
def open_socket(server_url):
    """Returns a function that connects a socket, and authenticates it when given a user."""
    with ExitStack() as sockets:

        def connect(user=None):
            socket = sockets.enter_context(DeviceSocket(server_url))
            if user:
                socket.authenticate(create_token(user))
            return socket

        yield connect


@pytest.fixture
def create_live_client(server_url):
    """Returns a factory of HTTP clients whose requests reach the sockets of `open_socket`."""
    with ExitStack() as clients:

        def create(user=None, *, token=None):
            headers = {"Authorization": f"Bearer {token or create_token(user)}"}
            return clients.enter_context(
                httpx.Client(base_url=server_url, headers=headers, timeout=30)
            )

        yield create
