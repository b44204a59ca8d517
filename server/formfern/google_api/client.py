"""Authorized calls to Google's JSON APIs on behalf of one user."""

from collections.abc import Callable
from typing import TypeVar
from urllib.parse import quote

import httpx
import msgspec
from django.conf import settings

from formfern.core.errors import ApiError, RateLimitedError
from formfern.google_api.errors import (
    FormNotFoundError,
    ProviderRejectedError,
    ProviderUnavailableError,
    ScopeMissingError,
)
from formfern.google_api.quota import count_quota_use
from formfern.google_api.transport import QueryParams, decode_body, send_request

DEFAULT_RETRY_AFTER_SECONDS = 30
RATE_LIMIT_REASONS = {"rateLimitExceeded", "userRateLimitExceeded", "RATE_LIMIT_EXCEEDED"}

Body = TypeVar("Body")


class _ErrorReason(msgspec.Struct):
    reason: str = ""


class _Error(msgspec.Struct):
    message: str = ""
    details: list[_ErrorReason] = []
    errors: list[_ErrorReason] = []


class _ErrorBody(msgspec.Struct):
    error: _Error


class GoogleClient:
    def __init__(
        self, *, user_id: int, access_token: str, refresh_access_token: Callable[[], str]
    ) -> None:
        self.user_id = user_id
        self._access_token = access_token
        self._refresh_access_token = refresh_access_token

    def request_json(
        self,
        method: str,
        url: str,
        body_type: type[Body],
        *,
        params: QueryParams | None = None,
        json: object = None,
    ) -> Body:
        """Return the reply decoded as `body_type`. A 401 refreshes the token and retries once."""
        count_quota_use(self.user_id, method, url)
        response = self._send_authorized(method, url, params, json)
        if response.status_code == 401:
            self._access_token = self._refresh_access_token()
            response = self._send_authorized(method, url, params, json)
        if not response.is_success:
            raise _convert_error_response(response)
        return decode_body(response, body_type)

    def request_form_json(
        self,
        method: str,
        form_id: str,
        path_suffix: str,
        body_type: type[Body],
        *,
        params: QueryParams | None = None,
        json: object = None,
    ) -> Body:
        """Call `/v1/forms/{form_id}{path_suffix}`. Both 403 and 404 raise FormNotFoundError."""
        url = f"{settings.GOOGLE_FORMS_URL}/v1/forms/{quote(form_id, safe='')}{path_suffix}"
        try:
            return self.request_json(method, url, body_type, params=params, json=json)
        except ProviderRejectedError as error:
            if error.google_status_code in (403, 404):
                raise FormNotFoundError(form_id) from error
            raise

    def _send_authorized(
        self, method: str, url: str, params: QueryParams | None, json: object
    ) -> httpx.Response:
        headers = {"Authorization": f"Bearer {self._access_token}"}
        return send_request(method, url, params=params, headers=headers, json=json)


def build_rate_limited_error(response: httpx.Response) -> RateLimitedError:
    retry_after = response.headers.get("Retry-After", "")
    seconds = int(retry_after) if retry_after.isdecimal() else DEFAULT_RETRY_AFTER_SECONDS
    return RateLimitedError(limit_name="Google quota", retry_after_seconds=seconds)


def _convert_error_response(response: httpx.Response) -> ApiError:
    if response.status_code == 429:
        return build_rate_limited_error(response)
    if not response.is_client_error:
        return ProviderUnavailableError(
            f"Google answered status={response.status_code} for path={response.url.path!r}"
        )
    error = decode_body(response, _ErrorBody).error
    reasons = {entry.reason for entry in error.details + error.errors}
    if reasons & RATE_LIMIT_REASONS:
        return build_rate_limited_error(response)
    # This 403 is about the operator's project, so it must not be read as a deleted form.
    if "SERVICE_DISABLED" in reasons:
        return ProviderUnavailableError(f"the API at host={response.url.host!r} is not enabled")
    if "ACCESS_TOKEN_SCOPE_INSUFFICIENT" in reasons:
        return ScopeMissingError(f"the granted scopes do not cover path={response.url.path!r}")
    return ProviderRejectedError(
        google_status_code=response.status_code, google_message=error.message
    )
