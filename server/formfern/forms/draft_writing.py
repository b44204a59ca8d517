"""Checks a draft, and writes it into a form that Google has just created."""

import copy
from typing import Any

from formfern.core.errors import InvalidRequestError
from formfern.forms.edit_types import CreateItemEdit, DeleteItemEdit, Edit
from formfern.forms.limits import Fields, check_item_limits, check_title
from formfern.forms.types import Form, FormDraft, Item, Jump
from formfern.forms.write_guards import check_lossless_creation
from formfern.google_api.client import GoogleClient
from formfern.google_api.forms import send_edits

UNGRADED_FIELDS = {
    "points": 0,
    "correctAnswers": [],
    "feedbackGeneral": "",
    "feedbackRight": "",
    "feedbackWrong": "",
}


def prepare_draft(draft: FormDraft) -> FormDraft:
    """Return a checked copy of `draft`, without grading unless it is a quiz."""
    prepared = copy.deepcopy(draft)
    check_title(prepared["title"])
    section_ids = {item["itemId"] for item in _list_sections(prepared)}
    for index, item in enumerate(prepared["items"]):
        if not prepared["isQuiz"]:
            question = _get_question_fields(item)
            question.update(
                {name: UNGRADED_FIELDS[name] for name in UNGRADED_FIELDS & question.keys()}
            )
        check_lossless_creation(item)
        try:
            check_item_limits(item)
        except InvalidRequestError as error:
            raise InvalidRequestError(f"items.{index}: {error}") from error
        if any(jump["sectionId"] not in section_ids for jump in _list_section_jumps(item)):
            raise InvalidRequestError(f"items.{index}: jump.sectionId names no section in items")
    return prepared


def is_resumable(form: Form, draft: FormDraft) -> bool:
    """Return False if `form` has titles that `write_draft` did not write: its owner edited it."""
    stages = [[], _list_sections(draft), draft["items"]]
    has_draft_title = form["title"].split() == draft["title"].split()
    return has_draft_title and any(_have_same_titles(form["items"], items) for items in stages)


def write_draft(client: GoogleClient, form: Form, draft: FormDraft) -> Form:
    """Fill `form`, which an earlier attempt may have filled partly or completely."""
    if form["items"] and _have_same_titles(form["items"], draft["items"]):
        return form
    items = copy.deepcopy(draft["items"])
    edits: list[Edit] = [
        *(DeleteItemEdit(type="deleteItem", index=0) for _ in form["items"]),
        {"type": "updateInfo", "title": draft["title"], "description": draft["description"]},
        # Always written, because Google's default for a Workspace owner requires sign-in.
        {
            "type": "updateSettings",
            "isQuiz": draft["isQuiz"],
            "emailCollection": draft["emailCollection"],
        },
    ]
    jumps = [jump for item in items for jump in _list_section_jumps(item)]
    if not jumps:
        return _send_batch(client, form, [*edits, *_build_create_edits(items)])

    # A jump needs the id that Google assigns to its section, so the sections are created first.
    sections = _list_sections(draft)
    form = _send_batch(client, form, [*edits, *_build_create_edits(sections)])
    assigned_ids: dict[str | None, str] = {
        section["itemId"]: created["itemId"]
        for section, created in zip(sections, form["items"], strict=True)
    }
    for jump in jumps:
        jump["sectionId"] = assigned_ids[jump["sectionId"]]
    edits = [edit for edit in _build_create_edits(items) if edit["item"]["kind"] != "section"]
    return _send_batch(client, form, edits)


def _have_same_titles(left: list[Item], right: list[Item]) -> bool:
    return [item["title"].split() for item in left] == [item["title"].split() for item in right]


def _send_batch(client: GoogleClient, form: Form, edits: list[Edit]) -> Form:
    return send_edits(client, form["formId"], edits) or form


def _build_create_edits(items: list[Item]) -> list[CreateItemEdit]:
    return [
        {"type": "createItem", "index": index, "item": item} for index, item in enumerate(items)
    ]


def _list_sections(draft: FormDraft) -> list[Item]:
    return [item for item in draft["items"] if item["kind"] == "section"]


def _list_section_jumps(item: Item) -> list[Jump]:
    jumps = (option["jump"] for option in _get_question_fields(item).get("options", []))
    return [jump for jump in jumps if jump and jump["action"] == "section"]


def _get_question_fields(item: Fields) -> dict[str, Any]:
    question: dict[str, Any] = item.get("question", {})
    return question
