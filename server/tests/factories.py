from uuid import uuid4

import factory
from factory.django import DjangoModelFactory

from accounts.models import User
from songs.models import Song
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
