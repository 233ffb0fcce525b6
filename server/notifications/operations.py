from django.db import transaction

from accounts.models import DeviceSession
from core.enqueue import enqueue_on_commit
from notifications.gateway import get_push_gateway
from notifications.models import DeviceToken, Notification, OutboxEntry, Transport
from notifications.tasks import deliver_outbox
from sync.changes import record_private_changes
from sync.models import Collection
from teams.models import Team


@transaction.atomic
def register_device_token(*, session: DeviceSession, token: str, platform: str) -> None:
    DeviceToken.objects.filter(session=session).exclude(token=token).delete()
    get_push_gateway().register(session.user_id, token, platform)
    DeviceToken.objects.filter(token=token).update(session=session)


def queue_notifications(*, team: Team, notifications: list[Notification]) -> None:
    """Saves `notifications` with their outbox entries. The caller holds the lock of `team`."""
    if not notifications:
        return
    Notification.objects.bulk_create(notifications)
    OutboxEntry.objects.bulk_create(
        OutboxEntry(notification=notification, transport=transport)
        for notification in notifications
        for transport in Transport
        if transport == Transport.PUSH or notification.user.email_notifications
    )
    owner_ids = {notification.id: notification.user_id for notification in notifications}
    record_private_changes(team, Collection.NOTIFICATIONS, owner_ids)
    enqueue_on_commit(deliver_outbox)
