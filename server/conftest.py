import threading

import pytest
import uvicorn

from teams.models import TeamRole
from tests.factories import MembershipFactory, TeamFactory, UserFactory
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
