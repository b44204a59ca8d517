from datetime import timedelta

import pytest
from django.utils import timezone

from dev.fake_google.state import format_timestamp
from formfern.google_api import responder_post
from tests.submissions.support import (
    NAME_ID,
    build_submission,
    count_responses,
    post_submission,
    set_publish_state,
)
from tests.support.waiting import wait_until

# The 10 s deadline, the 5 s margin and the 60 s listing delay.
RECONCILIATION_DELAY_SECONDS = 75

pytestmark = pytest.mark.usefixtures("advance_seconds")


@pytest.fixture
def post_with_fault(api_client, fake_google, form_id):
    """Posts a new submission whose outcome the server does not learn, and returns it."""

    def post_new_submission(*, is_recorded, answers=None, **fault):
        fault = fault or {"status": 500}
        fake_google.add_fault(path_pattern="formResponse", is_after_handling=is_recorded, **fault)
        submission = build_submission(answers)
        assert post_submission(api_client, form_id, submission).status_code in (429, 502)
        return submission

    return post_new_submission


@pytest.fixture
def retry_after_delay(api_client, form_id, advance_seconds):
    """Repeats each submission once reconciliation is due, and returns the statuses or codes."""

    def retry_submissions(*submissions):
        advance_seconds(RECONCILIATION_DELAY_SECONDS)
        bodies = [post_submission(api_client, form_id, body).json() for body in submissions]
        return [body.get("status") or body["code"] for body in bodies]

    return retry_submissions


@pytest.mark.parametrize("is_recorded", [True, False])
@pytest.mark.parametrize(
    "fault",
    [
        {"status": 500},
        {"status": 429},
        {"status": 302, "body": "empty"},
        {"status": 200, "body": "html"},
        {"status": 200, "body": "empty"},
    ],
)
def test_unknown_outcome_ends_with_one_response(
    post_with_fault, retry_after_delay, fake_google, form_id, fault, is_recorded
):
    submission = post_with_fault(is_recorded=is_recorded, **fault)

    assert retry_after_delay(submission) == ["delivered"]
    assert count_responses(fake_google, form_id) == 1


def test_reply_after_the_timeout_ends_with_one_response(
    post_with_fault, retry_after_delay, fake_google, form_id, monkeypatch
):
    monkeypatch.setattr(responder_post, "POST_TIMEOUT_SECONDS", 0.5)
    submission = post_with_fault(is_recorded=True, latency_ms=20_000)
    wait_until(lambda: count_responses(fake_google, form_id) == 1)

    assert retry_after_delay(submission) == ["delivered"]
    assert count_responses(fake_google, form_id) == 1


def test_early_repeat_is_pending_and_calls_nothing(
    post_with_fault, api_client, fake_google, form_id, advance_seconds
):
    submission = post_with_fault(is_recorded=True)
    advance_seconds(30)
    fake_google.clear_requests()

    response = post_submission(api_client, form_id, submission)

    assert (response.status_code, response["Retry-After"]) == (202, "45")
    assert fake_google.list_requests() == []


def test_overlapping_identical_posts_extend_the_wait(
    post_with_fault, api_client, form_id, advance_seconds
):
    submission = post_with_fault(is_recorded=True)
    for _ in range(3):
        advance_seconds(9)
        post_submission(api_client, form_id)

    assert post_submission(api_client, form_id, submission).json()["retryAfterSeconds"] == 65


def test_identical_delivered_submission_does_not_hide_a_lost_one(
    post_with_fault, retry_after_delay, api_client, fake_google, form_id
):
    lost_submission = post_with_fault(is_recorded=False)
    post_submission(api_client, form_id)

    assert retry_after_delay(lost_submission) == ["delivered"]
    assert count_responses(fake_google, form_id) == 2


def test_identical_submission_of_another_editor_does_not_hide_a_lost_one(
    post_with_fault, retry_after_delay, other_api_client, fake_google, form_id
):
    fake_google.get_stored_form(form_id).editor_emails = ["other@example.com"]
    lost_submission = post_with_fault(is_recorded=False)
    post_submission(other_api_client, form_id)

    retry_after_delay(lost_submission)

    assert count_responses(fake_google, form_id) == 2


