import pytest

from formfern.google_api.responder_page import fetch_responder_page
from formfern.submissions import structure
from tests.submissions.support import (
    NAME_ID,
    SECOND_ID,
    add_form,
    build_name_item,
    build_section_item,
    build_submission,
    count_responses,
    post_submission,
    set_publish_state,
)
from tests.support.google_json import (
    build_choice_item,
    build_google_form,
    build_grid_item,
    build_question_item,
    build_short_item,
)


@pytest.mark.parametrize(
    ("items", "expected"),
    [
        ([build_short_item("Age")], ("questionRemoved", NAME_ID, "")),
        (
            [build_section_item("5ec00001"), build_name_item()],
            ("sectionsChanged", NAME_ID, "Name"),
        ),
        (
            [build_question_item("Born", questionId=NAME_ID, dateQuestion={})],
            ("questionChanged", NAME_ID, "Born"),
        ),
        ([build_choice_item(questionId=NAME_ID)], ("optionRemoved", NAME_ID, "Drink")),
        (
            [build_name_item(), build_short_item("Age", questionId=SECOND_ID, required=True)],
            ("answerRequired", SECOND_ID, "Age"),
        ),
    ],
)
def test_web_edit_of_a_cached_form_names_question_and_reason(
    api_client, fake_google, form_id, items, expected
):
    api_client.get(f"/forms/{form_id}/responderRules")
    fake_google.edit_form(form_id, items=items)

    problem = post_submission(api_client, form_id).json()["problem"]

    assert (problem["reason"], problem["questionId"], problem["questionTitle"]) == expected
    assert count_responses(fake_google, form_id) == 0


def test_question_removed_between_the_form_read_and_the_page_read_is_rejected(
    api_client, fake_google, form_id, monkeypatch
):
    def fetch_page_after_edit(form):
        fake_google.edit_form(form_id, items=[build_short_item("Age")])
        return fetch_responder_page(form)

    monkeypatch.setattr(structure, "fetch_responder_page", fetch_page_after_edit)

    assert post_submission(api_client, form_id).status_code == 422


def test_grid_row_removed_between_the_form_read_and_the_page_read_is_rejected(
    api_client, fake_google, monkeypatch
):
    form_id = fake_google.add_form(build_google_form([build_grid_item()]))
    rows = fake_google.get_stored_form(form_id).form["items"][0]["questionGroupItem"]["questions"]
    submission = build_submission({rows[1]["questionId"]: ["Good"]})

    def fetch_page_after_edit(form):
        del rows[1:]
        return fetch_responder_page(form)

    monkeypatch.setattr(structure, "fetch_responder_page", fetch_page_after_edit)

    assert post_submission(api_client, form_id, submission).status_code == 422


def test_answer_to_a_question_added_after_caching_is_delivered(api_client, fake_google, form_id):
    post_submission(api_client, form_id)
    fake_google.edit_form(form_id, items=[build_short_item("Age", questionId=SECOND_ID)])

    response = post_submission(api_client, form_id, build_submission({SECOND_ID: ["9"]}))

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"answers": {NAME_ID: ["Amara", "Bao"]}}, "questionChanged"),
        ({"pageHistory": [0, 1]}, "sectionsChanged"),
        ({"email": "amara@example.com"}, "emailNotCollected"),
    ],
)
def test_content_that_google_would_drop_is_rejected(api_client, form_id, fields, expected):
    response = post_submission(api_client, form_id, build_submission() | fields)

    assert (response.status_code, response.json()["problem"]["reason"]) == (422, expected)


def test_missing_email_is_rejected(api_client, fake_google, form_id):
    fake_google.edit_form(form_id, settings={"emailCollectionType": "RESPONDER_INPUT"})

    assert post_submission(api_client, form_id).json()["problem"]["reason"] == "emailRequired"


@pytest.mark.parametrize(
    ("rule", "valid_value", "invalid_value"),
    [
        ([1, 1, ["5"]], "6", "5"),
        ([1, 2, ["5"]], "5", "4.9"),
        ([1, 3, ["5"]], "-4", "5"),
        ([1, 4, ["5"]], "5", "6"),
        ([1, 5, ["5"]], "5.0", "6"),
        ([1, 6, ["5"]], "6", "5"),
        ([1, 7, ["1", "5"]], "5", "6"),
        ([1, 8, ["1", "5"]], "6", "1"),
        ([1, 9], "1.5", "one"),
        ([1, 10], "2", "1.5"),
        ([2, 100, ["a."]], "a.b", "ab"),
        ([2, 101, ["a"]], "b", "ab"),
        ([2, 102], "a@example.com", "a@"),
        ([2, 103], "https://example.com", "example"),
        ([4, 299, [r"\d"]], "a1", "a"),
        ([4, 300, [r"\d"]], "a", "a1"),
        ([4, 301, [r"\d"]], "1", "a1"),
        ([4, 302, [r"\d"]], "a1", "1"),
        ([6, 202, ["2"]], "ab", "abc"),
        ([6, 203, ["2"]], "ab", "a"),
    ],
)
def test_only_the_answer_that_breaks_a_rule_is_rejected_with_its_message(
    api_client, fake_google, rule, valid_value, invalid_value
):
    form_id = add_form(fake_google, webSettings={"validationRules": {NAME_ID: [[*rule, "No."]]}})

    accepted = post_submission(api_client, form_id, build_submission({NAME_ID: [valid_value]}))
    rejected = post_submission(api_client, form_id, build_submission({NAME_ID: [invalid_value]}))

    assert accepted.status_code == 200
    assert rejected.json()["problem"] == {
        "reason": "ruleBroken",
        "questionId": NAME_ID,
        "questionTitle": "Name",
        "ruleMessage": "No.",
    }


def test_too_few_selected_options_name_the_question(api_client, fake_google):
    form_id = add_form(
        fake_google,
        build_choice_item(choice_type="CHECKBOX", questionId=NAME_ID),
        webSettings={"validationRules": {NAME_ID: [[7, 200, ["2"]]]}},
    )

    response = post_submission(api_client, form_id, build_submission({NAME_ID: ["Tea"]}))

    assert response.json()["problem"]["questionTitle"] == "Drink"


@pytest.mark.parametrize("is_published", [True, False])
def test_closed_form_accepts_the_same_local_id_after_reopening(
    api_client, fake_google, form_id, is_published
):
    submission = build_submission()
    set_publish_state(fake_google, form_id, isPublished=is_published)
    assert post_submission(api_client, form_id, submission).json()["code"] == "form_closed"

    set_publish_state(fake_google, form_id, isPublished=True, isAcceptingResponses=True)

    assert post_submission(api_client, form_id, submission).status_code == 200


def test_restricted_form_is_refused_without_a_post(api_client, fake_google):
    form_id = add_form(fake_google, webSettings={"isLimitedToOneResponse": True})

    assert post_submission(api_client, form_id).json()["code"] == "form_restricted"
    assert fake_google.list_requests("formResponse") == []


@pytest.mark.parametrize(
    ("status", "expected"),
    [(400, "submission_rejected"), (401, "form_restricted"), (410, "form_not_found")],
)
def test_definite_refusal_of_the_post_can_be_retried_at_once(
    api_client, fake_google, form_id, status, expected
):
    submission = build_submission()
    fake_google.add_fault(path_pattern="formResponse", status=status, body="html")

    assert post_submission(api_client, form_id, submission).json()["code"] == expected
    assert post_submission(api_client, form_id, submission).status_code == 200
