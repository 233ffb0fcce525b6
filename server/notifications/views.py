from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from notifications.operations import register_device_token
from notifications.serializers import DeviceTokenSerializer


class DeviceTokenView(APIView):
    @extend_schema(
        operation_id="registerDeviceToken", request=DeviceTokenSerializer, responses={204: None}
    )
    def put(self, request: AuthenticatedRequest) -> Response:
        """Registers the device for pushes until it signs out."""
        register_device_token(session=request.auth, **DeviceTokenSerializer.parse(request.data))
        return Response(status=204)
