"""What one row of Home shows about a form."""

import logging
from datetime import datetime

from django.core.cache import cache

from formfern.core.cache import build_user_key
from formfern.core.errors import RateLimitedError
from formfern.forms.types import FormOverview
from formfern.google_api import drive
from formfern.google_api.client import GoogleClient
from formfern.google_api.concurrency import GoogleCallExecutor
from formfern.google_api.errors import ProviderRejectedError, ProviderUnavailableError
from formfern.google_api.forms import fetch_form_without_items
from formfern.google_api.responses import count_responses

logger = logging.getLogger(__name__)

RESPONSE_COUNT_CACHE_SECONDS = 60


def fetch_overview(client: GoogleClient, form_id: str) -> FormOverview:
    with GoogleCallExecutor(max_workers=2) as executor:
        response_count = executor.submit(_get_response_count, client, form_id)
        modified_at = executor.submit(_fetch_modified_time, client, form_id)
        form = fetch_form_without_items(client, form_id)
    return {**form, "responseCount": response_count.result(), "modifiedAt": modified_at.result()}


def invalidate_overview(user_id: int, form_id: str) -> None:
    cache.delete(_build_count_key(user_id, form_id))


def _get_response_count(client: GoogleClient, form_id: str) -> int:
    key = _build_count_key(client.user_id, form_id)
    response_count: int | None = cache.get(key)
    if response_count is None:
        response_count = count_responses(client, form_id)
        cache.set(key, response_count, RESPONSE_COUNT_CACHE_SECONDS)
    return response_count


def _fetch_modified_time(client: GoogleClient, form_id: str) -> datetime | None:
    """Return None if Drive cannot tell. Only the Forms API decides that a form is gone."""
    try:
        return drive.fetch_file(client, form_id).modified_time
    except ProviderRejectedError:
        # Expected for a form imported by link, unless the listing scope is granted.
        return None
    except (ProviderUnavailableError, RateLimitedError) as error:
        logger.warning("Drive lookup failed: code=%s", error.default_code)
        return None


def _build_count_key(user_id: int, form_id: str) -> str:
    return build_user_key(user_id, "response_count", form_id)
