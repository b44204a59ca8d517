from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone
from rest_framework.test import APIClient

from formfern.responses.synchronization import FIRST_PAGE_SIZE
from tests.responses.support import (
    QUESTION_ID,
    ResponseReplica,
    build_google_response,
    build_google_responses,
)

JUST_NOW = timedelta(0)


@pytest.fixture
def stored_form(api_client, fake_google):
    responses = [build_google_response(name, totalScore=2) for name in ("b", "d", "f")]
    return fake_google.get_stored_form(fake_google.add_form(responses=responses))


@pytest.fixture
def empty_replica(api_client, stored_form):
    return ResponseReplica(api_client, stored_form.form["formId"])


@pytest.fixture
def replica(empty_replica):
    empty_replica.load_responses()
    return empty_replica


@pytest.fixture
def short_pages(monkeypatch):
    monkeypatch.setattr("dev.fake_google.responses.MAX_PAGE_SIZE", 1)


@pytest.fixture
def unvalidated_replica(empty_replica, api_client, fakes_app):
    """Skips both schema validators, which take minutes on a large form."""
    authorization = f"Bearer {api_client.session_tokens.access_token}"
    empty_replica.api_client = APIClient(HTTP_AUTHORIZATION=authorization)
    fakes_app.state.validates_replies = False
    yield empty_replica
    fakes_app.state.validates_replies = True


def test_first_load_returns_every_response(replica):
    assert replica.list_ids() == ["b", "d", "f"]
    assert replica.was_reset()


def test_form_without_responses_loads_as_empty(stored_form, empty_replica):
    stored_form.responses = []

    batch = empty_replica.fetch_batch()

    assert (batch["responses"], batch["hasMore"]) == ([], False)


def test_refresh_without_changes_downloads_nothing(replica):
    replica.load_responses()

    assert replica.list_downloaded_ids() == []
    assert replica.list_ids() == ["b", "d", "f"]


def test_refresh_downloads_only_the_new_response(stored_form, replica):
    stored_form.responses.append(build_google_response("a", age=JUST_NOW))

    replica.load_responses()

    assert replica.list_downloaded_ids() == ["a"]
    assert replica.list_ids() == ["a", "b", "d", "f"]


def test_response_is_not_downloaded_again_once_the_cutoff_passes_it(stored_form, replica):
    stored_form.responses.append(build_google_response("a", age=JUST_NOW))

    with time_machine.travel(timezone.now() + timedelta(minutes=1)):
        replica.load_responses()
        replica.load_responses()

    assert replica.list_downloaded_ids() == []
    assert replica.list_ids() == ["a", "b", "d", "f"]


def test_deleted_response_disappears(stored_form, replica):
    del stored_form.responses[1]

    replica.load_responses()

    assert replica.list_ids() == ["b", "f"]


def test_deletion_shows_when_a_new_response_keeps_the_count_equal(stored_form, replica):
    stored_form.responses[1] = build_google_response("a", age=JUST_NOW)

    replica.load_responses()

    assert replica.list_ids() == ["a", "b", "f"]


def test_deletion_after_the_cutoff_needs_no_reset(stored_form, replica):
    stored_form.responses.append(build_google_response("a", age=JUST_NOW))
    replica.load_responses()
    stored_form.responses.pop()

    replica.load_responses()

    assert replica.list_ids() == ["b", "d", "f"]
    assert not replica.was_reset()


def test_edited_response_replaces_its_earlier_version(stored_form, replica):
    stored_form.responses[0] = build_google_response("b", "Coffee", age=JUST_NOW, totalScore=2)

    replica.load_responses()

    assert replica.responses_by_id["b"]["answers"] == {QUESTION_ID: ["Coffee"]}


def test_regraded_response_gets_its_new_score(stored_form, replica):
    stored_form.responses[0]["totalScore"] = 2.5

    replica.load_responses()

    assert replica.responses_by_id["b"]["totalScore"] == 2.5


def test_response_listed_long_after_its_timestamp_appears(stored_form, replica):
    stored_form.responses.append(build_google_response("a", age=timedelta(minutes=10)))

    replica.load_responses()

    assert replica.list_ids() == ["a", "b", "d", "f"]


def test_short_pages_load_completely(short_pages, replica):
    assert len(replica.batches) == 3
    assert replica.list_ids() == ["b", "d", "f"]


def test_refresh_over_short_pages_downloads_only_new_responses(short_pages, stored_form, replica):
    stored_form.responses += [build_google_response(name, age=JUST_NOW) for name in ("a", "z")]

    replica.load_responses()

    assert replica.list_downloaded_ids() == ["a", "z"]


def test_refresh_verifies_several_fast_pages_in_one_request(short_pages, replica):
    replica.load_responses()

    assert len(replica.batches) == 1


