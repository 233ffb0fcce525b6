from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import DeviceSession

SESSION_CLAIM = "sid"


def issue_token(session: DeviceSession) -> str:
    token = AccessToken.for_user(session.user)
    token[SESSION_CLAIM] = str(session.id)
    return str(token)


def find_session(raw_token: str) -> DeviceSession | None:
    """Returns None when `raw_token` is malformed, expired or revoked."""
    try:
        token = AccessToken(raw_token)  # type: ignore[arg-type]  # simplejwt mistypes it as Token.
        return DeviceSession.objects.select_related("user").get(id=token.get(SESSION_CLAIM))
    except (TokenError, DeviceSession.DoesNotExist):
        return None
