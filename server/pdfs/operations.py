from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import Sum

from accounts.models import User
from core.enqueue import enqueue_on_commit
from core.errors import ApiError, ErrorCode
from pdfs.limits import MAX_TEAM_BYTES
from pdfs.models import PdfFile
from pdfs.parser.protocol import Command
from pdfs.parsing import parse_pdf
from pdfs.tasks import store_received_files
from songs.models import ChartType, Song
from songs.operations import save_song
from songs.selectors import get_song
from sync.changes import record_changes
from sync.models import Collection
from teams.access import lock_team_as_member


def extract_chart(*, user: User, content: bytes) -> str:
    if not user.memberships.exists():
        raise ApiError(ErrorCode.NOT_A_MEMBER, "Join a team to import charts.")
    return parse_pdf(Command.EXTRACT, content)


def upload_pdf(*, user: User, song_id: UUID, content: bytes, file_key: UUID | None) -> Song:
    team_id = get_song(user=user, song_id=song_id).team_id
    # Parsing can take seconds, so it precedes the team's lock.
    parse_pdf(Command.VALIDATE, content)

    with transaction.atomic():
        team = lock_team_as_member(user, team_id).team
        song = get_song(user=user, song_id=song_id)
        key = file_key or uuid4()
        if song.pdf_files.filter(key=key).exists():
            return song
        _create_pdf_file(song=song, key=key, content=content)
        if file_key is None:
            return save_song(
                user=user,
                song_id=song.id,
                team_id=team.id,
                version=song.version,
                chart_type=ChartType.PDF,
                pdf_file_key=key,
            )
        # The sync makes devices that were answered PDF_PENDING download again.
        record_changes(team, Collection.SONGS, [song.id])
        return song


def _create_pdf_file(*, song: Song, key: UUID, content: bytes) -> None:
    team_files = PdfFile.objects.filter(song__team_id=song.team_id)
    used_bytes = team_files.aggregate(total=Sum("size_bytes", default=0))["total"]
    if used_bytes + len(content) > MAX_TEAM_BYTES:
        raise ApiError(
            ErrorCode.LIMIT_REACHED,
            f"A team can keep up to {MAX_TEAM_BYTES // 1024**3} GB of PDFs.",
        )
    PdfFile.objects.create(
        song=song,
        key=key,
        size_bytes=len(content),
        storage_name=f"pdfs/{song.team_id}/{uuid4()}.pdf",
        unstored_content=content,
    )
    enqueue_on_commit(store_received_files)
