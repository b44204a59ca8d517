"""Recognises a submission among Google's responses without storing its answers."""

import re
import unicodedata
from collections.abc import Mapping, Sequence

import msgspec
from django.utils.crypto import salted_hmac

DURATION_PATTERN = re.compile(r"0*(\d{1,3}:\d\d)(:\d\d(\.\d+)?)?")


def compute_digest(form_id: str, answers: Mapping[str, Sequence[str]], email: str) -> str:
    """Return the same digest for a submission and for the response that Google makes of it."""
    normalized_answers = sorted(
        (question_id, normalized_value)
        for question_id, values in answers.items()
        for normalized_value in set(map(_normalize_value, values))
        if normalized_value
    )
    content = msgspec.json.encode([form_id, normalized_answers, email.lower()])
    return salted_hmac("formfern.submissions.digest", content, algorithm="sha256").hexdigest()


def _normalize_value(value: str) -> str:
    """Remove what Google may rewrite: spacing, Unicode composition and a duration's seconds.

    Removing too much is harmless, because reconciliation counts the responses of one digest.
    """
    text = " ".join(unicodedata.normalize("NFC", value).split())
    duration = DURATION_PATTERN.fullmatch(text)
    return duration[1] if duration else text
