"""Reads items in Google's JSON."""

from dev.fake_google.state import Json, generate_item_id

ITEM_KINDS = {
    "questionItem",
    "questionGroupItem",
    "pageBreakItem",
    "textItem",
    "imageItem",
    "videoItem",
}
QUESTION_KINDS = {
    "choiceQuestion",
    "textQuestion",
    "scaleQuestion",
    "dateQuestion",
    "timeQuestion",
    "fileUploadQuestion",
    "rowQuestion",
    "ratingQuestion",
}


def list_item_questions(item: Json) -> list[Json]:
    if "question" in item.get("questionItem", {}):
        return [item["questionItem"]["question"]]
    return list(item.get("questionGroupItem", {}).get("questions", []))


def list_form_questions(form: Json) -> list[Json]:
    return [question for item in form.get("items", []) for question in list_item_questions(item)]


def list_correct_answers(question: Json) -> list[str]:
    answers = question.get("grading", {}).get("correctAnswers", {}).get("answers", [])
    return [answer.get("value", "") for answer in answers]


def assign_missing_ids(item: Json) -> None:
    item["itemId"] = item.get("itemId") or generate_item_id()
    for question in list_item_questions(item):
        question["questionId"] = question.get("questionId") or generate_item_id()
