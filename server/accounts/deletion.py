from django.db import transaction

from accounts.models import SignInCode, User
from realtime.events import signal_access_changed
from schedule.selectors import filter_mentioning
from sync.changes import record_changes
from sync.models import Collection
from teams.access import lock_user_teams
from teams.models import Team
from teams.roster import end_membership


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Deletes the user's own data, and any team with no other member. Songs stay with the team."""
    for team in lock_user_teams(user):
        if team.memberships.exclude(user=user).exists():
            _record_lost_references(team=team, user=user)
            end_membership(team=team, user_id=user.id)
        else:
            team.delete()
    SignInCode.objects.filter(email=user.email).delete()
    signal_access_changed(user.id)
    user.delete()


def _record_lost_references(*, team: Team, user: User) -> None:
    """Makes devices fetch the records that will no longer name `user`."""
    songs = team.songs.filter(is_deleted=False, updated_by=user)
    record_changes(team, Collection.SONGS, songs.values_list("id", flat=True))
    services = team.services.filter(is_deleted=False)
    service_ids = {
        *services.filter(updated_by=user).values_list("id", flat=True),
        *filter_mentioning(services, user).values_list("id", flat=True),
    }
    record_changes(team, Collection.SERVICES, service_ids)
