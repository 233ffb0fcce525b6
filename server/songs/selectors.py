from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from accounts.models import User
from songs.models import Song


def select_visible_songs(user: User) -> QuerySet[Song]:
    return Song.objects.filter(team__memberships__user=user, is_deleted=False)


def get_song(*, user: User, song_id: UUID) -> Song:
    return get_object_or_404(select_visible_songs(user), id=song_id)
