from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from accounts import operations
from accounts.authentication import AuthenticatedRequest
from accounts.deletion import delete_account
from accounts.models import DeviceSession
from accounts.serializers import (
    SendCodeSerializer,
    SessionSerializer,
    UpdateProfileSerializer,
    UserSerializer,
    VerifyCodeSerializer,
)
from accounts.sign_in import send_sign_in_code, sign_in
from accounts.tokens import issue_token
from core.serializers import ErrorSerializer
from core.views import PublicView


def build_session_response(session: DeviceSession) -> Response:
    return Response(SessionSerializer({"token": issue_token(session), "user": session.user}).data)


class RequestCodeView(PublicView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "request_code"

    @extend_schema(operation_id="requestCode", request=SendCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Emails a 6-digit code, which replaces any earlier one."""
        send_sign_in_code(**SendCodeSerializer.parse(request.data))
        return Response(status=204)


class VerifyCodeView(PublicView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "verify_code"

    @extend_schema(
        operation_id="verifyCode",
        request=VerifyCodeSerializer,
        responses={200: SessionSerializer, 401: ErrorSerializer},
    )
    def post(self, request: Request) -> Response:
        """Exchanges a code for a token, and creates the account on first use."""
        return build_session_response(sign_in(**VerifyCodeSerializer.parse(request.data)))


class RefreshTokenView(APIView):
    @extend_schema(operation_id="refreshToken", request=None, responses=SessionSerializer)
    def post(self, request: AuthenticatedRequest) -> Response:
        """Returns a token with a later expiry. The previous token stays valid."""
        operations.renew_session(session=request.auth)
        return build_session_response(request.auth)


class SignOutView(APIView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        """Revokes every token of this device."""
        operations.sign_out(session=request.auth)
        return Response(status=204)


class MeView(APIView):
    @extend_schema(operation_id="getMe", responses=UserSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(UserSerializer(request.user).data)

    @extend_schema(
        operation_id="updateMe", request=UpdateProfileSerializer, responses=UserSerializer
    )
    def patch(self, request: AuthenticatedRequest) -> Response:
        changes = UpdateProfileSerializer.parse(request.data)
        user = operations.update_profile(user=request.user, changes=changes)
        return Response(UserSerializer(user).data)

    @extend_schema(operation_id="deleteMe", responses={204: None, 409: ErrorSerializer})
    def delete(self, request: AuthenticatedRequest) -> Response:
        """Deletes the account, and any team with no other member. Refuses a team's last leader."""
        delete_account(user=request.user)
        return Response(status=204)
