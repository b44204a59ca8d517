"""Converts Google's form JSON, which omits every empty or false value, to the API's form model."""

from typing import Any

from django.conf import settings

from formfern.forms import types

GoogleJson = dict[str, Any]

CHOICE_TYPES: dict[str, types.ChoiceType] = {
    "RADIO": "radio",
    "CHECKBOX": "checkbox",
    "DROP_DOWN": "dropdown",
}
RATING_ICONS: dict[str, types.RatingIcon] = {
    "STAR": "star",
    "HEART": "heart",
    "THUMB_UP": "thumbUp",
}
JUMP_ACTIONS: dict[str, types.JumpAction] = {
    "NEXT_SECTION": "next",
    "RESTART_FORM": "restart",
    "SUBMIT_FORM": "submit",
}
EMAIL_COLLECTIONS: dict[str, types.EmailCollection] = {
    "DO_NOT_COLLECT": "off",
    "RESPONDER_INPUT": "typed",
    "VERIFIED": "verified",
}
FEEDBACK_NAMES: dict[str, types.FeedbackName] = {
    "generalFeedback": "feedbackGeneral",
    "whenRight": "feedbackRight",
    "whenWrong": "feedbackWrong",
}


def decode_form(form: GoogleJson) -> types.Form:
    info = form.get("info", {})
    form_settings = form.get("settings", {})
    return {
        "formId": form["formId"],
        "revisionId": form["revisionId"],
        "responderUri": form["responderUri"],
        "editorUri": f"{settings.GOOGLE_DOCS_URL}/forms/d/{form['formId']}/edit",
        "title": info.get("title") or info.get("documentTitle", ""),
        "description": info.get("description", ""),
        "isQuiz": form_settings.get("quizSettings", {}).get("isQuiz", False),
        "emailCollection": EMAIL_COLLECTIONS.get(form_settings.get("emailCollectionType"), "off"),
        **decode_publish_settings(form),
        "items": [decode_item(item) for item in form.get("items", [])],
    }


def decode_publish_settings(form: GoogleJson) -> types.PublishSettings:
    """A legacy form is assumed to accept responses, because the API cannot tell."""
    if "publishSettings" not in form:
        return {"publishState": "legacy", "acceptingResponses": True}
    state = form["publishSettings"].get("publishState", {})
    if not state.get("isPublished"):
        return {"publishState": "unpublished", "acceptingResponses": False}
    return {
        "publishState": "published",
        "acceptingResponses": state.get("isAcceptingResponses", False),
    }


def decode_item(item: GoogleJson) -> types.Item:
    base: types.BaseItem = {
        "itemId": item["itemId"],
        "title": item.get("title", ""),
        "description": item.get("description", ""),
    }
    if "questionItem" in item:
        return _decode_question_item(base, item["questionItem"])
    if "grid" in item.get("questionGroupItem", {}):
        return _decode_grid_item(base, item["questionGroupItem"])
    if "pageBreakItem" in item:
        return {**base, "kind": "section"}
    if "textItem" in item:
        return {**base, "kind": "text"}
    if image := _decode_image(item.get("imageItem", {})):
        return {**base, "kind": "image", "image": image}
    return _build_unsupported_item(base, "video" if "videoItem" in item else "unknown", {})


def _decode_question_item(base: types.BaseItem, question_item: GoogleJson) -> types.Item:
    google_question = question_item.get("question", {})
    question = _decode_question(google_question)
    if question is None:
        is_upload = "fileUploadQuestion" in google_question
        return _build_unsupported_item(
            base, "fileUpload" if is_upload else "unknown", google_question
        )
    return {
        **base,
        "kind": "question",
        "required": google_question.get("required", False),
        "image": _decode_image(question_item),
        "question": question,
    }


