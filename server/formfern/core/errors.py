"""The base of every API error, and the errors that no single Django app owns."""

from rest_framework.exceptions import APIException


class ApiError(APIException):
    """Rendered as `{code, message}`. Each subclass's `default_code` joins the OpenAPI enum."""

    status_code: int = 500
    default_code = "internal_error"
    default_detail = "unhandled server error"
    retry_after_seconds: int | None = None


class InvalidRequestError(ApiError):
    status_code = 400
    default_code = "invalid_request"


class SessionExpiredError(ApiError):
    status_code = 401
    default_code = "session_expired"


class NotFoundError(ApiError):
    status_code = 404
    default_code = "not_found"


class RequestTooLargeError(ApiError):
    status_code = 413
    default_code = "request_too_large"


class RateLimitedError(ApiError):
    status_code = 429
    default_code = "rate_limited"

    def __init__(self, *, limit_name: str, retry_after_seconds: int) -> None:
        super().__init__(f"{limit_name} exceeded: retry_after_seconds={retry_after_seconds}")
        self.retry_after_seconds = retry_after_seconds


class ServerUnavailableError(ApiError):
    status_code = 503
    default_code = "server_unavailable"
