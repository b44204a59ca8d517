"""Drives the fake with google-api-python-client, Google's own client."""

import pytest
from google.oauth2.credentials import Credentials
from googleapiclient.discovery import build
from googleapiclient.errors import HttpError

from dev.environment import FAKES_URL
from tests.support.fake_google import OWNER_EMAIL
from tests.support.google_json import (
    build_choice_item,
    build_google_form,
    build_google_quiz,
    build_grading,
    build_question_item,
    build_short_item,
)


@pytest.fixture
def forms(fake_google):
    body = {"email": OWNER_EMAIL, "scopes": ["https://www.googleapis.com/auth/forms.body"]}
    tokens = fake_google.http.post("/_control/accounts", json=body).json()["tokens"]
    credentials = Credentials(tokens["access_token"])
    with build(
        "forms", "v1", credentials=credentials, client_options={"api_endpoint": FAKES_URL}
    ) as service:
        yield service.forms()


def send_batch(forms, form_id, *requests, **body):
    return forms.batchUpdate(formId=form_id, body={"requests": requests, **body}).execute()


def build_create_request(item):
    return {"createItem": {"item": item, "location": {"index": 0}}}


def build_update_request(item, update_mask):
    return {"updateItem": {"item": item, "location": {"index": 0}, "updateMask": update_mask}}


def fetch_first_question(forms, form_id):
    return forms.get(formId=form_id).execute()["items"][0]["questionItem"]["question"]


def test_creates_edits_and_reads_a_form(forms):
    form_id = forms.create(body={"info": {"title": "Club signup"}}).execute()["formId"]

    send_batch(forms, form_id, build_create_request(build_short_item("Name")))
    send_batch(forms, form_id, build_update_request(build_short_item("Full name"), "title"))

    form = forms.get(formId=form_id).execute()
    assert form["info"]["title"] == "Club signup"
    assert [item["title"] for item in form["items"]] == ["Full name"]


def test_create_refuses_items(forms):
    with pytest.raises(HttpError, match=r"Only info\.title"):
        forms.create(body={"info": {"title": "Quiz"}, "items": [build_short_item()]}).execute()


@pytest.mark.parametrize(
    ("item", "expected_message"),
    [
        (build_short_item("Two\nlines"), "cannot contain newlines"),
        (build_short_item(colour="green"), "Invalid JSON payload"),
        (build_short_item(grading=build_grading(1, "A")), "requires the form to be a quiz"),
        (build_choice_item(options=[]), "options is required"),
        (build_choice_item(options=["A", "A"]), "Duplicate option"),
        (build_choice_item(options=["A", {"isOther": True}], choice_type="DROP_DOWN"), "isOther"),
        (
            build_choice_item(options=["A", {"value": "B", "goToAction": "SUBMIT_FORM"}]),
            "all or no",
        ),
        (build_question_item("Upload", fileUploadQuestion={}), "File upload"),
    ],
)
def test_refuses_an_invalid_item(forms, fake_google, item, expected_message):
    with pytest.raises(HttpError, match=expected_message):
        send_batch(forms, fake_google.add_form(), build_create_request(item))


def test_stale_revision_is_a_400(forms, fake_google):
    request = build_create_request(build_short_item())

    with pytest.raises(HttpError, match="400"):
        send_batch(forms, fake_google.add_form(), request, writeControl={"requiredRevisionId": "0"})


def test_failed_batch_applies_nothing(forms, fake_google):
    form_id = fake_google.add_form()
    requests = [build_create_request(build_short_item(title)) for title in ("Valid", "In\nvalid")]

    with pytest.raises(HttpError, match=r"requests\[1\]"):
        send_batch(forms, form_id, *requests)

    assert "items" not in forms.get(formId=form_id).execute()


def test_masked_blank_question_id_is_regenerated(forms, fake_google):
    form_id = fake_google.add_form(build_google_form([build_short_item(questionId="0000000a")]))

    send_batch(forms, form_id, build_update_request(build_short_item(), "questionItem"))

    assert fetch_first_question(forms, form_id)["questionId"] != "0000000a"


def test_turning_the_quiz_off_erases_grading(forms, fake_google):
    form_id = fake_google.add_form(
        build_google_quiz([build_short_item(grading=build_grading(1, "A"))])
    )

    send_batch(forms, form_id, {"updateSettings": {"updateMask": "quizSettings.isQuiz"}})

    assert "grading" not in fetch_first_question(forms, form_id)


def test_listing_responses_needs_its_own_scope(forms, fake_google):
    with pytest.raises(HttpError, match="ACCESS_TOKEN_SCOPE_INSUFFICIENT"):
        forms.responses().list(formId=fake_google.add_form()).execute()
