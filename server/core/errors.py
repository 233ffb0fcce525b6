"""The API's error codes. Each label is the default message, which the app shows to the user."""

from http import HTTPStatus
from typing import Any

from django.db import models


class ErrorCode(models.TextChoices):
    INVALID_REQUEST = "invalid_request", "That request couldn't be read."
    VALIDATION_FAILED = "validation_failed", "Check the details and try again."
    LIMIT_REACHED = "limit_reached", "You've reached the limit."
    NOT_AUTHENTICATED = "not_authenticated", "Sign in to continue."
    INVALID_CODE = "invalid_code", "That code is wrong or has expired."
    NOT_A_MEMBER = "not_a_member", "You're no longer on this team."
    LEADER_REQUIRED = "leader_required", "Only a team leader can do that."
    NOT_ASSIGNED = "not_assigned", "You're not assigned to this service."
    NOT_FOUND = "not_found", "We couldn't find that."
    INVALID_INVITE_CODE = "invalid_invite_code", "Code not valid"
    METHOD_NOT_ALLOWED = "method_not_allowed", "That action isn't available."
    VERSION_CONFLICT = "version_conflict", "Someone else changed this while you were editing."
    LAST_LEADER = "last_leader", "The team needs a leader. Promote someone else first."
    SONG_IN_USE = "song_in_use", "Used in an upcoming service"
    SERVICE_PUBLISHED = "service_published", "Cancel this service before you delete it."
    SERVICE_NOT_PUBLISHED = (
        "service_not_published",
        "A draft can't be cancelled. Delete it instead.",
    )
    RECORD_DELETED = "record_deleted", "Someone deleted this while you were editing."
    BODY_TOO_LARGE = "body_too_large", "That's too large to send."
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type", "That request couldn't be read."
    IDEMPOTENCY_KEY_REUSED = "idempotency_key_reused", "That change couldn't be saved. Try again."
    PDF_TOO_LARGE = "pdf_too_large", "This PDF is over 15 MB. Choose a smaller file."
    PDF_PENDING = "pdf_pending", "This PDF hasn't been uploaded yet."
    PDF_TOO_MANY_PAGES = "pdf_too_many_pages", "This PDF has too many pages."
    PDF_PASSWORD_PROTECTED = (
        "pdf_password_protected",
        "This PDF needs a password. Save a copy without one and try again.",
    )
    PDF_DAMAGED = "pdf_damaged", "This PDF is damaged and can't be opened."
    NOT_A_PDF = "not_a_pdf", "This file isn't a PDF."
    PDF_TOO_COMPLEX = (
        "pdf_too_complex",
        "This PDF is too complex to read. Export it again and retry.",
    )
    PDF_NO_CHORDS = (
        "pdf_no_chords",
        "No chords were found in this PDF. You can keep it as a PDF chart.",
    )
    RATE_LIMITED = "rate_limited", "Too many tries. Wait a while and try again."
    SERVER_ERROR = "server_error", "Something went wrong on our side. Try again."
    UNAVAILABLE = "unavailable", "The server is busy. Try again in a moment."


STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.BAD_REQUEST,
    ErrorCode.VALIDATION_FAILED: HTTPStatus.BAD_REQUEST,
    ErrorCode.LIMIT_REACHED: HTTPStatus.BAD_REQUEST,
    ErrorCode.NOT_AUTHENTICATED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_CODE: HTTPStatus.UNAUTHORIZED,
    ErrorCode.NOT_A_MEMBER: HTTPStatus.FORBIDDEN,
    ErrorCode.LEADER_REQUIRED: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_ASSIGNED: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.INVALID_INVITE_CODE: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.VERSION_CONFLICT: HTTPStatus.CONFLICT,
    ErrorCode.LAST_LEADER: HTTPStatus.CONFLICT,
    ErrorCode.SONG_IN_USE: HTTPStatus.CONFLICT,
    ErrorCode.SERVICE_PUBLISHED: HTTPStatus.CONFLICT,
    ErrorCode.SERVICE_NOT_PUBLISHED: HTTPStatus.CONFLICT,
    ErrorCode.RECORD_DELETED: HTTPStatus.GONE,
    ErrorCode.BODY_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE: HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
    ErrorCode.IDEMPOTENCY_KEY_REUSED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.PDF_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.PDF_PENDING: HTTPStatus.NOT_FOUND,
    ErrorCode.PDF_TOO_MANY_PAGES: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.PDF_PASSWORD_PROTECTED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.PDF_DAMAGED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.NOT_A_PDF: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.PDF_TOO_COMPLEX: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.PDF_NO_CHORDS: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.SERVER_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class ApiError(Exception):
    """A refusal. `details` are added to the response body beside `code` and `message`."""

    def __init__(self, code: ErrorCode, message: str | None = None, **details: Any) -> None:
        super().__init__(code.value)
        self.code = code
        self.status = STATUS_BY_CODE[code]
        self.body = {"code": code.value, "message": message or code.label, **details}


class StaleVersionError(Exception):
    """A write named another version than that of `server_record`."""

    def __init__(self, server_record: models.Model) -> None:
        super().__init__(f"stale version for {type(server_record).__name__} {server_record.pk}")
        self.server_record = server_record
