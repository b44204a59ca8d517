from formfern.core.errors import ApiError


class ProviderUnavailableError(ApiError):
    """Google timed out, failed or sent an unreadable reply. A write may still have landed."""

    status_code = 502
    default_code = "provider_unavailable"


class ProviderRejectedError(ApiError):
    """Google refused the request with a 4xx status. Nothing was written."""

    status_code = 422
    default_code = "provider_rejected"

    def __init__(self, *, google_status_code: int, google_message: str) -> None:
        super().__init__(f"Google answered status={google_status_code}: {google_message}")
        self.google_status_code = google_status_code


class ScopeMissingError(ApiError):
    status_code = 403
    default_code = "scope_missing"


class FormNotFoundError(ApiError):
    status_code = 404
    default_code = "form_not_found"

    def __init__(self, form_id: str) -> None:
        super().__init__(f"form_id={form_id!r} does not exist or is not editable by this user")


class GrantRevokedError(Exception):
    """Google no longer accepts the user's refresh token."""
