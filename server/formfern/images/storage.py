"""Holds an image just long enough for Google to fetch it.

The file name carries the expiry time and a random token, so no database row is needed.
"""

import re
import secrets
from datetime import timedelta

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.utils import timezone

from formfern.images.processing import ProcessedImage

IMAGE_LIFETIME = timedelta(minutes=15)
IMAGE_DIRECTORY = "images"
FILE_NAME_PATTERN = re.compile(r"(?P<expiry_timestamp>[0-9]{1,12})-[0-9a-f]{48}\.(?:jpg|png)")


def store_image(image: ProcessedImage) -> str:
    """Return the file name under which `image` is stored."""
    expiry_timestamp = int((timezone.now() + IMAGE_LIFETIME).timestamp())
    file_name = f"{expiry_timestamp}-{secrets.token_hex(24)}.{image.extension}"
    default_storage.save(_build_path(file_name), ContentFile(image.content))
    return file_name


def read_image(file_name: str) -> bytes | None:
    """Return None if the image does not exist or has expired."""
    path = _build_path(file_name)
    is_valid = FILE_NAME_PATTERN.fullmatch(file_name) and not _is_expired(file_name)
    if not (is_valid and default_storage.exists(path)):
        return None
    with default_storage.open(path) as file:
        return bytes(file.read())


def delete_expired_files() -> None:
    try:
        _, file_names = default_storage.listdir(IMAGE_DIRECTORY)
    except FileNotFoundError:
        # On a disk, the directory exists only after the first upload.
        return
    for file_name in filter(_is_expired, file_names):
        default_storage.delete(_build_path(file_name))


def _is_expired(file_name: str) -> bool:
    match = FILE_NAME_PATTERN.fullmatch(file_name)
    return match is not None and int(match["expiry_timestamp"]) <= timezone.now().timestamp()


def _build_path(file_name: str) -> str:
    return f"{IMAGE_DIRECTORY}/{file_name}"
