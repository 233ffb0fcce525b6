"""Sign-in by emailed one-time code."""

import logging
import secrets
from datetime import timedelta

from django.conf import settings
from django.contrib.auth.hashers import make_password
from django.core.mail import send_mail
from django.db import connection, transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.models import DeviceSession, SignInCode, User
from core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def send_sign_in_code(*, email: str) -> None:
    code = f"{secrets.randbelow(1_000_000):06d}"
    sign_in_code = _store_code(email=email, code=code)
    try:
        send_mail(
            subject="Your Psalmkey sign-in code",
            message=(
                f"Your Psalmkey code is {code}\n\n"
                f"It works once, for {CODE_LIFETIME_MINUTES} minutes. "
                "If you didn't ask for it, you can ignore this email."
            ),
            from_email=None,
            recipient_list=[email],
        )
    except (OSError, ValueError) as error:
        logger.error("Sending a sign-in code failed with %s", type(error).__name__)
        sign_in_code.delete()
        raise ApiError(
            ErrorCode.UNAVAILABLE, "We couldn't send the email. Check the address and try again."
        ) from error


def sign_in(*, email: str, code: str) -> DeviceSession:
    """Creates the account on first use. Not atomic: a failed attempt must stay counted."""
    if not _consume_code(email=email, code=code):
        raise ApiError(ErrorCode.INVALID_CODE)
    user, _ = User.objects.get_or_create(email=email, defaults={"password": make_password(None)})
    return DeviceSession.objects.create(user=user)


@transaction.atomic
def _store_code(*, email: str, code: str) -> SignInCode:
    # An address may have no row to lock yet, so an advisory lock serializes the count.
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext(%s))", [email])
    recent_codes = SignInCode.objects.filter(
        email=email, created_at__gt=timezone.now() - timedelta(hours=1)
    )
    if recent_codes.count() >= settings.MAX_SIGN_IN_CODES_PER_HOUR:
        raise ApiError(
            ErrorCode.RATE_LIMITED, "Too many codes for this address. Try again in an hour."
        )
    return SignInCode.objects.create(email=email, code_hash=_hash_code(email=email, code=code))


@transaction.atomic
def _consume_code(*, email: str, code: str) -> bool:
    latest = SignInCode.objects.select_for_update().filter(email=email).order_by("id").last()
    if latest is None or not _is_open(latest):
        return False
    latest.attempt_count += 1
    latest.is_used = constant_time_compare(latest.code_hash, _hash_code(email=email, code=code))
    latest.save(update_fields=["attempt_count", "is_used"])
    return latest.is_used


def _is_open(sign_in_code: SignInCode) -> bool:
    expires_at = sign_in_code.created_at + timedelta(minutes=CODE_LIFETIME_MINUTES)
    return (
        not sign_in_code.is_used
        and sign_in_code.attempt_count < MAX_ATTEMPT_COUNT
        and timezone.now() < expires_at
    )


def _hash_code(*, email: str, code: str) -> str:
    return salted_hmac("accounts.SignInCode", f"{email}:{code}", algorithm="sha256").hexdigest()
