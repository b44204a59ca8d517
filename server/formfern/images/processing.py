"""Turns an uploaded photo into an upright, scaled-down image that holds only pixels."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageOps

from formfern.images.errors import ImageInvalidError, ImageTooLargeError

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "GIF"]
MAX_PIXEL_COUNT = 50_000_000
# Twice the 740 pixels at which Google shows an image at most, for high-density screens.
MAX_OUTPUT_SIDE_PIXELS = 1_480
JPEG_QUALITY = 85


@dataclass(frozen=True)
class ProcessedImage:
    content: bytes
    extension: str


def process_image(file: IO[bytes]) -> ProcessedImage:
    try:
        return _encode_image(_decode_image(file))
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"pixel count exceeds {MAX_PIXEL_COUNT}") from error
    except (OSError, SyntaxError, ValueError, IndexError) as error:
        raise ImageInvalidError(f"image is not a readable file of {ACCEPTED_FORMATS}") from error


def _encode_image(image: Image.Image) -> ProcessedImage:
    output = BytesIO()
    if image.mode == "RGBA":
        image.save(output, "PNG")
        return ProcessedImage(output.getvalue(), "png")
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return ProcessedImage(output.getvalue(), "jpg")


def _decode_image(file: IO[bytes]) -> Image.Image:
    max_size = (MAX_OUTPUT_SIDE_PIXELS, MAX_OUTPUT_SIDE_PIXELS)
    with Image.open(file, formats=ACCEPTED_FORMATS) as source:
        pixel_count = source.width * source.height
        if pixel_count > MAX_PIXEL_COUNT:
            raise ImageTooLargeError(f"pixel_count={pixel_count} exceeds {MAX_PIXEL_COUNT}")
        # Lets the JPEG decoder skip the resolution that scaling would discard.
        source.draft(None, max_size)
        image = _convert_to_color(source)
        orientation = source.getexif().get(ExifTags.Base.Orientation)
    image.thumbnail(max_size)
    # Metadata goes first, because exif_transpose fails on any malformed tag that it has to copy.
    image.info.clear()
    image.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(image)


def _convert_to_color(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Pillow clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    return image.convert("RGBA" if image.has_transparency_data else "RGB")
