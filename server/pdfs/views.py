from uuid import UUID

from django.http import HttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle, ScopedRateThrottle
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from core.serializers import ErrorSerializer
from pdfs import operations, selectors
from pdfs.serializers import (
    DownloadPdfQuerySerializer,
    ExtractedChartSerializer,
    ExtractPdfSerializer,
    UploadPdfSerializer,
)
from songs.serializers import SongSerializer

PDF_MEDIA_TYPE = "application/pdf"


class PdfView(APIView):
    parser_classes = (MultiPartParser,)
    throttle_classes = (ScopedRateThrottle,)
    throttle_scope = "pdf"


class SongPdfView(PdfView):
    def get_throttles(self) -> list[BaseThrottle]:
        # A device that keeps the whole library offline downloads every file in one burst.
        return [] if self.request.method == "GET" else super().get_throttles()

    @extend_schema(
        operation_id="downloadSongPdf",
        parameters=[DownloadPdfQuerySerializer],
        responses={(200, PDF_MEDIA_TYPE): OpenApiTypes.BINARY},
    )
    def get(self, request: AuthenticatedRequest, song_id: UUID) -> HttpResponse:
        """Answers 404 `pdf_pending` until the device that chose the file has uploaded it."""
        query = DownloadPdfQuerySerializer.parse(request.query_params)
        content = selectors.read_song_pdf(user=request.user, song_id=song_id, **query)
        headers = {
            "Cache-Control": "private, no-store",
            "Content-Disposition": content_disposition_header(True, f"{song_id}.pdf"),
            # A PDF is compressed already, and GZipMiddleware skips a response with this header.
            "Content-Encoding": "identity",
        }
        return HttpResponse(content, content_type=PDF_MEDIA_TYPE, headers=headers)

    @extend_schema(
        operation_id="uploadSongPdf",
        request=UploadPdfSerializer,
        responses={200: SongSerializer, 422: ErrorSerializer},
    )
    def post(self, request: AuthenticatedRequest, song_id: UUID) -> Response:
        """With `fileKey`, adds that file and leaves the song's version; a repeat changes nothing.

        Without it, the file becomes the song's chart in a new version.
        """
        values = UploadPdfSerializer.parse(request.data)
        song = operations.upload_pdf(
            user=request.user,
            song_id=song_id,
            content=values["file"],
            file_key=values.get("file_key"),
        )
        return Response(SongSerializer(song).data)


class ExtractPdfView(PdfView):
    @extend_schema(
        operation_id="extractPdf",
        request=ExtractPdfSerializer,
        responses={200: ExtractedChartSerializer, 403: ErrorSerializer, 422: ErrorSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Returns a best guess at the file's chart, for a member of any team. Stores nothing."""
        values = ExtractPdfSerializer.parse(request.data)
        text = operations.extract_chart(user=request.user, content=values["file"])
        return Response(ExtractedChartSerializer({"text": text}).data)
