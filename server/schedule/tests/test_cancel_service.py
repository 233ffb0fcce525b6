import pytest
from django.core import mail

from tests.api import get_synced_service, post_service_action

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
