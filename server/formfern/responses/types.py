"""Responses in the API's format. Structs skip the serializers, which are slow at this volume."""

from datetime import UTC, datetime

import msgspec


class Grade(msgspec.Struct, gc=False, rename="camel"):
    score: float
    is_correct: bool


class ResponseVersion(msgspec.Struct, gc=False, array_like=True):
    """The fields that change when a response is edited or regraded."""

    response_id: str
    submitted_at: datetime
    total_score: float | None


class FormResponse(msgspec.Struct, gc=False, rename="camel", omit_defaults=True, kw_only=True):
    response_id: str
    submitted_at: str
    total_score: float | None = None
    answers: dict[str, list[str]]
    email: str | None = None
    grades: dict[str, Grade] | None = None

    def get_version(self) -> ResponseVersion:
        submitted_at = datetime.fromisoformat(self.submitted_at)
        return ResponseVersion(self.response_id, submitted_at, self.total_score)


class ResponseBatch(msgspec.Struct, rename="camel"):
    responses: list[FormResponse]
    cursor: str
    cutoff: str
    has_more: bool
    is_reset: bool


def format_sortable_time(time: datetime) -> str:
    """Return fixed-width RFC 3339 text in UTC, whose string order is the order of time."""
    return time.astimezone(UTC).isoformat(timespec="microseconds").replace("+00:00", "Z")
