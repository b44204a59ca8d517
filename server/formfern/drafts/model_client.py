"""Asks the operator's chat-completions endpoint for a draft."""

import logging
from typing import Annotated

import httpx
import msgspec
from django.conf import settings

from formfern.drafts.errors import DraftFailedError, DraftingUnavailableError
from formfern.drafts.model_output import MAX_QUESTION_COUNT, ModelDraft, build_output_schema
from formfern.google_api.errors import ProviderUnavailableError
from formfern.google_api.transport import send_request

logger = logging.getLogger(__name__)

# Below the 60 s that the app waits for a draft.
DRAFT_TIMEOUT_SECONDS = 45.0
SYSTEM_PROMPT = f"""You draft online forms for teachers, small businesses and event organisers.
The user's message describes one form. Write it in the language of that message, ready to send.
Use the number of questions that is asked for, at most {MAX_QUESTION_COUNT}; otherwise 5 to 10.
Choose the simplest question type that fits, and require only what the owner needs.
For a quiz or test, set isQuiz and give every knowledge question points and correctAnswers.
Only short, radio, checkbox and dropdown questions can have correctAnswers."""


class _Message(msgspec.Struct):
    content: str


class _Choice(msgspec.Struct):
    message: _Message


class _Completion(msgspec.Struct):
    choices: Annotated[list[_Choice], msgspec.Meta(min_length=1)]


def request_model_draft(text: str) -> ModelDraft:
    response = _post_completion_request(text)
    if not response.is_success:
        logger.error("model endpoint answered status=%s", response.status_code)
        raise DraftingUnavailableError(f"model endpoint answered status={response.status_code}")
    try:
        completion = msgspec.json.decode(response.content, type=_Completion)
        return msgspec.json.decode(completion.choices[0].message.content, type=ModelDraft)
    except msgspec.DecodeError as error:
        raise DraftFailedError(f"model output is invalid: {error}") from error


def _post_completion_request(text: str) -> httpx.Response:
    api_key = settings.DRAFT_API_KEY
    body = {
        "model": settings.DRAFT_MODEL,
        "messages": [
            {"role": "system", "content": SYSTEM_PROMPT},
            {"role": "user", "content": text},
        ],
        "response_format": {
            "type": "json_schema",
            "json_schema": {"name": "form_draft", "strict": True, "schema": build_output_schema()},
        },
    }
    try:
        return send_request(
            "POST",
            f"{settings.DRAFT_API_URL}/chat/completions",
            headers={"Authorization": f"Bearer {api_key}"} if api_key else None,
            json=body,
            timeout_seconds=DRAFT_TIMEOUT_SECONDS,
        )
    except ProviderUnavailableError as error:
        if isinstance(error.__cause__, httpx.ReadTimeout):
            raise DraftFailedError(f"no output within {DRAFT_TIMEOUT_SECONDS} seconds") from error
        raise DraftingUnavailableError("model endpoint is unreachable") from error
