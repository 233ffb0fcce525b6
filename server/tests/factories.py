from uuid import uuid4

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from accounts.models import User
from schedule.models import Assignment, Service, SetlistItem
from songs.models import Song
from sync.changes import record_changes
from sync.models import Collection
from teams.models import Membership, Team, TeamRole


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.org")
    display_name = factory.Sequence(lambda index: f"User {index}")


class TeamFactory(DjangoModelFactory):
    class Meta:
        model = Team

    name = "Sunday Band"
    time_zone = "UTC"


class MembershipFactory(DjangoModelFactory):
    class Meta:
        model = Membership

    team = factory.SubFactory(TeamFactory)
    user = factory.SubFactory(UserFactory)
    role = TeamRole.MEMBER


class SongFactory(DjangoModelFactory):
    """Writes the row only. Use `put_song` for a song that sync must report."""

    class Meta:
        model = Song

    id = factory.LazyFunction(uuid4)
    team = factory.SubFactory(TeamFactory)
    title = "Amazing Grace"
    original_key = "G"
    chart_text = "[G]Amazing [C]grace"
    version = 1


def bulk_create_services(team, song, user, count):
    """Creates published services in which `user` plays keys on `song`."""
    services = Service.objects.bulk_create(
        Service(id=uuid4(), team=team, title="Sunday", starts_at=timezone.now(), status="published")
        for _ in range(count)
    )
    items = SetlistItem.objects.bulk_create(
        SetlistItem(service=service, public_id=uuid4(), song=song, position=1, key="G")
        for service in services
    )
    Assignment.objects.bulk_create(Assignment(item=item, user=user, role="keys") for item in items)
    team.refresh_from_db()
    record_changes(team, Collection.SERVICES, [service.id for service in services])
