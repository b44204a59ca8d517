"""Numbers each change to a check-in, so that a phone reads only what it has not seen."""

from collections.abc import Iterable
from typing import NamedTuple

from django.db.models import Max

from formfern.accounts.models import User
from formfern.checkins.models import CheckIn

PAGE_SIZE = 500


class ChangePage(NamedTuple):
    check_ins: list[CheckIn]
    cursor: int
    has_more: bool


def lock_change_log(user: User) -> None:
    """Hold until commit. Otherwise a lower number could commit after a phone has read past it."""
    User.objects.select_for_update(no_key=True).get(pk=user.pk)


def save_changes(user: User, check_ins: Iterable[CheckIn]) -> None:
    """Insert or update `check_ins`. The caller must have called `lock_change_log`."""
    rows = list(check_ins)
    last_number = user.check_ins.aggregate(last=Max("sequence_number", default=0))["last"]
    for sequence_number, row in enumerate(rows, start=last_number + 1):
        row.sequence_number = sequence_number
    CheckIn.objects.bulk_create(
        rows,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["is_undone", "response_id", "sequence_number"],
    )


def list_changes(user: User, form_id: str, cursor: int) -> ChangePage:
    changes = user.check_ins.filter(form_id=form_id, sequence_number__gt=cursor)
    rows = list(changes.order_by("sequence_number")[: PAGE_SIZE + 1])
    page = rows[:PAGE_SIZE]
    return ChangePage(
        check_ins=page,
        cursor=page[-1].sequence_number if page else cursor,
        has_more=len(rows) > PAGE_SIZE,
    )
