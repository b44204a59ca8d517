import pytest

from dev.fake_google import batch_update
from tests.forms.support import build_item
from tests.support.google_json import build_choice_item, build_grid_item, build_short_item

RENAME_EDIT = {"type": "updateInfo", "title": "Chess club"}


@pytest.fixture
def editor(open_form):
    return open_form(*map(build_short_item, "ABC"))


def test_edit_makes_one_google_call(editor, fake_google):
    editor.update_item(1, required=True)

    assert editor.get_google_question(1)["required"]
    assert len(fake_google.list_requests()) == 1


def test_mask_names_only_the_changed_field(editor):
    editor.update_item(required=True)

    assert editor.get_last_update_mask() == "questionItem.question.required"


def test_title_update_keeps_the_description(editor):
    editor.send_edits({"type": "updateInfo", "description": "Two\nlines"})

    editor.send_edits(RENAME_EDIT)

    assert (editor.form["title"], editor.form["description"]) == ("Chess club", "Two\nlines")


def test_email_setting_keeps_the_quiz_on(open_quiz):
    editor = open_quiz()

    editor.send_edits({"type": "updateSettings", "emailCollection": "typed"})

    assert (editor.form["emailCollection"], editor.form["isQuiz"]) == ("typed", True)


def test_item_is_created_at_its_index(editor):
    editor.create_item(build_item({"title": "Note", "textItem": {}}), index=1)

    assert editor.list_google_titles() == ["A", "Note", "B", "C"]


def test_duplicate_of_a_grid_gets_new_row_ids(open_form):
    editor = open_form(build_grid_item())

    editor.create_item(editor.form["items"][0], index=1)

    rows = editor.get_question(0)["gridRows"] + editor.get_question(1)["gridRows"]
    assert len({row["questionId"] for row in rows}) == 4


def test_item_at_index_zero_is_deleted(editor):
    editor.send_edits({"type": "deleteItem", "index": 0})

    assert editor.list_google_titles() == ["B", "C"]


@pytest.mark.parametrize(("from_index", "to_index", "expected"), [(2, 0, "CAB"), (0, 2, "BCA")])
def test_moved_item_ends_at_its_target_index(editor, from_index, to_index, expected):
    editor.move_item(from_index, to_index)

    assert editor.list_google_titles() == list(expected)


def test_downward_move_is_corrected_if_google_stops_one_index_short(editor, monkeypatch):
    def insert_before_target(form, arguments):
        from_index = arguments["originalLocation"]["index"]
        target = form["items"][arguments["newLocation"]["index"]]
        item = form["items"].pop(from_index)
        form["items"].insert(form["items"].index(target), item)

    monkeypatch.setitem(batch_update.REQUEST_HANDLERS, "moveItem", insert_before_target)

    editor.move_item(0, 2)

    assert editor.list_google_titles() == ["B", "C", "A"]


def test_move_that_ends_elsewhere_is_a_conflict(editor):
    move = {"type": "moveItem", "itemId": "unknown", "fromIndex": 0, "toIndex": 1}

    assert editor.send_edits(move).json()["code"] == "revision_conflict"


def test_edit_after_a_move_in_one_batch_is_refused(editor):
    move = {"type": "moveItem", "itemId": "unknown", "fromIndex": 0, "toIndex": 1}

    assert editor.send_edits(move, RENAME_EDIT).json()["code"] == "invalid_request"


def test_five_consecutive_edits_arrive_in_order_without_conflict(open_form):
    editor = open_form()

    for index, title in enumerate("ABCDE"):
        editor.create_item(build_item(build_short_item(title)), index)

    assert editor.list_google_titles() == list("ABCDE")


def test_edit_after_a_change_elsewhere_is_a_conflict(editor, fake_google):
    fake_google.edit_form(editor.form_id)

    response = editor.update_item(title="Renamed")

    assert (response.status_code, response.json()["code"]) == (409, "revision_conflict")
    assert editor.get_google_items() == editor.original_items


def test_refusal_at_the_current_revision_is_not_a_conflict(editor):
    response = editor.send_edits({"type": "deleteItem", "index": 9})

    assert response.json()["code"] == "provider_rejected"


def test_edit_that_changes_nothing_writes_nothing(editor, fake_google):
    assert editor.update_item().status_code == 200
    assert fake_google.list_requests("batchUpdate") == []


@pytest.mark.parametrize(
    ("fault", "expected_code"),
    [
        ({"status": 429}, "rate_limited"),
        ({"status": 503}, "provider_unavailable"),
        ({"status": 200, "body": "truncated"}, "provider_unavailable"),
    ],
)
def test_google_failure_is_reported_without_a_retry(editor, fake_google, fault, expected_code):
    fake_google.add_fault(path_pattern="batchUpdate", **fault)

    assert editor.send_edits(RENAME_EDIT).json()["code"] == expected_code
    assert len(fake_google.list_requests()) == 1


def test_type_change_keeps_the_question_id(editor):
    expected_id = editor.get_question()["questionId"]
    radio = build_item(build_choice_item())["question"]

    editor.update_item(question=radio)

    assert editor.get_question() == radio | {"questionId": expected_id}


def test_change_to_a_grid_replaces_the_item_in_one_call(editor, fake_google):
    editor.update_item(1, kind="grid", question=build_item(build_grid_item())["question"])

    assert [item["kind"] for item in editor.form["items"]] == ["question", "grid", "question"]
    assert len(fake_google.list_requests()) == 1


def test_question_cannot_become_a_section(editor):
    assert editor.update_item(kind="section").json()["code"] == "invalid_request"


def test_second_account_cannot_edit_the_form(editor, other_api_client):
    editor.api_client = other_api_client

    assert editor.update_item(title="Renamed").json()["code"] == "form_not_found"
    assert editor.get_google_items() == editor.original_items
