import re
import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from formfern.accounts.models import DeviceSession, SignInAttempt
from formfern.accounts.tasks import delete_expired_sign_in_records
from tests.support.api_client import create_signed_in_client, generate_openapi_document
from tests.support.fake_google import OWNER_EMAIL

PUBLIC_PATHS = {
    "/health",
    "/auth/start",
    "/auth/authorize",
    "/auth/google/callback",
    "/auth/callback",
    "/auth/refresh",
}


def refresh_session(client):
    return client.post("/auth/refresh", {"refreshToken": client.session_tokens.refresh_token})


def test_only_sign_in_and_health_answer_without_a_session(anonymous_client):
    answering_paths = {
        path
        for path, operations in generate_openapi_document()["paths"].items()
        for method in operations
        if anonymous_client.generic(method, re.sub(r"{\w+}", str(uuid.uuid4()), path)).status_code
        != 401
    }

    assert answering_paths == PUBLIC_PATHS


def test_expired_access_token_is_refused(api_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(hours=2))

    assert api_client.get("/account").json()["code"] == "session_expired"


def test_refresh_token_is_not_an_access_token(api_client):
    api_client.credentials(HTTP_AUTHORIZATION=f"Bearer {api_client.session_tokens.refresh_token}")

    assert api_client.get("/account").status_code == 401


def test_refresh_can_repeat_after_a_lost_reply(api_client):
    refresh_session(api_client)

    assert refresh_session(api_client).status_code == 200


def test_sign_out_invalidates_both_tokens(api_client):
    api_client.post("/auth/signout")

    assert api_client.get("/account").status_code == 401
    assert refresh_session(api_client).status_code == 401


def test_sign_out_leaves_other_devices_working(api_client, fake_google):
    second_device = create_signed_in_client(OWNER_EMAIL)

    api_client.post("/auth/signout")

    assert second_device.get(f"/forms/{fake_google.add_form()}").status_code == 200


def test_sweep_deletes_only_expired_records(api_client, time_machine):
    api_client.post("/auth/start")
    time_machine.move_to(timezone.now() + timedelta(days=1))

    delete_expired_sign_in_records()

    assert (SignInAttempt.objects.count(), DeviceSession.objects.count()) == (0, 1)


@pytest.mark.parametrize(("unused_days", "expected_count"), [(179, 1), (181, 0)])
def test_sweep_keeps_an_unused_session_for_180_days(
    api_client, time_machine, unused_days, expected_count
):
    time_machine.move_to(timezone.now() + timedelta(days=unused_days))

    delete_expired_sign_in_records()

    assert DeviceSession.objects.count() == expected_count
