"""Authenticates and decodes the requests of a Pub/Sub push subscription."""

from dataclasses import dataclass

import msgspec
from django.conf import settings
from django.core.cache import cache
from google.auth import jwt

from formfern.core.errors import ApiError, InvalidRequestError
from formfern.google_api.errors import ProviderUnavailableError
from formfern.google_api.transport import decode_body, send_request
from formfern.google_api.watches import RESPONSES_EVENT_TYPE

ISSUERS = ("accounts.google.com", "https://accounts.google.com")
MAX_CLOCK_SKEW_SECONDS = 30
CERTIFICATES_CACHE_KEY = "google_certificates"
# Google lets clients cache the list for several hours, so a shorter time never misses a new key.
CERTIFICATES_CACHE_SECONDS = 3_600


class PushTokenInvalidError(ApiError):
    status_code = 401
    default_code = "push_token_invalid"


@dataclass(frozen=True)
class ResponseEvent:
    message_id: str
    form_id: str
    watch_id: str


class _Attributes(msgspec.Struct, rename="camel"):
    event_type: str = ""
    form_id: str = ""
    watch_id: str = ""


class _Message(msgspec.Struct, rename="camel"):
    message_id: str
    attributes: _Attributes = msgspec.field(default_factory=_Attributes)


class _PushBody(msgspec.Struct):
    message: _Message


def verify_push_token(token: str) -> None:
    """Any Google service account can obtain a signed token, so the sender is checked too."""
    try:
        claims = jwt.decode(
            token,
            certs=_get_certificates(),
            audience=settings.PUBSUB_AUDIENCE,
            clock_skew_in_seconds=MAX_CLOCK_SKEW_SECONDS,
        )
    except ValueError as error:
        raise PushTokenInvalidError("the token's signature, exp or aud is invalid") from error
    if (
        claims.get("iss") not in ISSUERS
        or claims.get("email") != settings.PUBSUB_SERVICE_ACCOUNT
        or claims.get("email_verified") is not True
    ):
        raise PushTokenInvalidError("the token was not issued to PUBSUB_SERVICE_ACCOUNT by Google")


def decode_response_event(body: object) -> ResponseEvent | None:
    """Return None for a message of another event type."""
    try:
        message = msgspec.convert(body, _PushBody).message
    except msgspec.ValidationError as error:
        raise InvalidRequestError(f"body is not a Pub/Sub push: {error}") from error
    attributes = message.attributes
    if attributes.event_type != RESPONSES_EVENT_TYPE:
        return None
    return ResponseEvent(message.message_id, attributes.form_id, attributes.watch_id)


def _get_certificates() -> dict[str, str]:
    certificates: dict[str, str] | None = cache.get(CERTIFICATES_CACHE_KEY)
    if certificates is None:
        response = send_request("GET", f"{settings.GOOGLE_APIS_URL}/oauth2/v1/certs")
        if not response.is_success:
            raise ProviderUnavailableError(f"certificates answered status={response.status_code}")
        certificates = decode_body(response, dict[str, str])
        cache.set(CERTIFICATES_CACHE_KEY, certificates, CERTIFICATES_CACHE_SECONDS)
    return certificates
