from formfern.core.errors import ApiError


class CheckInLimitError(ApiError):
    status_code = 422
    default_code = "check_in_limit_reached"
