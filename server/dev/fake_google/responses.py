"""Records, grades and lists responses."""

import re
import secrets
from datetime import datetime

from dev.fake_google.api import ApiCall, build_api_route
from dev.fake_google.errors import GoogleError, check_argument
from dev.fake_google.items import list_correct_answers, list_form_questions
from dev.fake_google.state import Json, StoredForm, format_timestamp
from dev.fake_google.wire_format import omit_defaults

MAX_PAGE_SIZE = 5_000
FILTER_PATTERN = re.compile(r"timestamp (>=?) (\d{4}-\d\d-\d\dT[\d:.]+Z)")


def record_response(
    stored: StoredForm, values_by_question_id: dict[str, list[str]], *, email: str, time: datetime
) -> None:
    answers: Json = {}
    for question in list_form_questions(stored.form):
        if values := values_by_question_id.get(question["questionId"]):
            answers[question["questionId"]] = _build_answer(question, values)
    response = {
        "responseId": f"ACYDBN{secrets.token_urlsafe(48)}",
        "createTime": format_timestamp(time),
        "lastSubmittedTime": format_timestamp(time, "microseconds"),
        "respondentEmail": email,
        "totalScore": sum(answer.get("grade", {}).get("score", 0) for answer in answers.values()),
    }
    stored.responses.append(omit_defaults(response) | ({"answers": answers} if answers else {}))


def list_responses(call: ApiCall) -> Json:
    """Pages follow the order of the random response ids, which is not the order of time."""
    query = call.request.query_params
    response_filter = query.get("filter", "")
    last_response_id, _, token_filter = query.get("pageToken", "").partition("|")
    check_argument(not last_response_id or token_filter == response_filter, "Invalid pageToken.")
    page_size = min(int(query.get("pageSize", 0)) or MAX_PAGE_SIZE, MAX_PAGE_SIZE)

    matching = _filter_responses(call.get_editable_form().responses, response_filter)
    remaining = sorted(
        (response for response in matching if response["responseId"] > last_response_id),
        key=lambda response: response["responseId"],
    )
    reply: Json = {"responses": remaining[:page_size]} if remaining else {}
    if len(remaining) > page_size:
        reply["nextPageToken"] = f"{remaining[page_size - 1]['responseId']}|{response_filter}"
    return reply


def _filter_responses(responses: list[Json], response_filter: str) -> list[Json]:
    if not response_filter:
        return responses
    match = FILTER_PATTERN.fullmatch(response_filter)
    if match is None:
        raise GoogleError(400, f"Invalid filter: {response_filter}")
    bound, is_inclusive = datetime.fromisoformat(match[2]), match[1] == ">="

    def is_after_bound(response: Json) -> bool:
        time = datetime.fromisoformat(response["lastSubmittedTime"])
        return time >= bound if is_inclusive else time > bound

    return list(filter(is_after_bound, responses))


def _build_answer(question: Json, values: list[str]) -> Json:
    answer = {
        "questionId": question["questionId"],
        "textAnswers": {"answers": [{"value": value} for value in values]},
    }
    if "grading" in question:
        correct_answers = set(list_correct_answers(question))
        is_checkbox = question.get("choiceQuestion", {}).get("type") == "CHECKBOX"
        is_correct = set(values) == correct_answers if is_checkbox else values[0] in correct_answers
        points = question["grading"].get("pointValue", 0)
        answer["grade"] = omit_defaults({"score": points, "correct": True}) if is_correct else {}
    return answer


routes = [build_api_route("forms.forms.responses.list", list_responses)]
