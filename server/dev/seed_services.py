"""The demo team's past, upcoming and draft services, dated from today."""

from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

from accounts.models import Role, User
from availability.operations import save_away_period
from schedule.models import RsvpStatus, Service, ServiceStatus
from schedule.operations import save_service
from schedule.rsvps import save_rsvp
from schedule.setlist import Values
from songs.models import Song
from teams.models import Team

SUNDAY = 6
Band = list[tuple[str, Role]]

FULL_BAND: Band = [
    ("maya", Role.KEYS),
    ("daniel", Role.ACOUSTIC),
    ("ruth", Role.VOCALS),
    ("joel", Role.DRUMS),
]
SECOND_BAND: Band = [
    ("anna", Role.KEYS),
    ("daniel", Role.ACOUSTIC),
    ("sam", Role.BASS),
    ("joel", Role.DRUMS),
]
DUO: Band = [("maya", Role.KEYS), ("ruth", Role.VOCALS)]


class Row(NamedTuple):
    hymn: str
    lead: str
    key: str | None = None
    notes: str | None = None


class Plan(NamedTuple):
    title: str
    days_after_next_sunday: int
    band: Band
    rows: list[Row]
    hour: int = 10
    status: ServiceStatus = ServiceStatus.PUBLISHED
    notes: str | None = None
    accepted_names: tuple[str, ...] = ()


PLANS = [
    Plan(
        "Sunday Morning",
        -21,
        SECOND_BAND,
        [Row("holy-holy-holy", "daniel"), Row("amazing-grace", "ruth"), Row("doxology", "daniel")],
    ),
    Plan(
        "Sunday Morning",
        -14,
        FULL_BAND,
        [
            Row("all-creatures-of-our-god", "maya"),
            Row("blessed-assurance", "ruth"),
            Row("amazing-grace", "daniel", "A"),
        ],
    ),
    Plan(
        "Sunday Morning",
        0,
        FULL_BAND,
        [
            Row("come-thou-fount", "maya", "D"),
            Row("amazing-grace", "daniel", "Bb", "Keys only for the first verse."),
            Row("be-thou-my-vision", "ruth", "E"),
            Row("it-is-well", "ruth", "C"),
        ],
        notes="Sound check at 8:45. Communion after song 3.",
        accepted_names=("maya", "daniel", "joel"),
    ),
    Plan(
        "Prayer Night",
        3,
        DUO,
        [Row("it-is-well", "ruth"), Row("blessed-assurance", "ruth"), Row("doxology", "ruth")],
        hour=19,
    ),
    Plan(
        "Sunday Morning",
        7,
        SECOND_BAND,
        [
            Row("crown-him-with-many-crowns", "daniel"),
            Row("holy-holy-holy", "daniel"),
            Row("all-creatures-of-our-god", "anna"),
            Row("blessed-assurance", "anna"),
            Row("doxology", "daniel"),
        ],
    ),
    Plan(
        "Baptism Sunday",
        14,
        [],
        [Row("amazing-grace", "ruth"), Row("come-thou-fount", "daniel")],
        status=ServiceStatus.DRAFT,
    ),
]


def seed_services(*, team: Team, users: dict[str, User], songs: dict[str, Song]) -> None:
    today = team.get_start_of_today()
    next_sunday = today + timedelta(days=(SUNDAY - today.weekday()) or 7)
    for plan in PLANS:
        service = save_service(
            user=users["maya"],
            service_id=uuid4(),
            team_id=team.id,
            version=0,
            title=plan.title,
            starts_at=next_sunday + timedelta(days=plan.days_after_next_sunday, hours=plan.hour),
            notes=plan.notes,
            band_assignments=_build_assignments(plan.band, users),
            items=[
                {
                    "public_id": uuid4(),
                    "song_id": songs[row.hymn].id,
                    "key": row.key or songs[row.hymn].original_key,
                    "notes": row.notes,
                    "assignments": _build_assignments([(row.lead, Role.LEAD), *plan.band], users),
                }
                for row in plan.rows
            ],
        )
        # Publishing through the operation would fill the outbox with notifications.
        Service.objects.filter(id=service.id).update(status=plan.status)
        for name in plan.accepted_names:
            save_rsvp(user=users[name], service_id=service.id, status=RsvpStatus.ACCEPTED)

    for name, days_after_next_sunday in [("anna", 0), ("maya", 28)]:
        sunday = next_sunday.date() + timedelta(days=days_after_next_sunday)
        save_away_period(
            user=users[name],
            period_id=uuid4(),
            team_id=team.id,
            version=0,
            start_date=sunday - timedelta(days=2),
            end_date=sunday + timedelta(days=1),
        )


def _build_assignments(band: Band, users: dict[str, User]) -> list[Values]:
    return [{"user_id": users[name].id, "role": role} for name, role in band]
