from unittest.mock import patch

import pytest
from channels.layers import InMemoryChannelLayer
from django.apps import apps
from django.contrib.auth.models import Permission
from django.contrib.contenttypes.models import ContentType
from redis.exceptions import ConnectionError as RedisConnectionError

from formfern.notifications.models import SocketConnection
from tests.billing.purchases import Purchase
from tests.notifications.support import build_message, post_message, post_watch
from tests.support.api_client import create_signed_in_client
from tests.support.fake_google import OWNER_EMAIL


@pytest.fixture
def connection(user):
    return SocketConnection.objects.create(
        channel_name="channel", device_session=user.device_sessions.get()
    )


@pytest.fixture
def failing_group_send():
    with patch.object(InMemoryChannelLayer, "group_send", side_effect=RedisConnectionError) as send:
        yield send


def test_sign_out_removes_only_this_devices_registrations(api_client, watch):
    post_watch(create_signed_in_client(OWNER_EMAIL), watch.form_id, push_token="second-device")

    api_client.post("/auth/signout")

    assert watch.registrations.get().push_token == "second-device"


def test_sign_out_works_without_redis(
    api_client, failing_group_send, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        response = api_client.post("/auth/signout")

    failing_group_send.assert_called_once()
    assert response.status_code == 204
    assert api_client.get("/account").status_code == 401


def test_failed_socket_delivery_falls_back_to_email(
    watch, connection, failing_group_send, mailoutbox
):
    post_message(build_message(watch))

    assert len(mailoutbox) == 1


def test_account_deletion_removes_every_row(api_client, watch, connection):
    Purchase("googlePlay").verify_as(api_client)
    post_message(build_message(watch))

    api_client.delete("/account")

    populated_models = {model for model in apps.get_models() if model.objects.exists()}
    assert populated_models == {ContentType, Permission}


def test_account_deletion_revokes_the_google_grant(api_client, fake_google):
    api_client.delete("/account")

    assert fake_google.state.accounts_by_email[OWNER_EMAIL].granted_scopes == set()


def test_account_stays_when_the_revocation_fails(api_client, fake_google, registration):
    fake_google.add_fault(path_pattern="/revoke", status=503)

    assert api_client.delete("/account").json()["code"] == "provider_unavailable"
    assert api_client.get("/watches").json() == [registration]


def test_account_deletion_leaves_other_accounts(api_client, other_api_client, registration):
    other_api_client.delete("/account")

    assert api_client.get("/watches").json() == [registration]
