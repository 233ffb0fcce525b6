from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from core.errors import ApiError, ErrorCode
from core.serializers import ErrorSerializer
from sync.cursor import Cursor
from sync.selectors import get_sync_page
from sync.serializers import SyncPageSerializer, SyncQuerySerializer
from teams.access import find_membership


class SyncView(APIView):
    # Shared by all requests, since building the nested fields costs more than a typical page.
    page_serializer = SyncPageSerializer()

    @extend_schema(
        operation_id="syncTeam",
        parameters=[SyncQuerySerializer],
        responses={200: SyncPageSerializer, 403: ErrorSerializer},
    )
    def get(self, request: AuthenticatedRequest, team_id: UUID) -> Response:
        """Answers 403 `not_a_member` when the caller is not on the team, or it no longer exists."""
        since = SyncQuerySerializer.parse(request.query_params).get("since", "")
        membership = find_membership(request.user, team_id)
        if membership is None:
            raise ApiError(ErrorCode.NOT_A_MEMBER)
        page = get_sync_page(membership=membership, since=Cursor.parse(since))
        return Response(self.page_serializer.to_representation(page))
