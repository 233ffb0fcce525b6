from datetime import timedelta

from django.utils import timezone
from icalendar import Calendar, Event

from accounts.models import User
from schedule.formatting import format_details, format_roles
from schedule.models import RsvpStatus, Service, ServiceStatus
from schedule.selectors import filter_assigned, select_service_documents

# A service has no end time.
EVENT_DURATION = timedelta(minutes=90)
HISTORY_DURATION = timedelta(days=365)
REFRESH_INTERVAL = "PT1H"


def render_calendar(user: User) -> bytes:
    services = (
        filter_assigned(select_service_documents(), user)
        .filter(team__memberships__user=user, is_deleted=False)
        .filter(starts_at__gte=timezone.now() - HISTORY_DURATION)
        .exclude(status=ServiceStatus.DRAFT)
        .select_related("team")
        .prefetch_related("items__song")
        .order_by("starts_at")
    )
    calendar = Calendar()
    calendar.add("prodid", "-//Psalmkey//Services//EN")
    calendar.add("version", "2.0")
    calendar.add("x-wr-calname", "Psalmkey")
    calendar.add("x-published-ttl", REFRESH_INTERVAL)
    for service in services:
        calendar.add_component(_build_event(service, user))
    return bytes(calendar.to_ical())


def _build_event(service: Service, user: User) -> Event:
    is_cancelled = service.status == ServiceStatus.CANCELLED
    is_declined = any(
        rsvp.user_id == user.id and rsvp.status == RsvpStatus.DECLINED
        for rsvp in service.rsvps.all()
    )
    # Some calendar apps ignore STATUS in a subscription, so the summary repeats it.
    prefix = "Cancelled: " if is_cancelled else "Declined: " if is_declined else ""
    paragraphs = [format_roles(service, user.id), format_details(service)]
    event = Event()
    event.add("uid", f"{service.id}@psalmkey")
    event.add("sequence", service.version)
    event.add("dtstamp", service.updated_at)
    event.add("dtstart", service.starts_at)
    event.add("dtend", service.starts_at + EVENT_DURATION)
    event.add("status", "CANCELLED" if is_cancelled else "CONFIRMED")
    event.add("transp", "TRANSPARENT" if is_cancelled or is_declined else "OPAQUE")
    event.add("summary", f"{prefix}{service.title} ({service.team.name})")
    event.add("description", "\n\n".join(filter(None, paragraphs)))
    return event
