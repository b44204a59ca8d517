from django.conf import settings
from django.core.files.uploadedfile import UploadedFile
from django.urls import reverse

from formfern.core.database import release_database_connection
from formfern.core.rate_limits import RateLimit
from formfern.images.errors import ImageTooLargeError
from formfern.images.processing import process_image
from formfern.images.storage import store_image

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
UPLOAD_RATE_LIMIT = RateLimit("image_uploads", max_count=100, window_seconds=600)


def upload_image(user_id: int, file: "UploadedFile[bytes]") -> str:
    """Return the temporary public address from which Google can fetch the processed image."""
    UPLOAD_RATE_LIMIT.count_user_call(user_id)
    if (file.size or 0) > MAX_UPLOAD_BYTES:
        raise ImageTooLargeError(f"size={file.size} exceeds {MAX_UPLOAD_BYTES} bytes")
    release_database_connection()
    file_name = store_image(process_image(file))
    return settings.PUBLIC_URL + reverse("image", args=[file_name])
