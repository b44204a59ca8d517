from datetime import timedelta

import pytest
from django.utils import timezone

from formfern.accounts.google_credentials import get_google_client
from formfern.google_api.errors import ProviderUnavailableError
from formfern.google_api.responses import count_responses, list_responses_since
from tests.responses.support import QUESTION_ID, build_google_response, build_google_responses


def test_count_covers_every_page(user, fake_google, monkeypatch):
    monkeypatch.setattr("dev.fake_google.responses.MAX_PAGE_SIZE", 2)
    form_id = fake_google.add_form(responses=build_google_responses(5))

    assert count_responses(get_google_client(user), form_id) == 5


def test_count_fails_instead_of_paging_past_the_timeout(user, fake_google, monkeypatch):
    monkeypatch.setattr("dev.fake_google.responses.MAX_PAGE_SIZE", 2)
    monkeypatch.setattr("formfern.google_api.responses.PAGING_TIMEOUT_SECONDS", 0.01)
    form_id = fake_google.add_form(responses=build_google_responses(5))
    fake_google.add_fault(path_pattern="/responses", latency_ms=20)

    with pytest.raises(ProviderUnavailableError, match="timeout_seconds"):
        count_responses(get_google_client(user), form_id)


def test_listing_by_time_leaves_out_earlier_responses(user, fake_google):
    recent = build_google_response("recent", "Coffee", age=timedelta(minutes=1))
    form_id = fake_google.add_form(responses=[build_google_response("old"), recent])
    since = timezone.now() - timedelta(minutes=5)

    [response] = list_responses_since(get_google_client(user), form_id, since)

    assert response.answers == {QUESTION_ID: ["Coffee"]}
    assert response.created_at > since
