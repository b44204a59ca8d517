"""Images: written as a `sourceUri` that Google fetches, and read as a `contentUri`."""

import secrets
from collections.abc import Iterator
from io import BytesIO

import httpx
from PIL import Image, UnidentifiedImageError
from starlette.requests import Request
from starlette.responses import Response
from starlette.routing import Route

from dev.environment import FAKES_URL
from dev.fake_google.errors import GoogleError, check_argument
from dev.fake_google.state import GoogleState, Json, get_state
from dev.fake_google.update_masks import is_path_masked

LOOPBACK_HOSTS = {"127.0.0.1", "localhost"}
FETCH_FAILURE_MESSAGE = "Failed to fetch image from source_uri."
SOURCE_URI_PATHS = [
    "imageItem.image.sourceUri",
    "questionItem.image.sourceUri",
    "questionGroupItem.image.sourceUri",
    "questionItem.question.choiceQuestion.options.image.sourceUri",
]


async def fetch_source_images(
    state: GoogleState, form: Json, requests: list[Json]
) -> dict[str, str]:
    """Fetch every image that `requests` write, and return the `contentUri` of each `sourceUri`."""
    written_items = [
        arguments.get("item")
        for request in requests
        for arguments in request.values()
        if _can_write_image(arguments.get("updateMask", "*"))
    ]
    content_uris = {}
    for image in _find_images(written_items):
        source_uri = image.get("sourceUri", "")
        check_argument(source_uri, "image.sourceUri is required")
        is_stored = any(stored.get("contentUri") == source_uri for stored in _find_images(form))
        content_uris[source_uri] = (
            source_uri if is_stored else await _store_image(state, source_uri)
        )
    return content_uris


def replace_source_uris(form: Json, content_uris: dict[str, str]) -> None:
    if not content_uris:
        return
    for image in _find_images(form):
        if "sourceUri" in image:
            image["contentUri"] = content_uris[image.pop("sourceUri")]


async def serve_image(request: Request) -> Response:
    content = get_state(request).images_by_id.get(request.path_params["image_id"])
    if content is None:
        return Response(status_code=404)
    # The preview downloads images from another origin.
    headers = {"Access-Control-Allow-Origin": "*"}
    return Response(content, media_type=_detect_media_type(content), headers=headers)


def _can_write_image(update_mask: str) -> bool:
    return any(is_path_masked(path, update_mask) for path in SOURCE_URI_PATHS)


def _find_images(value: object) -> Iterator[Json]:
    if isinstance(value, list):
        for element in value:
            yield from _find_images(element)
    elif isinstance(value, dict):
        for name, child in value.items():
            yield from [child] if name == "image" else _find_images(child)


async def _store_image(state: GoogleState, source_uri: str) -> str:
    try:
        check_argument(httpx.URL(source_uri).host in LOOPBACK_HOSTS, FETCH_FAILURE_MESSAGE)
        async with httpx.AsyncClient(trust_env=False) as client:
            content = (await client.get(source_uri)).raise_for_status().content
        _detect_media_type(content)
    except (httpx.HTTPError, httpx.InvalidURL, UnidentifiedImageError) as error:
        raise GoogleError(400, FETCH_FAILURE_MESSAGE) from error
    image_id = secrets.token_hex(16)
    state.images_by_id[image_id] = content
    return f"{FAKES_URL}/image-content/{image_id}"


def _detect_media_type(content: bytes) -> str | None:
    with Image.open(BytesIO(content)) as image:
        return image.get_format_mimetype()


routes = [Route("/image-content/{image_id}", serve_image)]
