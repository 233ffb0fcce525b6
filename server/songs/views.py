from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from core.serializers import DeleteQuerySerializer, ErrorSerializer
from songs import operations, selectors
from songs.serializers import SaveSongSerializer, SongConflictSerializer, SongSerializer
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
