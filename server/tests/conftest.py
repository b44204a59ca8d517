import threading
from urllib.parse import urlsplit

import pytest
import uvicorn
from django.core.cache import cache

from dev.environment import FAKES_URL
from dev.fakes import create_app
from tests.support.api_client import SchemaCheckingClient, create_signed_in_client
from tests.support.fake_google import OWNER_EMAIL, FakeGoogle
from tests.support.waiting import wait_until


@pytest.fixture(scope="session")
def fakes_app():
    """The fakes run in this process, so that time_machine moves their clock too."""
    app = create_app(validates_replies=True)
    server = uvicorn.Server(uvicorn.Config(app, port=urlsplit(FAKES_URL).port, log_config=None))
    thread = threading.Thread(target=server.run, daemon=True)
    thread.start()
    wait_until(lambda: server.started)
    yield app
    server.should_exit = server.force_exit = True
    thread.join()


@pytest.fixture
def fake_google(fakes_app):
    fake = FakeGoogle(fakes_app)
    fake.reset_state()
    return fake


@pytest.fixture(autouse=True)
def clear_cache():
    cache.clear()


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
