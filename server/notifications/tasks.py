from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from notifications.delivery import deliver_due_entries
from notifications.models import Notification
from sync.models import Change, Collection

NOTIFICATION_RETENTION = timedelta(days=7)


@shared_task
def deliver_outbox() -> None:
    deliver_due_entries()


@shared_task
@transaction.atomic
def delete_expired_notifications() -> None:
    expired = Notification.objects.filter(created_at__lt=timezone.now() - NOTIFICATION_RETENTION)
    Change.objects.filter(collection=Collection.NOTIFICATIONS, record_id__in=expired).delete()
    expired.delete()
