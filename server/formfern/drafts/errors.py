from formfern.core.errors import ApiError


class DraftFailedError(ApiError):
    """The model's output was invalid, truncated or late. Rewording the description may help."""

    status_code = 422
    default_code = "draft_failed"


class DraftingUnavailableError(ApiError):
    status_code = 502
    default_code = "drafting_unavailable"


class DraftingNotConfiguredError(ApiError):
    status_code = 503
    default_code = "drafting_not_configured"
    default_detail = "DRAFT_API_URL and DRAFT_MODEL must be set"
