"""Renders every failure in the one error format."""

import logging
from collections.abc import Iterator

from django.db import OperationalError
from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response

from formfern.core.errors import (
    ApiError,
    InvalidRequestError,
    NotFoundError,
    ServerUnavailableError,
    SessionExpiredError,
)

logger = logging.getLogger(__name__)


def handle_api_exception(exception: Exception, context: object) -> Response | None:
    error = _convert_exception(exception)
    if error is None:
        return None
    headers = {}
    if error.status_code == 401:
        headers["WWW-Authenticate"] = "Bearer"
    if error.retry_after_seconds is not None:
        headers["Retry-After"] = str(error.retry_after_seconds)
    return Response(_build_body(error), status=error.status_code, headers=headers)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _render_error(InvalidRequestError(f"malformed request: {type(exception).__name__}"))


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return _render_error(NotFoundError(f"no resource at path={request.path!r}"))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return _render_error(ApiError())


def _convert_exception(exception: Exception) -> ApiError | None:
    match exception:
        case ApiError():
            return exception
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return SessionExpiredError("access token is missing, invalid or expired")
        case exceptions.APIException():
            error = InvalidRequestError("; ".join(_flatten_detail(exception.detail, path="")))
            error.status_code = exception.status_code
            return error
        case OperationalError():
            logger.error("database operation failed: %s", exception)
            return ServerUnavailableError("database is unavailable")
        case _:
            return None


def _flatten_detail(detail: object, *, path: str) -> Iterator[str]:
    """Yield one `field.path: message` string for each leaf of a serializer's nested errors."""
    if isinstance(detail, dict):
        for key, child in detail.items():
            yield from _flatten_detail(child, path=f"{path}.{key}" if path else str(key))
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            child_path = path if isinstance(child, str) else f"{path}.{index}"
            yield from _flatten_detail(child, path=child_path)
    else:
        yield f"{path}: {detail}" if path else str(detail)


def _build_body(error: ApiError) -> dict[str, str]:
    return {"code": error.default_code, "message": str(error.detail)}


def _render_error(error: ApiError) -> JsonResponse:
    return JsonResponse(_build_body(error), status=error.status_code)
