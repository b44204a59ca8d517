"""The HTTP connection pool that every outgoing call shares."""

from collections.abc import Mapping
from http.cookiejar import CookieJar, DefaultCookiePolicy
from typing import TypeVar

import httpx
import msgspec
from django.db import connection

from formfern.google_api.errors import ProviderUnavailableError

# Below the app's 15 s timeout, so that the app receives the server's error.
REQUEST_TIMEOUT_SECONDS = 10.0

Body = TypeVar("Body")
QueryParams = Mapping[str, str | int | bool]

_http_client = httpx.Client(
    # Google's APIs compress a reply only when the user agent contains "gzip".
    headers={"User-Agent": "Formfern (gzip)"},
    # The client serves every user, so it must never store a cookie.
    cookies=CookieJar(DefaultCookiePolicy(allowed_domains=[])),
    limits=httpx.Limits(max_connections=500, max_keepalive_connections=50),
)


def send_request(
    method: str,
    url: str,
    *,
    params: QueryParams | None = None,
    headers: Mapping[str, str] | None = None,
    json: object = None,
    form_data: Mapping[str, str | list[str]] | None = None,
    timeout_seconds: float = REQUEST_TIMEOUT_SECONDS,
) -> httpx.Response:
    """Send one request without following redirects, and return the reply whatever its status."""
    release_database_connection()
    try:
        return _http_client.request(
            method,
            url,
            params=params,
            headers=headers,
            json=json,
            data=form_data,
            timeout=timeout_seconds,
        )
    except httpx.RequestError as error:
        raise ProviderUnavailableError(f"{method} {url} raised {type(error).__name__}") from error


def decode_body(response: httpx.Response, body_type: type[Body]) -> Body:
    try:
        return msgspec.json.decode(response.content, type=body_type)
    except msgspec.DecodeError as error:
        raise ProviderUnavailableError(
            f"unreadable reply from path={response.url.path!r}, status={response.status_code}"
        ) from error


def release_database_connection() -> None:
    """Return this thread's connection to the pool, so that a slow call cannot exhaust it."""
    if not connection.in_atomic_block:
        connection.close()
