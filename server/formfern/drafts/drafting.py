from django.conf import settings

from formfern.core.errors import InvalidRequestError
from formfern.core.rate_limits import RateLimit
from formfern.drafts.conversion import convert_draft
from formfern.drafts.errors import DraftFailedError, DraftingNotConfiguredError
from formfern.drafts.model_client import request_model_draft
from formfern.forms.draft_writing import prepare_draft
from formfern.forms.types import FormDraft

DRAFT_RATE_LIMIT = RateLimit("drafts", max_count=30, window_seconds=3_600)


def draft_form(user_id: int, text: str) -> FormDraft:
    """Return a draft for the description `text` that `POST /forms` accepts unchanged."""
    if not (settings.DRAFT_API_URL and settings.DRAFT_MODEL):
        raise DraftingNotConfiguredError
    DRAFT_RATE_LIMIT.count_user_call(user_id)
    model_draft = request_model_draft(text)
    if model_draft.is_quiz and not any(question.points for question in model_draft.questions):
        raise DraftFailedError("model output is a quiz without points")
    try:
        return prepare_draft(convert_draft(model_draft))
    except InvalidRequestError as error:
        raise DraftFailedError(f"model output breaks a limit: {error}") from error