def _decode_question(question: GoogleJson) -> types.Question | None:
    """Return None for a question type that the form model lacks."""
    grading = question.get("grading", {})
    base: types.BaseQuestion = {
        "questionId": question.get("questionId", ""),
        "points": _decode_points(question),
        "feedbackGeneral": grading.get("generalFeedback", {}).get("text", ""),
    }
    if linked_feedback := [
        name for key, name in FEEDBACK_NAMES.items() if "material" in grading.get(key, {})
    ]:
        base["linkedFeedback"] = linked_feedback
    match question:
        case {"textQuestion": {"paragraph": True}}:
            return {**base, "type": "paragraph"}
        case {"textQuestion": _}:
            return {**base, "type": "short", "correctAnswers": _decode_answer_key(question)}
        case {"choiceQuestion": choice} if choice.get("type") in CHOICE_TYPES:
            return {
                **base,
                "type": CHOICE_TYPES[choice["type"]],
                "options": [_decode_option(option) for option in choice.get("options", [])],
                "shuffle": choice.get("shuffle", False),
                "correctAnswers": _decode_answer_key(question),
                "feedbackRight": grading.get("whenRight", {}).get("text", ""),
                "feedbackWrong": grading.get("whenWrong", {}).get("text", ""),
            }
        case {"scaleQuestion": scale}:
            return {
                **base,
                "type": "scale",
                "scaleLow": scale.get("low", 0),
                "scaleHigh": scale.get("high", 0),
                "lowLabel": scale.get("lowLabel", ""),
                "highLabel": scale.get("highLabel", ""),
            }
        case {"ratingQuestion": rating} if rating.get("iconType") in RATING_ICONS:
            return {
                **base,
                "type": "rating",
                "ratingMax": rating.get("ratingScaleLevel", 0),
                "ratingIcon": RATING_ICONS[rating["iconType"]],
            }
        case {"dateQuestion": date}:
            return {
                **base,
                "type": "date",
                "includeYear": date.get("includeYear", False),
                "includeTime": date.get("includeTime", False),
            }
        case {"timeQuestion": time}:
            return {**base, "type": "time", "isDuration": time.get("duration", False)}
        case _:
            return None


def _decode_grid_item(base: types.BaseItem, group: GoogleJson) -> types.GridItem:
    rows = group.get("questions", [])
    columns = group["grid"].get("columns", {})
    is_required = any(row.get("required") for row in rows)
    return {
        **base,
        "kind": "grid",
        "required": is_required,
        "image": _decode_image(group),
        "question": {
            "type": "grid",
            "gridRows": [_decode_grid_row(row, is_grid_required=is_required) for row in rows],
            "gridColumns": [option.get("value", "") for option in columns.get("options", [])],
            "gridMultiple": columns.get("type") == "CHECKBOX",
        },
    }


def _decode_grid_row(row: GoogleJson, *, is_grid_required: bool) -> types.GridRow:
    decoded: types.GridRow = {
        "questionId": row["questionId"],
        "title": row.get("rowQuestion", {}).get("title", ""),
        "points": _decode_points(row),
        "correctAnswers": _decode_answer_key(row),
    }
    if is_grid_required and not row.get("required"):
        decoded["isOptional"] = True
    return decoded


def _decode_option(option: GoogleJson) -> types.Option:
    return {
        "value": option.get("value", ""),
        "isOther": option.get("isOther", False),
        "jump": _decode_jump(option),
        "image": _decode_image(option),
    }


def _decode_jump(option: GoogleJson) -> types.Jump | None:
    if "goToSectionId" in option:
        return {"action": "section", "sectionId": option["goToSectionId"]}
    if option.get("goToAction") in JUMP_ACTIONS:
        return {"action": JUMP_ACTIONS[option["goToAction"]], "sectionId": None}
    return None


def _decode_image(parent: GoogleJson) -> types.Image | None:
    image = parent.get("image")
    if image is None:
        return None
    return {"uri": image.get("contentUri", ""), "altText": image.get("altText", "")}


def _decode_points(question: GoogleJson) -> int:
    points: int = question.get("grading", {}).get("pointValue", 0)
    return points


def _decode_answer_key(question: GoogleJson) -> list[str]:
    answers = question.get("grading", {}).get("correctAnswers", {}).get("answers", [])
    return [answer.get("value", "") for answer in answers]


def _build_unsupported_item(
    base: types.BaseItem, unsupported_type: types.UnsupportedType, question: GoogleJson
) -> types.UnsupportedItem:
    return {
        **base,
        "kind": "unsupported",
        "unsupportedType": unsupported_type,
        "questionId": question.get("questionId"),
        "points": _decode_points(question),
    }
