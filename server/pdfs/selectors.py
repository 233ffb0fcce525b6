from uuid import UUID

from django.core.files.storage import default_storage

from accounts.models import User
from core.errors import ApiError, ErrorCode
from songs.selectors import get_song


def read_song_pdf(*, user: User, song_id: UUID, file_key: UUID | None = None) -> bytes:
    song = get_song(user=user, song_id=song_id)
    key = file_key or song.pdf_file_key
    if key is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    pdf_file = song.pdf_files.filter(key=key).first()
    if pdf_file is None:
        raise ApiError(ErrorCode.PDF_PENDING)
    if pdf_file.unstored_content is not None:
        return bytes(pdf_file.unstored_content)
    with default_storage.open(pdf_file.storage_name) as stored_file:
        content: bytes = stored_file.read()
    return content
