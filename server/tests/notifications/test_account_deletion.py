from django.apps import apps
from django.contrib.auth.models import Permission
from django.contrib.contenttypes.models import ContentType

from tests.billing.support import Purchase
from tests.notifications.support import build_message, post_message
from tests.support.fake_google import OWNER_EMAIL


def test_account_deletion_removes_every_row(api_client, watch, socket_connection):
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
