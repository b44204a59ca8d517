import copy
from datetime import timedelta

import pytest
from django.utils import timezone

from formfern.forms import creation_lease
from formfern.forms.models import FormCreation
from formfern.forms.tasks import delete_expired_form_creations
from tests.forms.support import build_item
from tests.support.concurrency import call_concurrently
from tests.support.fake_google import OWNER_EMAIL
from tests.support.google_json import (
    build_choice_item,
    build_google_form,
    build_grading,
    build_grid_item,
    build_question_item,
    build_short_item,
)

CREATE_PATH = "^/v1/forms$"
STEP_PATHS = [CREATE_PATH, "batchUpdate", "setPublishSettings", "permissions"]


def post_form(client, **fields):
    items = [build_item(build_short_item("Name"))]
    body = {"idempotencyKey": "key-1", "title": "Club signup", "items": items, **fields}
    return client.post("/forms", body)


def list_drive_forms(fake_google):
    stored_forms = fake_google.state.forms_by_id.values()
    return [stored.form for stored in stored_forms if not stored.is_trashed]


def list_titles(form):
    return [item["title"] for item in form["items"]]


def test_signed_out_visitor_can_open_a_new_form(api_client, fake_google):
    form = post_form(api_client).json()

    assert fake_google.http.get(form["responderUri"]).status_code == 200


def test_new_form_is_shared_for_responding_only(api_client, fake_google):
    form_id = post_form(api_client).json()["formId"]

    assert fake_google.get_stored_form(form_id).responder_permissions == [
        {"type": "anyone", "role": "reader", "view": "published"}
    ]


def test_reply_equals_the_stored_form(api_client):
    form = post_form(api_client, description="Join us").json()

    assert form == api_client.get(f"/forms/{form['formId']}").json()


def test_blank_form_takes_its_title_as_the_drive_name(api_client, fake_google):
    api_client.post("/forms", {"idempotencyKey": "key-1", "title": "Club signup"})

    assert list_drive_forms(fake_google)[0]["info"]["documentTitle"] == "Club signup"


def test_workspace_form_does_not_require_sign_in(api_client, fake_google):
    fake_google.state.accounts_by_email[OWNER_EMAIL].is_workspace = True

    assert post_form(api_client).json()["emailCollection"] == "off"


@pytest.mark.parametrize(
    "google_item",
    [
        build_short_item(grading=build_grading(2, "Ada") | {"generalFeedback": {"text": "Ada"}}),
        build_question_item("Why?", textQuestion={"paragraph": True}),
        build_choice_item(grading=build_grading(5, "Tea") | {"whenWrong": {"text": "It is tea"}}),
        build_choice_item(options=["Tea", {"isOther": True}], choice_type="CHECKBOX"),
        build_choice_item(choice_type="DROP_DOWN"),
        build_question_item("Pace", scaleQuestion={"high": 10, "lowLabel": "Slow"}),
        build_question_item("Food", ratingQuestion={"ratingScaleLevel": 3, "iconType": "HEART"}),
        build_question_item("Arrival", dateQuestion={"includeTime": True}),
        build_question_item("Commute", timeQuestion={"duration": True}),
    ],
)
def test_question_is_created_with_all_its_fields(api_client, google_item):
    item = build_item(google_item)

    [created] = post_form(api_client, isQuiz=True, items=[item]).json()["items"]

    assert created["question"] | {"questionId": ""} == item["question"]


def test_grid_is_created_with_its_rows_and_columns(api_client):
    [created] = post_form(api_client, items=[build_item(build_grid_item())]).json()["items"]

    assert [row["title"] for row in created["question"]["gridRows"]] == ["Food", "Venue"]
    assert created["question"]["gridColumns"] == ["Good", "Bad"]


def test_grading_is_omitted_unless_the_form_is_a_quiz(api_client):
    item = build_item(build_choice_item(grading=build_grading(5, "Tea")))

    [created] = post_form(api_client, items=[item]).json()["items"]

    assert created["question"]["points"] == 0


def test_jump_by_local_id_targets_the_created_section(api_client):
    options = [{"value": "Yes", "goToSectionId": "local-menu"}, "No"]
    items = [
        build_item(build_choice_item("Coming?", options)),
        build_item({"title": "Sorry", "pageBreakItem": {}}, "local-sorry"),
        build_item(build_short_item("Why not?")),
        build_item({"title": "Menu", "pageBreakItem": {}}, "local-menu"),
    ]

    form = post_form(api_client, items=items).json()

    jump = form["items"][0]["question"]["options"][0]["jump"]
    assert list_titles(form) == ["Coming?", "Sorry", "Why not?", "Menu"]
    assert jump["sectionId"] == form["items"][3]["itemId"]


@pytest.mark.parametrize(
    "fields",
    [
        {"title": " "},
        {"title": "x" * 301},
        {"items": [build_item(build_choice_item(options=[]))]},
        {"items": [build_item(build_choice_item(options=[{"value": "A", "goToSectionId": "x"}]))]},
    ],
)
def test_invalid_draft_is_refused_before_any_google_call(api_client, fake_google, fields):
    assert post_form(api_client, **fields).json()["code"] == "invalid_request"
    assert fake_google.list_requests() == []


