"""Sends the outbox. Delivery is at least once, and devices ignore a repeated id."""

import logging
from datetime import timedelta

from django.core.mail import send_mail
from django.db import transaction
from django.utils import timezone

from notifications.gateway import get_push_gateway
from notifications.models import Notification, OutboxEntry, Transport
from notifications.serializers import NotificationSerializer

logger = logging.getLogger(__name__)

INITIAL_RETRY_SECONDS = 5
MAX_RETRY_SECONDS = 15 * 60


def deliver_due_entries() -> None:
    while _deliver_next_entry():
        pass


@transaction.atomic
def _deliver_next_entry() -> bool:
    """Returns False when no entry is due. The row lock keeps other workers off the entry."""
    entry = (
        OutboxEntry.objects.select_for_update(skip_locked=True, of=["self"])
        .select_related("notification__user", "notification__team")
        .filter(next_attempt_at__lte=timezone.now())
        # Pushes sort first, so that they do not wait for a slow SMTP server.
        .order_by("-transport", "id")
        .first()
    )
    if entry is None:
        return False
    send = _send_push if entry.transport == Transport.PUSH else _send_email
    try:
        send(entry.notification)
    except Exception as error:  # Each gateway and mail backend raises its own types.
        logger.warning("Outbox entry %s failed with %s", entry.id, type(error).__name__)
        _schedule_retry(entry)
    else:
        entry.delete()
    return True


def _schedule_retry(entry: OutboxEntry) -> None:
    delay_seconds = min(INITIAL_RETRY_SECONDS * 2**entry.attempt_count, MAX_RETRY_SECONDS)
    entry.attempt_count += 1
    entry.next_attempt_at = timezone.now() + timedelta(seconds=delay_seconds)
    entry.save(update_fields=["attempt_count", "next_attempt_at"])


def _send_push(notification: Notification) -> None:
    data = dict(NotificationSerializer(notification).data)
    title, body = data.pop("title"), data.pop("body")
    get_push_gateway().send([notification.user_id], title, body, data)


def _send_email(notification: Notification) -> None:
    footer = (
        f"Sent by Psalmkey for {notification.team.name}. "
        "You can turn these emails off in the app, under Profile."
    )
    paragraphs = [notification.body, notification.email_details, footer]
    send_mail(
        subject=f"{notification.title}: {notification.body.splitlines()[0]}",
        message="\n\n".join(filter(None, paragraphs)),
        from_email=None,
        recipient_list=[notification.user.email],
    )
