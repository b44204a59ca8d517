import pytest

from tests.submissions.support import (
    NAME_ID,
    SECOND_ID,
    add_form,
    build_name_item,
    build_section_item,
    build_submission,
    count_responses,
    list_recorded_answers,
    post_submission,
    set_publish_state,
)
from tests.support.concurrency import call_concurrently
from tests.support.google_json import (
    build_google_form,
    build_grid_item,
    build_question_item,
    build_short_item,
)

OPTIONS = [{"value": "Tea"}, {"value": "R&D = 100% "}, {"isOther": True}]


@pytest.mark.parametrize(
    ("question", "values"),
    [
        ({"textQuestion": {}}, ["Zoë & 李 <b>+1</b> 🎉"]),
        ({"textQuestion": {}}, ["__other_option__"]),
        ({"textQuestion": {"paragraph": True}}, ["First line\nSecond line"]),
        ({"choiceQuestion": {"type": "RADIO", "options": OPTIONS}}, ["R&D = 100% "]),
        ({"choiceQuestion": {"type": "RADIO", "options": OPTIONS}}, ["Cocoa"]),
        ({"choiceQuestion": {"type": "CHECKBOX", "options": OPTIONS}}, ["Tea", "oat, no foam"]),
        ({"choiceQuestion": {"type": "DROP_DOWN", "options": OPTIONS[:2]}}, ["Tea"]),
        ({"scaleQuestion": {"high": 10}}, ["0"]),
        ({"ratingQuestion": {"ratingScaleLevel": 5, "iconType": "STAR"}}, ["5"]),
        ({"dateQuestion": {}}, ["02-29"]),
        ({"dateQuestion": {"includeYear": True}}, ["2026-03-01"]),
        ({"dateQuestion": {"includeYear": True, "includeTime": True}}, ["2026-03-01 00:05"]),
        ({"timeQuestion": {}}, ["00:00"]),
        ({"timeQuestion": {"duration": True}}, ["36:05:09"]),
    ],
)
def test_answer_reads_back_unchanged(api_client, fake_google, question, values):
    form_id = add_form(fake_google, build_question_item("Q", questionId=SECOND_ID, **question))

    post_submission(api_client, form_id, build_submission({SECOND_ID: values}))

    [response] = api_client.get(f"/forms/{form_id}/responses").json()["responses"]
    assert response["answers"] == {SECOND_ID: values}


def test_checkbox_grid_records_each_row(api_client, fake_google):
    grid = build_grid_item(choice_type="CHECKBOX")
    first_row, second_row = grid["questionGroupItem"]["questions"]
    first_row["questionId"], second_row["questionId"] = NAME_ID, SECOND_ID
    form_id = add_form(fake_google, grid)
    answers = {NAME_ID: ["Good", "Bad"], SECOND_ID: ["Bad"]}

    post_submission(api_client, form_id, build_submission(answers))

    assert list_recorded_answers(fake_google, form_id) == [answers]


def test_answer_after_a_skipped_required_page_is_recorded(api_client, fake_google):
    form_id = add_form(
        fake_google,
        build_section_item("5ec00001"),
        build_short_item(required=True),
        build_section_item("5ec00002"),
        build_name_item(),
        webSettings={"afterSectionJumps": {"0": "5ec00002"}},
    )

    post_submission(api_client, form_id, build_submission(pageHistory=[0, 2]))

    assert list_recorded_answers(fake_google, form_id) == [{NAME_ID: ["Amara"]}]


def test_typed_email_is_recorded(api_client, fake_google):
    form_settings = {"emailCollectionType": "RESPONDER_INPUT"}
    form_id = fake_google.add_form(build_google_form([build_name_item()], settings=form_settings))

    post_submission(api_client, form_id, build_submission(email=" amara@example.com "))

    [response] = fake_google.get_stored_form(form_id).responses
    assert response["respondentEmail"] == "amara@example.com"


