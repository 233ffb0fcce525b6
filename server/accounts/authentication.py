from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from accounts.models import DeviceSession, User
from accounts.tokens import find_session


class AuthenticatedRequest(Request):
    """The type of a request that passed IsAuthenticated."""

    user: User
    auth: DeviceSession


class DeviceSessionAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, DeviceSession] | None:
        scheme, _, raw_token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        session = find_session(raw_token)
        if session is None:
            raise AuthenticationFailed
        return session.user, session


class DeviceSessionScheme(OpenApiAuthenticationExtension):
    target_class = DeviceSessionAuthentication
    name = "bearerToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
