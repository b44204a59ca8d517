from formfern.core.errors import ApiError


class ProRequiredError(ApiError):
    status_code = 403
    default_code = "pro_required"


class PurchaseInvalidError(ApiError):
    """The store does not know the purchase token, or it is not for a Pro product."""

    status_code = 422
    default_code = "purchase_invalid"


class PurchaseAlreadyClaimedError(ApiError):
    status_code = 409
    default_code = "purchase_already_claimed"


class StoreUnavailableError(ApiError):
    """The store gave no verdict on the purchase, so a retry can help."""

    status_code = 502
    default_code = "store_unavailable"
