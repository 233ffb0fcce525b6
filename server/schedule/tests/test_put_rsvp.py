import pytest

from tests.api import edit_service, get_error, get_synced_service, post_service_action, put_rsvp

pytestmark = pytest.mark.django_db(transaction=True)


def test_put_rsvp_reaches_the_leader_without_a_new_version(team, leader, member, published):
    put_rsvp(member, published, "accepted")

    expected_rsvps = [{"userId": str(member.id), "status": "accepted"}]
    assert get_synced_service(leader, team) == {**published, "rsvps": expected_rsvps}


def test_put_rsvp_replaces_an_earlier_reply(member, published):
    put_rsvp(member, published, "accepted")

    rsvps = put_rsvp(member, published, "declined").json()["rsvps"]

    assert [rsvp["status"] for rsvp in rsvps] == ["declined"]


def test_put_rsvp_notifies_leaders_of_a_decline_once(leader, member, published, pushes):
    put_rsvp(member, published, "declined")
    put_rsvp(member, published, "declined")

    assert [(push["userId"], push["title"]) for push in pushes] == [
        (str(leader.id), f"{member.display_name} can't make it")
    ]


def test_put_rsvp_does_not_notify_of_an_acceptance(member, published, pushes):
    put_rsvp(member, published, "accepted")

    assert not pushes


def test_a_reply_survives_an_edit_of_the_service(leader, member, published):
    put_rsvp(member, published, "accepted")

    assert len(edit_service(leader, published, title="Changed").json()["rsvps"]) == 1


def test_put_rsvp_returns_403_when_not_assigned(team, leader, published):
    assert get_error(put_rsvp(leader, published, "accepted")) == (403, "not_assigned")
    assert get_synced_service(leader, team) == published


@pytest.mark.parametrize(
    ("starts_at", "expected_count"), [("2090-01-01T18:00:00Z", 1), ("2090-01-08T10:00:00Z", 0)]
)
def test_replies_are_cleared_only_when_the_day_changes(
    leader, member, published, starts_at, expected_count
):
    service = edit_service(leader, published, startsAt="2090-01-01T10:00:00Z").json()
    put_rsvp(member, service, "declined")

    assert len(edit_service(leader, service, startsAt=starts_at).json()["rsvps"]) == expected_count


def test_put_rsvp_does_not_notify_about_a_cancelled_service(leader, member, published, pushes):
    post_service_action(leader, published, "cancel")

    put_rsvp(member, published, "declined")

    assert [push["title"] for push in pushes] == ["Service cancelled"]
