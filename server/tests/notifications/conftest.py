from unittest.mock import patch

import pytest
from channels.layers import InMemoryChannelLayer
from redis.exceptions import ConnectionError as RedisConnectionError

from formfern.notifications.models import SocketConnection
from tests.notifications.support import post_watch
from tests.support.billing import grant_pro


@pytest.fixture
def form_id(user, fake_google):
    """A form whose owner has Pro."""
    grant_pro(user)
    return fake_google.add_form()


@pytest.fixture
def registration(api_client, form_id):
    return post_watch(api_client, form_id).json()


@pytest.fixture
def watch(user, registration):
    return user.watches.get()


@pytest.fixture
def socket_connection(user):
    return SocketConnection.objects.create(
        channel_name="channel", device_session=user.device_sessions.get()
    )


@pytest.fixture
def failing_group_send():
    with patch.object(InMemoryChannelLayer, "group_send", side_effect=RedisConnectionError) as send:
        yield send
