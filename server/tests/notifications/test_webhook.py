from datetime import timedelta
from unittest.mock import patch

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from django.utils import timezone
from kombu.exceptions import OperationalError

from dev.fake_google.pubsub import KEY_ID, build_push_claims, sign_push_token
from formfern.notifications.tasks import announce_response
from tests.notifications.support import build_message, post_message


@pytest.fixture
def enqueue_task():
    with patch.object(announce_response, "delay") as delay:
        yield delay


def test_signed_message_is_handed_to_celery(watch, enqueue_task):
    assert post_message(build_message(watch)).status_code == 204
    enqueue_task.assert_called_once_with(watch.pk)


def test_repeated_message_is_acknowledged_and_handled_once(watch, enqueue_task):
    message = build_message(watch)

    post_message(message)

    assert post_message(message).status_code == 204
    enqueue_task.assert_called_once()


def test_forged_signature_is_refused(watch, enqueue_task):
    other_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    token = jwt.encode(build_push_claims(), other_key, "RS256", headers={"kid": KEY_ID})

    assert post_message(build_message(watch), token).status_code == 401
    enqueue_task.assert_not_called()


def test_unsigned_token_is_refused(watch):
    token = jwt.encode(build_push_claims(), None, "none")

    assert post_message(build_message(watch), token).status_code == 401


def test_expired_token_is_refused(watch, enqueue_task, time_machine):
    token = sign_push_token(build_push_claims())

    time_machine.move_to(timezone.now() + timedelta(minutes=61))

    assert post_message(build_message(watch), token).status_code == 401
    enqueue_task.assert_not_called()


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "https://other.example.com/webhooks/pubsub"},
        {"iss": "https://other.example.com"},
        {"email": "someone@other-project.iam.gserviceaccount.com"},
        {"email_verified": False},
    ],
)
def test_token_for_another_purpose_is_refused(watch, claims):
    token = sign_push_token(build_push_claims() | claims)

    assert post_message(build_message(watch), token).status_code == 401


def test_issuer_without_a_scheme_is_accepted(watch):
    token = sign_push_token(build_push_claims() | {"iss": "accounts.google.com"})

    assert post_message(build_message(watch), token).status_code == 204


@pytest.mark.parametrize("token", ["", "text", "a.b.c", "W10.W10.", "é.é.é"])
def test_malformed_token_is_refused(watch, token):
    assert post_message(build_message(watch), token).status_code == 401


@pytest.mark.parametrize(
    "attributes", [{"watchId": "unknown"}, {"formId": "other"}, {"eventType": "SCHEMA"}]
)
def test_unrelated_message_is_acknowledged_and_ignored(watch, enqueue_task, attributes):
    assert post_message(build_message(watch, **attributes)).status_code == 204
    enqueue_task.assert_not_called()


def test_body_without_a_message_is_refused(watch):
    assert post_message({"subscription": "name"}).json()["code"] == "invalid_request"


def test_message_is_accepted_again_after_a_broker_outage(watch, enqueue_task):
    message = build_message(watch)
    enqueue_task.side_effect = [OperationalError("connection refused"), None]

    status_codes = [post_message(message).status_code, post_message(message).status_code]

    assert status_codes == [503, 204]
    assert enqueue_task.call_count == 2


def test_missing_certificates_ask_for_a_redelivery(watch, fake_google):
    fake_google.add_fault(path_pattern="/certs", status=503)

    assert post_message(build_message(watch)).status_code == 502


def test_certificates_are_fetched_once(watch, fake_google):
    post_message(build_message(watch))
    post_message(build_message(watch))

    assert len(fake_google.list_requests("/certs")) == 1
