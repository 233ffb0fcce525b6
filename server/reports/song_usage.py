"""How often each song was sung, for licence reporting."""

import csv
import io
from datetime import date
from zoneinfo import ZoneInfo

from django.db.models import Count
from django.db.models.functions import Lower, TruncDate
from django.utils import timezone

from schedule.models import ServiceStatus
from teams.models import Team

HEADER = ["Title", "Author", "CCLI number", "Count"]
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def render_song_usage_csv(*, team: Team, start_date: date, end_date: date) -> str:
    """Counts the published services that have begun. A song twice in one service counts once."""
    services = (
        team.services.filter(status=ServiceStatus.PUBLISHED, starts_at__lte=timezone.now())
        .alias(local_date=TruncDate("starts_at", tzinfo=ZoneInfo(team.time_zone)))
        .filter(local_date__gte=start_date, local_date__lte=end_date)
    )
    songs = (
        team.songs.filter(setlist_items__service__in=services)
        .annotate(service_count=Count("setlist_items__service", distinct=True))
        .order_by(Lower("title"))
        .defer("chart_text")
    )
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(HEADER)
    for song in songs:
        text_cells = map(_escape_formula, [song.title, song.author, song.ccli_number])
        writer.writerow([*text_cells, song.service_count])
    return output.getvalue()


def _escape_formula(text: str | None) -> str | None:
    """A leading apostrophe makes a spreadsheet read the cell as text."""
    return f"'{text}" if text and text.startswith(FORMULA_PREFIXES) else text
