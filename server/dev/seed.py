"""The demo team. It is written through the API's own operations, so it obeys the same rules."""

from pathlib import Path
from typing import NamedTuple
from uuid import uuid4

from django.db import transaction

from accounts.models import Role, User
from dev.seed_services import seed_services
from songs.models import Song
from songs.operations import save_song
from songs.serializers import SongContentSerializer
from teams.models import Team, TeamRole
from teams.operations import create_team, join_team

HYMN_DIRECTORY = Path(__file__).parent / "hymns"
TEAM_NAME = "Sunday Band"
TIME_ZONE = "America/Chicago"


class Person(NamedTuple):
    display_name: str
    role: TeamRole
    instruments: list[Role]


PEOPLE = {
    "maya": Person("Maya Okafor", TeamRole.LEADER, [Role.KEYS, Role.VOCALS]),
    "daniel": Person("Daniel Kim", TeamRole.LEADER, [Role.ACOUSTIC, Role.VOCALS]),
    "anna": Person("Anna Lind", TeamRole.MEMBER, [Role.KEYS]),
    "joel": Person("Joel Park", TeamRole.MEMBER, [Role.DRUMS]),
    "ruth": Person("Ruth Torres", TeamRole.MEMBER, [Role.VOCALS]),
    "sam": Person("Sam Bello", TeamRole.MEMBER, [Role.BASS, Role.KEYS]),
}


def build_email(name: str, suffix: str = "") -> str:
    return f"{name}{suffix}@example.org"


@transaction.atomic
def seed_team(*, email_suffix: str = "") -> tuple[Team, dict[str, User]]:
    users = {
        name: User.objects.create(
            email=build_email(name, email_suffix),
            display_name=person.display_name,
            instruments=person.instruments,
        )
        for name, person in PEOPLE.items()
    }
    team = create_team(user=users["maya"], name=TEAM_NAME, time_zone=TIME_ZONE).team
    for name, person in PEOPLE.items():
        membership = join_team(user=users[name], code=team.invite_code)
        membership.role = person.role
        membership.save()
    songs = {
        path.stem: _seed_hymn(path=path, team=team, user=users["maya"])
        for path in sorted(HYMN_DIRECTORY.glob("*.txt"))
    }
    seed_services(team=team, users=users, songs=songs)

    return team, users


def _seed_hymn(*, path: Path, team: Team, user: User) -> Song:
    header_text, chart_text = path.read_text(encoding="utf-8").split("\n\n", maxsplit=1)
    header = dict(line.split(": ", maxsplit=1) for line in header_text.splitlines())
    content = SongContentSerializer.parse(
        {
            "title": header["title"],
            "author": header["author"],
            "originalKey": header["key"],
            "bpm": header["bpm"],
            "timeSig": header["time"],
            "tags": header["tags"].split(","),
            "chartText": chart_text.rstrip(),
        }
    )
    return save_song(user=user, song_id=uuid4(), team_id=team.id, version=0, **content)
