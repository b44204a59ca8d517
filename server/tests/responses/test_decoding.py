import pytest

from tests.responses.support import QUESTION_ID, build_google_response

TEA = {"textAnswers": {"answers": [{"value": "Tea"}]}}


@pytest.fixture
def fetch_decoded_response(api_client, fake_google):
    def fetch_response(**fields):
        form_id = fake_google.add_form(responses=[build_google_response("a", **fields)])
        [response] = api_client.get(f"/forms/{form_id}/responses").json()["responses"]
        return response

    return fetch_response


def test_absent_email_score_and_grades_are_omitted(fetch_decoded_response):
    assert set(fetch_decoded_response()) == {"responseId", "submittedAt", "answers"}


def test_collected_email_is_returned(fetch_decoded_response):
    assert fetch_decoded_response(respondentEmail="ada@example.com")["email"] == "ada@example.com"


@pytest.mark.parametrize(
    ("google_time", "expected"),
    [
        ("2026-03-01T10:00:00Z", "2026-03-01T10:00:00.000000Z"),
        ("2026-03-01T10:00:00.469Z", "2026-03-01T10:00:00.469000Z"),
        ("2026-03-01T10:00:00.469983Z", "2026-03-01T10:00:00.469983Z"),
    ],
)
def test_submission_time_has_a_fixed_width(fetch_decoded_response, google_time, expected):
    assert fetch_decoded_response(lastSubmittedTime=google_time)["submittedAt"] == expected


def test_response_without_answers_has_an_empty_map(fetch_decoded_response):
    assert fetch_decoded_response(answers=None)["answers"] == {}


def test_uploaded_files_are_listed_by_name(fetch_decoded_response):
    upload = {"fileUploadAnswers": {"answers": [{"fileId": "1", "fileName": "essay.pdf"}]}}

    response = fetch_decoded_response(answers={QUESTION_ID: upload})

    assert response["answers"] == {QUESTION_ID: ["essay.pdf"]}


@pytest.mark.parametrize(
    ("google_grade", "expected"),
    [
        ({}, {"score": 0, "isCorrect": False}),
        ({"score": 1.5}, {"score": 1.5, "isCorrect": False}),
        ({"correct": True}, {"score": 0, "isCorrect": True}),
    ],
)
def test_omitted_grade_fields_get_their_defaults(fetch_decoded_response, google_grade, expected):
    response = fetch_decoded_response(answers={QUESTION_ID: {**TEA, "grade": google_grade}})

    assert response["grades"] == {QUESTION_ID: expected}
