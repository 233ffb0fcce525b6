from django.db import models

from accounts.models import User
from core.models import VersionedRecord
from teams.models import Team


class AwayPeriod(VersionedRecord):
    """Days on which `user` cannot serve. Both dates are included."""

    team = models.ForeignKey(Team, on_delete=models.CASCADE, related_name="away_periods")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="away_periods")
    start_date = models.DateField()
    end_date = models.DateField()

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="away_period_is_ordered",
                condition=models.Q(end_date__gte=models.F("start_date")),
            )
        ]
