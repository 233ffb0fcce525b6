import secrets

from accounts.models import User
from calendars.models import CalendarFeed


def replace_feed(*, user: User) -> CalendarFeed:
    token = secrets.token_urlsafe(32)
    feed, _ = CalendarFeed.objects.update_or_create(user=user, defaults={"token": token})
    return feed


def revoke_feed(*, user: User) -> None:
    CalendarFeed.objects.filter(user=user).delete()
