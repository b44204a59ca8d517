import logging

import pytest

from tests.accounts.support import parse_redirect_query, redeem_code, submit_consent


@pytest.fixture(autouse=True)
def capture_all_levels(caplog):
    caplog.set_level(logging.DEBUG)


def list_logged_tokens(caplog, fake_google, *session_tokens):
    state = fake_google.state
    tokens = [*session_tokens, *state.access_tokens, *state.emails_by_refresh_token]
    return [token for token in tokens if token in caplog.text]


def test_sign_in_logs_no_token(anonymous_client, fake_google, caplog):
    redirect = submit_consent(anonymous_client, fake_google)
    session = redeem_code(anonymous_client, redirect).json()

    tokens = parse_redirect_query(redirect)["code"], session["accessToken"], session["refreshToken"]
    assert list_logged_tokens(caplog, fake_google, *tokens) == []


@pytest.mark.parametrize(("status", "body"), [(400, "error"), (503, "error"), (200, "html")])
def test_failed_google_refresh_logs_no_token(api_client, fake_google, caplog, status, body):
    form_id = fake_google.add_form()
    fake_google.add_fault(path_pattern="^/v1/forms", status=401)
    fake_google.add_fault(path_pattern="^/token", status=status, body=body)

    api_client.get(f"/forms/{form_id}")

    assert list_logged_tokens(caplog, fake_google, api_client.session_tokens.access_token) == []


def test_refused_session_refresh_logs_no_token(api_client, anonymous_client, fake_google, caplog):
    refresh_token = api_client.session_tokens.refresh_token
    api_client.post("/auth/signout")

    anonymous_client.post("/auth/refresh", {"refreshToken": refresh_token})

    assert list_logged_tokens(caplog, fake_google, refresh_token) == []
