"""Runs the ASGI application on a free port, as the endpoint of the fake's push subscription."""

import json
from contextlib import ExitStack
from unittest.mock import patch

import httpx
import pytest
from channels.layers import InMemoryChannelLayer, channel_layers
from redis.exceptions import ConnectionError as RedisConnectionError
from websockets.exceptions import ConnectionClosed, InvalidStatus
from websockets.sync.client import connect

from formfern.asgi import application
from formfern.notifications import consumers
from formfern.notifications.models import SocketConnection
from tests.notifications.support import post_watch
from tests.support.api_client import create_signed_in_client
from tests.support.asgi_server import run_asgi_server
from tests.support.fake_google import OWNER_EMAIL
from tests.support.rate_limits import exhaust_user_limit
from tests.support.waiting import wait_until

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 20
READY = {"type": "ready"}


@pytest.fixture
def server_address(monkeypatch, settings):
    # The in-memory layer's queues belong to one event loop.
    monkeypatch.setattr(channel_layers, "backends", {})
    with run_asgi_server(application) as server:
        host, port = server.servers[0].sockets[0].getsockname()
        address = f"{host}:{port}"
        monkeypatch.setenv("PUBLIC_URL", f"http://{address}")
        settings.PUBSUB_AUDIENCE = f"http://{address}/webhooks/pubsub"
        yield address


@pytest.fixture
def open_socket(server_address):
    with ExitStack() as stack:
        yield lambda path="/events": stack.enter_context(
            connect(f"ws://{server_address}{path}", proxy=None)
        )


@pytest.fixture
def connect_device(open_socket):
    def open_authenticated_socket(client):
        websocket = open_socket()
        send_message(websocket, "authenticate", accessToken=client.session_tokens.access_token)
        assert receive_message(websocket) == READY
        return websocket

    return open_authenticated_socket


def send_message(websocket, message_type, **fields):
    websocket.send(json.dumps({"type": message_type, **fields}))


def receive_message(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as error:
        receive_message(websocket)
    return error.value.rcvd.code


def test_response_reaches_every_registered_device(api_client, fake_google, form_id, connect_device):
    clients = [api_client, create_signed_in_client(OWNER_EMAIL)]
    for client in clients:
        post_watch(client, form_id)
    websockets = [connect_device(client) for client in clients]

    fake_google.add_response(form_id)

    for websocket in websockets:
        assert receive_message(websocket) == {"type": "newResponse", "formId": form_id}


@pytest.mark.parametrize("email", [OWNER_EMAIL, "other@example.com"])
def test_device_without_a_registration_receives_nothing(
    api_client, fake_google, watch, connect_device, email
):
    registered_socket = connect_device(api_client)
    other_socket = connect_device(create_signed_in_client(email))
    fake_google.add_response(watch.form_id)
    receive_message(registered_socket)

    send_message(other_socket, "heartbeat")

    assert receive_message(other_socket) == READY


def test_count_is_fresh_when_the_message_arrives(api_client, fake_google, watch, connect_device):
    websocket = connect_device(api_client)
    api_client.get(f"/forms/{watch.form_id}/overview")

    fake_google.add_response(watch.form_id)
    receive_message(websocket)

    assert api_client.get(f"/forms/{watch.form_id}/overview").json()["responseCount"] == 1


def test_heartbeat_is_recorded(api_client, connect_device):
    websocket = connect_device(api_client)
    connected_at = SocketConnection.objects.get().last_heartbeat_at

    send_message(websocket, "heartbeat")
    receive_message(websocket)

    assert SocketConnection.objects.get().last_heartbeat_at > connected_at


def test_response_after_the_socket_closed_is_emailed(
    api_client, fake_google, watch, connect_device, mailoutbox
):
    connect_device(api_client).close()
    wait_until(lambda: not SocketConnection.objects.exists())

    fake_google.add_response(watch.form_id)
    wait_until(lambda: mailoutbox)

    assert mailoutbox[0].to == [OWNER_EMAIL]


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/signout"), ("DELETE", "/account")])
def test_ending_the_session_closes_its_socket(
    api_client, server_address, connect_device, method, path
):
    websocket = connect_device(api_client)
    headers = {"Authorization": f"Bearer {api_client.session_tokens.access_token}"}

    httpx.request(
        method, f"http://{server_address}{path}", headers=headers, timeout=TIMEOUT_SECONDS
    )

    assert receive_close_code(websocket) == 4401


def test_heartbeat_closes_a_socket_that_missed_its_sign_out(api_client, connect_device):
    websocket = connect_device(api_client)
    SocketConnection.objects.all().delete()

    send_message(websocket, "heartbeat")

    assert receive_close_code(websocket) == 4401


def test_redis_failure_ends_the_connection(api_client, open_socket):
    websocket = open_socket()

    with patch.object(InMemoryChannelLayer, "group_add", side_effect=RedisConnectionError):
        send_message(websocket, "authenticate", accessToken=api_client.session_tokens.access_token)
        with pytest.raises(ConnectionClosed):
            receive_message(websocket)

    assert not SocketConnection.objects.exists()


def test_invalid_token_closes_the_socket(open_socket):
    websocket = open_socket()

    send_message(websocket, "authenticate", accessToken="invalid")

    assert receive_close_code(websocket) == 4401


def test_heartbeat_before_authentication_closes_the_socket(open_socket):
    websocket = open_socket()

    send_message(websocket, "heartbeat")

    assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize("message", ["text", "[]", '{"type": "authenticate"}', b"\x00"])
def test_malformed_message_closes_the_socket(open_socket, message):
    websocket = open_socket()

    websocket.send(message)

    assert receive_close_code(websocket) == 4400


def test_unauthenticated_socket_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    assert receive_close_code(open_socket()) == 4408


def test_message_past_the_rate_limit_closes_the_socket(api_client, user, open_socket, frozen_clock):
    websocket = open_socket()
    exhaust_user_limit(consumers.MESSAGE_LIMIT, user)

    send_message(websocket, "authenticate", accessToken=api_client.session_tokens.access_token)

    assert receive_close_code(websocket) == 4429


def test_unknown_socket_path_is_refused(open_socket):
    with pytest.raises(InvalidStatus, match="403"):
        open_socket("/other")
