"""Converts the model's output to the API's form model."""

from typing import assert_never
from uuid import uuid4

from formfern.drafts.model_output import ModelDraft, ModelQuestion
from formfern.forms import types


def convert_draft(draft: ModelDraft) -> types.FormDraft:
    return {
        "title": _collapse_whitespace(draft.title),
        "description": draft.description.strip(),
        "isQuiz": draft.is_quiz,
        "emailCollection": "off",
        "items": [_convert_item(question) for question in draft.questions],
    }


def _convert_item(source: ModelQuestion) -> types.Item:
    base: types.BaseItem = {
        # The prefix tells the app that Google has not assigned this id.
        "itemId": f"local-{uuid4()}",
        "title": _collapse_whitespace(source.title),
        "description": "",
    }
    question, required = _convert_question(source), source.required
    if question["type"] == "grid":
        return {**base, "kind": "grid", "required": required, "image": None, "question": question}
    return {**base, "kind": "question", "required": required, "image": None, "question": question}


def _convert_question(source: ModelQuestion) -> types.Question | types.GridQuestion:
    base: types.BaseQuestion = {"questionId": "", "points": source.points, "feedbackGeneral": ""}
    values = [_collapse_whitespace(value) for value in source.options]
    correct_answers = [_collapse_whitespace(answer) for answer in source.correct_answers]
    match source.type:
        case "short":
            return {**base, "type": "short", "correctAnswers": correct_answers}
        case "paragraph":
            return {**base, "type": "paragraph"}
        case "radio" | "checkbox" | "dropdown":
            return {
                **base,
                "type": source.type,
                "options": [_build_option(value) for value in values],
                "shuffle": False,
                "correctAnswers": correct_answers,
                "feedbackRight": "",
                "feedbackWrong": "",
            }
        case "scale":
            return {
                **base,
                "type": "scale",
                "scaleLow": 1,
                "scaleHigh": source.maximum,
                "lowLabel": _collapse_whitespace(source.low_label),
                "highLabel": _collapse_whitespace(source.high_label),
            }
        case "rating":
            return {**base, "type": "rating", "ratingMax": source.maximum, "ratingIcon": "star"}
        case "date":
            return {**base, "type": "date", "includeYear": True, "includeTime": False}
        case "time":
            return {**base, "type": "time", "isDuration": False}
        case "grid":
            return {
                "type": "grid",
                "gridRows": [_build_grid_row(_collapse_whitespace(row)) for row in source.rows],
                "gridColumns": values,
                "gridMultiple": False,
            }
        case unknown_type:
            assert_never(unknown_type)


def _build_option(value: str) -> types.Option:
    return {"value": value, "isOther": False, "jump": None, "image": None}


def _build_grid_row(title: str) -> types.GridRow:
    return {"questionId": "", "title": title, "points": 0, "correctAnswers": []}


def _collapse_whitespace(text: str) -> str:
    return " ".join(text.split())
