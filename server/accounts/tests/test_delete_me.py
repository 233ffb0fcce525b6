from accounts.models import User
from notes.models import PersonalNote
from notifications.models import DeviceToken
from teams.models import Team
from tests.api import (
    build_item,
    create_client,
    format_days_from_now,
    get_error,
    get_sync_page,
    put_note,
    put_service,
    put_song,
)


def test_delete_me_revokes_every_device(leader, member):
    other_device = create_client(member)

    create_client(member).delete("/me")

    assert get_error(other_device.get("/me")) == (401, "not_authenticated")


def test_delete_me_removes_memberships_notes_and_device_tokens(team, leader, member, song):
    client = create_client(member)
    client.put("/me/device-token", {"token": "install-1", "platform": "android"})
    put_note(member, song)

    client.delete("/me")

    assert [membership.user for membership in team.memberships.all()] == [leader]
    assert not PersonalNote.objects.exists()
    assert not DeviceToken.objects.exists()


def test_delete_me_leaves_their_songs_with_no_author(team, leader, member):
    put_song(member, team)
    cursor = get_sync_page(leader, team)["cursor"]

    create_client(member).delete("/me")

    assert [song["updatedBy"] for song in get_sync_page(leader, team, cursor)["songs"]] == [None]


def test_delete_me_removes_them_from_past_services(team, leader, member, song):
    items = [build_item(song, (member, "keys"))]
    put_service(leader, team, startsAt=format_days_from_now(-2), items=items)
    cursor = get_sync_page(leader, team)["cursor"]

    create_client(member).delete("/me")

    assert get_sync_page(leader, team, cursor)["services"][0]["items"][0]["assignments"] == []


def test_delete_me_deletes_a_team_with_no_other_member(team, leader, song):
    put_service(leader, team, items=[build_item(song, (leader, "keys"))])

    assert create_client(leader).delete("/me").status_code == 204
    assert not Team.objects.exists()


def test_delete_me_returns_409_for_the_last_leader_of_other_members(leader, member):
    assert get_error(create_client(leader).delete("/me")) == (409, "last_leader")
    assert User.objects.filter(id=leader.id).exists()
