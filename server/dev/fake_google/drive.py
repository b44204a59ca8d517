"""The parts of the Drive API that concern forms."""

import re

from dev.fake_google.api import ApiCall, build_api_route
from dev.fake_google.errors import GoogleError
from dev.fake_google.oauth import SCOPE_PREFIX
from dev.fake_google.state import Json, StoredForm, format_timestamp

FORM_MIME_TYPE = "application/vnd.google-apps.form"
DEFAULT_PAGE_SIZE = 100
QUERY_PATTERN = re.compile(
    rf"mimeType ?= ?'{FORM_MIME_TYPE}' and trashed ?= ?false"
    r"(?: and name contains '((?:[^'\\]|\\['\\])*)')?"
)


def list_files(call: ApiCall) -> Json:
    query = call.request.query_params
    match = QUERY_PATTERN.fullmatch(query.get("q", ""))
    if match is None or not query.get("pageToken", "0").isdecimal():
        raise GoogleError(400, "Invalid Value", reason="invalid")
    prefix = re.sub(r"\\(.)", r"\1", match[1] or "")
    # `name contains` matches only from the start of a word.
    name_pattern = re.compile(rf"(?<!\w){re.escape(prefix)}", re.IGNORECASE)
    files = [
        _describe_file(call, stored)
        for stored in call.state.forms_by_id.values()
        if _is_visible(call, stored)
        and not stored.is_trashed
        and name_pattern.search(stored.form["info"]["documentTitle"])
    ]
    if query.get("orderBy") == "modifiedTime desc":
        files.sort(key=lambda file: file["modifiedTime"], reverse=True)
    start = int(query.get("pageToken", 0))
    end = start + int(query.get("pageSize", DEFAULT_PAGE_SIZE))
    return {"files": files[start:end]} | ({"nextPageToken": str(end)} if end < len(files) else {})


def get_file(call: ApiCall) -> Json:
    return _describe_file(call, _get_visible_form(call))


def update_file(call: ApiCall) -> Json:
    stored = _get_writable_form(call)
    info = stored.form["info"]
    info["documentTitle"] = call.body.get("name", info["documentTitle"])
    stored.is_trashed = call.body.get("trashed", stored.is_trashed)
    return _describe_file(call, stored)


def create_permission(call: ApiCall) -> Json:
    stored = _get_writable_form(call)
    if call.body not in stored.responder_permissions:
        stored.responder_permissions.append(call.body)
    return {"id": "anyoneWithLink", **call.body}


def _is_visible(call: ApiCall, stored: StoredForm) -> bool:
    has_access = stored.is_editable_by(call.token.email) or call.token.email in stored.viewer_emails
    can_list_all = f"{SCOPE_PREFIX}drive.metadata.readonly" in call.token.scopes
    return has_access and (stored.is_created_by_app or can_list_all)


def _get_visible_form(call: ApiCall) -> StoredForm:
    stored = call.state.forms_by_id.get(call.request.path_params["fileId"])
    if stored is None or not _is_visible(call, stored):
        raise GoogleError(404, "File not found.", reason="notFound")
    return stored


def _get_writable_form(call: ApiCall) -> StoredForm:
    stored = _get_visible_form(call)
    if not stored.is_created_by_app:
        raise GoogleError(403, "The app has no write access.", reason="appNotAuthorizedToFile")
    return stored


def _describe_file(call: ApiCall, stored: StoredForm) -> Json:
    return {
        "id": stored.form["formId"],
        "name": stored.form["info"]["documentTitle"],
        "mimeType": FORM_MIME_TYPE,
        "modifiedTime": format_timestamp(stored.modified_at),
        "trashed": stored.is_trashed,
        "capabilities": {"canEdit": stored.is_editable_by(call.token.email)},
    }


routes = [
    build_api_route("drive.files.list", list_files),
    build_api_route("drive.files.get", get_file),
    build_api_route("drive.files.update", update_file),
    build_api_route("drive.permissions.create", create_permission),
]
