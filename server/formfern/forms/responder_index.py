"""Maps a responder link to a form id, which no Google API does."""

import time
from collections.abc import Iterator
from itertools import islice

from django.core.cache import cache

from formfern.core.cache import build_user_key
from formfern.forms.errors import ImportSearchIncompleteError
from formfern.forms.types import Form
from formfern.google_api import drive
from formfern.google_api.client import GoogleClient
from formfern.google_api.concurrency import GoogleCallExecutor
from formfern.google_api.errors import FormNotFoundError
from formfern.google_api.forms import fetch_form_without_items
from formfern.google_api.links import ResponderLink, find_link

INDEX_CACHE_SECONDS = 30 * 24 * 60 * 60
# Leaves time for the last batch and for the form itself within the app's import timeout.
SEARCH_TIMEOUT_SECONDS = 8.0
BATCH_SIZE = 15
# Keeps one search well below a user's read quota per minute.
MAX_BATCH_COUNT = 8


class ResponderIndex:
    """The responder ids of one user's forms. Each costs a call to Google, so all are cached."""

    def __init__(self, client: GoogleClient) -> None:
        self._client = client
        self._cache_key = build_user_key(client.user_id, "responder_index")
        self._form_ids_by_responder_id: dict[str, str] = cache.get(self._cache_key, {})

    def add_form(self, form: Form) -> None:
        self._record_form(form)
        self._save_index()

    def find_form_id(self, link: ResponderLink) -> str | None:
        """Look in the cache, then through Drive, starting with the most recently modified."""
        deadline = time.monotonic() + SEARCH_TIMEOUT_SECONDS
        candidate_ids = self._list_unindexed_form_ids()
        batch_count = 0
        while link.responder_id not in self._form_ids_by_responder_id:
            form_ids = list(islice(candidate_ids, BATCH_SIZE))
            if not form_ids:
                return None
            if batch_count == MAX_BATCH_COUNT or (batch_count and time.monotonic() > deadline):
                raise ImportSearchIncompleteError
            self._index_batch(form_ids)
            batch_count += 1
        return self._form_ids_by_responder_id[link.responder_id]

    def _list_unindexed_form_ids(self) -> Iterator[str]:
        indexed_ids = set(self._form_ids_by_responder_id.values())
        page_token = None
        while True:
            page = drive.list_editable_forms(
                self._client, page_token=page_token, page_size=drive.MAX_PAGE_SIZE
            )
            yield from (file.id for file in page.files if file.id not in indexed_ids)
            if not (page_token := page.next_page_token):
                return

    def _index_batch(self, form_ids: list[str]) -> None:
        try:
            with GoogleCallExecutor(max_workers=BATCH_SIZE) as executor:
                for form in filter(None, executor.map(self._fetch_candidate, form_ids)):
                    self._record_form(form)
        finally:
            self._save_index()

    def _fetch_candidate(self, form_id: str) -> Form | None:
        try:
            return fetch_form_without_items(self._client, form_id)
        except FormNotFoundError:
            return None

    def _record_form(self, form: Form) -> None:
        link = find_link(form["responderUri"])
        # An old form's responder link can hold the form id itself.
        responder_id = link.responder_id if isinstance(link, ResponderLink) else form["formId"]
        self._form_ids_by_responder_id[responder_id] = form["formId"]

    def _save_index(self) -> None:
        cache.set(self._cache_key, self._form_ids_by_responder_id, INDEX_CACHE_SECONDS)
