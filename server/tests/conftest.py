from urllib.parse import urlsplit

import pytest
from django.core.cache import cache
from django.utils import timezone

from dev.environment import FAKES_URL
from dev.fakes import create_app
from tests.support.api_client import SchemaCheckingClient, create_signed_in_client
from tests.support.asgi_server import run_asgi_server
from tests.support.fake_google import OWNER_EMAIL, FakeGoogle


@pytest.fixture(scope="session")
def fakes_app():
    """The fakes run in this process, so that time_machine moves their clock too."""
    app = create_app(validates_replies=True)
    with run_asgi_server(app, urlsplit(FAKES_URL).port) as server:
        yield app
        # A request with injected latency can still be pending.
        server.force_exit = True


@pytest.fixture
def fake_google(fakes_app):
    fake = FakeGoogle(fakes_app)
    fake.reset_state()
    return fake


@pytest.fixture(autouse=True)
def clear_cache():
    cache.clear()


@pytest.fixture
def frozen_clock(time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    return time_machine


@pytest.fixture
def anonymous_client(db, fake_google):
    return SchemaCheckingClient()


@pytest.fixture
def api_client(db, fake_google):
    return create_signed_in_client(OWNER_EMAIL)


@pytest.fixture
def other_api_client(db, fake_google):
    return create_signed_in_client("other@example.com")


@pytest.fixture
def user(api_client):
    return api_client.session_tokens.user
