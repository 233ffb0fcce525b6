import pytest
from django.core import mail

from tests.api import get_error, get_synced_service, post_service_action

pytestmark = pytest.mark.django_db(transaction=True)


def test_cancel_service_reaches_members_through_sync(team, leader, member, published):
    post_service_action(leader, published, "cancel")

    assert get_synced_service(member, team)["status"] == "cancelled"


def test_cancel_service_pushes_to_and_emails_assigned_members(leader, member, published, pushes):
    post_service_action(leader, published, "cancel")

    assert [(push["userId"], push["title"]) for push in pushes] == [
        (str(member.id), "Service cancelled")
    ]
    assert mail.outbox[-1].subject.startswith("Service cancelled: Sunday Morning")


def test_a_cancelled_service_can_be_published_again(leader, published):
    cancelled = post_service_action(leader, published, "cancel").json()

    assert post_service_action(leader, cancelled, "publish").json()["status"] == "published"


def test_cancel_service_returns_409_for_a_draft(team, leader, draft):
    response = post_service_action(leader, draft, "cancel")

    assert get_error(response) == (409, "service_not_published")
    assert get_synced_service(leader, team) == draft


def test_cancel_service_notifies_nobody_about_a_draft(leader, draft, pushes):
    post_service_action(leader, draft, "cancel")

    assert not pushes
    assert not mail.outbox
