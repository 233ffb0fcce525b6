from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.errors import ApiError, ErrorCode
from core.serializers import ApiSerializer
from pdfs.limits import MAX_FILE_BYTES


@extend_schema_field(OpenApiTypes.BINARY)
class FileContentField(serializers.FileField):
    """Validates to the uploaded file's bytes. Its name and declared type are ignored."""

    def __init__(self) -> None:
        super().__init__(allow_empty_file=True, help_text="A PDF of at most 15 MB and 20 pages.")

    def to_internal_value(self, data: Any) -> Any:
        file = super().to_internal_value(data)
        if file.size > MAX_FILE_BYTES:
            raise ApiError(ErrorCode.PDF_TOO_LARGE)
        return file.read()


class ExtractPdfSerializer(ApiSerializer):
    file = FileContentField()


class UploadPdfSerializer(ApiSerializer):
    file = FileContentField()
    file_key = serializers.UUIDField(
        required=False, help_text="The `pdfFileKey` that the device chose for this file."
    )


class DownloadPdfQuerySerializer(ApiSerializer):
    file_key = serializers.UUIDField(
        required=False, help_text="The default is the song's current `pdfFileKey`."
    )


class ExtractedChartSerializer(ApiSerializer):
    text = serializers.CharField(
        help_text="Bracket syntax, headed by `{title: ...}` and like directives."
    )
