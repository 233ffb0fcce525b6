"""Gives every failure the body `{code, message, fields?}`."""

import logging
from collections.abc import Iterator
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response

from core.errors import ApiError, ErrorCode, StaleVersionError

logger = logging.getLogger(__name__)

CODE_BY_EXCEPTION_TYPE: dict[type[Exception], ErrorCode] = {
    exceptions.ParseError: ErrorCode.INVALID_REQUEST,
    exceptions.NotAuthenticated: ErrorCode.NOT_AUTHENTICATED,
    exceptions.AuthenticationFailed: ErrorCode.NOT_AUTHENTICATED,
    exceptions.NotFound: ErrorCode.NOT_FOUND,
    Http404: ErrorCode.NOT_FOUND,
    exceptions.MethodNotAllowed: ErrorCode.METHOD_NOT_ALLOWED,
    exceptions.UnsupportedMediaType: ErrorCode.UNSUPPORTED_MEDIA_TYPE,
    exceptions.Throttled: ErrorCode.RATE_LIMITED,
    RequestDataTooBig: ErrorCode.BODY_TOO_LARGE,
}


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    error = _convert_to_api_error(exception, context["view"])
    if error is None:
        return None
    response = Response(error.body, status=error.status)
    if error.status == 401:
        response["WWW-Authenticate"] = "Bearer"
    if retry_seconds := getattr(exception, "wait", None):
        response["Retry-After"] = str(retry_seconds)
    return response


def _convert_to_api_error(exception: Exception, view: Any) -> ApiError | None:
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, StaleVersionError):
        server_record = view.record_serializer_class(exception.server_record).data
        return ApiError(ErrorCode.VERSION_CONFLICT, serverRecord=server_record)
    if isinstance(exception, exceptions.ValidationError):
        return _convert_validation_error(exception)
    if isinstance(exception, OperationalError | InterfaceError):
        logger.error("Database unavailable: %s", exception)
        return ApiError(ErrorCode.UNAVAILABLE)
    for exception_type, code in CODE_BY_EXCEPTION_TYPE.items():
        if isinstance(exception, exception_type):
            return ApiError(code)
    return None


def _convert_validation_error(error: exceptions.ValidationError) -> ApiError:
    """Lists the messages of nested fields under their top-level field."""
    details = error.detail if isinstance(error.detail, dict) else {"body": error.detail}
    fields = {name: list(_flatten_messages(detail)) for name, detail in details.items()}
    first_message = next(_flatten_messages(details), None)
    return ApiError(ErrorCode.VALIDATION_FAILED, first_message, fields=fields)


def _flatten_messages(detail: object) -> Iterator[str]:
    if isinstance(detail, dict):
        detail = list(detail.values())
    if isinstance(detail, list):
        for child in detail:
            yield from _flatten_messages(child)
    else:
        yield str(detail)


def _build_response(code: ErrorCode) -> JsonResponse:
    error = ApiError(code)
    return JsonResponse(error.body, status=error.status)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_response(ErrorCode.INVALID_REQUEST)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _build_response(ErrorCode.NOT_FOUND)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _build_response(ErrorCode.SERVER_ERROR)
