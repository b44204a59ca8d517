import secrets
from datetime import UTC, datetime
from typing import Any

import msgspec
from starlette.requests import Request

Json = dict[str, Any]

ANYONE_RESPONDER_PERMISSION = {"type": "anyone", "role": "reader", "view": "published"}


def get_current_time() -> datetime:
    return datetime.now(UTC)


def format_timestamp(time: datetime, timespec: str = "milliseconds") -> str:
    return time.isoformat(timespec=timespec).replace("+00:00", "Z")


def generate_item_id() -> str:
    return f"{secrets.randbits(31):08x}"


class Account(msgspec.Struct):
    subject: str
    email: str
    name: str
    is_workspace: bool = False
    granted_scopes: set[str] = set()


class AccessToken(msgspec.Struct):
    email: str
    scopes: set[str]
    expires_at: datetime


class AuthorizationCode(msgspec.Struct):
    email: str
    scopes: set[str]
    redirect_uri: str
    has_refresh_token: bool


class StoredForm(msgspec.Struct):
    """A form in Google's JSON, with what only Drive and the web pages know about it."""

    form: Json
    owner_email: str
    responder_id: str
    short_code: str
    modified_at: datetime
    responses: list[Json] = []
    editor_emails: list[str] = []
    viewer_emails: list[str] = []
    responder_permissions: list[Json] = []
    # Settings that only the web editor can change, and that the Forms API does not return.
    web_settings: Json = {}
    watches: list[Json] = []
    is_created_by_app: bool = False
    is_trashed: bool = False

    def is_editable_by(self, email: str) -> bool:
        return email == self.owner_email or email in self.editor_emails


class GoogleState(msgspec.Struct):
    accounts_by_email: dict[str, Account] = {}
    access_tokens: dict[str, AccessToken] = {}
    emails_by_refresh_token: dict[str, str] = {}
    authorization_codes: dict[str, AuthorizationCode] = {}
    forms_by_id: dict[str, StoredForm] = {}
    images_by_id: dict[str, bytes] = {}


def get_state(request: Request) -> GoogleState:
    state: GoogleState = request.app.state.google
    return state
