from django.db import models

from accounts.models import User


class CalendarFeed(models.Model):
    """Whoever has `token` can read the schedule of `user`."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="+")
    token = models.CharField(unique=True)
