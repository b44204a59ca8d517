import logging
from collections.abc import Sequence
from typing import NamedTuple

from formfern.accounts.models import User
from formfern.checkins.change_log import ChangePage, list_changes
from formfern.checkins.merging import merge_check_ins
from formfern.checkins.models import CheckIn
from formfern.checkins.walk_ins import link_walk_ins
from formfern.core.errors import ApiError

logger = logging.getLogger(__name__)


class SyncResult(NamedTuple):
    page: ChangePage
    has_linking_failed: bool


def sync_check_ins(
    user: User, form_id: str, received: Sequence[CheckIn], cursor: int
) -> SyncResult:
    """Merge one phone's changes, and return every change after `cursor`."""
    merge_check_ins(user, form_id, received)
    has_linking_failed = False
    try:
        link_walk_ins(user, form_id)
    except ApiError as error:
        # Phones keep exchanging check-ins while Google is down. The next request links again.
        logger.warning("link_walk_ins failed: user_id=%s code=%s", user.pk, error.default_code)
        has_linking_failed = True
    return SyncResult(list_changes(user, form_id, cursor), has_linking_failed)
