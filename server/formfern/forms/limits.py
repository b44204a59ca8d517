"""The product's limits, and the combinations of fields that Google accepts.

A rule applies only when one of its fields changes, because the web editor saves values that break
these rules and such a form must stay editable.
"""

from collections.abc import Mapping, Sized
from typing import Any

from formfern.core.errors import InvalidRequestError
from formfern.forms import types

MAX_TITLE_LENGTH = 300
MAX_OPTION_COUNT = 200
MAX_GRID_SIZE = 50
NUMBER_RANGES = {
    "points": (0, 1_000),
    "scaleLow": (0, 1),
    "scaleHigh": (2, 10),
    "ratingMax": (3, 10),
}

Fields = Mapping[str, Any]


def check_title(title: str, *, is_required: bool = True) -> None:
    _check_rule(title.strip() or not is_required, "title must not be blank")
    _check_rule(
        len(title) <= MAX_TITLE_LENGTH, f"title length={len(title)} exceeds {MAX_TITLE_LENGTH}"
    )


def check_item_limits(item: types.Item, previous_item: types.Item | None = None) -> None:
    """Check the fields that differ from `previous_item`, or all fields of a new item."""
    previous: Fields = previous_item or {}
    if has_changed(previous, item, "title"):
        check_title(item["title"], is_required="question" in item)
        _check_single_line("title", item["title"])
    if item["kind"] == "question":
        _check_question(item["question"], previous.get("question", {}))
    elif item["kind"] == "grid":
        _check_grid(item["question"], previous.get("question", {}))


def has_changed(previous: Fields, updated: Fields, *names: str) -> bool:
    return any(previous.get(name) != updated.get(name) for name in names)


def list_supported_feedback(question: Fields) -> list[types.FeedbackName]:
    has_choice_key = "options" in question and question["correctAnswers"]
    return ["feedbackRight", "feedbackWrong"] if has_choice_key else ["feedbackGeneral"]


def _check_question(question: Fields, previous: Fields) -> None:
    changed = {name: value for name, value in question.items() if previous.get(name) != value}
    for name in changed.keys() & NUMBER_RANGES:
        minimum, maximum = NUMBER_RANGES[name]
        _check_rule(
            minimum <= changed[name] <= maximum,
            f"{name}={changed[name]} must be from {minimum} to {maximum}",
        )
    for name in ("lowLabel", "highLabel"):
        _check_single_line(name, changed.get(name, ""))
    _check_rule(
        all(answer.strip() for answer in changed.get("correctAnswers", [])),
        "correctAnswers must not hold a blank value",
    )
    if "options" in question:
        _check_choice(question, previous)
    _check_feedback(question, previous)


def _check_choice(question: Fields, previous: Fields) -> None:
    options: list[types.Option] = question["options"]
    other_options = [option for option in options if option["isOther"]]
    if has_changed(previous, question, "options"):
        values = [option["value"] for option in options if not option["isOther"]]
        _check_count("options", options, previous, MAX_OPTION_COUNT)
        _check_labels("options", values)
        _check_unique("options", values)
        _check_rule(len(other_options) <= 1, "only one option can have isOther")
        _check_rule(
            not any(option["value"] for option in other_options),
            "an option with isOther takes no value",
        )
        for jump in filter(None, (option["jump"] for option in options)):
            _check_rule(
                (jump["action"] == "section") == (jump["sectionId"] is not None),
                "jump.sectionId must be set exactly when jump.action is 'section'",
            )
    if has_changed(previous, question, "options", "type"):
        has_jump = any(option["jump"] for option in options)
        _check_rule(not (has_jump and question["type"] == "checkbox"), "checkbox takes no jump")
        _check_rule(
            not (other_options and question["type"] == "dropdown"), "dropdown takes no isOther"
        )
    _check_rule(
        _find_unmatched_answers(question) <= _find_unmatched_answers(previous),
        "each of correctAnswers must equal the value of an option",
    )


def _find_unmatched_answers(question: Fields) -> set[str]:
    if "options" not in question:
        return set()
    return set(question["correctAnswers"]) - {option["value"] for option in question["options"]}


def _check_feedback(question: Fields, previous: Fields) -> None:
    supported_names = list_supported_feedback(question)
    for name in ("feedbackGeneral", "feedbackRight", "feedbackWrong"):
        if question.get(name) and has_changed(previous, question, name, "type", "correctAnswers"):
            _check_rule(
                name in supported_names, f"{name} is not supported here: use {supported_names}"
            )


def _check_grid(grid: types.GridQuestion, previous: Fields) -> None:
    if has_changed(previous, grid, "gridRows"):
        _check_count("gridRows", grid["gridRows"], previous, MAX_GRID_SIZE)
        _check_labels("gridRows", [row["title"] for row in grid["gridRows"]])
        row_ids = [row["questionId"] for row in grid["gridRows"] if row["questionId"]]
        _check_unique("gridRows.questionId", row_ids)
    if has_changed(previous, grid, "gridColumns"):
        _check_count("gridColumns", grid["gridColumns"], previous, MAX_GRID_SIZE)
        _check_labels("gridColumns", grid["gridColumns"])
        _check_unique("gridColumns", grid["gridColumns"])


def _check_count(name: str, elements: Sized, previous: Fields, max_count: int) -> None:
    """A list that already exceeds `max_count` can be edited, but cannot grow."""
    _check_rule(
        len(elements) <= max(max_count, len(previous.get(name, []))),
        f"{name} count={len(elements)} exceeds {max_count}",
    )


def _check_labels(name: str, labels: list[str]) -> None:
    _check_rule(labels, f"{name} must hold at least one value")
    for label in labels:
        _check_rule(label.strip(), f"{name} must not hold a blank value")
        _check_single_line(name, label)


def _check_unique(name: str, labels: list[str]) -> None:
    _check_rule(
        len({label.strip() for label in labels}) == len(labels),
        f"{name} must not hold duplicates after trimming",
    )


def _check_single_line(name: str, text: str) -> None:
    _check_rule("\n" not in text and "\r" not in text, f"{name} must not hold a line break")


def _check_rule(condition: object, message: str) -> None:
    if not condition:
        raise InvalidRequestError(message)
