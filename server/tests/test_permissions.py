"""Every route and socket message, for each kind of caller."""

import re
from collections.abc import Callable
from types import SimpleNamespace
from typing import NamedTuple

import pytest
from django.apps import apps
from django.core.files.uploadedfile import SimpleUploadedFile
from django.urls import URLResolver, get_resolver
from websockets.exceptions import ConnectionClosed

from accounts.tests.codes import EMAIL, request_code
from calendars.operations import replace_feed
from pdfs.operations import upload_pdf
from pdfs.tests.documents import build_chart_pdf
from realtime.messages import SERIALIZER_BY_TYPE
from tests.api import (
    build_away_period_body,
    build_item,
    build_note_body,
    build_service_body,
    build_song_body,
    create_client,
    post_service_action,
    put_away_period,
    put_note,
    put_service,
)
from tests.factories import MembershipFactory, SongFactory

CALLERS = ("anonymous", "outsider", "member", "leader")
OK = "success"

# The expected outcome for each of CALLERS.
PUBLIC = (OK, OK, OK, OK)
SIGNED_IN = (401, OK, OK, OK)
MEMBERS = (401, 404, OK, OK)
LEADERS = (401, 404, 403, OK)
# The record belongs to `member`.
OWNER = (401, 404, OK, 404)


class Route(NamedTuple):
    outcomes: tuple
    # Builds the body, or the query of a GET, from the `records` fixture.
    build_data: Callable = lambda records: None
    format: str = "json"


def build_upload(records):
    return {"file": SimpleUploadedFile("chart.pdf", build_chart_pdf())}


def build_download_query(records):
    upload_pdf(
        user=records.member, song_id=records.song_id, content=build_chart_pdf(), file_key=None
    )
    return {}


def build_cancel_body(records):
    draft = {"id": records.service_id, "version": 1}
    return {"version": post_service_action(records.leader, draft, "publish").json()["version"]}


ROUTES = {
    "GET /health": Route(PUBLIC),
    "POST /auth/request": Route(PUBLIC, lambda r: {"email": EMAIL}),
    "POST /auth/verify": Route(PUBLIC, lambda r: {"email": EMAIL, "code": request_code()}),
    "POST /auth/refresh": Route(SIGNED_IN),
    "POST /auth/sign-out": Route(SIGNED_IN),
    "GET /me": Route(SIGNED_IN),
    "PATCH /me": Route(SIGNED_IN, lambda r: {"displayName": "Maya"}),
    "DELETE /me": Route(SIGNED_IN),
    "PUT /me/device-token": Route(SIGNED_IN, lambda r: {"token": "a", "platform": "ios"}),
    "GET /me/calendar-feed": Route(SIGNED_IN),
    "POST /me/calendar-feed": Route(SIGNED_IN),
    "DELETE /me/calendar-feed": Route(SIGNED_IN),
    "GET /calendar.ics": Route(PUBLIC, lambda r: {"token": replace_feed(user=r.member).token}),
    "GET /teams": Route(SIGNED_IN),
    "POST /teams": Route(SIGNED_IN, lambda r: {"name": "Youth Band"}),
    "POST /teams/join": Route(SIGNED_IN, lambda r: {"code": r.team.invite_code}),
    "PATCH /teams/{team_id}": Route(LEADERS, lambda r: {"name": "Renamed"}),
    "POST /teams/{team_id}/invite-code": Route(LEADERS),
    "PATCH /teams/{team_id}/members/{user_id}": Route(LEADERS, lambda r: {"role": "member"}),
    "DELETE /teams/{team_id}/members/{user_id}": Route(LEADERS),
    "GET /teams/{team_id}/sync": Route((401, 403, OK, OK)),
    "GET /teams/{team_id}/charts": Route(MEMBERS, lambda r: {"ids": r.song_id}),
    "GET /teams/{team_id}/song-usage": Route(
        LEADERS, lambda r: {"startDate": "2020-01-01", "endDate": "2020-12-31"}
    ),
    "GET /songs/{song_id}": Route(MEMBERS),
    "PUT /songs/{song_id}": Route(MEMBERS, lambda r: build_song_body(r.team, version=1)),
    "DELETE /songs/{song_id}": Route(LEADERS),
    "GET /songs/{song_id}/revisions": Route(MEMBERS),
    "POST /songs/{song_id}/revisions": Route(MEMBERS, lambda r: build_song_body(r.team)),
    "GET /songs/{song_id}/pdf": Route(MEMBERS, build_download_query),
    "POST /songs/{song_id}/pdf": Route(MEMBERS, build_upload, "multipart"),
    "POST /pdf/extract": Route(SIGNED_IN, build_upload, "multipart"),
    "PUT /notes/{note_id}": Route(OWNER, lambda r: build_note_body(r.song, version=1)),
    "DELETE /notes/{note_id}": Route(OWNER),
    "PUT /services/{service_id}": Route(LEADERS, lambda r: build_service_body(r.team, version=1)),
    "DELETE /services/{service_id}": Route(LEADERS),
    "POST /services/{service_id}/publish": Route(LEADERS, lambda r: {"version": 1}),
    "POST /services/{service_id}/cancel": Route(LEADERS, build_cancel_body),
    "PUT /services/{service_id}/rsvp": Route(MEMBERS, lambda r: {"status": "accepted"}),
    "PUT /away-periods/{period_id}": Route(
        OWNER, lambda r: build_away_period_body(r.team, version=1)
    ),
    "DELETE /away-periods/{period_id}": Route(OWNER),
}

