from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from sync.models import IdempotencyRecord

# A retry that comes later than this is handled as a new request, and gets a version conflict.
IDEMPOTENCY_RETENTION = timedelta(days=90)


@shared_task
def delete_expired_idempotency_records() -> None:
    IdempotencyRecord.objects.filter(created_at__lt=timezone.now() - IDEMPOTENCY_RETENTION).delete()
