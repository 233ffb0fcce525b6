from datetime import timedelta

import pytest
from django.core import mail
from django.utils import timezone

from notifications.models import Notification, OutboxEntry
from notifications.tasks import delete_expired_notifications, deliver_outbox
from sync.models import Change
from tests.api import post_service_action

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def failed_push(settings, leader, draft):
    """The response to a publish during which the push gateway was down."""
    working_gateway = settings.PUSH_GATEWAY
    settings.PUSH_GATEWAY = "tests.fakes.FailingPushGateway"
    response = post_service_action(leader, draft, "publish")
    settings.PUSH_GATEWAY = working_gateway
    return response


def test_a_failed_push_fails_neither_the_save_nor_the_email(failed_push):
    assert failed_push.status_code == 200
    assert len(mail.outbox) == 1


def test_a_failed_push_is_retried_once_it_is_due(failed_push, pushes):
    OutboxEntry.objects.update(next_attempt_at=timezone.now())

    deliver_outbox()

    assert [push["title"] for push in pushes] == ["You're scheduled"]
    assert not OutboxEntry.objects.exists()


def test_an_entry_is_not_sent_before_it_is_due(failed_push, pushes):
    OutboxEntry.objects.update(next_attempt_at=timezone.now() + timedelta(hours=1))

    deliver_outbox()

    assert not pushes


def test_a_failed_email_stays_in_the_outbox(settings, leader, draft):
    settings.EMAIL_BACKEND = "tests.fakes.FailingEmailBackend"

    post_service_action(leader, draft, "publish")

    assert list(OutboxEntry.objects.values_list("transport", "attempt_count")) == [("email", 1)]


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, 1), (8, 0)])
def test_notifications_are_kept_for_seven_days(published, age_days, expected_count):
    Notification.objects.update(created_at=timezone.now() - timedelta(days=age_days))

    delete_expired_notifications()

    assert Notification.objects.count() == expected_count
    assert Change.objects.filter(collection="notifications").count() == expected_count
