from typing import Any

from django.core.management import BaseCommand
from django.db import transaction
from django.db.models import F

from sync.models import Change, Collection
from teams.models import Team

# Larger than any revision that a team can have reached since the backup.
REVISION_OFFSET = 1_000_000_000


class Command(BaseCommand):
    help = "Makes every device download every record again. Run it after restoring a backup."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        team_count = Team.objects.update(revision=F("revision") + REVISION_OFFSET)
        changes = Change.objects.exclude(collection=Collection.NOTIFICATIONS)
        changes.update(revision=F("revision") + REVISION_OFFSET)
        self.stdout.write(f"Advanced the revision of {team_count} teams.")
