"""Sends generated requests to every operation of openapi.yaml, as a leader with real records."""

import os

import pytest
import schemathesis
from django.core.wsgi import get_wsgi_application
from hypothesis import HealthCheck, Phase, settings
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.processes import SERVER_DIRECTORY
from tests.api import create_token, put_away_period, put_note

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLES", "10"))
CHECKS = [
    schemathesis.checks.not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.yaml")
schema.app = get_wsgi_application()
schema.config.phases.coverage.enabled = "SCHEMATHESIS_EXAMPLES" in os.environ


@pytest.fixture
def known_values(transactional_db, team, leader, member, song, draft, settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    return {
        "version": 1,
        "teamId": str(team.id),
        "userId": str(member.id),
        "songId": str(song.id),
        "serviceId": draft["id"],
        "noteId": put_note(leader, song).json()["id"],
        "periodId": put_away_period(leader, team).json()["id"],
    }


def substitute_known_values(value, known_values):
    """Random ids and versions would stop nearly every request at a 404 or 409."""
    if isinstance(value, dict):
        return {
            name: known_values.get(name) or substitute_known_values(child, known_values)
            for name, child in value.items()
        }
    if isinstance(value, list):
        return [substitute_known_values(child, known_values) for child in value]
    return value


@schema.parametrize()
@settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    database=None,
    deadline=None,
    phases=[Phase.explicit, Phase.generate],
    suppress_health_check=list(HealthCheck),
)
def test_response_conforms_to_the_schema(case, known_values, leader):
    case.path_parameters = substitute_known_values(case.path_parameters, known_values)
    case.body = substitute_known_values(case.body, known_values)

    # The in-process transport does not decompress.
    headers = {"Authorization": f"Bearer {create_token(leader)}", "Accept-Encoding": "identity"}

    case.call_and_validate(headers=headers, checks=CHECKS)
