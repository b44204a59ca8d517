"""Posts a response to the responder page, which does not de-duplicate. Its format is unofficial."""

import re
from collections.abc import Mapping
from typing import Literal

from formfern.google_api.responder_page import Refusal, build_unexpected_reply_error, find_refusal
from formfern.google_api.transport import send_request
from formfern.submissions.questions import FlatQuestion
from formfern.submissions.types import Submission

PostOutcome = Literal["recorded", "rejected"] | Refusal
PostFields = dict[str, str | list[str]]

POST_TIMEOUT_SECONDS = 10
OTHER_OPTION_VALUE = "__other_option__"
PAGE_HISTORY_INPUT_PATTERN = re.compile(r"""<input[^<>]*name=["']?pageHistory""")


def encode_submission(submission: Submission, questions: Mapping[str, FlatQuestion]) -> PostFields:
    """Every answer of `submission` must fit its question in `questions`."""
    fields: PostFields = {"pageHistory": ",".join(map(str, submission.page_history))}
    if submission.email:
        fields["emailAddress"] = submission.email
    for question_id, values in submission.answers.items():
        fields |= _encode_answer(questions[question_id], values)
    return fields


def post_response(responder_uri: str, fields: PostFields) -> PostOutcome:
    """Return a definite outcome. When this raises, Google may have recorded the response."""
    form_uri = responder_uri.rpartition("/viewform")[0]
    response = send_request(
        "POST", f"{form_uri}/formResponse", form_data=fields, timeout_seconds=POST_TIMEOUT_SECONDS
    )
    if refusal := find_refusal(response):
        return refusal
    if response.status_code == 400:
        return "rejected"
    if response.status_code == 200:
        if PAGE_HISTORY_INPUT_PATTERN.search(response.text):
            return "rejected"
        # The wording is localised and editable. A page that never links to the form is an
        # intermediary's, or is truncated.
        responder_id = form_uri.rpartition("/")[2]
        if "usp=form_confirm" in response.text or responder_id in response.text:
            return "recorded"
    raise build_unexpected_reply_error(response)


def _encode_answer(question: FlatQuestion, values: list[str]) -> PostFields:
    name = f"entry.{int(question.question_id, 16)}"
    pattern = question.answer_format.component_pattern
    if pattern and (match := pattern.fullmatch(values[0])):
        components = match.groupdict(default="00")
        return {f"{name}_{component}": text for component, text in components.items()}
    other_values = question.answer_format.list_unlisted_values(values)
    if not other_values:
        return {name: values}
    return {
        name: [OTHER_OPTION_VALUE if value in other_values else value for value in values],
        f"{name}.other_option_response": other_values,
    }
