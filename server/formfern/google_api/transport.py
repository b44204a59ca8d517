"""The pool of HTTP clients that every outgoing call shares."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from http.cookiejar import CookieJar, DefaultCookiePolicy
from queue import Empty, LifoQueue
from typing import TypeVar

import httpx
import msgspec

from formfern.core.database import release_database_connection
from formfern.google_api.errors import ProviderUnavailableError

# Below the app's 15 s timeout, so that the app receives the server's error.
REQUEST_TIMEOUT_SECONDS = 10.0

Body = TypeVar("Body")
QueryParams = Mapping[str, str | int | bool]

_ssl_context = httpx.create_ssl_context()
_idle_clients: LifoQueue[httpx.Client] = LifoQueue()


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
        with _acquire_client() as client:
            return client.request(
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


@contextmanager
def _acquire_client() -> Iterator[httpx.Client]:
    """Reserve a client for one call.

    A client that all threads share polls each of its connections on every call, under one lock.
    """
    try:
        client = _idle_clients.get_nowait()
    except Empty:
        client = _create_client()
    try:
        yield client
    finally:
        _idle_clients.put(client)


def _create_client() -> httpx.Client:
    return httpx.Client(
        # Google's APIs compress a reply only when the user agent contains "gzip".
        headers={"User-Agent": "Formfern (gzip)"},
        # The client serves every user, so it must never store a cookie.
        cookies=CookieJar(DefaultCookiePolicy(allowed_domains=[])),
        verify=_ssl_context,
    )
