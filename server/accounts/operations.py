from typing import Any

from django.db import transaction
from django.utils import timezone

from accounts.models import DeviceSession, User
from realtime.events import signal_access_changed
from sync.changes import record_changes
from sync.models import Collection
from teams.access import lock_user_teams


def renew_session(*, session: DeviceSession) -> None:
    DeviceSession.objects.filter(id=session.id).update(renewed_at=timezone.now())


def sign_out(*, session: DeviceSession) -> None:
    session.delete()
    signal_access_changed(session.user_id)


@transaction.atomic
def update_profile(*, user: User, changes: dict[str, Any]) -> User:
    if changes.keys() & {"display_name", "instruments"}:
        for team in lock_user_teams(user):
            record_changes(team, Collection.MEMBERS, [user.id])
    for name, value in changes.items():
        setattr(user, name, value)
    user.save(update_fields=changes.keys())
    return user
