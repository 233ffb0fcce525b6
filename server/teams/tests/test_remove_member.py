from teams.models import Team
from tests.api import (
    build_item,
    create_client,
    delete_member,
    edit_service,
    format_days_from_now,
    get_error,
    get_sync_page,
    get_synced_service,
    put_away_period,
    put_rsvp,
    put_service,
)


def test_remove_member_revokes_their_sync(team, leader, member):
    delete_member(leader, team, member)

    assert get_sync_page(member, team)["code"] == "not_a_member"


def test_remove_member_leaves_a_tombstone(team, leader, member):
    delete_member(leader, team, member)

    assert get_sync_page(leader, team)["deletions"] == [
        {"collection": "members", "id": str(member.id)}
    ]


def test_a_removed_member_cannot_rejoin_with_the_old_code(team, leader, member):
    delete_member(leader, team, member)

    response = create_client(member).post("/teams/join", {"code": team.invite_code})

    assert get_error(response) == (404, "invalid_invite_code")


def test_a_member_who_rejoins_has_no_tombstone(team, leader, member):
    delete_member(member, team, member)

    create_client(member).post("/teams/join", {"code": team.invite_code})

    page = get_sync_page(leader, team)
    assert (len(page["members"]), page["deletions"]) == (1, [])


def test_remove_member_takes_them_off_upcoming_services(team, leader, member, draft):
    edit_service(leader, draft, bandAssignments=[{"userId": str(member.id), "role": "keys"}])
    put_rsvp(member, draft, "accepted")
    cursor = get_sync_page(leader, team)["cursor"]

    delete_member(leader, team, member)

    (service,) = get_sync_page(leader, team, cursor)["services"]
    assert (
        service["items"][0]["assignments"] == service["bandAssignments"] == service["rsvps"] == []
    )


def test_remove_member_leaves_past_services_unchanged(team, leader, member, song):
    items = [build_item(song, (member, "keys"))]
    service = put_service(leader, team, startsAt=format_days_from_now(-2), items=items).json()

    delete_member(leader, team, member)

    assert get_synced_service(leader, team) == service


def test_remove_member_deletes_their_away_periods(team, leader, member):
    put_away_period(member, team)

    delete_member(leader, team, member)

    assert get_sync_page(leader, team)["awayPeriods"] == []


def test_remove_member_returns_409_when_the_last_leader_leaves(team, leader, member):
    assert get_error(delete_member(leader, team, leader)) == (409, "last_leader")
    assert leader.memberships.exists()


def test_remove_member_keeps_the_invite_code_when_the_user_is_not_a_member(team, leader, outsider):
    assert get_error(delete_member(leader, team, outsider)) == (404, "not_found")
    assert Team.objects.get(id=team.id).invite_code == team.invite_code
