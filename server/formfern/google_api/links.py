"""Finds Google Forms links in text, and resolves short links."""

import re
import unicodedata
from dataclasses import dataclass
from urllib.parse import unquote, urlsplit

from django.conf import settings

from formfern.google_api.client import build_rate_limited_error
from formfern.google_api.errors import ProviderUnavailableError
from formfern.google_api.transport import send_request

MAX_REDIRECT_COUNT = 3
REDIRECT_TIMEOUT_SECONDS = 4.0

_ID = r"(?P<id>[\w-]+)"
_ACCOUNT_SEGMENTS = r"(?:/a/[\w.-]+|/u/\d+){0,2}"
_DRIVE_PATTERN = (
    rf"drive\.google\.com{_ACCOUNT_SEGMENTS}"
    rf"/(?:file{_ACCOUNT_SEGMENTS}/d/|open\?(?:[^\s#?]*?[&;])?id=){_ID}"
)
_SHORT_PATTERN = r"(?P<host>forms\.gle|goo\.gl(?=/forms/))(?P<path>(?:/forms)?/[a-z0-9]+)"


@dataclass(frozen=True)
class FileLink:
    """Holds a form id or, in a Drive link, the id of any file."""

    file_id: str


@dataclass(frozen=True)
class ResponderLink:
    responder_id: str


@dataclass(frozen=True)
class ShortLink:
    """`url` is built from the settings, so that no other host is ever requested."""

    url: str


Link = FileLink | ResponderLink | ShortLink


def find_link(text: str) -> Link | None:
    """Return the link in `text` that identifies a form most directly."""
    text = _normalize_text(text)
    configured_host = re.escape(urlsplit(settings.GOOGLE_DOCS_URL).netloc)
    forms_prefix = (
        rf"(?:docs\.google\.com|{configured_host}){_ACCOUNT_SEGMENTS}/forms{_ACCOUNT_SEGMENTS}/d"
    )
    if match := _search_address(rf"{forms_prefix}/(?!e(?![\w-])){_ID}", text):
        return FileLink(match["id"])
    if match := _search_address(rf"{forms_prefix}/e/{_ID}", text):
        return ResponderLink(match["id"])
    if match := _search_address(_SHORT_PATTERN, text):
        return ShortLink(settings.GOOGLE_SHORT_LINK_URLS[match["host"].lower()] + match["path"])
    if match := _search_address(_DRIVE_PATTERN, text):
        return FileLink(match["id"])
    return None


def resolve_link(link: Link) -> FileLink | ResponderLink | None:
    """Follow a short link to its form's address. Return None if it leads anywhere else."""
    target: Link | None = link
    for _ in range(MAX_REDIRECT_COUNT):
        if isinstance(target, ShortLink):
            target = _fetch_redirect_target(target)
    return None if isinstance(target, ShortLink) else target


def _fetch_redirect_target(link: ShortLink) -> Link | None:
    response = send_request("GET", link.url, timeout_seconds=REDIRECT_TIMEOUT_SECONDS)
    if response.status_code == 429:
        raise build_rate_limited_error(response)
    if response.is_server_error:
        raise ProviderUnavailableError(f"short link answered status={response.status_code}")
    return find_link(response.headers.get("Location", ""))


def _normalize_text(text: str) -> str:
    """Undo what mail and chat apps do to a link: percent-encode it, or add invisible characters."""
    characters = unicodedata.normalize("NFKC", unquote(text))
    return "".join(character for character in characters if unicodedata.category(character) != "Cf")


def _search_address(pattern: str, text: str) -> re.Match[str] | None:
    return re.search(rf"(?<![a-z0-9-]){pattern}", text, re.ASCII | re.IGNORECASE)
