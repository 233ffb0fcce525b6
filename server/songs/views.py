from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from core.serializers import DeleteQuerySerializer, ErrorSerializer
from songs import operations, selectors
from songs.serializers import (
    ChartQuerySerializer,
    RevisionQuerySerializer,
    SaveSongSerializer,
    SongConflictSerializer,
    SongContentSerializer,
    SongRevisionPageSerializer,
    SongRevisionSerializer,
    SongSerializer,
)
from sync.idempotency import idempotent


class SongView(APIView):
    record_serializer_class = SongSerializer

    @extend_schema(operation_id="getSong", responses=SongSerializer)
    def get(self, request: AuthenticatedRequest, song_id: UUID) -> Response:
        song = selectors.get_song(user=request.user, song_id=song_id)
        return Response(SongSerializer(song).data)

    @extend_schema(
        operation_id="saveSong",
        request=SaveSongSerializer,
        responses={200: SongSerializer, 409: SongConflictSerializer, 410: ErrorSerializer},
    )
    @idempotent
    def put(self, request: AuthenticatedRequest, song_id: UUID) -> Response:
        """Creates the song when `version` is 0, and updates it otherwise."""
        values = SaveSongSerializer.parse(request.data)
        song = operations.save_song(user=request.user, song_id=song_id, **values)
        return Response(SongSerializer(song).data)

    @extend_schema(
        operation_id="deleteSong",
        parameters=[DeleteQuerySerializer],
        responses={204: None, 403: ErrorSerializer, 409: SongConflictSerializer},
    )
    @idempotent
    def delete(self, request: AuthenticatedRequest, song_id: UUID) -> Response:
        """Leaders only. Answers 409 `song_in_use` while an upcoming service has the song."""
        query = DeleteQuerySerializer.parse(request.query_params)
        operations.delete_song(user=request.user, song_id=song_id, **query)
        return Response(status=204)


class RevisionListView(APIView):
    @extend_schema(
        operation_id="listSongRevisions",
        parameters=[RevisionQuerySerializer],
        responses=SongRevisionPageSerializer,
    )
    def get(self, request: AuthenticatedRequest, song_id: UUID) -> Response:
        """The song's history. To restore a revision, save its fields as the next version."""
        query = RevisionQuerySerializer.parse(request.query_params)
        page = selectors.get_revision_page(user=request.user, song_id=song_id, **query)
        return Response(SongRevisionPageSerializer(page).data)

    @extend_schema(
        operation_id="saveDiscardedEdit",
        request=SongContentSerializer,
        responses={201: SongRevisionSerializer},
    )
    @idempotent
    def post(self, request: AuthenticatedRequest, song_id: UUID) -> Response:
        """Keeps the edit that was not chosen in a conflict. The song does not change."""
        content = SongContentSerializer.parse(request.data)
        revision = operations.save_discarded_edit(user=request.user, song_id=song_id, **content)
        return Response(SongRevisionSerializer(revision).data, status=201)


class ChartListView(APIView):
    @extend_schema(
        operation_id="listCharts",
        parameters=[ChartQuerySerializer],
        responses=SongSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest, team_id: UUID) -> Response:
        """Songs with their chart text. An id that is not in the team's library is left out."""
        query = ChartQuerySerializer.parse(request.query_params)
        songs = selectors.select_songs(user=request.user, team_id=team_id, **query)
        return Response(SongSerializer(songs, many=True).data)
