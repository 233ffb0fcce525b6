import threading

import pytest
import uvicorn

from dev import outbox
from teams.models import TeamRole
from tests.api import build_item, post_service_action, put_service
from tests.factories import MembershipFactory, SongFactory, TeamFactory, UserFactory
from tests.polling import wait_until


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
