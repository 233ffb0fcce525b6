from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from core.serializers import DeleteQuerySerializer, ErrorSerializer
from notes import operations
from notes.serializers import NoteConflictSerializer, PersonalNoteSerializer, SaveNoteSerializer
from sync.idempotency import idempotent


class NoteView(APIView):
    record_serializer_class = PersonalNoteSerializer

    @extend_schema(
        operation_id="saveNote",
        request=SaveNoteSerializer,
        responses={200: PersonalNoteSerializer, 409: NoteConflictSerializer, 410: ErrorSerializer},
    )
    @idempotent
    def put(self, request: AuthenticatedRequest, note_id: UUID) -> Response:
        """Creates the note when `version` is 0. Another user's note answers 404."""
        values = SaveNoteSerializer.parse(request.data)
        note = operations.save_note(user=request.user, note_id=note_id, **values)
        return Response(PersonalNoteSerializer(note).data)

    @extend_schema(
        operation_id="deleteNote",
        parameters=[DeleteQuerySerializer],
        responses={204: None, 409: NoteConflictSerializer},
    )
    @idempotent
    def delete(self, request: AuthenticatedRequest, note_id: UUID) -> Response:
        query = DeleteQuerySerializer.parse(request.query_params)
        operations.delete_note(user=request.user, note_id=note_id, **query)
        return Response(status=204)
