"""Stores each user's Google tokens and keeps the access token fresh."""

from datetime import timedelta

from django.utils import timezone

from formfern.accounts.encryption import decrypt_token, encrypt_token
from formfern.accounts.models import GoogleCredential, User
from formfern.core.errors import SessionExpiredError
from formfern.google_api import oauth
from formfern.google_api.client import GoogleClient
from formfern.google_api.errors import GrantRevokedError

ACCESS_TOKEN_EXPIRY_MARGIN = timedelta(seconds=60)


def get_google_client(user: User) -> GoogleClient:
    credential = user.google_credential
    if credential.access_token_expires_at > timezone.now() + ACCESS_TOKEN_EXPIRY_MARGIN:
        access_token = decrypt_token(credential.encrypted_access_token)
    else:
        access_token = _refresh_access_token(user)
    return GoogleClient(
        user_id=user.pk,
        access_token=access_token,
        refresh_access_token=lambda: _refresh_access_token(user),
    )


def can_list_drive_forms(user: User) -> bool:
    return oauth.DRIVE_LISTING_SCOPE in user.google_credential.scopes


def store_google_tokens(user: User, tokens: oauth.GoogleTokens) -> None:
    fields = {
        "encrypted_access_token": encrypt_token(tokens.access_token),
        "access_token_expires_at": tokens.compute_expiry(),
        "scopes": tokens.scope.split(),
    }
    if tokens.refresh_token:
        fields["encrypted_refresh_token"] = encrypt_token(tokens.refresh_token)
    credential, _ = GoogleCredential.objects.update_or_create(user=user, defaults=fields)
    user.google_credential = credential


def revoke_google_grant(user: User) -> None:
    credential = user.google_credential
    encrypted_token = credential.encrypted_refresh_token or credential.encrypted_access_token
    oauth.revoke_grant(decrypt_token(encrypted_token))


def _refresh_access_token(user: User) -> str:
    try:
        tokens = oauth.refresh_tokens(_get_refresh_token(user))
    except GrantRevokedError as error:
        # Only a new consent restores access, so every device has to sign in again.
        user.device_sessions.all().delete()
        raise SessionExpiredError(f"Google grant of user_id={user.pk} is revoked") from error
    store_google_tokens(user, tokens)
    return tokens.access_token


def _get_refresh_token(user: User) -> str:
    encrypted_refresh_token = user.google_credential.encrypted_refresh_token
    if not encrypted_refresh_token:
        raise GrantRevokedError
    return decrypt_token(encrypted_refresh_token)
