import pytest

from tests.forms.support import build_item, build_option
from tests.support.google_json import (
    build_choice_item,
    build_grading,
    build_grid_item,
    build_question_item,
    build_short_item,
)

SUBMIT_OPTION = {"value": "No", "goToAction": "SUBMIT_FORM"}


def generate_labels(count):
    return [f"Label {index}" for index in range(count)]


def build_scale_item(**scale):
    return build_question_item("Pace", scaleQuestion=scale)


def build_rating_item(level):
    return build_question_item(
        "Food", ratingQuestion={"ratingScaleLevel": level, "iconType": "STAR"}
    )


@pytest.mark.parametrize(
    ("google_item", "expected_message"),
    [
        (build_short_item(" "), "title must not be blank"),
        (build_short_item("x" * 301), "title length=301"),
        (build_short_item("Two\nlines"), "title must not hold a line break"),
        (build_short_item(grading=build_grading(1_001)), "points=1001"),
        (build_short_item(grading=build_grading(-1)), "points=-1"),
        (build_short_item(grading=build_grading(1, " ")), "correctAnswers must not hold a blank"),
        (build_choice_item(options=[{"isOther": True}]), "options must hold at least one"),
        (build_choice_item(options=generate_labels(201)), "options count=201"),
        (build_choice_item(options=generate_labels(5_001)), "no more than 5000 elements"),
        (build_choice_item(options=["Tea", " Tea "]), "duplicates after trimming"),
        (build_choice_item(options=["Tea", " "]), "options must not hold a blank"),
        (build_choice_item(options=["Tea\nCoffee"]), "options must not hold a line break"),
        (build_choice_item("Drink", ["Tea", {"isOther": True}], "DROP_DOWN"), "no isOther"),
        (build_choice_item("Coming?", [SUBMIT_OPTION], "CHECKBOX"), "no jump"),
        (build_choice_item(grading=build_grading(1, "Milk")), "value of an option"),
        (build_choice_item(grading={"whenRight": {"text": "Yes"}}), "feedbackRight"),
        (build_scale_item(low=2, high=5), "scaleLow=2"),
        (build_scale_item(high=1), "scaleHigh=1"),
        (build_scale_item(high=11), "scaleHigh=11"),
        (build_rating_item(2), "ratingMax=2"),
        (build_rating_item(11), "ratingMax=11"),
        (build_grid_item(rows=[]), "gridRows must hold at least one"),
        (build_grid_item(rows=generate_labels(51)), "gridRows count=51"),
        (build_grid_item(columns=[]), "gridColumns must hold at least one"),
        (build_grid_item(columns=generate_labels(51)), "gridColumns count=51"),
    ],
)
def test_item_past_a_limit_is_refused(open_quiz, google_item, expected_message):
    error = open_quiz().create_item(build_item(google_item)).json()

    assert error["code"] == "invalid_request"
    assert expected_message in error["message"]


@pytest.mark.parametrize(
    "google_item",
    [
        build_short_item("🎉" * 300, grading=build_grading(1_000)),
        build_choice_item(options=generate_labels(200)),
        build_scale_item(high=2),
        build_scale_item(low=1, high=10),
        build_rating_item(10),
        build_grid_item(rows=generate_labels(50), columns=generate_labels(50)),
        {"pageBreakItem": {}},
    ],
)
def test_item_at_a_limit_is_accepted(open_quiz, google_item):
    assert open_quiz().create_item(build_item(google_item)).status_code == 200


@pytest.mark.parametrize("title", ["", " ", "x" * 301])
def test_form_title_past_a_limit_is_refused(open_form, title):
    assert open_form().send_edits({"type": "updateInfo", "title": title}).status_code == 400


def test_unchanged_fields_are_not_checked(open_form):
    editor = open_form(build_choice_item("x" * 400, ["Tea", "Tea", *generate_labels(250)]))

    assert editor.update_item(required=True).status_code == 200


def test_option_of_an_oversized_list_can_be_renamed(open_form):
    editor = open_form(build_choice_item(options=generate_labels(250)))
    options = [build_option("Renamed"), *editor.get_question()["options"][1:]]

    assert editor.update_question(options=options).status_code == 200


def test_oversized_list_cannot_grow(open_form):
    editor = open_form(build_choice_item(options=generate_labels(250)))
    options = [build_option("Added"), *editor.get_question()["options"]]

    assert editor.update_question(options=options).status_code == 400
