"""Calls to the Drive API. A form's file id is its form id."""

from datetime import datetime
from urllib.parse import quote

import msgspec
from django.conf import settings

from formfern.google_api.client import GoogleClient

FORMS_QUERY = "mimeType='application/vnd.google-apps.form' and trashed=false"
FILE_FIELDS = "id,name,modifiedTime,capabilities/canEdit"
DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 1_000


class _Capabilities(msgspec.Struct, rename="camel"):
    can_edit: bool = False


class DriveFile(msgspec.Struct, rename="camel"):
    id: str
    name: str
    modified_time: datetime
    capabilities: _Capabilities


class DriveFilePage(msgspec.Struct, rename="camel"):
    files: list[DriveFile] = []
    next_page_token: str | None = None


def list_editable_forms(
    client: GoogleClient,
    *,
    search_text: str = "",
    page_token: str | None = None,
    page_size: int = DEFAULT_PAGE_SIZE,
) -> DriveFilePage:
    """Return one page, most recently modified first. It can be short, or empty, before the last."""
    query = FORMS_QUERY
    if search_text:
        escaped_text = search_text.replace("\\", "\\\\").replace("'", "\\'")
        query += f" and name contains '{escaped_text}'"
    params: dict[str, str | int] = {
        "q": query,
        "orderBy": "modifiedTime desc",
        "fields": f"nextPageToken,files({FILE_FIELDS})",
        "pageSize": page_size,
        "supportsAllDrives": True,
        "includeItemsFromAllDrives": True,
    }
    if page_token:
        params["pageToken"] = page_token
    page = client.request_json("GET", _build_files_url(), DriveFilePage, params=params)
    editable_files = [file for file in page.files if file.capabilities.can_edit]
    return DriveFilePage(editable_files, page.next_page_token)


def fetch_file(client: GoogleClient, file_id: str) -> DriveFile:
    return client.request_json(
        "GET",
        _build_files_url(file_id),
        DriveFile,
        params={"fields": FILE_FIELDS, "supportsAllDrives": True},
    )


def set_trashed(client: GoogleClient, file_id: str, *, is_trashed: bool) -> None:
    client.request_json("PATCH", _build_files_url(file_id), object, json={"trashed": is_trashed})


def allow_anyone_to_respond(client: GoogleClient, form_id: str) -> None:
    # Without `view`, the permission would expose the file instead of its responder page.
    permission = {"type": "anyone", "role": "reader", "view": "published"}
    client.request_json("POST", _build_files_url(form_id, "permissions"), object, json=permission)


def _build_files_url(*segments: str) -> str:
    path = "".join(f"/{quote(segment, safe='')}" for segment in segments)
    return f"{settings.GOOGLE_APIS_URL}/drive/v3/files{path}"
