"""Sends the app only the responses that it lacks.

A load is a series of requests that ends when `has_more` is false. Each request downloads at most
one page of full responses. A refresh concurrently verifies the responses that the app holds.
"""

import time
from datetime import timedelta

from django.utils import timezone
from msgspec.structs import replace

from formfern.google_api.client import GoogleClient
from formfern.google_api.concurrency import GoogleCallExecutor
from formfern.google_api.responses import MAX_PAGE_SIZE, fetch_response_page, fetch_version_page
from formfern.responses.cursors import (
    Cursor,
    Download,
    Verification,
    decode_cursor,
    encode_cursor,
    extend_digest,
)
from formfern.responses.types import FormResponse, ResponseBatch, format_sortable_time

# Allows for clock skew, and for a response that Google lists some time after its timestamp.
CUTOFF_MARGIN = timedelta(seconds=30)
FIRST_PAGE_SIZE = 250
# Later pages are sized by answers, so that a page of a 300-question form is no larger than others.
TARGET_ANSWERS_PER_PAGE = 50_000
# No page starts after this. With a page's 10 s timeout, a request ends within the app's 15 s.
VERIFICATION_BUDGET_SECONDS = 3


class DigestMismatchError(Exception):
    """A response that the app holds was deleted, edited or regraded."""


def fetch_response_batch(client: GoogleClient, form_id: str, cursor_text: str) -> ResponseBatch:
    user_id = client.user_id
    cursor = decode_cursor(cursor_text, user_id=user_id, form_id=form_id) if cursor_text else None
    is_reset = cursor is None
    if cursor is None:
        cursor = _start_full_load()
    elif not cursor.has_more():
        cursor = _start_refresh(cursor)

    try:
        responses, cursor = _advance_load(client, form_id, cursor)
    except DigestMismatchError:
        responses, cursor, is_reset = [], _start_full_load(), True
    return ResponseBatch(
        responses=responses,
        cursor=encode_cursor(cursor, user_id=user_id, form_id=form_id),
        cutoff=cursor.cutoff,
        has_more=cursor.has_more(),
        is_reset=is_reset,
    )


def _compute_cutoff() -> str:
    return format_sortable_time(timezone.now() - CUTOFF_MARGIN)


def _start_full_load() -> Cursor:
    return Cursor(cutoff=_compute_cutoff(), download=Download(FIRST_PAGE_SIZE))


def _start_refresh(previous: Cursor) -> Cursor:
    return Cursor(
        # The digest cannot shrink, so the cutoff stays if the clock was set back.
        cutoff=max(_compute_cutoff(), previous.cutoff),
        digest=previous.digest,
        previous_cutoff=previous.cutoff,
        download=Download(FIRST_PAGE_SIZE),
        verification=Verification(cutoff=previous.cutoff, expected_digest=previous.digest),
    )


def _advance_load(
    client: GoogleClient, form_id: str, cursor: Cursor
) -> tuple[list[FormResponse], Cursor]:
    if cursor.verification is None:
        return _download_page(client, form_id, cursor)
    with GoogleCallExecutor(max_workers=1) as executor:
        verification = executor.submit(_verify_pages, client, form_id, cursor.verification)
        responses, cursor = _download_page(client, form_id, cursor)
        return responses, replace(cursor, verification=verification.result())


def _download_page(
    client: GoogleClient, form_id: str, cursor: Cursor
) -> tuple[list[FormResponse], Cursor]:
    if cursor.download is None:
        return [], cursor
    page = fetch_response_page(
        client,
        form_id,
        submitted_after=cursor.previous_cutoff,
        page_size=cursor.download.page_size,
        page_token=cursor.download.page_token,
    )
    next_download = None
    if page.next_page_token:
        next_download = Download(_choose_page_size(page.responses), page.next_page_token)
    versions = (response.get_version() for response in page.responses)
    digest = extend_digest(cursor.digest, versions, cursor.cutoff)
    return page.responses, replace(cursor, digest=digest, download=next_download)


def _choose_page_size(previous_page: list[FormResponse]) -> int:
    if not previous_page:
        return FIRST_PAGE_SIZE
    answer_count = sum(len(response.answers) or 1 for response in previous_page)
    page_size = TARGET_ANSWERS_PER_PAGE * len(previous_page) // answer_count
    return min(max(page_size, FIRST_PAGE_SIZE), MAX_PAGE_SIZE)


def _verify_pages(
    client: GoogleClient, form_id: str, verification: Verification
) -> Verification | None:
    deadline = time.monotonic() + VERIFICATION_BUDGET_SECONDS
    remaining = _verify_page(client, form_id, verification)
    while remaining and time.monotonic() < deadline:
        remaining = _verify_page(client, form_id, remaining)
    return remaining


def _verify_page(
    client: GoogleClient, form_id: str, verification: Verification
) -> Verification | None:
    """Return the next page to verify, or None once every response matches the digest."""
    page = fetch_version_page(client, form_id, verification.page_token)
    digest = extend_digest(verification.actual_digest, page.responses, verification.cutoff)
    if page.next_page_token:
        return replace(verification, actual_digest=digest, page_token=page.next_page_token)
    if digest != verification.expected_digest:
        raise DigestMismatchError
    return None
