"""Reads the responder page, which shows what the Forms API does not. Its format is unofficial."""

import hashlib
import json
import re
from dataclasses import dataclass, field
from functools import lru_cache
from typing import Any, Literal
from urllib.parse import urlsplit

import httpx
import msgspec
from django.conf import settings

from formfern.core.errors import ApiError
from formfern.forms.types import Form, Jump, JumpAction
from formfern.google_api.client import build_rate_limited_error
from formfern.google_api.errors import FormNotFoundError, ProviderUnavailableError
from formfern.google_api.transport import send_request
from formfern.submissions.types import AfterSectionJump, Blocker, ValidationRule, ValidationRuleType

Refusal = Literal["closed", "signInRequired", "deleted"]
PageArray = list[Any]

DATA_START_PATTERN = re.compile(r"<script[^>]*>\s*var FB_PUBLIC_LOAD_DATA_\s*=\s*")
CACHED_PAGE_COUNT = 128
PAGE_BREAK_ITEM_TYPE = 8
ALWAYS_SEND_COPY = 3
NEXT_PAGE_TARGET = -2
JUMP_ACTIONS: dict[int, JumpAction] = {-1: "restart", -3: "submit"}
RULE_TYPES: dict[tuple[int, int], ValidationRuleType] = {
    (1, 1): "numberGreaterThan",
    (1, 2): "numberAtLeast",
    (1, 3): "numberLessThan",
    (1, 4): "numberAtMost",
    (1, 5): "numberEqual",
    (1, 6): "numberNotEqual",
    (1, 7): "numberBetween",
    (1, 8): "numberNotBetween",
    (1, 9): "number",
    (1, 10): "wholeNumber",
    (2, 100): "textContains",
    (2, 101): "textNotContains",
    (2, 102): "email",
    (2, 103): "url",
    (4, 299): "patternContains",
    (4, 300): "patternNotContains",
    (4, 301): "patternMatches",
    (4, 302): "patternNotMatches",
    (6, 202): "lengthAtMost",
    (6, 203): "lengthAtLeast",
    (7, 200): "selectAtLeast",
    (7, 201): "selectAtMost",
    (7, 204): "selectExactly",
    (8, 205): "onePerColumn",
}


@dataclass(frozen=True)
class ResponderPage:
    access: Literal["open", "closed", "signInRequired"]
    # Changes whenever the access, the items or the settings change.
    fingerprint: str
    item_ids: list[str] = field(default_factory=list)
    question_ids: set[str] = field(default_factory=set)
    blockers: list[Blocker] = field(default_factory=list)
    after_section_jumps: list[AfterSectionJump] = field(default_factory=list)
    validation_rules: dict[str, list[ValidationRule]] = field(default_factory=dict)


def fetch_responder_page(form: Form) -> ResponderPage:
    response = send_request("GET", form["responderUri"])
    refusal = find_refusal(response)
    if refusal == "deleted":
        raise FormNotFoundError(form["formId"])
    if refusal:
        return ResponderPage(access=refusal, fingerprint=refusal)
    data_start = DATA_START_PATTERN.search(response.text)
    if response.status_code != 200 or data_start is None:
        raise build_unexpected_reply_error(response)
    script, _, _ = response.text[data_start.end() :].partition("</script>")
    try:
        return _decode_script(script)
    except (ValueError, TypeError, LookupError) as error:
        raise build_unexpected_reply_error(response) from error


def find_refusal(response: httpx.Response) -> Refusal | None:
    location = response.headers.get("Location", "")
    if urlsplit(location).path.endswith("/closedform"):
        return "closed"
    if response.status_code == 401 or location.startswith(f"{settings.GOOGLE_ACCOUNTS_URL}/"):
        return "signInRequired"
    return "deleted" if response.status_code in (404, 410) else None


def build_unexpected_reply_error(response: httpx.Response) -> ApiError:
    if response.status_code == 429:
        return build_rate_limited_error(response)
    return ProviderUnavailableError(
        f"unexpected reply from the responder page: status={response.status_code}"
    )


# A kiosk or an Outbox submits to the same unchanged page many times.
@lru_cache(maxsize=CACHED_PAGE_COUNT)
def _decode_script(script: str) -> ResponderPage:
    data, _ = json.JSONDecoder().raw_decode(script)
    return decode_page_data(data)


def decode_page_data(data: PageArray) -> ResponderPage:
    """Decode the value of `FB_PUBLIC_LOAD_DATA_`."""
    items = _get_element(data[1], 1) or []
    entries = {
        _format_id(entry[0]): entry for item in items for entry in _get_element(item, 4) or []
    }
    form_settings = _get_element(data[1], 10) or []
    blockers: list[Blocker] = []
    if _get_element(form_settings, 1):
        blockers.append("oneResponseOnly")
    if _get_element(form_settings, 3) == ALWAYS_SEND_COPY:
        blockers.append("responseCopy")
    return ResponderPage(
        access="signInRequired" if _get_element(data, 18) else "open",
        fingerprint=hashlib.sha256(msgspec.json.encode([items, form_settings])).hexdigest(),
        item_ids=[_format_id(item[0]) for item in items],
        question_ids=set(entries),
        blockers=blockers,
        after_section_jumps=_decode_after_section_jumps(items),
        validation_rules={
            question_id: rules
            for question_id, entry in entries.items()
            if (rules := _decode_rules(entry))
        },
    )


def _decode_after_section_jumps(items: list[PageArray]) -> list[AfterSectionJump]:
    jumps: list[AfterSectionJump] = []
    previous_section_id = None
    for item in items:
        if item[3] == PAGE_BREAK_ITEM_TYPE:
            # A page break holds the target of the page before it.
            target = _get_element(item, 5)
            if target not in (None, NEXT_PAGE_TARGET):
                jumps.append({"sectionId": previous_section_id, "jump": _decode_jump(target)})
            previous_section_id = _format_id(item[0])
    return jumps


def _decode_jump(target: int) -> Jump:
    if target in JUMP_ACTIONS:
        return {"action": JUMP_ACTIONS[target], "sectionId": None}
    return {"action": "section", "sectionId": _format_id(target)}


def _decode_rules(entry: PageArray) -> list[ValidationRule]:
    """A rule of an unknown type is skipped. Google still enforces it on the post."""
    rules = _get_element(entry, 4) or []
    return [_decode_rule(rule) for rule in rules if tuple(rule[:2]) in RULE_TYPES]


def _decode_rule(rule: PageArray) -> ValidationRule:
    arguments, message = _get_element(rule, 2), _get_element(rule, 3)
    if isinstance(arguments, str):
        arguments, message = None, arguments
    return {
        "type": RULE_TYPES[rule[0], rule[1]],
        "arguments": [str(argument) for argument in arguments or []],
        "message": message or "",
    }


def _get_element(array: PageArray, index: int) -> Any:  # noqa: ANN401
    """Google omits the trailing nulls of each array."""
    return array[index] if index < len(array) else None


def _format_id(page_id: int) -> str:
    """The Forms API writes the same ids in hexadecimal."""
    return f"{page_id:08x}"