CLOSED = "closed"
# Each socket has sent `watch` before the message. `authenticate` is refused a second time.
SOCKET_MESSAGES = {
    "authenticate": (CLOSED, CLOSED, CLOSED, CLOSED),
    "ping": (CLOSED, OK, OK, OK),
    "watch": (CLOSED, "not_found", OK, OK),
    "unwatch": (CLOSED, OK, OK, OK),
    "lead": (CLOSED, "invalid_request", "leader_required", OK),
    "stopLeading": (CLOSED, OK, OK, OK),
}


@pytest.fixture
def records(team, leader, member, outsider, song, settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path
    item = build_item(SongFactory(team=team), (member, "keys"), (leader, "bass"))
    return SimpleNamespace(
        anonymous=None,
        outsider=outsider,
        member=member,
        leader=leader,
        team=team,
        song=song,
        team_id=team.id,
        song_id=song.id,
        item_id=item["id"],
        user_id=MembershipFactory(team=team, role="leader").user_id,
        service_id=put_service(leader, team, items=[item]).json()["id"],
        note_id=put_note(member, song).json()["id"],
        period_id=put_away_period(member, team).json()["id"],
    )


def list_routes(patterns):
    for pattern in patterns:
        if isinstance(pattern, URLResolver):
            yield from list_routes(pattern.url_patterns)
            continue
        path = re.sub(r"<\w+:(\w+)>", r"{\1}", str(pattern.pattern))
        for method in set(pattern.callback.view_class().allowed_methods) - {"OPTIONS"}:
            yield f"{method} /{path}"


def read_all_rows():
    return {model: list(model._base_manager.order_by("pk").values()) for model in apps.get_models()}


def test_the_matrix_lists_every_route():
    assert set(ROUTES) == set(list_routes(get_resolver().url_patterns))


def test_the_matrix_lists_every_socket_message():
    assert set(SOCKET_MESSAGES) == set(SERIALIZER_BY_TYPE)


@pytest.mark.parametrize("caller", CALLERS)
@pytest.mark.parametrize("name", ROUTES)
def test_route_permission(name, caller, records):
    route = ROUTES[name]
    method, path = name.format(**vars(records)).split()
    send = getattr(create_client(getattr(records, caller)), method.lower())
    data = route.build_data(records)
    rows_before = read_all_rows()

    status = send(path, data, format=route.format).status_code

    assert (OK if status < 300 else status) == route.outcomes[CALLERS.index(caller)]
    assert status < 300 or read_all_rows() == rows_before


def get_socket_outcome(socket, message_type, records):
    fields = {"serviceId": records.service_id, "itemId": records.item_id}
    try:
        socket.send(message_type, **fields, sectionIndex=0, key="G", token="invalid")
        errors = [message for message in socket.receive_pending() if message["type"] == "error"]
    except ConnectionClosed:
        return CLOSED
    return errors[0]["code"] if errors else OK


@pytest.mark.parametrize("message_type", SOCKET_MESSAGES)
def test_socket_message_permission(message_type, records, open_socket):
    sockets = [open_socket(getattr(records, caller)) for caller in CALLERS]
    for socket in sockets[1:]:
        get_socket_outcome(socket, "watch", records)

    outcomes = tuple(get_socket_outcome(socket, message_type, records) for socket in sockets)

    assert outcomes == SOCKET_MESSAGES[message_type]
