"""Reads the answers in a post to the responder page. A field of no visited entry is ignored."""

import re
from datetime import date
from itertools import pairwise

from dev.fake_google.responder_form import Entry, Page, ResponderForm
from dev.fake_google.responder_rules import EMAIL_PATTERN, is_rule_satisfied

Fields = dict[str, list[str]]
Answers = dict[str, list[str]]

OTHER_OPTION_VALUE = "__other_option__"
LEAP_YEAR = 2000
MAX_DURATION_HOURS = 72


class InvalidPostError(Exception):
    pass


def read_page_history(form: ResponderForm, fields: Fields) -> list[int]:
    text = _get_field(fields, "pageHistory") or "0"
    _check_condition(re.fullmatch(r"0(,\d+)*", text), "The page history is malformed.")
    page_history = [int(index) for index in text.split(",")]
    _check_condition(max(page_history) < len(form.pages), "The page history names no page.")
    return page_history


def read_email(form: ResponderForm, fields: Fields) -> str:
    if form.email_collection != "RESPONDER_INPUT":
        return ""
    email = _get_field(fields, "emailAddress")
    _check_condition(re.fullmatch(EMAIL_PATTERN, email), "Email: a valid address is required.")
    return email


def read_answers(form: ResponderForm, fields: Fields, page_history: list[int]) -> Answers:
    answers: Answers = {}
    for page_index in page_history:
        answers |= _read_page(form.pages[page_index], fields)
    # A loop can change a page's jump answer, so only the last visit of each page is checked.
    last_transitions = dict(pairwise(page_history))
    last_transitions.pop(page_history[-1], None)
    for page_index, next_index in last_transitions.items():
        is_reachable = find_next_page_index(form, page_index, answers) == next_index
        _check_condition(is_reachable, "The page history does not follow the form's jumps.")
    return answers


def find_next_page_index(form: ResponderForm, page_index: int, answers: Answers) -> int | None:
    """Return None when the page submits the form. The last answered jump question wins."""
    page = form.pages[page_index]
    target = page.target
    for entry in (entry for item in page.items for entry in item.entries):
        for value in answers.get(entry.question_id, []):
            target = entry.targets.get(value if value in entry.options else "", target)
    if target == "next":
        return page_index + 1 if page_index + 1 < len(form.pages) else None
    if target == "restart":
        return 0
    section_ids = [page.section_id for page in form.pages]
    return section_ids.index(target) if target in section_ids else None


def _read_page(page: Page, fields: Fields) -> Answers:
    answers: Answers = {}
    for item in page.items:
        answers |= {entry.question_id: _read_entry(entry, fields) for entry in item.entries}
        item_values = [value for entry in item.entries for value in answers[entry.question_id]]
        for entry in item.entries:
            if answers[entry.question_id]:
                is_valid = all(is_rule_satisfied(rule, item_values) for rule in entry.rules)
                _check_condition(is_valid, f"{entry.label}: this answer is not allowed.")
            else:
                _check_condition(not entry.is_required, f"{entry.label}: an answer is required.")
    return answers


def _read_entry(entry: Entry, fields: Fields) -> list[str]:
    if entry.components:
        return _read_components(entry, fields)
    values = [value for value in fields.get(entry.name, []) if value.strip()]
    _check_condition(entry.is_multiple or len(values) <= 1, f"{entry.label}: choose one answer.")
    if entry.options or entry.has_other_option:
        return [_read_option(entry, value, fields) for value in values]
    return [value.replace("\r\n", "\n").strip() for value in values]


def _read_option(entry: Entry, value: str, fields: Fields) -> str:
    if value == OTHER_OPTION_VALUE and entry.has_other_option:
        other_text = _get_field(fields, f"{entry.name}.other_option_response")
        _check_condition(other_text, f"{entry.label}: Other needs a text.")
        return other_text
    _check_condition(value in entry.options, f"{entry.label}: this is not an option.")
    return value


def _read_components(entry: Entry, fields: Fields) -> list[str]:
    texts = {name: _get_field(fields, f"{entry.name}_{name}") for name in entry.components}
    if not any(texts.values()):
        return []
    try:
        return [_format_components({name: int(text) for name, text in texts.items()})]
    except ValueError as error:
        raise InvalidPostError(f"{entry.label}: this is not a valid date or time.") from error


def _format_components(numbers: dict[str, int]) -> str:
    date_text = ""
    if "day" in numbers:
        day = date(numbers.get("year", LEAP_YEAR), numbers["month"], numbers["day"])
        date_text = day.isoformat() if "year" in numbers else f"{day:%m-%d}"
    maximums = {
        "hour": MAX_DURATION_HOURS if "second" in numbers else 23,
        "minute": 59,
        "second": 59,
    }
    time_names = [name for name in maximums if name in numbers]
    if any(not 0 <= numbers[name] <= maximums[name] for name in time_names):
        raise ValueError("a time component is out of range")
    time_text = ":".join(f"{numbers[name]:02}" for name in time_names)
    return f"{date_text} {time_text}".strip()


def _get_field(fields: Fields, name: str) -> str:
    return fields.get(name, [""])[0].strip()


def _check_condition(condition: object, message: str) -> None:
    if not condition:
        raise InvalidPostError(message)
