"""Decides whether Google recorded the posts whose outcome is unknown.

Google's reply has no response id, and two people can give identical answers, so a response cannot
be traced to one post. Posts with the same digest and overlapping windows form a group instead, and
the group's responses are counted.
"""

import math
from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import NamedTuple

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from formfern.accounts.google_credentials import get_google_client
from formfern.accounts.models import User
from formfern.google_api.responses import list_responses_since
from formfern.submissions.digest import compute_digest
from formfern.submissions.errors import ReconciliationPendingError
from formfern.submissions.models import DeliveryState, SubmissionRecord

# How long Google may take to list a response that it has accepted.
LISTING_DELAY = timedelta(seconds=60)
# How far this server's clock may run ahead of Google's without causing a second post.
MAX_CLOCK_OFFSET = timedelta(seconds=60)
# How far back an identical response from the web makes a surplus ambiguous.
LOOKBACK_PERIOD = timedelta(hours=1)


class Interval(NamedTuple):
    start: datetime
    end: datetime

    def contains_time(self, time: datetime) -> bool:
        return self.start <= time <= self.end


def reconcile_record(user: User, form_id: str, record: SubmissionRecord) -> None:
    """Resolve every unknown record in the group of `record`. A failed listing changes nothing."""
    span = _find_group_span(record)
    remaining_seconds = (span.end + LISTING_DELAY - timezone.now()).total_seconds()
    if remaining_seconds > 0:
        raise ReconciliationPendingError(math.ceil(remaining_seconds))

    period = Interval(span.start - LOOKBACK_PERIOD, span.end + LISTING_DELAY)
    match_times = [
        response.created_at
        for response in list_responses_since(get_google_client(user), form_id, period.start)
        if period.contains_time(response.created_at)
        and compute_digest(form_id, response.answers, response.email) == record.digest
    ]
    windows = _merge_intervals(_list_windows(record.digest, period))
    unexplained_times = [
        time for time in match_times if not any(window.contains_time(time) for window in windows)
    ]
    # An earlier match shows that web respondents give these answers, so a surplus may be theirs.
    is_surplus_ambiguous = any(time < span.start for time in unexplained_times)
    # A match near the span may be our post: Google recorded it late, or the clocks differ.
    is_deficit_ambiguous = any(time > span.start - MAX_CLOCK_OFFSET for time in unexplained_times)
    _resolve_group(
        record.digest,
        span,
        response_count=sum(map(span.contains_time, match_times)),
        found_state=DeliveryState.AMBIGUOUS if is_surplus_ambiguous else DeliveryState.DELIVERED,
        missing_state=DeliveryState.AMBIGUOUS if is_deficit_ambiguous else DeliveryState.UNSENT,
    )


@transaction.atomic
def _resolve_group(
    digest: str,
    span: Interval,
    *,
    response_count: int,
    found_state: DeliveryState,
    missing_state: DeliveryState,
) -> None:
    # The lock makes a concurrent reconciliation of the same group find no unknown record.
    group = _filter_posted_records(digest, span).select_for_update().order_by("pk")
    rows = list(group.values_list("pk", "state"))
    unknown_ids = [pk for pk, state in rows if state == DeliveryState.UNKNOWN]
    surplus = max(response_count - (len(rows) - len(unknown_ids)), 0)
    # The surplus may lie anywhere in the span. Covering all of it keeps a later reconciliation
    # from taking these responses for a web respondent's.
    SubmissionRecord.objects.filter(pk__in=unknown_ids[:surplus]).update(
        state=found_state, window_start=span.start, window_end=span.end
    )
    SubmissionRecord.objects.filter(pk__in=unknown_ids[surplus:]).update(state=missing_state)


def _find_group_span(record: SubmissionRecord) -> Interval:
    """Return the union of the windows that overlap the window of `record` transitively."""
    span = Interval(record.window_start, record.window_end)
    while True:
        period = Interval(span.start - LOOKBACK_PERIOD, span.end + LOOKBACK_PERIOD)
        groups = _merge_intervals([span, *_list_windows(record.digest, period)])
        extended_span = next(group for group in groups if group.contains_time(span.start))
        if extended_span == span:
            return span
        span = extended_span


def _filter_posted_records(digest: str, period: Interval) -> QuerySet[SubmissionRecord]:
    """Includes the records of the form's other editors, because Google lists their posts too."""
    return SubmissionRecord.objects.filter(
        digest=digest, window_end__gte=period.start, window_start__lte=period.end
    ).exclude(state=DeliveryState.UNSENT)


def _list_windows(digest: str, period: Interval) -> list[Interval]:
    rows = _filter_posted_records(digest, period).values_list("window_start", "window_end")
    return [Interval(*row) for row in rows]


def _merge_intervals(intervals: Iterable[Interval]) -> list[Interval]:
    merged: list[Interval] = []
    for interval in sorted(intervals):
        if merged and interval.start <= merged[-1].end:
            merged[-1] = Interval(merged[-1].start, max(merged[-1].end, interval.end))
        else:
            merged.append(interval)
    return merged