def test_group_is_resolved_by_counts_with_one_listing(
    post_with_fault, retry_after_delay, fake_google, form_id, advance_seconds
):
    submissions = []
    for is_recorded in (False, True, False, True, True):
        submissions.append(post_with_fault(is_recorded=is_recorded))
        advance_seconds(12)

    assert retry_after_delay(*reversed(submissions)) == ["delivered"] * 5
    assert count_responses(fake_google, form_id) == 5
    assert len(fake_google.list_requests("/responses")) == 1


def test_reconciled_response_is_not_later_taken_for_a_web_response(
    post_with_fault, retry_after_delay, advance_seconds
):
    lost_submission = post_with_fault(is_recorded=False)
    advance_seconds(18)
    retry_after_delay(lost_submission, post_with_fault(is_recorded=True))
    advance_seconds(60)

    assert retry_after_delay(post_with_fault(is_recorded=True)) == ["delivered"]


def test_fast_server_clock_causes_no_second_post(
    post_with_fault, retry_after_delay, fake_google, form_id
):
    submission = post_with_fault(is_recorded=True)
    [response] = fake_google.get_stored_form(form_id).responses
    response["createTime"] = format_timestamp(timezone.now() - timedelta(seconds=30))

    assert retry_after_delay(submission) == ["delivery_ambiguous"]
    assert count_responses(fake_google, form_id) == 1


def test_answer_that_google_trims_is_recognised(
    post_with_fault, retry_after_delay, fake_google, form_id
):
    submission = post_with_fault(is_recorded=True, answers={NAME_ID: [" Amara\r\nOkafor "]})

    assert retry_after_delay(submission) == ["delivered"]
    assert count_responses(fake_google, form_id) == 1


def test_different_web_response_does_not_hide_a_lost_submission(
    post_with_fault, retry_after_delay, fake_google, form_id
):
    submission = post_with_fault(is_recorded=False)
    fake_google.add_response(form_id, {NAME_ID: ["Bao"]})

    retry_after_delay(submission)

    assert count_responses(fake_google, form_id) == 2


@pytest.mark.parametrize(
    ("age_seconds", "is_recorded", "expected"),
    [(600, True, "delivery_ambiguous"), (600, False, "delivered"), (3_700, True, "delivered")],
)
def test_only_a_surplus_within_an_hour_of_an_identical_web_response_is_ambiguous(
    post_with_fault,
    retry_after_delay,
    fake_google,
    form_id,
    advance_seconds,
    age_seconds,
    is_recorded,
    expected,
):
    advance_seconds(-age_seconds)
    fake_google.add_response(form_id, {NAME_ID: ["Amara"]})
    advance_seconds(age_seconds)
    submission = post_with_fault(is_recorded=is_recorded)

    assert retry_after_delay(submission, submission) == [expected] * 2
    assert count_responses(fake_google, form_id) == 2


def test_response_recorded_after_its_window_is_not_posted_again(
    post_with_fault, retry_after_delay, fake_google, form_id, advance_seconds
):
    submission = post_with_fault(is_recorded=False)
    advance_seconds(20)
    fake_google.add_response(form_id, {NAME_ID: ["Amara"]})

    assert retry_after_delay(submission) == ["delivery_ambiguous"]
    assert count_responses(fake_google, form_id) == 1


def test_failed_listing_changes_nothing(post_with_fault, retry_after_delay, fake_google, form_id):
    submission = post_with_fault(is_recorded=True)
    fake_google.add_fault(path_pattern="/responses", status=503)

    assert retry_after_delay(submission, submission) == ["provider_unavailable", "delivered"]
    assert count_responses(fake_google, form_id) == 1


def test_recorded_submission_is_delivered_after_the_form_closes(
    post_with_fault, retry_after_delay, fake_google, form_id
):
    submission = post_with_fault(is_recorded=True)
    set_publish_state(fake_google, form_id, isPublished=True)

    assert retry_after_delay(submission) == ["delivered"]


def test_unknown_local_id_with_other_answers_is_not_posted(
    post_with_fault, retry_after_delay, fake_google, form_id
):
    submission = post_with_fault(is_recorded=True) | {"answers": {NAME_ID: ["Bao"]}}

    assert retry_after_delay(submission) == ["delivery_ambiguous"]
    assert count_responses(fake_google, form_id) == 1
