from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from core.serializers import DateRangeSerializer, ErrorSerializer
from reports.song_usage import render_song_usage_csv
from teams.access import get_membership, require_leader


class SongUsageView(APIView):
    @extend_schema(
        operation_id="getSongUsage",
        parameters=[DateRangeSerializer],
        responses={(200, "text/csv"): str, 403: ErrorSerializer},
    )
    def get(self, request: AuthenticatedRequest, team_id: UUID) -> HttpResponse:
        """Leaders only. The dates are in the team's time zone, and both are included."""
        dates = DateRangeSerializer.parse(request.query_params)
        membership = get_membership(request.user, team_id)
        require_leader(membership)
        content = render_song_usage_csv(team=membership.team, **dates)
        return HttpResponse(content, content_type="text/csv; charset=utf-8")
