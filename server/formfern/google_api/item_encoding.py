"""Converts an item of the API's form model to Google's JSON."""

from collections.abc import Mapping
from typing import Any, assert_never

from formfern.forms import types
from formfern.google_api.form_decoding import (
    CHOICE_TYPES,
    FEEDBACK_NAMES,
    JUMP_ACTIONS,
    RATING_ICONS,
    GoogleJson,
)

GOOGLE_CHOICE_TYPES = {value: key for key, value in CHOICE_TYPES.items()}
GOOGLE_RATING_ICONS = {value: key for key, value in RATING_ICONS.items()}
GOOGLE_JUMP_ACTIONS = {value: key for key, value in JUMP_ACTIONS.items()}
NEXT_SECTION_JUMP: types.Jump = {"action": "next", "sectionId": None}


def encode_new_item(item: types.Item) -> GoogleJson:
    return encode_item(item, stored_item={})


def encode_item(item: types.Item, stored_item: Mapping[str, Any]) -> GoogleJson:
    """Encode `item` with the ids and feedback links of `stored_item`, which Google already has."""
    encoded: GoogleJson = {"title": item["title"], "description": item["description"]}
    if stored_item:
        encoded["itemId"] = stored_item["itemId"]
    match item["kind"]:
        case "question":
            question = _encode_question(item, stored_item.get("question", {}))
            encoded["questionItem"] = {"question": question, **_encode_image(item["image"])}
        case "grid":
            group = _encode_grid(item, stored_item)
            encoded["questionGroupItem"] = group | _encode_image(item["image"])
        case "section":
            encoded["pageBreakItem"] = {}
        case "text":
            encoded["textItem"] = {}
        case "image":
            encoded["imageItem"] = _encode_image(item["image"])
        case _:
            raise ValueError(f"an item with kind={item['kind']!r} cannot be encoded")
    return encoded


def _encode_question(item: types.QuestionItem, stored_question: Mapping[str, Any]) -> GoogleJson:
    encoded = {"required": item["required"], **_encode_question_type(item["question"])}
    if stored_question:
        encoded["questionId"] = stored_question["questionId"]
    if grading := _encode_grading(item["question"], stored_question.get("linkedFeedback", [])):
        encoded["grading"] = grading
    return encoded


def _encode_question_type(question: types.Question) -> GoogleJson:
    match question["type"]:
        case "short" | "paragraph":
            return {"textQuestion": {"paragraph": question["type"] == "paragraph"}}
        case "radio" | "checkbox" | "dropdown":
            return {
                "choiceQuestion": {
                    "type": GOOGLE_CHOICE_TYPES[question["type"]],
                    "options": _encode_options(question["options"]),
                    "shuffle": question["shuffle"],
                }
            }
        case "scale":
            return {
                "scaleQuestion": {
                    "low": question["scaleLow"],
                    "high": question["scaleHigh"],
                    "lowLabel": question["lowLabel"],
                    "highLabel": question["highLabel"],
                }
            }
        case "rating":
            return {
                "ratingQuestion": {
                    "ratingScaleLevel": question["ratingMax"],
                    "iconType": GOOGLE_RATING_ICONS[question["ratingIcon"]],
                }
            }
        case "date":
            return {
                "dateQuestion": {
                    "includeYear": question["includeYear"],
                    "includeTime": question["includeTime"],
                }
            }
        case "time":
            return {"timeQuestion": {"duration": question["isDuration"]}}
        case unknown_type:
            assert_never(unknown_type)


def _encode_options(options: list[types.Option]) -> list[GoogleJson]:
    # Google requires a jump on every option or on none.
    default_jump = NEXT_SECTION_JUMP if any(option["jump"] for option in options) else None
    return [
        {
            **({"isOther": True} if option["isOther"] else {"value": option["value"]}),
            **_encode_jump(option["jump"] or default_jump),
            **_encode_image(option["image"]),
        }
        for option in options
    ]


def _encode_jump(jump: types.Jump | None) -> GoogleJson:
    if jump is None:
        return {}
    if jump["action"] == "section":
        return {"goToSectionId": jump["sectionId"]}
    return {"goToAction": GOOGLE_JUMP_ACTIONS[jump["action"]]}


def _encode_grading(question: Mapping[str, Any], linked_feedback: list[str]) -> GoogleJson | None:
    # A feedback with links exists even without text. Omitting it would mask the links too.
    grading: GoogleJson = {
        key: {"text": question.get(name, "")}
        for key, name in FEEDBACK_NAMES.items()
        if question.get(name) or name in linked_feedback
    }
    if answers := question.get("correctAnswers"):
        grading["correctAnswers"] = {"answers": [{"value": answer} for answer in answers]}
    return {"pointValue": question["points"], **grading} if grading or question["points"] else None


def _encode_grid(item: types.GridItem, stored_item: Mapping[str, Any]) -> GoogleJson:
    grid = item["question"]
    return {
        "questions": _encode_grid_rows(item, stored_item),
        "grid": {
            "columns": {
                "type": "CHECKBOX" if grid["gridMultiple"] else "RADIO",
                "options": [{"value": column} for column in grid["gridColumns"]],
            }
        },
    }


def _encode_grid_rows(item: types.GridItem, stored_item: Mapping[str, Any]) -> list[GoogleJson]:
    stored_rows = stored_item.get("question", {}).get("gridRows", [])
    stored_rows_by_id = {row["questionId"]: row for row in stored_rows}
    encoded_rows = []
    for row in item["question"]["gridRows"]:
        encoded: GoogleJson = {"required": item["required"], "rowQuestion": {"title": row["title"]}}
        if stored_row := stored_rows_by_id.get(row["questionId"]):
            encoded["questionId"] = row["questionId"]
            encoded["required"] = item["required"] and not stored_row.get("isOptional")
        encoded_rows.append(encoded)
    return encoded_rows


def _encode_image(image: types.Image | None) -> GoogleJson:
    if image is None:
        return {}
    return {"image": {"sourceUri": image["uri"], "altText": image["altText"]}}
