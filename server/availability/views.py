from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from availability import operations
from availability.serializers import (
    AwayPeriodConflictSerializer,
    AwayPeriodSerializer,
    SaveAwayPeriodSerializer,
)
from core.serializers import DeleteQuerySerializer, ErrorSerializer
from sync.idempotency import idempotent


class AwayPeriodView(APIView):
    record_serializer_class = AwayPeriodSerializer

    @extend_schema(
        operation_id="saveAwayPeriod",
        request=SaveAwayPeriodSerializer,
        responses={
            200: AwayPeriodSerializer,
            409: AwayPeriodConflictSerializer,
            410: ErrorSerializer,
        },
    )
    @idempotent
    def put(self, request: AuthenticatedRequest, period_id: UUID) -> Response:
        """Saves one of the caller's own periods. Another user's period answers 404."""
        values = SaveAwayPeriodSerializer.parse(request.data)
        period = operations.save_away_period(user=request.user, period_id=period_id, **values)
        return Response(AwayPeriodSerializer(period).data)

    @extend_schema(
        operation_id="deleteAwayPeriod",
        parameters=[DeleteQuerySerializer],
        responses={204: None, 409: AwayPeriodConflictSerializer},
    )
    @idempotent
    def delete(self, request: AuthenticatedRequest, period_id: UUID) -> Response:
        query = DeleteQuerySerializer.parse(request.query_params)
        operations.delete_away_period(user=request.user, period_id=period_id, **query)
        return Response(status=204)
