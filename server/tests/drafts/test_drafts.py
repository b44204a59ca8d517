import json

import pytest
from jsonschema import Draft202012Validator

from dev import fake_model
from dev.fake_model import build_question
from formfern.drafts import model_client
from formfern.drafts.drafting import DRAFT_RATE_LIMIT
from formfern.drafts.model_output import build_output_schema
from tests.support.billing import grant_pro
from tests.support.rate_limits import exhaust_user_limit

MODEL_PATH = "^/model/"


@pytest.fixture
def pro_client(api_client, user):
    grant_pro(user)
    return api_client


@pytest.fixture
def exhausted_client(pro_client, user, frozen_clock):
    exhaust_user_limit(DRAFT_RATE_LIMIT, user)
    return pro_client


def post_draft(client, text="Feedback for my pottery workshop"):
    return client.post("/ai/draft", {"text": text}).json()


def test_quiz_draft_has_points_and_answers(pro_client):
    draft = post_draft(pro_client, "A quiz about the water cycle")

    question = draft["items"][1]["question"]
    assert draft["isQuiz"]
    assert (question["points"], question["correctAnswers"]) == (2, ["Evaporation"])


def test_draft_of_every_question_type_can_be_created_unchanged(pro_client, monkeypatch):
    question_types = build_output_schema()["$defs"]["ModelQuestion"]["properties"]["type"]["enum"]
    fields = {"options": ["Yes", "No"], "rows": ["Food"], "maximum": 5}
    questions = [build_question(name, " Two\nlines ", **fields) for name in question_types]
    monkeypatch.setitem(fake_model.SURVEY_DRAFT, "questions", questions)

    form = pro_client.post("/forms", {"idempotencyKey": "key-1", **post_draft(pro_client)}).json()

    assert [item["question"]["type"] for item in form["items"]] == question_types


@pytest.mark.parametrize("draft", [fake_model.QUIZ_DRAFT, fake_model.SURVEY_DRAFT])
def test_fake_model_follows_the_requested_schema(draft):
    assert Draft202012Validator(build_output_schema()).is_valid(draft)


def test_description_is_sent_as_the_user_message(pro_client, fake_google):
    post_draft(pro_client, "An RSVP for 40 guests")

    [request] = fake_google.list_requests(MODEL_PATH)
    assert json.loads(request.body)["messages"][1:] == [
        {"role": "user", "content": "An RSVP for 40 guests"}
    ]


@pytest.mark.parametrize("text", ["Too short", " " * 20, "x" * 1_001], ids=len)
def test_description_outside_its_length_limits_is_refused(pro_client, text):
    assert post_draft(pro_client, text)["code"] == "invalid_request"


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("title", ""),
        ("isQuiz", True),
        ("questions", []),
        ("questions", [build_question("short", "Name")] * 51),
        ("questions", [build_question("signature", "Sign here")]),
        ("questions", [build_question("radio", "Drink", options=["Tea", "Tea"])]),
        ("questions", [build_question("scale", "Pace", maximum=100)]),
    ],
)
def test_invalid_output_fails_the_draft(pro_client, monkeypatch, name, value):
    monkeypatch.setitem(fake_model.SURVEY_DRAFT, name, value)

    assert post_draft(pro_client)["code"] == "draft_failed"


def test_truncated_output_fails_the_draft(pro_client, fake_google):
    fake_google.add_fault(path_pattern=MODEL_PATH, status=200, body="truncated")

    assert post_draft(pro_client)["code"] == "draft_failed"


def test_late_output_fails_the_draft(pro_client, fake_google, monkeypatch):
    monkeypatch.setattr(model_client, "DRAFT_TIMEOUT_SECONDS", 0.2)
    fake_google.add_fault(path_pattern=MODEL_PATH, latency_ms=5_000, status=503)

    assert post_draft(pro_client)["code"] == "draft_failed"


@pytest.mark.parametrize("status", [401, 429, 503])
def test_endpoint_failure_reports_drafting_as_unavailable(pro_client, fake_google, status):
    fake_google.add_fault(path_pattern=MODEL_PATH, status=status)

    assert post_draft(pro_client)["code"] == "drafting_unavailable"


def test_missing_model_setting_has_its_own_error_code(pro_client, settings):
    settings.DRAFT_API_URL = ""

    assert post_draft(pro_client)["code"] == "drafting_not_configured"


def test_free_user_never_reaches_the_model(api_client, fake_google):
    assert post_draft(api_client)["code"] == "pro_required"
    assert fake_google.list_requests(MODEL_PATH) == []


def test_draft_past_the_hourly_limit_is_refused(exhausted_client):
    assert post_draft(exhausted_client)["code"] == "rate_limited"


def test_second_account_has_its_own_hourly_limit(exhausted_client, other_api_client):
    grant_pro(other_api_client.session_tokens.user)

    assert post_draft(other_api_client)["title"] == "Workshop feedback"
