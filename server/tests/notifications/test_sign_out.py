from tests.notifications.support import post_watch
from tests.support.api_client import create_signed_in_client
from tests.support.fake_google import OWNER_EMAIL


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
