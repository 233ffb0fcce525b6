from uuid import uuid4

import pytest

from schedule.models import Service
from tests.api import (
    build_item,
    build_service_body,
    create_client,
    delete_member,
    edit_service,
    format_days_from_now,
    get_error,
    get_synced_service,
    put_service,
)
from tests.factories import SongFactory


def test_put_service_creates_a_draft_that_members_receive(team, leader, member, song):
    item = build_item(song, (member, "keys"), notes="Softly", sectionOrder=["Chorus", "Chorus"])

    saved = put_service(leader, team, items=[item], status="published").json()

    assert (saved["status"], saved["version"], saved["items"]) == ("draft", 1, [item])
    assert get_synced_service(member, team) == saved


def test_put_service_reorders_the_setlist(team, leader, member, song):
    service = put_service(leader, team, items=[build_item(song, key=key) for key in "ABC"]).json()
    first, second, third = service["items"]

    edit_service(leader, service, items=[third, first, second])

    assert [item["key"] for item in get_synced_service(member, team)["items"]] == ["C", "A", "B"]


def test_put_service_keeps_omitted_optional_fields(team, leader, member, song):
    item = build_item(song)
    service = put_service(
        leader,
        team,
        notes="Sound check at 9",
        bandAssignments=[{"userId": str(member.id), "role": "bass"}],
        items=[{**item, "notes": "Softly", "sectionOrder": ["Chorus"]}],
    ).json()

    body = build_service_body(team, version=1, items=[item])
    saved = create_client(leader).put(f"/services/{service['id']}", body).json()

    for field in ("notes", "bandAssignments", "items"):
        assert saved[field] == service[field]


def test_put_service_clears_the_section_order_with_null(team, leader, song):
    item = build_item(song, sectionOrder=["Chorus"])
    service = put_service(leader, team, items=[item]).json()

    saved = edit_service(leader, service, items=[{**item, "sectionOrder": None}]).json()

    assert saved["items"][0]["sectionOrder"] is None


def test_put_service_stores_a_repeated_assignment_once(team, leader, member, song):
    item = build_item(song, (member, "keys"), (member, "lead"), (member, "keys"))

    saved = put_service(leader, team, items=[item]).json()

    assert [entry["role"] for entry in saved["items"][0]["assignments"]] == ["keys", "lead"]


def test_put_service_returns_409_with_the_server_record_when_version_is_stale(leader, draft):
    current = edit_service(leader, draft, title="First").json()

    response = edit_service(leader, draft, title="Second")

    assert get_error(response) == (409, "version_conflict")
    assert response.json()["serverRecord"] == current


def test_put_service_returns_403_for_a_member(team, member, draft):
    assert get_error(edit_service(member, draft, title="Mine")) == (403, "leader_required")
    assert get_synced_service(member, team) == draft


def test_put_service_returns_404_for_the_service_id_of_another_team(team, member, outsider, draft):
    own_team_id = str(outsider.memberships.get().team_id)

    response = edit_service(outsider, draft, teamId=own_team_id, items=[])

    assert get_error(response) == (404, "not_found")
    assert get_synced_service(member, team) == draft


def test_put_service_refuses_the_song_of_another_team(team, leader, draft):
    response = edit_service(leader, draft, items=[build_item(SongFactory())])

    assert get_error(response) == (400, "validation_failed")
    assert get_synced_service(leader, team) == draft


def test_put_service_refuses_a_user_of_another_team_in_a_row(team, leader, outsider, song, draft):
    response = edit_service(leader, draft, items=[build_item(song, (outsider, "keys"))])

    assert get_error(response) == (400, "validation_failed")
    assert get_synced_service(leader, team) == draft


def test_put_service_refuses_a_user_of_another_team_in_the_band(team, leader, outsider, draft):
    band = [{"userId": str(outsider.id), "role": "keys"}]

    assert get_error(edit_service(leader, draft, bandAssignments=band)) == (
        400,
        "validation_failed",
    )
    assert get_synced_service(leader, team) == draft


def test_put_service_refuses_to_add_a_deleted_song(team, leader):
    item = build_item(SongFactory(team=team, is_deleted=True))

    assert get_error(put_service(leader, team, items=[item])) == (400, "validation_failed")
    assert not Service.objects.exists()


def test_put_service_keeps_the_deleted_song_and_former_member_of_a_past_service(
    team, leader, member, song
):
    items = [build_item(song, (member, "keys"))]
    service = put_service(leader, team, startsAt=format_days_from_now(-7), items=items).json()
    create_client(leader).delete(f"/songs/{song.id}")
    delete_member(leader, team, member)

    assert edit_service(leader, service, title="Renamed").json()["items"] == service["items"]


def test_put_service_refuses_to_move_a_deleted_song_into_the_future(team, leader, song):
    service = put_service(
        leader, team, startsAt=format_days_from_now(-7), items=[build_item(song)]
    ).json()
    create_client(leader).delete(f"/songs/{song.id}")

    response = edit_service(leader, service, startsAt=format_days_from_now(7))

    assert get_error(response) == (400, "validation_failed")
    assert get_synced_service(leader, team) == service


def test_put_service_drops_a_member_who_left_during_the_edit(team, leader, member, draft):
    delete_member(member, team, member)

    assert edit_service(leader, draft).json()["items"][0]["assignments"] == []


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", ""),
        ("title", "a" * 81),
        ("notes", "a" * 2001),
        ("startsAt", "Sunday"),
        ("startsAt", "9999-12-31T23:00:00Z"),
        ("bandAssignments", [{"userId": str(uuid4()), "role": "keys"}] * 151),
    ],
    ids=lambda value: value[:10] if isinstance(value, str) else "list",
)
def test_put_service_returns_400_for_an_invalid_field(team, leader, field, value):
    assert list(put_service(leader, team, **{field: value}).json()["fields"]) == [field]
    assert not Service.objects.exists()


@pytest.mark.parametrize(
    "fields", [{"key": "H"}, {"notes": "a" * 501}, {"sectionOrder": ["Chorus"] * 101}]
)
def test_put_service_returns_400_for_an_invalid_row(team, leader, song, fields):
    response = put_service(leader, team, items=[build_item(song, **fields)])

    assert list(response.json()["fields"]) == ["items"]


def test_put_service_returns_400_for_51_rows(team, leader, song):
    response = put_service(leader, team, items=[build_item(song) for _ in range(51)])

    assert response.json()["message"] == "A setlist can have up to 50 songs."


def test_put_service_returns_400_for_a_repeated_row_id(team, leader, song):
    response = put_service(leader, team, items=[build_item(song)] * 2)

    assert get_error(response) == (400, "validation_failed")
