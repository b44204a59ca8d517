"""A form as the responder page sees it: pages of items, each with its entries.

`StoredForm.web_settings` takes these keys:
- `requiresSignIn`, `isLimitedToOneResponse`, `alwaysSendsCopy`: booleans.
- `afterSectionJumps`: `submit`, `restart` or a section's itemId, by the index of the page left.
- `validationRules`: lists of `[type, subtype, [arguments], message]`, by question id.
"""

from dataclasses import dataclass, field
from enum import IntEnum
from typing import Any

from dev.fake_google.items import list_item_questions
from dev.fake_google.state import Json

OPTION_TARGETS = {"NEXT_SECTION": "next", "RESTART_FORM": "restart", "SUBMIT_FORM": "submit"}
TARGET_CODES = {"restart": -1, "next": -2, "submit": -3}
EMAIL_CODES = {"VERIFIED": 2, "RESPONDER_INPUT": 3}


class ItemType(IntEnum):
    SHORT = 0
    PARAGRAPH = 1
    RADIO = 2
    DROP_DOWN = 3
    CHECKBOX = 4
    SCALE = 5
    TEXT = 6
    GRID = 7
    PAGE_BREAK = 8
    DATE = 9
    TIME = 10
    IMAGE = 11
    VIDEO = 12
    UPLOAD = 13
    RATING = 18


ITEM_TYPES_BY_KIND = {
    "textQuestion": ItemType.SHORT,
    "scaleQuestion": ItemType.SCALE,
    "dateQuestion": ItemType.DATE,
    "timeQuestion": ItemType.TIME,
    "fileUploadQuestion": ItemType.UPLOAD,
    "ratingQuestion": ItemType.RATING,
    "questionGroupItem": ItemType.GRID,
    "pageBreakItem": ItemType.PAGE_BREAK,
    "imageItem": ItemType.IMAGE,
    "videoItem": ItemType.VIDEO,
}


@dataclass
class Entry:
    question_id: str
    name: str
    label: str
    is_required: bool
    is_multiple: bool
    options: list[str]
    has_other_option: bool
    # The jump of each option by its value. The key of Other is the empty string.
    targets: dict[str, str]
    # The field suffixes of a date or a time.
    components: list[str]
    rules: list[list[Any]]


@dataclass
class PageItem:
    source: Json
    type: ItemType
    entries: list[Entry]


@dataclass
class Page:
    section_id: str | None
    target: str
    items: list[PageItem] = field(default_factory=list)


@dataclass(eq=False)
class ResponderForm:
    info: Json
    email_collection: str
    web_settings: Json
    pages: list[Page]

    def requires_sign_in(self) -> bool:
        return (
            self.email_collection == "VERIFIED"
            or bool(self.web_settings.get("requiresSignIn"))
            or bool(self.web_settings.get("isLimitedToOneResponse"))
            or any(item.type == ItemType.UPLOAD for page in self.pages for item in page.items)
        )


def build_responder_form(form: Json, web_settings: Json) -> ResponderForm:
    targets = web_settings.get("afterSectionJumps", {})
    rules = web_settings.get("validationRules", {})
    pages = [Page(None, targets.get("0", "next"))]
    for item in form.get("items", []):
        if "pageBreakItem" in item:
            pages.append(Page(item["itemId"], targets.get(str(len(pages)), "next")))
        entries = [_build_entry(item, question, rules) for question in list_item_questions(item)]
        pages[-1].items.append(PageItem(item, _get_item_type(item), entries))
    email_collection = form.get("settings", {}).get("emailCollectionType", "DO_NOT_COLLECT")
    return ResponderForm(form.get("info", {}), email_collection, web_settings, pages)


