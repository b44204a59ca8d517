"""Changes for the property test.

Each one edits `item` in the API's form model, and states the expected result by hand on
`google_item`, without the server's encoder.
"""

from unittest.mock import ANY

from dev.fake_google.items import QUESTION_KINDS, list_item_questions
from tests.forms.support import build_grid_row, build_option

GOOGLE_FEEDBACK_KEYS = {"feedbackWrong": "whenWrong", "feedbackGeneral": "generalFeedback"}


def list_allowed_changes(item):
    """Return the changes that the app offers for `item`."""
    if item["kind"] == "unsupported":
        return []
    changes = [change_title, change_description]
    question = item.get("question", {})
    if question and item["image"]:
        changes.append(remove_image)
    if item["kind"] == "grid" and not question["gridRows"][0]["points"]:
        changes += [toggle_required, reverse_and_add_rows, add_column]
    if item["kind"] == "question":
        changes += [toggle_required, change_points, change_feedback]
        if "options" not in question:
            changes.append(change_type_to_scale)
        elif any(option["image"] for option in question["options"]):
            changes.append(toggle_shuffle)
        else:
            changes += [toggle_shuffle, rename_option, add_option]
    return changes


def get_google_question(google_item):
    return google_item["questionItem"]["question"]


def change_title(item, google_item, text):
    item["title"] = google_item["title"] = text


def change_description(item, google_item, text):
    item["description"] = google_item["description"] = "" if item["description"] else f"{text}\n"


def remove_image(item, google_item, text):
    item["image"] = None
    del google_item["questionGroupItem" if item["kind"] == "grid" else "questionItem"]["image"]


def toggle_required(item, google_item, text):
    item["required"] = not item["required"]
    for google_question in list_item_questions(google_item):
        google_question["required"] = item["required"]


def change_points(item, google_item, text):
    item["question"]["points"] += 1
    grading = get_google_question(google_item).setdefault("grading", {})
    grading["pointValue"] = item["question"]["points"]


def change_feedback(item, google_item, text):
    question = item["question"]
    has_choice_key = "options" in question and question["correctAnswers"]
    name = "feedbackWrong" if has_choice_key else "feedbackGeneral"
    question[name] = text
    grading = get_google_question(google_item).setdefault("grading", {})
    grading.setdefault(GOOGLE_FEEDBACK_KEYS[name], {})["text"] = text


def change_type_to_scale(item, google_item, text):
    item["question"].update(type="scale", scaleLow=0, scaleHigh=7, lowLabel="", highLabel=text)
    google_question = get_google_question(google_item)
    for kind in QUESTION_KINDS:
        google_question.pop(kind, None)
    google_question.get("grading", {}).pop("correctAnswers", None)
    google_question["scaleQuestion"] = {"high": 7, "highLabel": text}


def toggle_shuffle(item, google_item, text):
    item["question"]["shuffle"] = not item["question"]["shuffle"]
    get_google_question(google_item)["choiceQuestion"]["shuffle"] = item["question"]["shuffle"]


def rename_option(item, google_item, text):
    question, google_question = item["question"], get_google_question(google_item)
    if question["correctAnswers"] == [question["options"][0]["value"]]:
        question["correctAnswers"] = [text]
        google_question["grading"]["correctAnswers"]["answers"] = [{"value": text}]
    question["options"][0]["value"] = text
    google_question["choiceQuestion"]["options"][0]["value"] = text


def add_option(item, google_item, text):
    options = item["question"]["options"]
    jump = {"goToAction": "NEXT_SECTION"} if options[0]["jump"] else {}
    options.insert(0, build_option(text))
    get_google_question(google_item)["choiceQuestion"]["options"].insert(0, {"value": text, **jump})


def reverse_and_add_rows(item, google_item, text):
    question, group = item["question"], google_item["questionGroupItem"]
    question["gridRows"] = [*reversed(question["gridRows"]), build_grid_row(text)]
    new_row = {"questionId": ANY, "required": item["required"], "rowQuestion": {"title": text}}
    group["questions"] = [*reversed(group["questions"]), new_row]


def add_column(item, google_item, text):
    item["question"]["gridColumns"].append(text)
    google_item["questionGroupItem"]["grid"]["columns"]["options"].append({"value": text})
