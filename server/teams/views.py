from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from core.serializers import ErrorSerializer
from teams import operations
from teams.serializers import CreateTeamSerializer, JoinTeamSerializer, TeamSerializer


class TeamListView(APIView):
    @extend_schema(operation_id="listTeams", responses=TeamSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        memberships = request.user.memberships.select_related("team").order_by("team__name")
        return Response(TeamSerializer(memberships, many=True).data)

    @extend_schema(
        operation_id="createTeam", request=CreateTeamSerializer, responses={201: TeamSerializer}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Creates a team that the caller leads."""
        values = CreateTeamSerializer.parse(request.data)
        membership = operations.create_team(user=request.user, **values)
        return Response(TeamSerializer(membership).data, status=201)


class JoinTeamView(APIView):
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "join_team"

    @extend_schema(
        operation_id="joinTeam",
        request=JoinTeamSerializer,
        responses={200: TeamSerializer, 404: ErrorSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Joins as a member. A caller who is already on the team keeps their role."""
        values = JoinTeamSerializer.parse(request.data)
        membership = operations.join_team(user=request.user, **values)
        return Response(TeamSerializer(membership).data)