def build_page_data(form: ResponderForm) -> list[Any]:
    """Return the value of `FB_PUBLIC_LOAD_DATA_`."""
    items = [
        _build_item_data(item, previous_page=form.pages[page_index - 1])
        for page_index, page in enumerate(form.pages)
        for item in page.items
    ]
    form_settings = {
        1: 1 if form.web_settings.get("isLimitedToOneResponse") else None,
        3: 3 if form.web_settings.get("alwaysSendsCopy") else None,
        6: EMAIL_CODES.get(form.email_collection, 1),
    }
    form_data = {1: items or None, 8: form.info.get("title"), 10: _build_array(form_settings)}
    return _build_array({1: _build_array(form_data), 18: 1 if form.requires_sign_in() else None})


def _build_item_data(item: PageItem, previous_page: Page) -> list[Any]:
    data = {
        0: int(item.source["itemId"], 16),
        1: item.source.get("title"),
        3: item.type.value,
        4: [_build_entry_data(entry) for entry in item.entries] or None,
    }
    if item.type == ItemType.PAGE_BREAK:
        data[5] = TARGET_CODES.get(previous_page.target) or int(previous_page.target, 16)
    return _build_array(data)


def _build_entry_data(entry: Entry) -> list[Any]:
    other_options = [["", None, None, None, 1]] if entry.has_other_option else []
    component_flags = [int(name in entry.components) for name in ("hour", "year", "second")]
    return _build_array(
        {
            0: int(entry.question_id, 16),
            1: [*([value] for value in entry.options), *other_options] or None,
            2: int(entry.is_required),
            4: entry.rules or None,
            7: component_flags if entry.components else None,
            11: [1] if entry.is_multiple else None,
        }
    )


def _build_array(elements_by_index: dict[int, Any]) -> list[Any]:
    """The array ends at its last element that is not null."""
    last_index = max(index for index, element in elements_by_index.items() if element is not None)
    return [elements_by_index.get(index) for index in range(last_index + 1)]


def _get_item_type(item: Json) -> ItemType:
    body = item.get("questionItem", {}).get("question", item)
    if "choiceQuestion" in body:
        return ItemType[body["choiceQuestion"]["type"]]
    if body.get("textQuestion", {}).get("paragraph"):
        return ItemType.PARAGRAPH
    item_types = (ITEM_TYPES_BY_KIND[kind] for kind in body if kind in ITEM_TYPES_BY_KIND)
    return next(item_types, ItemType.TEXT)


def _build_entry(item: Json, question: Json, rules_by_question_id: Json) -> Entry:
    grid_columns = item.get("questionGroupItem", {}).get("grid", {}).get("columns", {})
    choice = question.get("choiceQuestion", grid_columns)
    options = choice.get("options") or [{"value": str(n)} for n in _get_number_range(question)]
    return Entry(
        question_id=question["questionId"],
        name=f"entry.{int(question['questionId'], 16)}",
        label=question.get("rowQuestion", item).get("title", ""),
        is_required=question.get("required", False),
        is_multiple=choice.get("type") == "CHECKBOX",
        options=[option.get("value", "") for option in options if not option.get("isOther")],
        has_other_option=any(option.get("isOther") for option in options),
        targets={
            option.get("value", ""): target
            for option in options
            if (target := OPTION_TARGETS.get(option.get("goToAction"), option.get("goToSectionId")))
        },
        components=_list_components(question),
        rules=rules_by_question_id.get(question["questionId"], []),
    )


def _get_number_range(question: Json) -> range:
    if scale := question.get("scaleQuestion"):
        return range(scale.get("low", 0), scale["high"] + 1)
    return range(1, question.get("ratingQuestion", {}).get("ratingScaleLevel", 0) + 1)


def _list_components(question: Json) -> list[str]:
    if "timeQuestion" in question:
        return ["hour", "minute"] + (["second"] if question["timeQuestion"].get("duration") else [])
    if "dateQuestion" in question:
        year = ["year"] if question["dateQuestion"].get("includeYear") else []
        time = ["hour", "minute"] if question["dateQuestion"].get("includeTime") else []
        return [*year, "month", "day", *time]
    return []
