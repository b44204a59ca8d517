from datetime import timedelta

import pytest
from django.utils import timezone

from formfern.accounts.models import DeviceSession, GoogleCredential, User
from formfern.google_api.oauth import DRIVE_LISTING_SCOPE, REQUIRED_SCOPES
from tests.accounts.support import (
    parse_redirect_query,
    redeem_code,
    request_authorization,
    submit_consent,
)
from tests.support.fake_google import OWNER_EMAIL

ALL_SCOPES = {*REQUIRED_SCOPES, DRIVE_LISTING_SCOPE}


def test_sign_in_returns_a_working_access_token(anonymous_client, fake_google):
    session = redeem_code(anonymous_client, submit_consent(anonymous_client, fake_google)).json()

    anonymous_client.credentials(HTTP_AUTHORIZATION=f"Bearer {session['accessToken']}")

    assert anonymous_client.get("/account").json()["email"] == OWNER_EMAIL


def test_consent_url_asks_for_a_refresh_token(anonymous_client):
    query = parse_redirect_query(request_authorization(anonymous_client))

    assert (query["access_type"], query["prompt"]) == ("offline", "select_account consent")


def test_browser_receives_no_cookie(anonymous_client, fake_google):
    submit_consent(anonymous_client, fake_google)

    assert not anonymous_client.cookies


def test_refused_consent_redirects_with_access_denied(anonymous_client, fake_google):
    redirect = submit_consent(anonymous_client, fake_google, decision="deny")

    assert parse_redirect_query(redirect)["error"] == "access_denied"


def test_partial_consent_creates_no_account(anonymous_client, fake_google):
    redirect = submit_consent(anonymous_client, fake_google, scopes=sorted(REQUIRED_SCOPES)[1:])

    assert parse_redirect_query(redirect)["error"] == "invalid_scope"
    assert not User.objects.exists()


@pytest.mark.parametrize(("status", "body"), [(500, "error"), (200, "html"), (200, "truncated")])
def test_failed_code_exchange_returns_to_the_app(anonymous_client, fake_google, status, body):
    fake_google.add_fault(path_pattern="^/token", status=status, body=body)

    redirect = submit_consent(anonymous_client, fake_google)

    assert parse_redirect_query(redirect)["error"] == "server_error"


def test_unregistered_redirect_uri_is_refused(anonymous_client):
    response = request_authorization(anonymous_client, redirect_uri="other.app://oauth")

    assert response.json()["code"] == "invalid_request"


def test_code_needs_the_matching_verifier(anonymous_client, fake_google):
    redirect = submit_consent(anonymous_client, fake_google)

    response = redeem_code(anonymous_client, redirect, code_verifier="x" * 43)

    assert response.json()["code"] == "sign_in_expired"


def test_code_works_once(anonymous_client, fake_google):
    redirect = submit_consent(anonymous_client, fake_google)
    redeem_code(anonymous_client, redirect)

    assert redeem_code(anonymous_client, redirect).json()["code"] == "sign_in_expired"


def test_code_expires_after_60_seconds(anonymous_client, fake_google, time_machine):
    redirect = submit_consent(anonymous_client, fake_google)

    time_machine.move_to(timezone.now() + timedelta(seconds=61))

    assert redeem_code(anonymous_client, redirect).json()["code"] == "sign_in_expired"


def test_reassigned_email_is_a_new_account(anonymous_client, fake_google, user):
    fake_google.state.accounts_by_email[OWNER_EMAIL].subject = "42"

    session = redeem_code(anonymous_client, submit_consent(anonymous_client, fake_google)).json()

    assert session["account"]["providerUserId"] != user.provider_user_id


def test_signed_in_start_adds_the_drive_listing_scope(api_client, fake_google):
    submit_consent(api_client, fake_google, scopes=ALL_SCOPES)

    assert DRIVE_LISTING_SCOPE in GoogleCredential.objects.get().scopes


def test_adding_a_scope_keeps_the_device_session(api_client, fake_google):
    redeem_code(api_client, submit_consent(api_client, fake_google, scopes=ALL_SCOPES))

    assert DeviceSession.objects.count() == 1


def test_adding_a_scope_refuses_another_google_account(api_client, fake_google):
    redirect = submit_consent(api_client, fake_google, email="other@example.com", scopes=ALL_SCOPES)

    assert parse_redirect_query(redirect)["error"] == "unauthorized_client"
