from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from core.serializers import ErrorSerializer
from teams import operations, roster
from teams.serializers import (
    CreateTeamSerializer,
    JoinTeamSerializer,
    MemberSerializer,
    TeamSerializer,
    UpdateMemberSerializer,
    UpdateTeamSerializer,
)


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


class TeamView(APIView):
    @extend_schema(
        operation_id="updateTeam",
        request=UpdateTeamSerializer,
        responses={200: TeamSerializer, 403: ErrorSerializer},
    )
    def patch(self, request: AuthenticatedRequest, team_id: UUID) -> Response:
        """Leaders only."""
        changes = UpdateTeamSerializer.parse(request.data)
        membership = operations.update_team(user=request.user, team_id=team_id, changes=changes)
        return Response(TeamSerializer(membership).data)


class InviteCodeView(APIView):
    @extend_schema(
        operation_id="regenerateInviteCode",
        request=None,
        responses={200: TeamSerializer, 403: ErrorSerializer},
    )
    def post(self, request: AuthenticatedRequest, team_id: UUID) -> Response:
        """Leaders only. The previous code stops working."""
        membership = operations.regenerate_invite_code(user=request.user, team_id=team_id)
        return Response(TeamSerializer(membership).data)


class MemberView(APIView):
    @extend_schema(
        operation_id="updateMember",
        request=UpdateMemberSerializer,
        responses={200: MemberSerializer, 403: ErrorSerializer, 409: ErrorSerializer},
    )
    def patch(self, request: AuthenticatedRequest, team_id: UUID, user_id: UUID) -> Response:
        """Leaders only. The last leader cannot be demoted."""
        values = UpdateMemberSerializer.parse(request.data)
        membership = roster.change_member_role(
            user=request.user, team_id=team_id, user_id=user_id, **values
        )
        return Response(MemberSerializer(membership).data)

    @extend_schema(
        operation_id="removeMember",
        responses={204: None, 403: ErrorSerializer, 409: ErrorSerializer},
    )
    def delete(self, request: AuthenticatedRequest, team_id: UUID, user_id: UUID) -> Response:
        """Leaves the team, or as a leader removes someone else and replaces the invite code."""
        roster.remove_member(user=request.user, team_id=team_id, user_id=user_id)
        return Response(status=204)
