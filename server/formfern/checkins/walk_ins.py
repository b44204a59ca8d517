"""Links each walk-in to the response that Google made of it, so that the guest is listed once.

Google's reply to a post has no response id. A response belongs to a walk-in when it has the digest
of the submission and was created during a delivery attempt, which an earlier RSVP was not.
"""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from formfern.accounts.google_credentials import get_google_client
from formfern.accounts.models import User
from formfern.checkins.change_log import lock_change_log, save_changes
from formfern.google_api.responses import RecordedResponse, list_responses_since
from formfern.submissions.delivery import WINDOW_MARGIN
from formfern.submissions.digest import compute_digest
from formfern.submissions.models import DeliveryState, SubmissionRecord
from formfern.submissions.reconciliation import LISTING_DELAY


@dataclass
class DigestGroup:
    """Walk-ins with identical answers. Any of their responses may stand for any of them."""

    records: list[SubmissionRecord] = field(default_factory=list)
    responses: list[RecordedResponse] = field(default_factory=list)

    def contains_time(self, time: datetime) -> bool:
        return any(record.window_start <= time <= record.window_end for record in self.records)


def link_walk_ins(user: User, form_id: str) -> None:
    """Calls Google only while a posted walk-in may have a response that no search has seen."""
    groups_by_digest = _find_groups_to_search(user, form_id)
    if not groups_by_digest:
        return
    groups = list(groups_by_digest.values())
    searched_at = timezone.now()
    since = min(group.records[0].window_start for group in groups)
    for response in list_responses_since(get_google_client(user), form_id, since):
        group = groups_by_digest.get(compute_digest(form_id, response.answers, response.email))
        if group and group.contains_time(response.created_at):
            group.responses.append(response)
    _assign_responses(user, form_id, groups, searched_at)


def _find_groups_to_search(user: User, form_id: str) -> dict[str, DigestGroup]:
    walk_ins = user.check_ins.filter(form_id=form_id, is_walk_in=True)
    unlinked = walk_ins.filter(response_id="")
    search_times = dict(unlinked.values_list("check_in_id", "response_searched_at"))
    if not search_times:
        return {}
    posted_records = user.submission_records.filter(
        local_id__in=walk_ins.values("check_in_id")
    ).exclude(state=DeliveryState.UNSENT)
    groups: defaultdict[str, DigestGroup] = defaultdict(DigestGroup)
    for record in posted_records.order_by("window_start"):
        groups[record.digest].records.append(record)
    return {digest: group for digest, group in groups.items() if _needs_search(group, search_times)}


def _needs_search(group: DigestGroup, search_times: dict[UUID, datetime | None]) -> bool:
    """`search_times` holds the time of the last search for each walk-in without a response."""
    listed_by = max(record.window_end for record in group.records) + LISTING_DELAY
    unlinked_ids = [record.local_id for record in group.records if record.local_id in search_times]
    return any(time is None or time < listed_by for time in map(search_times.get, unlinked_ids))


@transaction.atomic
def _assign_responses(
    user: User, form_id: str, groups: Sequence[DigestGroup], searched_at: datetime
) -> None:
    # Another request may have linked some walk-ins during the listing, so they are read again.
    lock_change_log(user)
    walk_ins = user.check_ins.filter(form_id=form_id, is_walk_in=True)
    assigned_ids = {walk_in.response_id for walk_in in walk_ins}
    unlinked = {walk_in.check_in_id: walk_in for walk_in in walk_ins if not walk_in.response_id}
    for group in groups:
        candidates = [row for row in group.responses if row.response_id not in assigned_ids]
        for record in group.records:
            if candidates and record.local_id in unlinked:
                response = _find_nearest_response(candidates, record)
                candidates.remove(response)
                unlinked[record.local_id].response_id = response.response_id
    save_changes(user, [walk_in for walk_in in unlinked.values() if walk_in.response_id])
    searched_ids = [record.local_id for group in groups for record in group.records]
    walk_ins.filter(check_in_id__in=searched_ids).update(response_searched_at=searched_at)


def _find_nearest_response(
    responses: Sequence[RecordedResponse], record: SubmissionRecord
) -> RecordedResponse:
    """A response from before the post is taken last: only clock skew can make it the post's."""
    posted_at = record.window_start + WINDOW_MARGIN
    return min(
        responses, key=lambda row: (row.created_at < posted_at, abs(row.created_at - posted_at))
    )
