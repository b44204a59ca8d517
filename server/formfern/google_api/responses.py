"""Calls to the `forms.responses` resource of the Forms API."""

import time
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar

import msgspec

from formfern.google_api.client import GoogleClient
from formfern.google_api.errors import ProviderUnavailableError
from formfern.google_api.transport import QueryParams
from formfern.responses.types import FormResponse, Grade, ResponseVersion, format_sortable_time

MAX_PAGE_SIZE = 5_000
# Below the app's 15 s timeout, after which nobody receives the result.
PAGING_TIMEOUT_SECONDS = 12

Row = TypeVar("Row")


class Page(msgspec.Struct, Generic[Row], rename="camel"):
    """Rows are not in time order, and a page that is not the last can be short or empty."""

    responses: list[Row] = []
    next_page_token: str = ""


@dataclass(frozen=True)
class RecordedResponse:
    response_id: str
    created_at: datetime
    email: str
    answers: dict[str, list[str]]


class _Value(msgspec.Struct, gc=False, rename="camel"):
    value: str = ""
    file_name: str = ""


class _Values(msgspec.Struct, gc=False):
    answers: list[_Value] = []


class _Grade(msgspec.Struct, gc=False):
    score: float = 0
    correct: bool = False


class _Answer(msgspec.Struct, gc=False, rename="camel"):
    text_answers: _Values | None = None
    file_upload_answers: _Values | None = None
    grade: _Grade | None = None


class _ResponseId(msgspec.Struct, gc=False, rename="camel"):
    response_id: str


class _ResponseVersion(_ResponseId):
    last_submitted_time: datetime
    total_score: float | None = None


class _Response(_ResponseVersion, kw_only=True):
    create_time: datetime
    respondent_email: str = ""
    answers: dict[str, _Answer] = {}


def count_responses(client: GoogleClient, form_id: str) -> int:
    params = {"fields": "nextPageToken,responses(responseId)"}
    return sum(1 for _ in _iterate_rows(client, form_id, Page[_ResponseId], params))


def list_responses_since(
    client: GoogleClient, form_id: str, since: datetime
) -> list[RecordedResponse]:
    """Return the responses submitted or edited at or after `since`, in no particular order."""
    params = {"filter": f"timestamp >= {format_sortable_time(since)}"}
    return [
        RecordedResponse(
            response_id=row.response_id,
            created_at=row.create_time,
            email=row.respondent_email,
            answers=_decode_answers(row),
        )
        for row in _iterate_rows(client, form_id, Page[_Response], params)
    ]


def fetch_response_page(
    client: GoogleClient,
    form_id: str,
    *,
    submitted_after: str | None,
    page_size: int,
    page_token: str,
) -> Page[FormResponse]:
    params: dict[str, str | int] = {"pageSize": page_size}
    if submitted_after:
        params["filter"] = f"timestamp > {submitted_after}"
    page = _fetch_page(client, form_id, Page[_Response], params, page_token)
    return Page([_decode_response(row) for row in page.responses], page.next_page_token)


def fetch_version_page(
    client: GoogleClient, form_id: str, page_token: str
) -> Page[ResponseVersion]:
    params = {"fields": "nextPageToken,responses(responseId,lastSubmittedTime,totalScore)"}
    page = _fetch_page(client, form_id, Page[_ResponseVersion], params, page_token)
    versions = [
        ResponseVersion(row.response_id, row.last_submitted_time, row.total_score)
        for row in page.responses
    ]
    return Page(versions, page.next_page_token)


def _fetch_page(
    client: GoogleClient,
    form_id: str,
    page_type: type[Page[Row]],
    params: QueryParams,
    page_token: str,
) -> Page[Row]:
    if page_token:
        params = {**params, "pageToken": page_token}
    return client.request_form_json("GET", form_id, "/responses", page_type, params=params)


def _iterate_rows(
    client: GoogleClient, form_id: str, page_type: type[Page[Row]], params: QueryParams
) -> Iterator[Row]:
    deadline = time.monotonic() + PAGING_TIMEOUT_SECONDS
    page_token = ""
    while time.monotonic() < deadline:
        page = _fetch_page(client, form_id, page_type, params, page_token)
        yield from page.responses
        if not (page_token := page.next_page_token):
            return
    raise ProviderUnavailableError(
        f"listing form_id={form_id!r} exceeded timeout_seconds={PAGING_TIMEOUT_SECONDS}"
    )


def _decode_response(row: _Response) -> FormResponse:
    grades = {
        question_id: Grade(answer.grade.score, answer.grade.correct)
        for question_id, answer in row.answers.items()
        if answer.grade
    }
    return FormResponse(
        response_id=row.response_id,
        submitted_at=format_sortable_time(row.last_submitted_time),
        total_score=row.total_score,
        answers=_decode_answers(row),
        email=row.respondent_email or None,
        grades=grades or None,
    )


def _decode_answers(row: _Response) -> dict[str, list[str]]:
    """An uploaded file is represented by its name. A question without a value is left out."""
    return {
        question_id: [entry.value or entry.file_name for entry in values.answers]
        for question_id, answer in row.answers.items()
        if (values := answer.text_answers or answer.file_upload_answers) and values.answers
    }
