from uuid import UUID

from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from core.serializers import DeleteQuerySerializer, ErrorSerializer
from schedule import operations
from schedule.models import ServiceStatus
from schedule.rsvps import save_rsvp
from schedule.serializers import (
    SaveRsvpSerializer,
    SaveServiceSerializer,
    ServiceConflictSerializer,
    ServiceSerializer,
    ServiceVersionSerializer,
)
from sync.idempotency import idempotent

WRITE_RESPONSES = {
    200: ServiceSerializer,
    403: ErrorSerializer,
    409: ServiceConflictSerializer,
    410: ErrorSerializer,
}


class ServiceView(APIView):
    record_serializer_class = ServiceSerializer

    @extend_schema(
        operation_id="saveService", request=SaveServiceSerializer, responses=WRITE_RESPONSES
    )
    @idempotent
    def put(self, request: AuthenticatedRequest, service_id: UUID) -> Response:
        """Leaders only. Creates a draft when `version` is 0, and updates the service otherwise."""
        values = SaveServiceSerializer.parse(request.data)
        service = operations.save_service(user=request.user, service_id=service_id, **values)
        return Response(ServiceSerializer(service).data)

    @extend_schema(
        operation_id="deleteService",
        parameters=[DeleteQuerySerializer],
        responses={204: None, 403: ErrorSerializer, 409: ServiceConflictSerializer},
    )
    @idempotent
    def delete(self, request: AuthenticatedRequest, service_id: UUID) -> Response:
        """Leaders only. A published service must be cancelled first."""
        query = DeleteQuerySerializer.parse(request.query_params)
        operations.delete_service(user=request.user, service_id=service_id, **query)
        return Response(status=204)


class ServiceStatusView(APIView):
    record_serializer_class = ServiceSerializer
    target_status: ServiceStatus

    @extend_schema(request=ServiceVersionSerializer, responses=WRITE_RESPONSES)
    @idempotent
    def post(self, request: AuthenticatedRequest, service_id: UUID) -> Response:
        """Leaders only. Notifies the assigned members, unless the status is unchanged."""
        service = operations.change_service_status(
            user=request.user,
            service_id=service_id,
            status=self.target_status,
            **ServiceVersionSerializer.parse(request.data),
        )
        return Response(ServiceSerializer(service).data)


@extend_schema_view(post=extend_schema(operation_id="publishService"))
class PublishServiceView(ServiceStatusView):
    target_status = ServiceStatus.PUBLISHED


@extend_schema_view(post=extend_schema(operation_id="cancelService"))
class CancelServiceView(ServiceStatusView):
    target_status = ServiceStatus.CANCELLED


class RsvpView(APIView):
    @extend_schema(
        operation_id="saveRsvp",
        request=SaveRsvpSerializer,
        responses={200: ServiceSerializer, 403: ErrorSerializer, 410: ErrorSerializer},
    )
    @idempotent
    def put(self, request: AuthenticatedRequest, service_id: UUID) -> Response:
        """For assigned members. A decline notifies the leaders. The version does not change."""
        values = SaveRsvpSerializer.parse(request.data)
        service = save_rsvp(user=request.user, service_id=service_id, **values)
        return Response(ServiceSerializer(service).data)
