import pytest
from cryptography.fernet import Fernet
from django.utils import timezone

from formfern.accounts.models import DeviceSession, GoogleCredential
from tests.support.fake_google import OWNER_EMAIL


@pytest.fixture
def form_path(fake_google):
    return f"/forms/{fake_google.add_form()}"


def expire_stored_access_token():
    GoogleCredential.objects.update(access_token_expires_at=timezone.now())


def test_google_tokens_are_encrypted_at_rest(api_client, fake_google):
    stored_row = str(GoogleCredential.objects.values().get())

    tokens = [*fake_google.state.access_tokens, *fake_google.state.emails_by_refresh_token]

    assert [token in stored_row for token in tokens] == [False, False]


def test_tokens_stay_readable_after_a_key_is_added(api_client, form_path, settings):
    settings.TOKEN_ENCRYPTION_KEYS = [Fernet.generate_key(), *settings.TOKEN_ENCRYPTION_KEYS]

    assert api_client.get(form_path).status_code == 200


def test_expired_access_token_is_refreshed_once(api_client, fake_google, form_path):
    expire_stored_access_token()

    api_client.get(form_path)
    api_client.get(form_path)

    assert len(fake_google.list_requests("^/token")) == 1


def test_access_token_that_google_rejects_is_refreshed(api_client, fake_google, form_path):
    fake_google.state.access_tokens.clear()

    assert api_client.get(form_path).status_code == 200


def test_refresh_keeps_the_refresh_token(api_client, form_path):
    expected_token = GoogleCredential.objects.get().encrypted_refresh_token
    expire_stored_access_token()

    api_client.get(form_path)

    assert GoogleCredential.objects.get().encrypted_refresh_token == expected_token


def test_revoked_grant_ends_every_session(api_client, fake_google, form_path):
    fake_google.http.delete(f"/_control/accounts/{OWNER_EMAIL}/grant")

    assert api_client.get(form_path).json()["code"] == "session_expired"
    assert not DeviceSession.objects.exists()


def test_token_endpoint_outage_keeps_the_session(api_client, fake_google, form_path):
    expire_stored_access_token()
    fake_google.add_fault(path_pattern="^/token", status=503)

    assert api_client.get(form_path).json()["code"] == "provider_unavailable"
    assert DeviceSession.objects.exists()
