import pytest
from django.db import OperationalError

from core.errors import STATUS_BY_CODE, ErrorCode
from tests.api import create_client, get_error


def test_every_error_code_has_a_status():
    assert set(STATUS_BY_CODE) == set(ErrorCode)


def test_an_unknown_path_returns_a_json_404():
    assert get_error(create_client().get("/unknown")) == (404, "not_found")


@pytest.mark.parametrize("body", ["{", "[" * 100_000], ids=["truncated", "deeply nested"])
def test_unreadable_json_returns_400(user, body):
    response = create_client(user).post("/teams", body, content_type="application/json")

    assert get_error(response) == (400, "invalid_request")


def test_a_database_failure_returns_503(user, monkeypatch):
    def raise_database_error(**kwargs):
        raise OperationalError

    monkeypatch.setattr("teams.operations.create_team", raise_database_error)

    assert get_error(create_client(user).post("/teams", {"name": "Band"})) == (503, "unavailable")


def test_an_unexpected_exception_returns_a_json_500(user, monkeypatch):
    monkeypatch.setattr("teams.operations.create_team", lambda **kwargs: 1 / 0)
    client = create_client(user)
    client.raise_request_exception = False

    assert get_error(client.post("/teams", {"name": "Band"})) == (500, "server_error")