def test_blank_answer_to_a_removed_question_does_not_block(api_client, form_id):
    submission = build_submission({NAME_ID: ["Amara"], SECOND_ID: [" "]})

    assert post_submission(api_client, form_id, submission).status_code == 200


def test_repeated_local_id_records_one_response(api_client, fake_google, form_id):
    submission = build_submission()
    post_submission(api_client, form_id, submission)

    response = post_submission(api_client, form_id, submission)

    assert response.json() == {"localId": submission["localId"], "status": "delivered"}
    assert count_responses(fake_google, form_id) == 1


@pytest.mark.django_db(transaction=True)
def test_five_concurrent_repeats_record_one_response(api_client, fake_google, form_id):
    submission = build_submission()
    fake_google.add_fault(path_pattern="/forms/d/e/", latency_ms=200, count=None)

    responses = call_concurrently(lambda: post_submission(api_client, form_id, submission), 5)

    assert {response.status_code for response in responses} <= {200, 202}
    assert count_responses(fake_google, form_id) == 1


def test_identical_answers_under_two_local_ids_record_two(api_client, fake_google, form_id):
    post_submission(api_client, form_id)
    post_submission(api_client, form_id)

    assert count_responses(fake_google, form_id) == 2


def test_repeat_after_the_form_closes_is_still_delivered(api_client, fake_google, form_id):
    submission = build_submission()
    post_submission(api_client, form_id, submission)
    set_publish_state(fake_google, form_id, isPublished=True)

    assert post_submission(api_client, form_id, submission).json()["status"] == "delivered"


def test_form_is_read_once_a_minute(api_client, fake_google, form_id, advance_seconds):
    for _ in range(4):
        post_submission(api_client, form_id)
        advance_seconds(25)

    assert len(fake_google.list_requests("/v1/forms/")) == 2


@pytest.mark.slow
def test_1000_submissions_in_one_minute_meet_no_rate_limit(
    api_client, fake_google, form_id, frozen_clock
):
    status_codes = {post_submission(api_client, form_id).status_code for _ in range(1_000)}

    assert status_codes == {200}
    assert count_responses(fake_google, form_id) == 1_000


def test_outage_before_the_post_needs_no_reconciliation(api_client, fake_google, form_id):
    submission = build_submission()
    fake_google.add_fault(path_pattern="viewform", status=503)

    status_codes = [post_submission(api_client, form_id, submission).status_code for _ in range(2)]

    assert status_codes == [502, 200]


def test_second_account_cannot_submit(api_client, other_api_client, fake_google, form_id):
    submission = build_submission()
    post_submission(api_client, form_id, submission)

    response = post_submission(other_api_client, form_id, submission)

    assert response.json()["code"] == "form_not_found"
    assert count_responses(fake_google, form_id) == 1


def test_local_ids_are_scoped_to_the_account(api_client, other_api_client, fake_google):
    form_id = add_form(fake_google, editorEmails=["other@example.com"])
    submission = build_submission()

    post_submission(api_client, form_id, submission)
    post_submission(other_api_client, form_id, submission)

    assert count_responses(fake_google, form_id) == 2


@pytest.mark.parametrize(
    "fields",
    [
        {"localId": "not-a-uuid"},
        {"localId": False},
        {"answers": {NAME_ID: "Amara"}},
        {"answers": {NAME_ID: ["Ama\x00ra"]}},
        {"answers": {str(index): [] for index in range(10_001)}},
        {"answers": {NAME_ID: ["Amara"] * 2_001}},
        {"answers": {NAME_ID: ["x" * 100_001]}},
        {"pageHistory": []},
        {"pageHistory": [-1]},
    ],
)
def test_malformed_submission_names_the_field(api_client, form_id, fields):
    response = post_submission(api_client, form_id, build_submission() | fields)

    assert response.status_code == 400
    assert response.json()["message"].startswith(*fields)
