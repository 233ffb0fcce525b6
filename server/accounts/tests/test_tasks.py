from datetime import timedelta

from django.utils import timezone

from accounts.models import DeviceSession, SignInCode
from accounts.tasks import delete_expired_credentials


def test_delete_expired_credentials_keeps_sessions_with_a_valid_token(user):
    now = timezone.now()
    current = DeviceSession.objects.create(user=user, renewed_at=now - timedelta(days=179))
    DeviceSession.objects.create(user=user, renewed_at=now - timedelta(days=181))

    delete_expired_credentials()

    assert list(DeviceSession.objects.all()) == [current]


def test_delete_expired_credentials_keeps_codes_that_count_toward_the_rate_limit(db):
    now = timezone.now()
    recent = SignInCode.objects.create(created_at=now - timedelta(minutes=59))
    SignInCode.objects.create(created_at=now - timedelta(days=2))

    delete_expired_credentials()

    assert list(SignInCode.objects.all()) == [recent]
