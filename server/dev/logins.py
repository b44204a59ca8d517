"""Signs a test login in without the consent page."""

from collections.abc import Iterable

import msgspec

from dev.environment import FAKES_URL
from formfern.accounts.google_credentials import store_google_tokens
from formfern.accounts.models import DeviceSession, User
from formfern.accounts.sessions import SessionTokens, issue_session_tokens
from formfern.google_api.oauth import REQUIRED_SCOPES, GoogleTokens
from formfern.google_api.transport import send_request


def create_test_session(email: str, scopes: Iterable[str] = REQUIRED_SCOPES) -> SessionTokens:
    body = {"email": email, "scopes": list(scopes)}
    account = send_request("POST", f"{FAKES_URL}/_control/accounts", json=body).json()
    user, _ = User.objects.get_or_create(
        provider_user_id=account["subject"],
        defaults={"email": email, "display_name": account["name"]},
    )
    store_google_tokens(user, msgspec.convert(account["tokens"], GoogleTokens))
    return issue_session_tokens(DeviceSession.objects.create(user=user))
