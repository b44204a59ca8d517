"""Issues and checks the JWTs that name a DeviceSession."""

from dataclasses import dataclass
from typing import cast

from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from formfern.accounts.models import DeviceSession, User
from formfern.core.errors import SessionExpiredError

SESSION_ID_CLAIM = "sid"


@dataclass(frozen=True)
class SessionTokens:
    access_token: str
    refresh_token: str
    user: User


def issue_session_tokens(device_session: DeviceSession) -> SessionTokens:
    refresh_token = RefreshToken()
    refresh_token[SESSION_ID_CLAIM] = str(device_session.pk)
    return SessionTokens(str(refresh_token.access_token), str(refresh_token), device_session.user)


def authenticate_access_token(access_token: str) -> DeviceSession:
    return _get_device_session(AccessToken, access_token)


def refresh_session(refresh_token: str) -> SessionTokens:
    """Issue new tokens. `refresh_token` stays valid, so a call whose reply was lost can repeat."""
    device_session = _get_device_session(RefreshToken, refresh_token)
    DeviceSession.objects.filter(pk=device_session.pk).update(last_refreshed_at=timezone.now())
    return issue_session_tokens(device_session)


def _get_device_session(token_class: type[Token], encoded_token: str) -> DeviceSession:
    try:
        # simplejwt annotates the encoded string as Token.
        session_id = token_class(cast(Token, encoded_token))[SESSION_ID_CLAIM]
        return DeviceSession.objects.select_related("user__google_credential").get(pk=session_id)
    except (TokenError, DeviceSession.DoesNotExist) as error:
        message = f"{token_class.token_type} token is invalid, expired or signed out"
        raise SessionExpiredError(message) from error
