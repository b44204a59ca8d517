import pytest
from django.db import connection


def test_authenticated_reply_forbids_caching(api_client):
    assert api_client.get("/account")["Cache-Control"] == "no-store"


def test_public_reply_forbids_caching(api_client, anonymous_client):
    body = {"refreshToken": api_client.session_tokens.refresh_token}

    assert anonymous_client.post("/auth/refresh", body)["Cache-Control"] == "no-store"


@pytest.mark.django_db
def test_sign_in_state_forbids_caching(anonymous_client):
    assert anonymous_client.post("/auth/start")["Cache-Control"] == "no-store"


@pytest.mark.django_db(transaction=True)
def test_view_releases_its_database_connection(api_client):
    api_client.get("/account")

    assert connection.connection is None
