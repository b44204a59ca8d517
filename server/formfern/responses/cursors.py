"""The signed cursor that carries a load's whole state, so that the server stores none."""

import hashlib
import logging
from collections.abc import Iterable
from datetime import datetime

import msgspec
from django.core import signing

from formfern.core.cache import build_user_key
from formfern.responses.types import ResponseVersion

DIGEST_BYTES = 8
DIGEST_MODULUS: int = 256**DIGEST_BYTES

logger = logging.getLogger(__name__)


class Download(msgspec.Struct, frozen=True, array_like=True):
    """The next page of the list of full responses."""

    page_size: int
    page_token: str = ""


class Verification(msgspec.Struct, frozen=True, array_like=True):
    """The next page of the list that checks the responses that the app holds up to `cutoff`."""

    cutoff: str
    expected_digest: int
    actual_digest: int = 0
    page_token: str = ""


class Cursor(msgspec.Struct, frozen=True, array_like=True):
    cutoff: str
    # Covers the responses up to `cutoff` that were sent to the app.
    digest: int = 0
    # The cutoff of the previous load. None in a full load.
    previous_cutoff: str | None = None
    download: Download | None = None
    verification: Verification | None = None

    def has_more(self) -> bool:
        return self.download is not None or self.verification is not None


def extend_digest(digest: int, versions: Iterable[ResponseVersion], cutoff: str) -> int:
    """Add the `versions` submitted up to `cutoff`. A sum does not depend on their order."""
    cutoff_time = datetime.fromisoformat(cutoff)
    for version in versions:
        if version.submitted_at <= cutoff_time:
            row_hash = hashlib.blake2b(msgspec.msgpack.encode(version), digest_size=DIGEST_BYTES)
            digest += int.from_bytes(row_hash.digest())
    return digest % DIGEST_MODULUS


def encode_cursor(cursor: Cursor, *, user_id: int, form_id: str) -> str:
    return _build_signer(user_id, form_id).sign_object(msgspec.to_builtins(cursor))


def decode_cursor(text: str, *, user_id: int, form_id: str) -> Cursor | None:
    """Return None for a cursor that is altered, or from another user, form, key or format."""
    try:
        return msgspec.convert(_build_signer(user_id, form_id).unsign_object(text), Cursor)
    except (signing.BadSignature, msgspec.ValidationError) as error:
        logger.info("cursor of user_id=%s raised %s", user_id, type(error).__name__)
        return None


def _build_signer(user_id: int, form_id: str) -> signing.Signer:
    return signing.Signer(salt=build_user_key(user_id, "response-cursor", form_id))
