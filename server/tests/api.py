"""Requests that the tests of several apps make."""

from datetime import timedelta
from uuid import uuid4

from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import DeviceSession
from accounts.tokens import issue_token


def create_token(user):
    return issue_token(DeviceSession.objects.create(user=user))


def create_client(user=None, *, token=None):
    client = APIClient()
    if user or token:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {token or create_token(user)}")
    return client


def get_error(response):
    return response.status_code, response.json()["code"]


def build_song_body(team, **fields):
    return {
        "teamId": str(team.id),
        "title": "Test Song",
        "originalKey": "G",
        "chartText": "[G]Hello [D/F#]world",
        "version": 0,
        **fields,
    }


def put_song(user, team, song_id=None, *, headers=None, **fields):
    path = f"/songs/{song_id or uuid4()}"
    return create_client(user).put(path, build_song_body(team, **fields), headers=headers)


def get_sync_page(user, team, since=""):
    return create_client(user).get(f"/teams/{team.id}/sync", {"since": since}).json()


def build_item(song, *assignments, **fields):
    """Each of `assignments` is a (user, role) pair."""
    return {
        "id": str(uuid4()),
        "songId": str(song.id),
        "key": "E",
        "assignments": [{"userId": str(user.id), "role": role} for user, role in assignments],
        **fields,
    }


def format_days_from_now(day_count):
    return (timezone.now() + timedelta(days=day_count)).isoformat()


def build_service_body(team, **fields):
    return {
        "teamId": str(team.id),
        "title": "Sunday Morning",
        "startsAt": format_days_from_now(3),
        "items": [],
        "version": 0,
        **fields,
    }


def put_service(user, team, **fields):
    return create_client(user).put(f"/services/{uuid4()}", build_service_body(team, **fields))


def edit_service(user, service, **fields):
    """`service` is the body of an earlier response."""
    return create_client(user).put(f"/services/{service['id']}", {**service, **fields})


def post_service_action(user, service, action):
    path = f"/services/{service['id']}/{action}"
    return create_client(user).post(path, {"version": service["version"]})


def build_note_body(song, **fields):
    return {
        "songId": str(song.id),
        "sectionLabel": "Verse 1",
        "text": "Start softly",
        "version": 0,
        **fields,
    }


def put_note(user, song, note_id=None, **fields):
    return create_client(user).put(f"/notes/{note_id or uuid4()}", build_note_body(song, **fields))


def build_away_period_body(team, **fields):
    return {
        "teamId": str(team.id),
        "startDate": "2030-01-04",
        "endDate": "2030-01-07",
        "version": 0,
        **fields,
    }


def put_away_period(user, team, period_id=None, **fields):
    path = f"/away-periods/{period_id or uuid4()}"
    return create_client(user).put(path, build_away_period_body(team, **fields))


def put_rsvp(user, service, status):
    return create_client(user).put(f"/services/{service['id']}/rsvp", {"status": status})


def patch_role(caller, team, user, role):
    return create_client(caller).patch(f"/teams/{team.id}/members/{user.id}", {"role": role})


def delete_member(caller, team, user):
    return create_client(caller).delete(f"/teams/{team.id}/members/{user.id}")


def get_synced_service(user, team):
    (service,) = get_sync_page(user, team)["services"]
    return service
