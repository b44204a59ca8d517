from datetime import timedelta

import pytest
from django.utils import timezone

from formfern.accounts.views import SIGN_IN_LIMIT
from formfern.core.views import USER_REQUEST_LIMIT
from formfern.google_api.quota import READ_LIMIT, RESPONSE_LIST_LIMIT, WRITE_LIMIT
from tests.support.rate_limits import exhaust_user_limit

RENAME_BATCH = {"revisionId": "1", "edits": [{"type": "updateInfo", "title": "Chess club"}]}


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(timezone.now().replace(second=20), tick=False)


def test_request_past_the_limit_names_the_end_of_the_window(api_client, user):
    exhaust_user_limit(USER_REQUEST_LIMIT, user)

    response = api_client.get("/account")

    assert (response.status_code, response["Retry-After"]) == (429, "40")


def test_limit_resets_in_the_next_window(api_client, user, time_machine):
    exhaust_user_limit(USER_REQUEST_LIMIT, user)

    time_machine.shift(timedelta(seconds=40))

    assert api_client.get("/account").status_code == 200


def test_limit_of_one_user_does_not_affect_another(other_api_client, user):
    exhaust_user_limit(USER_REQUEST_LIMIT, user)

    assert other_api_client.get("/account").status_code == 200


@pytest.mark.parametrize(
    ("limit", "path_suffix"), [(READ_LIMIT, ""), (RESPONSE_LIST_LIMIT, "/responses")]
)
def test_read_past_the_quota_share_causes_no_google_call(
    api_client, fake_google, user, limit, path_suffix
):
    exhaust_user_limit(limit, user)

    response = api_client.get(f"/forms/{fake_google.add_form()}{path_suffix}")

    assert response.json()["code"] == "rate_limited"
    assert fake_google.list_requests() == []


def test_write_past_the_quota_share_causes_no_google_call(api_client, fake_google, user):
    exhaust_user_limit(WRITE_LIMIT, user)

    response = api_client.post(f"/forms/{fake_google.add_form()}/batchUpdate", RENAME_BATCH)

    assert response.json()["code"] == "rate_limited"
    assert fake_google.list_requests() == []


def test_sign_in_is_limited_per_address(anonymous_client):
    for _ in range(SIGN_IN_LIMIT.max_count):
        SIGN_IN_LIMIT.count_call("address.127.0.0.1")

    assert anonymous_client.post("/auth/start").status_code == 429
