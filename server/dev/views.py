"""Routes for end-to-end tests. Only the development settings serve them."""

import secrets

from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import DeviceSession, User
from accounts.serializers import SendCodeSerializer
from accounts.views import build_session_response
from core.views import PublicView
from dev import outbox
from dev.seed import seed_team


class DevView(PublicView):
    # Keeps the route out of openapi.yaml.
    schema = None


class OutboxView(DevView):
    def get(self, request: Request) -> Response:
        """Returns the recorded emails and pushes, oldest first."""
        return Response({"emails": list(outbox.emails), "pushes": list(outbox.pushes)})


class SessionListView(DevView):
    def post(self, request: Request) -> Response:
        """Signs in without a code, so that parallel tests can share an address."""
        user, _ = User.objects.get_or_create(**SendCodeSerializer.parse(request.data))
        return build_session_response(DeviceSession.objects.create(user=user))


class DemoTeamListView(DevView):
    def post(self, request: Request) -> Response:
        """Creates a private copy of the demo team, which a test is free to change."""
        team, users = seed_team(email_suffix=f"+{secrets.token_hex(4)}")
        emails = {name: user.email for name, user in users.items()}
        return Response({"teamId": team.id, "inviteCode": team.invite_code, "emails": emails})