def test_cutoff_stays_fixed_during_a_load(short_pages, empty_replica):
    first_batch = empty_replica.fetch_batch()

    with time_machine.travel(timezone.now() + timedelta(minutes=5)):
        second_batch = empty_replica.fetch_batch()

    assert second_batch["cutoff"] == first_batch["cutoff"]


@pytest.mark.parametrize("response_id", ["a", "z"], ids=["earlier page", "later page"])
def test_response_that_arrives_during_a_load_needs_no_reset(
    short_pages, stored_form, empty_replica, response_id
):
    empty_replica.fetch_batch()
    stored_form.responses.append(build_google_response(response_id, age=JUST_NOW))

    with time_machine.travel(timezone.now() + timedelta(minutes=5)):
        empty_replica.load_responses()
        empty_replica.load_responses()

    assert empty_replica.list_ids() == sorted(["b", "d", "f", response_id])
    assert not empty_replica.was_reset()


def test_response_deleted_during_a_load_disappears_on_refresh(
    short_pages, stored_form, empty_replica
):
    empty_replica.fetch_batch()
    del stored_form.responses[0]
    empty_replica.load_responses()

    empty_replica.load_responses()

    assert empty_replica.list_ids() == ["d", "f"]


def test_cutoff_does_not_follow_a_clock_that_is_set_back(empty_replica):
    with time_machine.travel(timezone.now() + timedelta(minutes=5)):
        cutoff = empty_replica.fetch_batch()["cutoff"]

    assert empty_replica.fetch_batch()["cutoff"] == cutoff


@pytest.mark.parametrize("template", ["x{cursor}", "{cursor}x", "not a cursor", "🎉:🎉"])
def test_tampered_cursor_starts_a_full_load(replica, template):
    replica.cursor = template.format(cursor=replica.cursor)

    replica.load_responses()

    assert replica.was_reset()
    assert replica.list_downloaded_ids() == ["b", "d", "f"]


def test_oversized_cursor_is_refused(api_client, replica):
    reply = api_client.get(replica.path, {"cursor": "x" * 8_001})

    assert reply.json()["code"] == "invalid_request"


def test_cursor_of_another_form_starts_a_full_load(api_client, fake_google, stored_form, replica):
    form_id = fake_google.add_form(responses=stored_form.responses)

    reply = api_client.get(f"/forms/{form_id}/responses", {"cursor": replica.cursor})

    assert reply.json()["isReset"]


def test_second_account_cannot_read_responses_with_the_owners_cursor(other_api_client, replica):
    reply = other_api_client.get(replica.path, {"cursor": replica.cursor})

    assert (reply.status_code, reply.json()["code"]) == (404, "form_not_found")


@pytest.mark.parametrize(
    ("fault", "expected_code"),
    [
        ({"status": 429}, "rate_limited"),
        ({"status": 503}, "provider_unavailable"),
        ({"status": 200, "body": "html"}, "provider_unavailable"),
        ({"status": 200, "body": "truncated"}, "provider_unavailable"),
    ],
)
def test_refresh_fails_when_one_of_its_lists_fails(
    api_client, fake_google, replica, fault, expected_code
):
    fake_google.add_fault(path_pattern="/responses", **fault)

    reply = api_client.get(replica.path, {"cursor": replica.cursor})

    assert reply.json()["code"] == expected_code


def test_first_page_is_small(stored_form, unvalidated_replica):
    stored_form.responses = build_google_responses(1_000)

    unvalidated_replica.load_responses()

    page_sizes = [len(batch["responses"]) for batch in unvalidated_replica.batches]
    assert page_sizes == [FIRST_PAGE_SIZE, 1_000 - FIRST_PAGE_SIZE]


def test_pages_shrink_for_responses_with_many_answers(stored_form, unvalidated_replica):
    answer = {"textAnswers": {"answers": [{"value": "Tea"}]}}
    answers = {f"{index:08x}": answer for index in range(100)}
    stored_form.responses = [row | {"answers": answers} for row in build_google_responses(800)]

    unvalidated_replica.load_responses()

    assert len(unvalidated_replica.batches[1]["responses"]) == 500


def test_request_never_chains_slow_google_calls_at_50_000_responses(
    fake_google, stored_form, unvalidated_replica, monkeypatch
):
    monkeypatch.setattr("formfern.responses.synchronization.VERIFICATION_BUDGET_SECONDS", 0.04)
    stored_form.responses = build_google_responses(50_000)
    unvalidated_replica.load_responses()
    stored_form.responses.append(build_google_response("new", age=JUST_NOW))
    fake_google.add_fault(path_pattern="/responses", latency_ms=50, count=None)

    has_more = True
    while has_more:
        fake_google.clear_requests()
        has_more = unvalidated_replica.fetch_batch()["hasMore"]
        selections = [request.query.get("fields") for request in fake_google.list_requests()]
        assert len(selections) == len(set(selections))

    assert unvalidated_replica.list_downloaded_ids() == ["new"]
    assert len(unvalidated_replica.list_ids()) == 50_001
