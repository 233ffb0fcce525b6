"""The wording of a service in pushes, emails and the calendar feed."""

from uuid import UUID

from django.utils import dateformat

from schedule.models import Service


def format_heading(service: Service) -> str:
    """For example "Sunday Morning · Sunday, Jan 17 · 10:00 AM", in the team's time zone."""
    return f"{service.title} · {dateformat.format(service.get_local_start(), 'l, M j · g:i A')}"


def format_roles(service: Service, user_id: UUID) -> str:
    labels = [role.label for role in service.get_roles(user_id)]
    return f"You: {', '.join(labels)}" if labels else "You're no longer assigned."


def format_details(service: Service) -> str:
    """The setlist with its keys, then the service's notes."""
    setlist = "\n".join(
        f"{item.position}. {item.song.title} ({item.key})" for item in service.items.all()
    )
    return "\n\n".join(filter(None, [setlist, service.notes]))
