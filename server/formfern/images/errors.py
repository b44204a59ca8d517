from formfern.core.errors import ApiError


class ImageInvalidError(ApiError):
    status_code = 422
    default_code = "image_invalid"


class ImageTooLargeError(ApiError):
    status_code = 413
    default_code = "image_too_large"
