import pytest

from formfern.notifications import watches
from tests.notifications.support import list_google_watches, post_watch
from tests.support.api_client import create_signed_in_client
from tests.support.billing import expire_pro, grant_pro
from tests.support.fake_google import OWNER_EMAIL


def test_registration_creates_a_watch_at_google(api_client, fake_google, form_id, settings):
    post_watch(api_client, form_id)

    [google_watch] = list_google_watches(fake_google, form_id)
    assert google_watch["target"]["topic"]["topicName"] == settings.PUBSUB_TOPIC


def test_registration_is_listed(api_client, registration):
    assert api_client.get("/watches").json() == [registration]


def test_free_account_cannot_call_the_pro_route(api_client, fake_google):
    response = post_watch(api_client, fake_google.add_form())

    assert (response.status_code, response.json()["code"]) == (403, "pro_required")
    assert fake_google.list_requests("/watches") == []


def test_two_devices_share_one_google_watch(fake_google, form_id, watch):
    post_watch(create_signed_in_client(OWNER_EMAIL), form_id)

    assert len(list_google_watches(fake_google, form_id)) == 1
    assert watch.registrations.count() == 2


def test_repeat_replaces_the_push_token(api_client, form_id, watch):
    post_watch(api_client, form_id, push_token="rotated")

    assert watch.registrations.get().push_token == "rotated"


def test_retry_after_a_lost_reply_reuses_the_google_watch(api_client, fake_google, form_id):
    fake_google.add_fault(
        path_pattern="/watches", method="POST", status=500, is_after_handling=True
    )
    post_watch(api_client, form_id)

    assert post_watch(api_client, form_id).status_code == 200
    assert len(list_google_watches(fake_google, form_id)) == 1


def test_watch_created_at_the_same_moment_is_reused(api_client, fake_google, form_id):
    fake_google.add_fault(
        path_pattern="/watches", method="POST", status=409, is_after_handling=True
    )

    assert post_watch(api_client, form_id).status_code == 200
    assert len(list_google_watches(fake_google, form_id)) == 1


def test_watch_on_a_previous_topic_is_replaced(api_client, fake_google, form_id, watch, settings):
    list_google_watches(fake_google, form_id)[0]["target"]["topic"]["topicName"] = "previous"

    post_watch(api_client, form_id)

    [google_watch] = list_google_watches(fake_google, form_id)
    assert google_watch["target"]["topic"]["topicName"] == settings.PUBSUB_TOPIC


def test_removing_the_last_registration_deletes_the_google_watch(
    api_client, fake_google, form_id, registration
):
    api_client.delete(f"/watches/{registration['id']}")

    assert api_client.get("/watches").json() == []
    assert list_google_watches(fake_google, form_id) == []


def test_google_watch_stays_for_another_device(api_client, fake_google, form_id, registration):
    second_device = create_signed_in_client(OWNER_EMAIL)
    post_watch(second_device, form_id)

    api_client.delete(f"/watches/{registration['id']}")

    assert len(second_device.get("/watches").json()) == 1
    assert len(list_google_watches(fake_google, form_id)) == 1


def test_switching_off_works_while_google_is_down(api_client, fake_google, registration):
    fake_google.add_fault(path_pattern="/watches", status=503)

    assert api_client.delete(f"/watches/{registration['id']}").status_code == 204
    assert api_client.get("/watches").json() == []


def test_switching_off_needs_no_pro(api_client, user, registration):
    expire_pro(user)

    assert api_client.delete(f"/watches/{registration['id']}").status_code == 204


def test_second_account_sees_no_registration(other_api_client, registration):
    assert other_api_client.get("/watches").json() == []


def test_second_account_cannot_delete_a_registration(api_client, other_api_client, registration):
    assert other_api_client.delete(f"/watches/{registration['id']}").status_code == 404
    assert api_client.get("/watches").json() == [registration]


def test_second_account_cannot_watch_the_form(other_api_client, form_id):
    grant_pro(other_api_client.session_tokens.user)

    assert post_watch(other_api_client, form_id).json()["code"] == "form_not_found"


@pytest.mark.parametrize("invalid_form_id", ["", "a/b", "x" * 201], ids=len)
def test_malformed_form_id_is_refused(api_client, form_id, invalid_form_id):
    assert post_watch(api_client, invalid_form_id).json()["code"] == "invalid_request"


def test_watch_limit_refuses_only_new_forms(api_client, fake_google, form_id, watch, monkeypatch):
    monkeypatch.setattr(watches, "MAX_WATCH_COUNT", 1)

    assert post_watch(api_client, fake_google.add_form()).json()["code"] == "watch_limit_reached"
    assert post_watch(api_client, form_id).status_code == 200


def test_missing_topic_makes_notifications_unavailable(api_client, form_id, settings):
    settings.PUBSUB_TOPIC = ""

    assert post_watch(api_client, form_id).json()["code"] == "notifications_unavailable"
