"""The consent page, the token endpoint and revocation."""

import hashlib
import secrets
from datetime import timedelta
from functools import cache
from urllib.parse import urlencode

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from starlette.requests import Request
from starlette.responses import JSONResponse, RedirectResponse, Response
from starlette.routing import Route

from dev.environment import DEFAULT_ENVIRONMENT
from dev.fake_google.pages import render_page
from dev.fake_google.state import (
    AccessToken,
    Account,
    AuthorizationCode,
    GoogleState,
    Json,
    get_current_time,
    get_state,
)

CLIENT_ID = DEFAULT_ENVIRONMENT["GOOGLE_CLIENT_ID"]
CLIENT_SECRET = DEFAULT_ENVIRONMENT["GOOGLE_CLIENT_SECRET"]
TOKEN_LIFETIME = timedelta(seconds=3599)

SCOPE_PREFIX = "https://www.googleapis.com/auth/"
SCOPE_LABELS = {
    f"{SCOPE_PREFIX}forms.body": "See, edit and create your forms",
    f"{SCOPE_PREFIX}forms.responses.readonly": "See responses to your forms",
    f"{SCOPE_PREFIX}drive.file": "See and edit the Drive files you use with this app",
    f"{SCOPE_PREFIX}drive.metadata.readonly": "See information about your Drive files",
}


@cache
def get_signing_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def add_account(state: GoogleState, email: str, name: str) -> Account:
    """The subject derives from `email`, so that it survives a reset of the fake's state."""
    subject = str(int(hashlib.sha256(email.encode()).hexdigest(), 16))[:21]
    return state.accounts_by_email.setdefault(email, Account(subject, email, name))


def issue_tokens(
    state: GoogleState, email: str, scopes: set[str], *, has_refresh_token: bool
) -> Json:
    access_token = f"ya29.{secrets.token_urlsafe(32)}"
    state.access_tokens[access_token] = AccessToken(
        email, set(scopes), get_current_time() + TOKEN_LIFETIME
    )
    tokens: Json = {
        "access_token": access_token,
        "expires_in": TOKEN_LIFETIME.seconds,
        "scope": " ".join(sorted(scopes)),
        "token_type": "Bearer",
    }
    if has_refresh_token:
        tokens["refresh_token"] = f"1//{secrets.token_urlsafe(32)}"
        state.emails_by_refresh_token[tokens["refresh_token"]] = email
    return tokens


def revoke_grant(state: GoogleState, email: str) -> None:
    state.accounts_by_email[email].granted_scopes = set()
    state.access_tokens = {
        key: token for key, token in state.access_tokens.items() if token.email != email
    }
    state.emails_by_refresh_token = {
        key: owner for key, owner in state.emails_by_refresh_token.items() if owner != email
    }
    for stored in state.forms_by_id.values():
        stored.watches = [entry for entry in stored.watches if entry["email"] != email]


async def show_consent_page(request: Request) -> Response:
    query = request.query_params
    if query.get("client_id") != CLIENT_ID or query.get("response_type") != "code":
        return _build_oauth_error("invalid_request")
    return render_page(
        "consent.html",
        accounts=get_state(request).accounts_by_email.values(),
        login_hint=query.get("login_hint"),
        scope_labels={
            key: SCOPE_LABELS[key] for key in SCOPE_LABELS if key in query["scope"].split()
        },
    )


async def submit_consent(request: Request) -> Response:
    state, query, form = get_state(request), request.query_params, await request.form()
    result = {"error": "access_denied"}
    if form["decision"] == "allow":
        account = state.accounts_by_email[str(form["email"])]
        declined_scopes = SCOPE_LABELS.keys() - form.getlist("scope")
        scopes = set(query["scope"].split()) - declined_scopes
        is_new_consent = "consent" in query.get("prompt", "") or not account.granted_scopes
        account.granted_scopes |= scopes
        result = {"code": f"4/{secrets.token_urlsafe(32)}"}
        state.authorization_codes[result["code"]] = AuthorizationCode(
            email=account.email,
            scopes=account.granted_scopes if query.get("include_granted_scopes") else scopes,
            redirect_uri=query["redirect_uri"],
            has_refresh_token=query.get("access_type") == "offline" and is_new_consent,
        )
    location = f"{query['redirect_uri']}?{urlencode({**result, 'state': query['state']})}"
    return RedirectResponse(location, 302)


async def grant_tokens(request: Request) -> Response:
    state, form = get_state(request), await request.form()
    if (form.get("client_id"), form.get("client_secret")) != (CLIENT_ID, CLIENT_SECRET):
        return _build_oauth_error("invalid_client", 401)
    if form["grant_type"] == "refresh_token":
        return _refresh_access_token(state, str(form["refresh_token"]))
    return _redeem_code(state, str(form["code"]), str(form["redirect_uri"]))


async def revoke_token(request: Request) -> Response:
    state, token = get_state(request), str((await request.form())["token"])
    access_token = state.access_tokens.get(token)
    email = access_token.email if access_token else state.emails_by_refresh_token.get(token)
    if email is None:
        return _build_oauth_error("invalid_token")
    revoke_grant(state, email)
    return JSONResponse({})


def _refresh_access_token(state: GoogleState, refresh_token: str) -> Response:
    email = state.emails_by_refresh_token.get(refresh_token)
    if email is None:
        return _build_oauth_error("invalid_grant")
    scopes = state.accounts_by_email[email].granted_scopes
    return JSONResponse(issue_tokens(state, email, scopes, has_refresh_token=False))


def _redeem_code(state: GoogleState, code: str, redirect_uri: str) -> Response:
    grant = state.authorization_codes.pop(code, None)
    if grant is None or grant.redirect_uri != redirect_uri:
        return _build_oauth_error("invalid_grant")
    account = state.accounts_by_email[grant.email]
    claims = {
        "iss": "https://accounts.google.com",
        "aud": CLIENT_ID,
        "sub": account.subject,
        "email": account.email,
        "email_verified": True,
        "name": account.name,
        "iat": get_current_time(),
        "exp": get_current_time() + TOKEN_LIFETIME,
    }
    tokens = issue_tokens(
        state, grant.email, grant.scopes, has_refresh_token=grant.has_refresh_token
    )
    return JSONResponse({**tokens, "id_token": jwt.encode(claims, get_signing_key(), "RS256")})


def _build_oauth_error(error: str, status_code: int = 400) -> Response:
    return JSONResponse({"error": error}, status_code)


routes = [
    Route("/o/oauth2/v2/auth", show_consent_page),
    Route("/o/oauth2/v2/auth", submit_consent, methods=["POST"]),
    Route("/token", grant_tokens, methods=["POST"]),
    Route("/revoke", revoke_token, methods=["POST"]),
]
