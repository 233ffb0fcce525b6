from datetime import date
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from accounts.models import User
from availability.models import AwayPeriod
from core.errors import ApiError, ErrorCode
from sync.changes import record_changes
from sync.models import Collection
from sync.versions import check_base_version, check_delete_version
from teams.access import lock_team_as_member
from teams.models import Team

MAX_AWAY_PERIODS_PER_MEMBER = 1000


@transaction.atomic
def save_away_period(
    *, user: User, period_id: UUID, team_id: UUID, version: int, start_date: date, end_date: date
) -> AwayPeriod:
    team = lock_team_as_member(user, team_id).team
    period = AwayPeriod.objects.filter(id=period_id).first()
    if period and (period.user_id, period.team_id) != (user.id, team.id):
        raise ApiError(ErrorCode.NOT_FOUND)
    check_base_version(period, version)

    period = period or _build_period(team=team, user=user, period_id=period_id)
    period.save_next_version(start_date=start_date, end_date=end_date)
    record_changes(team, Collection.AWAY_PERIODS, [period.id])
    return period


@transaction.atomic
def delete_away_period(*, user: User, period_id: UUID, version: int | None = None) -> None:
    period = get_object_or_404(user.away_periods, id=period_id)
    team = lock_team_as_member(user, period.team_id).team
    period.refresh_from_db()
    if period.is_deleted:
        return
    check_delete_version(period, version)
    period.save_next_version(is_deleted=True)
    record_changes(team, Collection.AWAY_PERIODS, [period.id], is_deleted=True)


def delete_member_away_periods(*, team: Team, user: User) -> None:
    """The caller holds the lock of `team`."""
    periods = team.away_periods.filter(user=user, is_deleted=False)
    period_ids = list(periods.values_list("id", flat=True))
    periods.update(is_deleted=True)
    record_changes(team, Collection.AWAY_PERIODS, period_ids, is_deleted=True)


def resend_away_periods(*, team: Team) -> None:
    """Moves each period past every cursor, for a new leader. The caller holds the team's lock."""
    period_ids = team.away_periods.filter(is_deleted=False).values_list("id", flat=True)
    record_changes(team, Collection.AWAY_PERIODS, period_ids)


def _build_period(*, team: Team, user: User, period_id: UUID) -> AwayPeriod:
    if team.away_periods.filter(user=user, is_deleted=False).count() >= MAX_AWAY_PERIODS_PER_MEMBER:
        raise ApiError(
            ErrorCode.LIMIT_REACHED,
            f"You can keep up to {MAX_AWAY_PERIODS_PER_MEMBER:,} away dates.",
        )
    return AwayPeriod(id=period_id, team=team, user=user)