def test_repeat_returns_the_same_form(api_client):
    form = post_form(api_client).json()

    response = post_form(api_client)

    assert (response.status_code, response.json()) == (201, form)


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_create_one_form(api_client, fake_google):
    fake_google.add_fault(path_pattern=CREATE_PATH, latency_ms=200)

    responses = call_concurrently(lambda: post_form(api_client), 5)

    [form] = list_drive_forms(fake_google)
    assert [response.json()["formId"] for response in responses] == [form["formId"]] * 5


@pytest.mark.parametrize("is_reply_lost", [False, True])
@pytest.mark.parametrize("path", STEP_PATHS)
def test_failed_creation_leaves_no_form_in_drive(api_client, fake_google, path, is_reply_lost):
    fake_google.add_fault(path_pattern=path, status=503, is_after_handling=is_reply_lost)

    assert post_form(api_client).json()["code"] == "provider_unavailable"
    assert list_drive_forms(fake_google) == []


@pytest.mark.parametrize("is_reply_lost", [False, True])
@pytest.mark.parametrize("path", STEP_PATHS)
def test_repeat_resumes_a_failed_creation(api_client, fake_google, path, is_reply_lost):
    fake_google.add_fault(path_pattern=path, status=503, is_after_handling=is_reply_lost)
    post_form(api_client)

    form = post_form(api_client).json()

    assert list(fake_google.state.forms_by_id) == [form["formId"]]
    assert list_titles(form) == ["Name"]
    assert fake_google.http.get(form["responderUri"]).status_code == 200


def test_repeat_finds_a_form_that_the_cleanup_could_not(api_client, fake_google):
    fake_google.add_fault(path_pattern=CREATE_PATH, status=503, is_after_handling=True)
    fake_google.add_fault(path_pattern="^/drive", status=503)
    post_form(api_client)

    form = post_form(api_client).json()

    assert list(fake_google.state.forms_by_id) == [form["formId"]]


def test_repeat_restores_a_complete_form_from_the_trash(api_client, fake_google):
    form_id = post_form(api_client).json()["formId"]
    fake_google.get_stored_form(form_id).is_trashed = True

    post_form(api_client)

    assert [form["formId"] for form in list_drive_forms(fake_google)] == [form_id]


@pytest.mark.parametrize("changes", [{"title": "Full name"}, {"description": "In capitals"}])
def test_repeat_keeps_web_edits_to_an_incomplete_form(api_client, fake_google, changes):
    fake_google.add_fault(path_pattern="setPublishSettings", status=503)
    fake_google.add_fault(path_pattern="^/drive", status=503)
    post_form(api_client)
    [form] = list_drive_forms(fake_google)
    form["items"][0].update(changes)
    expected_items = copy.deepcopy(form["items"])

    assert post_form(api_client).status_code == 201
    assert fake_google.get_stored_form(form["formId"]).form["items"] == expected_items


def test_cleanup_keeps_another_form_with_the_same_title(api_client, fake_google):
    form_id = fake_google.add_form(build_google_form(title="Club signup"), isCreatedByApp=True)
    fake_google.add_fault(path_pattern=CREATE_PATH, status=503)

    post_form(api_client)

    assert not fake_google.get_stored_form(form_id).is_trashed


def test_repeat_with_a_changed_draft_leaves_only_the_new_content(api_client, fake_google):
    post_form(api_client)

    post_form(api_client, items=[build_item(build_short_item("Full name"))])

    assert list(map(list_titles, list_drive_forms(fake_google))) == [["Full name"]]


def test_repeat_with_a_changed_draft_keeps_a_form_that_has_responses(api_client, fake_google):
    form_id = post_form(api_client).json()["formId"]
    fake_google.add_response(form_id)

    post_form(api_client, title="Chess club")

    assert len(list_drive_forms(fake_google)) == 2


def test_repeat_times_out_while_another_request_holds_the_lease(api_client, user, monkeypatch):
    monkeypatch.setattr(creation_lease, "ACQUIRE_TIMEOUT_SECONDS", 0)

    with creation_lease.lease_creation(user.pk, "key-1"):
        assert post_form(api_client).json()["code"] == "creation_in_progress"


def test_expired_lease_of_a_crashed_request_is_taken_over(api_client, user):
    FormCreation.objects.create(user=user, idempotency_key="key-1", lease_expires_at=timezone.now())

    assert post_form(api_client).status_code == 201


def test_second_account_with_the_same_key_gets_its_own_form(api_client, other_api_client):
    assert post_form(api_client).json()["formId"] != post_form(other_api_client).json()["formId"]


def test_sweep_deletes_only_expired_creations(user):
    expired_at = timezone.now() - timedelta(days=8)
    FormCreation.objects.create(user=user, idempotency_key="expired", created_at=expired_at)
    FormCreation.objects.create(user=user, idempotency_key="recent")

    delete_expired_form_creations()

    assert FormCreation.objects.get().idempotency_key == "recent"
