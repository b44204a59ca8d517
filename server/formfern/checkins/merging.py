from collections.abc import Sequence
from uuid import UUID

from django.db import transaction

from formfern.accounts.models import User
from formfern.checkins.change_log import lock_change_log, save_changes
from formfern.checkins.errors import CheckInLimitError
from formfern.checkins.models import CheckIn

MAX_CHECK_INS_PER_USER = 500_000


@transaction.atomic
def merge_check_ins(user: User, form_id: str, received: Sequence[CheckIn]) -> None:
    """Add unknown check-ins and apply undos. Neither order nor repetition changes the result."""
    if not received:
        return
    lock_change_log(user)
    stored = user.check_ins.filter(
        form_id=form_id, check_in_id__in=[check_in.check_in_id for check_in in received]
    )
    known_by_id = {check_in.check_in_id: check_in for check_in in stored}
    changed_by_id: dict[UUID, CheckIn] = {}
    for check_in in received:
        known = known_by_id.setdefault(check_in.check_in_id, check_in)
        if known is check_in or (check_in.is_undone and not known.is_undone):
            known.is_undone = check_in.is_undone
            changed_by_id[known.check_in_id] = known

    added_count = len(known_by_id) - len(stored)
    if added_count and user.check_ins.count() + added_count > MAX_CHECK_INS_PER_USER:
        raise CheckInLimitError(
            f"added_count={added_count} would exceed {MAX_CHECK_INS_PER_USER} check-ins per account"
        )
    save_changes(user, changed_by_id.values())
