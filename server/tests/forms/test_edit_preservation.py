"""An edit keeps what the web editor saved, or is refused."""

import pytest

from tests.forms.support import (
    FEEDBACK_LINKS,
    GOOGLE_IMAGE,
    UPLOAD_ITEM,
    VIDEO_ITEM,
    build_grid_row,
    build_item,
    build_option,
)
from tests.support.google_json import (
    build_choice_item,
    build_grading,
    build_grid_item,
    build_question_item,
    build_short_item,
)

SECTION_ITEM = {"itemId": "0000000a", "title": "Menu", "pageBreakItem": {}}
JUMP_OPTIONS = [
    {"value": "Yse", "goToSectionId": "0000000a"},
    {"value": "No", "goToAction": "SUBMIT_FORM"},
    {"isOther": True, "goToAction": "RESTART_FORM"},
]
DATE_QUESTION = build_item(build_question_item("Day", dateQuestion={}))["question"]


@pytest.fixture
def linked_feedback_editor(open_quiz):
    feedback = {"whenWrong": {"text": "See the atlas", "material": FEEDBACK_LINKS}}
    return open_quiz(build_choice_item(grading=build_grading(1, "Tea") | feedback))


@pytest.fixture
def graded_grid_editor(open_quiz):
    grid = build_grid_item()
    grid["questionGroupItem"]["questions"][0]["grading"] = build_grading(1, "Good")
    return open_quiz(grid)


@pytest.fixture
def option_image_editor(open_form):
    return open_form(build_choice_item(options=[{"value": "Tea", "image": GOOGLE_IMAGE}]))


def test_answer_key_follows_a_renamed_option_in_one_update(open_quiz):
    editor = open_quiz(build_choice_item(options=["Paris"], grading=build_grading(5, "Paris")))

    editor.update_question(options=[build_option("Paris, FR")], correctAnswers=["Paris, FR"])

    assert editor.get_google_question()["grading"] == build_grading(5, "Paris, FR")


def test_rename_that_orphans_the_answer_key_is_refused(open_quiz):
    editor = open_quiz(build_choice_item(options=["Paris"], grading=build_grading(5, "Paris")))

    assert editor.update_question(options=[build_option("Paris, FR")]).status_code == 400


def test_deleting_the_only_correct_option_keeps_the_points(open_quiz):
    editor = open_quiz(build_choice_item(grading=build_grading(5, "Tea")))

    editor.update_question(options=[build_option("Coffee")], correctAnswers=[])

    assert editor.get_google_question()["grading"] == {"pointValue": 5}


def test_option_typo_fix_keeps_jumps_and_other(open_form):
    editor = open_form(build_choice_item(options=JUMP_OPTIONS), SECTION_ITEM)
    options = editor.get_question()["options"]
    options[0]["value"] = "Yes"

    editor.update_question(options=options)

    expected = [JUMP_OPTIONS[0] | {"value": "Yes"}, *JUMP_OPTIONS[1:]]
    assert editor.get_google_question()["choiceQuestion"]["options"] == expected


def test_new_option_among_jumps_goes_to_the_next_section(open_form):
    editor = open_form(build_choice_item(options=JUMP_OPTIONS), SECTION_ITEM)

    editor.update_question(options=[build_option("Maybe"), *editor.get_question()["options"]])

    assert editor.get_question()["options"][0]["jump"]["action"] == "next"


def test_renamed_and_reordered_grid_rows_keep_their_question_ids(open_form):
    editor = open_form(build_grid_item())
    food, venue = editor.get_question()["gridRows"]
    expected_rows = [venue, food | {"title": "Catering"}]

    editor.update_question(gridRows=[*expected_rows, build_grid_row("Music")])

    assert editor.get_question()["gridRows"][:2] == expected_rows


def test_row_edit_keeps_an_optional_row_of_a_required_grid(open_form):
    grid = build_grid_item()
    grid["questionGroupItem"]["questions"][0]["required"] = True
    editor = open_form(grid)
    food, venue = editor.original_items[0]["questionGroupItem"]["questions"]

    editor.update_question(gridRows=editor.get_question()["gridRows"][::-1])

    assert editor.get_google_items()[0]["questionGroupItem"]["questions"] == [venue, food]


def test_required_toggle_after_a_video_and_an_upload_changes_nothing_else(open_form):
    editor = open_form(VIDEO_ITEM, UPLOAD_ITEM, build_short_item())
    expected_items = editor.get_google_items()
    expected_items[2]["questionItem"]["question"]["required"] = True

    editor.update_item(2, required=True)

    assert editor.get_google_items() == expected_items


def test_required_toggle_keeps_a_title_with_a_line_break(open_form):
    editor = open_form(build_short_item("Two\nlines"))

    assert editor.update_item(required=True).status_code == 200
    assert editor.list_google_titles() == ["Two\nlines"]


def test_type_change_keeps_the_image(open_form):
    item = build_short_item()
    item["questionItem"]["image"] = GOOGLE_IMAGE
    editor = open_form(item)

    assert editor.update_item(question=DATE_QUESTION).status_code == 200
    assert editor.get_google_items()[0]["questionItem"]["image"] == GOOGLE_IMAGE


def test_type_change_keeps_the_links_of_a_feedback_without_text(open_quiz):
    grading = {"generalFeedback": {"material": FEEDBACK_LINKS}}
    editor = open_quiz(build_short_item(grading=grading))

    assert editor.update_item(question=DATE_QUESTION).status_code == 200
    assert editor.get_google_question()["grading"] == grading


def test_feedback_text_edit_keeps_its_links(linked_feedback_editor):
    linked_feedback_editor.update_question(feedbackWrong="Look it up")

    feedback = linked_feedback_editor.get_google_question()["grading"]["whenWrong"]
    assert feedback == {"text": "Look it up", "material": FEEDBACK_LINKS}


def test_feedback_with_links_cannot_be_removed(linked_feedback_editor):
    response = linked_feedback_editor.update_question(feedbackWrong="")

    assert response.json()["code"] == "web_editor_required"


def test_options_with_images_cannot_be_edited(option_image_editor):
    response = option_image_editor.update_question(options=[build_option("Coffee")])

    assert response.json()["code"] == "web_editor_required"


def test_shuffle_toggle_keeps_option_images(option_image_editor):
    option_image_editor.update_question(shuffle=True)

    choice = option_image_editor.get_google_question()["choiceQuestion"]
    assert (choice["shuffle"], choice["options"][0]["image"]) == (True, GOOGLE_IMAGE)


def test_required_of_a_graded_grid_cannot_be_edited(graded_grid_editor):
    assert graded_grid_editor.update_item(required=True).json()["code"] == "web_editor_required"


def test_graded_grid_cannot_be_duplicated(graded_grid_editor):
    response = graded_grid_editor.create_item(graded_grid_editor.form["items"][0])

    assert response.json()["code"] == "web_editor_required"


def test_title_edit_keeps_the_answer_key_of_a_grid(graded_grid_editor):
    expected_item = graded_grid_editor.original_items[0] | {"title": "Renamed"}

    graded_grid_editor.update_item(title="Renamed")

    assert graded_grid_editor.get_google_items() == [expected_item]


@pytest.mark.parametrize("item", [VIDEO_ITEM, UPLOAD_ITEM])
def test_unsupported_item_cannot_be_updated(open_form, item):
    assert open_form(item).update_item(title="Renamed").json()["code"] == "web_editor_required"


def test_unsupported_item_cannot_be_created(open_form):
    assert open_form().create_item(build_item(UPLOAD_ITEM)).json()["code"] == "web_editor_required"
