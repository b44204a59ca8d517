"""The refusals of the Forms API for an item that is being written."""

from dev.fake_google.errors import check_argument
from dev.fake_google.items import (
    ITEM_KINDS,
    QUESTION_KINDS,
    list_correct_answers,
    list_item_questions,
)
from dev.fake_google.state import Json
from dev.fake_google.update_masks import is_path_masked

QUESTION_PATH = "questionItem.question"


def check_item_kind(item: Json) -> None:
    check_argument(len(ITEM_KINDS & item.keys()) == 1, "The item must have exactly one kind.")


def check_item(item: Json, form: Json, update_mask: str = "*") -> None:
    """Check the masked parts only: the web editor saves values that the API refuses."""
    check_item_kind(item)
    if is_path_masked("title", update_mask):
        _check_displayed_text(item.get("title", ""))
    for question in list_item_questions(item):
        check_argument(len(QUESTION_KINDS & question.keys()) == 1, "A question needs one type.")
    if "questionItem" in item:
        check_argument("question" in item["questionItem"], "questionItem.question is required")
        _check_question(item["questionItem"]["question"], form, update_mask)
    if "questionGroupItem" in item:
        _check_grid(item["questionGroupItem"], update_mask)


def _check_question(question: Json, form: Json, update_mask: str) -> None:
    def is_written(path: str) -> bool:
        is_present = path.split(".")[0] in question
        return is_present and is_path_masked(f"{QUESTION_PATH}.{path}", update_mask)

    check_argument(not is_written("fileUploadQuestion"), "File upload cannot be written.")
    if is_written("choiceQuestion.options"):
        _check_option_values(question["choiceQuestion"].get("options", []))
        _check_jump_targets(question["choiceQuestion"]["options"], form)
    if is_written("choiceQuestion"):
        _check_choice_type(question["choiceQuestion"])
    if is_written("scaleQuestion"):
        scale = question["scaleQuestion"]
        check_argument(scale.get("low", 0) in (0, 1), "scaleQuestion.low must be 0 or 1")
        check_argument(2 <= scale.get("high", 0) <= 10, "scaleQuestion.high must be 2 to 10")
    if is_written("ratingQuestion"):
        rating = question["ratingQuestion"]
        check_argument(3 <= rating.get("ratingScaleLevel", 0) <= 10, "Invalid ratingScaleLevel")
        check_argument("iconType" in rating, "ratingQuestion.iconType is required")
    if "grading" in question and any(map(is_written, ["grading", *QUESTION_KINDS])):
        _check_grading(question, form)


def _check_grid(group: Json, update_mask: str) -> None:
    if is_path_masked("questionGroupItem.questions", update_mask):
        check_argument(group.get("questions"), "A grid needs at least one row.")
        for row in group["questions"]:
            check_argument(row.get("rowQuestion", {}).get("title"), "A row needs a title.")
            _check_displayed_text(row["rowQuestion"]["title"])
            check_argument("grading" not in row, "The grading of a grid cannot be written.")
    columns = group.get("grid", {}).get("columns", {})
    check_argument(columns.get("type") in ("RADIO", "CHECKBOX"), "Invalid grid column type.")
    if is_path_masked("questionGroupItem.grid.columns.options", update_mask):
        _check_option_values(columns.get("options", []))


def _check_option_values(options: list[Json]) -> None:
    values = [option.get("value", "") for option in options if not option.get("isOther")]
    other_options = [option for option in options if option.get("isOther")]
    check_argument(values, "ChoiceQuestion.options is required")
    check_argument(all(values), "option.value was not provided")
    check_argument(len(set(values)) == len(values), "Duplicate option values are not allowed.")
    check_argument(len(other_options) <= 1, "Only one option can set isOther.")
    check_argument(not any("value" in option for option in other_options), "Other takes no value.")
    for value in values:
        _check_displayed_text(value)


def _check_choice_type(choice: Json) -> None:
    options = choice.get("options", [])
    check_argument(choice.get("type") in ("RADIO", "CHECKBOX", "DROP_DOWN"), "Invalid choice type.")
    if choice["type"] == "DROP_DOWN":
        check_argument(not any("isOther" in option for option in options), "Invalid isOther.")
    if choice["type"] == "CHECKBOX":
        check_argument(not any(map(_has_jump, options)), "Checkboxes cannot go to a section.")


def _check_jump_targets(options: list[Json], form: Json) -> None:
    check_argument(len(set(map(_has_jump, options))) == 1, "Either all or no options have a jump.")
    section_ids = {item["itemId"] for item in form["items"] if "pageBreakItem" in item}
    target_ids = {option["goToSectionId"] for option in options if "goToSectionId" in option}
    check_argument(target_ids <= section_ids, f"Invalid goToSectionId: {target_ids - section_ids}")


def _check_grading(question: Json, form: Json) -> None:
    is_quiz = form.get("settings", {}).get("quizSettings", {}).get("isQuiz")
    check_argument(is_quiz, "Grading requires the form to be a quiz.")
    grading, correct_answers = question["grading"], list_correct_answers(question)
    is_choice = "choiceQuestion" in question
    check_argument(grading.get("pointValue", 0) >= 0, "pointValue must not be negative")
    if correct_answers:
        is_short_answer = question.get("textQuestion") == {}
        check_argument(is_choice or is_short_answer, "This question type takes no answer key.")
    if is_choice and correct_answers:
        values = {option.get("value") for option in question["choiceQuestion"]["options"]}
        check_argument(set(correct_answers) <= values, "A correct answer must match an option.")
        check_argument("generalFeedback" not in grading, "Use whenRight and whenWrong.")
    else:
        check_argument(not {"whenRight", "whenWrong"} & grading.keys(), "Use generalFeedback.")


def _check_displayed_text(text: str) -> None:
    check_argument("\n" not in text and "\r" not in text, "Displayed text cannot contain newlines")


def _has_jump(option: Json) -> bool:
    return "goToAction" in option or "goToSectionId" in option
