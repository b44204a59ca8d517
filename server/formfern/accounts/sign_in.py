"""Brokers Google sign-in: the app runs an authorization-code flow with PKCE against this server."""

import hashlib
import logging
import secrets
from datetime import timedelta
from urllib.parse import urlencode

from django.db import transaction
from django.http import HttpRequest
from django.utils import timezone
from django.utils.http import urlsafe_base64_encode

from formfern.accounts.google_credentials import store_google_tokens
from formfern.accounts.models import DeviceSession, SignInAttempt, User
from formfern.accounts.sessions import SessionTokens, issue_session_tokens
from formfern.core.errors import ApiError
from formfern.google_api import oauth
from formfern.google_api.errors import ProviderUnavailableError

logger = logging.getLogger(__name__)

STATE_LIFETIME = timedelta(minutes=30)
CODE_LIFETIME = timedelta(seconds=60)


class SignInExpiredError(ApiError):
    status_code = 400
    default_code = "sign_in_expired"


def start_sign_in(device_session: DeviceSession | None) -> str:
    """Return a new state. With a `device_session`, the flow adds the Drive listing scope."""
    attempt = SignInAttempt.objects.create(
        state=secrets.token_urlsafe(32),
        device_session=device_session,
        expires_at=timezone.now() + STATE_LIFETIME,
    )
    return attempt.state


def request_consent(
    request: HttpRequest, *, state: str, redirect_uri: str, code_challenge: str
) -> str:
    """Bind the app's PKCE challenge to `state`, and return the URL of Google's consent page."""
    attempt = _get_open_attempt(state)
    if attempt.code_challenge not in ("", code_challenge):
        raise SignInExpiredError("state is already bound to another code_challenge")
    attempt.redirect_uri = redirect_uri
    attempt.code_challenge = code_challenge
    attempt.save(update_fields=["redirect_uri", "code_challenge"])
    email = attempt.device_session.user.email if attempt.device_session else ""
    return oauth.build_consent_url(request, state=state, scopes=_get_scopes(attempt), email=email)


def complete_consent(request: HttpRequest, *, state: str, is_granted: bool) -> str:
    """Handle Google's redirect, and return the app's redirect URI with a code or an error."""
    attempt = _get_open_attempt(state)
    if not attempt.redirect_uri:
        raise SignInExpiredError("state has not passed through /auth/authorize")
    result = _accept_grant(request, attempt) if is_granted else {"error": "access_denied"}
    return f"{attempt.redirect_uri}?{urlencode({**result, 'state': state})}"


def redeem_code(*, code: str, code_verifier: str) -> SessionTokens:
    with transaction.atomic():
        attempt = (
            SignInAttempt.objects.select_for_update()
            .filter(
                code_digest=compute_sha256(code),
                code_challenge=compute_sha256(code_verifier),
                expires_at__gt=timezone.now(),
            )
            .first()
        )
        if attempt is None or attempt.user is None:
            raise SignInExpiredError("code is unknown, used, expired or fails code_verifier")
        device_session = attempt.device_session or DeviceSession.objects.create(user=attempt.user)
        attempt.delete()
    return issue_session_tokens(device_session)


def compute_sha256(text: str) -> str:
    """Return the digest in unpadded base64url, the encoding of PKCE's S256 method."""
    return urlsafe_base64_encode(hashlib.sha256(text.encode()).digest())


def _accept_grant(request: HttpRequest, attempt: SignInAttempt) -> dict[str, str]:
    """Return the redirect's query. Errors use OAuth's standard codes, which AppAuth reports."""
    try:
        grant = oauth.exchange_authorization_code(request)
    except ProviderUnavailableError as error:
        logger.warning("sign-in failed: %s", error)
        return {"error": "server_error"}
    if attempt.device_session and attempt.device_session.user.provider_user_id != grant.subject:
        return {"error": "unauthorized_client"}
    if not _get_scopes(attempt).issubset(grant.tokens.scope.split()):
        return {"error": "invalid_scope"}

    code = secrets.token_urlsafe(32)
    with transaction.atomic():
        user, _ = User.objects.update_or_create(
            provider_user_id=grant.subject,
            defaults={"email": grant.email, "display_name": grant.display_name},
        )
        store_google_tokens(user, grant.tokens)
        attempt.user = user
        attempt.code_digest = compute_sha256(code)
        attempt.expires_at = timezone.now() + CODE_LIFETIME
        attempt.save()
    return {"code": code}


def _get_open_attempt(state: str) -> SignInAttempt:
    try:
        return SignInAttempt.objects.get(state=state, user=None, expires_at__gt=timezone.now())
    except SignInAttempt.DoesNotExist as error:
        raise SignInExpiredError("state is unknown, used or expired") from error


def _get_scopes(attempt: SignInAttempt) -> set[str]:
    scopes = set(oauth.REQUIRED_SCOPES)
    if attempt.device_session_id:
        scopes.add(oauth.DRIVE_LISTING_SCOPE)
    return scopes
