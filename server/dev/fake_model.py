"""A chat-completions endpoint that answers with one of two fixed drafts."""

import json
import re
from typing import Any

from jsonschema import Draft202012Validator
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

QUIZ_PATTERN = re.compile(r"\b(?:quiz|test|exam)\b", re.IGNORECASE)


def build_question(question_type: str, title: str, **fields: object) -> dict[str, object]:
    return {
        "type": question_type,
        "title": title,
        "required": True,
        "options": [],
        "rows": [],
        "maximum": 0,
        "lowLabel": "",
        "highLabel": "",
        "points": 0,
        "correctAnswers": [],
        **fields,
    }


QUIZ_DRAFT: dict[str, Any] = {
    "title": "The water cycle",
    "description": "Answer each question on your own. It takes about five minutes.",
    "isQuiz": True,
    "questions": [
        build_question("short", "Your name"),
        build_question(
            "radio",
            "What is it called when liquid water turns into vapour?",
            options=["Condensation", "Evaporation", "Precipitation", "Runoff"],
            correctAnswers=["Evaporation"],
            points=2,
        ),
        build_question(
            "checkbox",
            "Which of these are kinds of precipitation?",
            options=["Rain", "Fog", "Hail", "Snow"],
            correctAnswers=["Rain", "Hail", "Snow"],
            points=3,
        ),
        build_question(
            "dropdown",
            "Where is most of the Earth's water?",
            options=["Glaciers", "Lakes and rivers", "Oceans", "Underground"],
            correctAnswers=["Oceans"],
            points=2,
        ),
        build_question(
            "short",
            "Name the process by which plants release water vapour.",
            correctAnswers=["Transpiration", "transpiration"],
            points=3,
        ),
    ],
}
SURVEY_DRAFT: dict[str, Any] = {
    "title": "Workshop feedback",
    "description": "Thank you for coming. Two minutes of your time will shape the next one.",
    "isQuiz": False,
    "questions": [
        build_question("rating", "How was the workshop overall?", maximum=5),
        build_question(
            "radio", "How was the pace?", options=["Too slow", "About right", "Too fast"]
        ),
        build_question(
            "grid",
            "How would you rate each part?",
            rows=["Teaching", "Materials", "Venue"],
            options=["Poor", "Fair", "Good", "Excellent"],
        ),
        build_question(
            "scale",
            "How likely are you to recommend it to a friend?",
            maximum=10,
            lowLabel="Not likely",
            highLabel="Very likely",
        ),
        build_question("paragraph", "What should we do differently?", required=False),
    ],
}


async def create_completion(request: Request) -> Response:
    if not request.headers.get("Authorization", "").startswith("Bearer "):
        return JSONResponse({"error": {"message": "An API key is required."}}, 401)
    body = await request.json()
    schema = body["response_format"]["json_schema"]["schema"]
    if not _is_strict_schema(schema):
        return JSONResponse({"error": {"message": "Invalid schema for response_format."}}, 400)
    draft = QUIZ_DRAFT if QUIZ_PATTERN.search(body["messages"][-1]["content"]) else SURVEY_DRAFT
    message = {"role": "assistant", "content": json.dumps(draft)}
    choice = {"index": 0, "message": message, "finish_reason": "stop"}
    return JSONResponse({"object": "chat.completion", "model": body["model"], "choices": [choice]})


def _is_strict_schema(schema: dict[str, Any]) -> bool:
    """Strict mode takes only closed objects whose properties are all required."""
    Draft202012Validator.check_schema(schema)
    return all(
        entry.get("additionalProperties") is False
        and set(entry["required"]) == set(entry["properties"])
        for entry in [schema, *schema.get("$defs", {}).values()]
    )


routes = [Route("/model/v1/chat/completions", create_completion, methods=["POST"])]
