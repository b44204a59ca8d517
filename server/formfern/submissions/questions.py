"""Flattens a form into the questions that take an answer, with one question per grid row."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from formfern.forms.types import Form, Item, Question

TIME_PATTERN = re.compile(r"(?P<hour>\d\d):(?P<minute>\d\d)", re.ASCII)
DURATION_PATTERN = re.compile(TIME_PATTERN.pattern + r"(?::(?P<second>\d\d))?", re.ASCII)


@dataclass
class AnswerFormat:
    """The values that a question takes. The default is one free text."""

    options: list[str] | None = None
    has_other_option: bool = False
    allows_multiple: bool = False
    # For a date or a time: a pattern with one named group per component.
    component_pattern: re.Pattern[str] | None = None

    def list_unlisted_values(self, values: list[str]) -> list[str]:
        """Return the `values` that are none of the options. Free text has no such value."""
        if self.options is None:
            return []
        return [value for value in values if value not in self.options]


@dataclass
class FlatQuestion:
    question_id: str
    title: str
    section_index: int
    is_required: bool
    answer_format: AnswerFormat


def index_questions(form: Form) -> dict[str, FlatQuestion]:
    """Return the questions by id, in the form's order."""
    questions = {}
    section_index = 0
    for item in form["items"]:
        if item["kind"] == "section":
            section_index += 1
        for question in _flatten_item(item, section_index):
            questions[question.question_id] = question
    return questions


def _flatten_item(item: Item, section_index: int) -> Iterator[FlatQuestion]:
    if item["kind"] == "question":
        question = item["question"]
        answer_format = _build_answer_format(question)
        yield FlatQuestion(
            question["questionId"], item["title"], section_index, item["required"], answer_format
        )
    elif item["kind"] == "grid":
        grid = item["question"]
        answer_format = AnswerFormat(grid["gridColumns"], allows_multiple=grid["gridMultiple"])
        for row in grid["gridRows"]:
            title = f"{item['title']} [{row['title']}]"
            yield FlatQuestion(
                row["questionId"], title, section_index, item["required"], answer_format
            )


def _build_answer_format(question: Question) -> AnswerFormat:
    match question["type"]:
        case "short" | "paragraph":
            return AnswerFormat()
        case "radio" | "checkbox" | "dropdown":
            return AnswerFormat(
                [option["value"] for option in question["options"] if not option["isOther"]],
                has_other_option=any(option["isOther"] for option in question["options"]),
                allows_multiple=question["type"] == "checkbox",
            )
        case "scale":
            return _build_range_format(question["scaleLow"], question["scaleHigh"])
        case "rating":
            return _build_range_format(1, question["ratingMax"])
        case "date":
            pattern = _build_date_pattern(question["includeYear"], question["includeTime"])
            return AnswerFormat(component_pattern=pattern)
        case "time":
            pattern = DURATION_PATTERN if question["isDuration"] else TIME_PATTERN
            return AnswerFormat(component_pattern=pattern)


def _build_range_format(low: int, high: int) -> AnswerFormat:
    return AnswerFormat([str(number) for number in range(low, high + 1)])


def _build_date_pattern(includes_year: bool, includes_time: bool) -> re.Pattern[str]:
    year = r"(?P<year>\d{4})-" if includes_year else ""
    time = f" {TIME_PATTERN.pattern}" if includes_time else ""
    return re.compile(rf"{year}(?P<month>\d\d)-(?P<day>\d\d){time}", re.ASCII)
