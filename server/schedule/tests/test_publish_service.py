import pytest
from django.core import mail

from schedule.models import Service
from tests.api import (
    create_client,
    edit_service,
    get_error,
    get_sync_page,
    post_service_action,
    put_service,
)

# Delivery starts on commit.
pytestmark = pytest.mark.django_db(transaction=True)


def test_publish_service_changes_the_status_and_version(leader, draft):
    service = post_service_action(leader, draft, "publish").json()

    assert (service["status"], service["version"]) == ("published", 2)


def test_publish_service_pushes_to_assigned_members_only(leader, member, draft, pushes):
    post_service_action(leader, draft, "publish")

    (push,) = pushes
    assert (push["userId"], push["title"]) == (str(member.id), "You're scheduled")
    assert push["body"].endswith("\nYou: Keys")


def test_publish_service_emails_the_setlist(leader, member, draft):
    post_service_action(leader, draft, "publish")

    (email,) = mail.outbox
    assert email.to == [member.email]
    assert "1. Amazing Grace (E)" in email.body


def test_publish_service_sends_no_email_to_a_member_who_turned_it_off(
    leader, member, draft, pushes
):
    create_client(member).patch("/me", {"emailNotifications": False})

    post_service_action(leader, draft, "publish")

    assert (len(pushes), len(mail.outbox)) == (1, 0)


def test_publish_service_writes_the_time_in_the_time_zone_of_the_team(team, leader, draft):
    create_client(leader).patch(f"/teams/{team.id}", {"timeZone": "Pacific/Auckland"})
    service = edit_service(leader, draft, startsAt="2030-01-05T20:00:00Z").json()

    post_service_action(leader, service, "publish")

    assert mail.outbox[0].subject == "You're scheduled: Sunday Morning · Sunday, Jan 6 · 9:00 AM"


def test_publish_service_keeps_a_line_break_of_the_title_out_of_the_subject(leader, draft):
    service = edit_service(leader, draft, title="Easter\r\nSunrise").json()

    post_service_action(leader, service, "publish")

    assert mail.outbox[0].message()["Subject"] == "You're scheduled: Easter"


def test_publish_service_reaches_a_device_through_sync(team, leader, member, draft):
    cursor = get_sync_page(member, team)["cursor"]

    post_service_action(leader, draft, "publish")

    (notification,) = get_sync_page(member, team, cursor)["notifications"]
    assert notification["serviceId"] == draft["id"]
    assert get_sync_page(leader, team, cursor)["notifications"] == []


def test_publish_service_does_not_notify_twice(leader, published, pushes):
    assert post_service_action(leader, published, "publish").json() == published
    assert not pushes


def test_publish_service_returns_409_when_version_is_stale(leader, draft):
    edit_service(leader, draft, title="Changed")

    assert get_error(post_service_action(leader, draft, "publish")) == (409, "version_conflict")
    assert Service.objects.get().status == "draft"


def test_publish_service_pushes_to_the_band_before_any_song_is_chosen(team, leader, member, pushes):
    band = [{"userId": str(member.id), "role": role} for role in ("keys", "lead")]
    service = put_service(leader, team, bandAssignments=band).json()

    post_service_action(leader, service, "publish")

    assert pushes[0]["body"].endswith("You: Lead vocal, Keys")


def test_publish_service_refuses_a_song_deleted_while_it_was_cancelled(leader, song, published):
    cancelled = post_service_action(leader, published, "cancel").json()
    create_client(leader).delete(f"/songs/{song.id}")

    response = post_service_action(leader, cancelled, "publish")

    assert response.json()["message"].startswith("“Amazing Grace” was deleted from the library.")
    assert Service.objects.get().status == "cancelled"
