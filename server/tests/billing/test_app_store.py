import pytest

from dev.fake_store.app_store import sign_payload
from tests.billing.purchases import post_purchase


def test_bare_transaction_id_is_refused(api_client):
    assert post_purchase(api_client, "appStore", "active.1").json()["code"] == "purchase_invalid"


def test_transaction_signed_under_another_root_is_refused(api_client):
    token = sign_payload("active.1", {}, root_name="untrusted")

    assert post_purchase(api_client, "appStore", token).json()["code"] == "purchase_invalid"


@pytest.mark.parametrize("fields", [{"bundleId": "com.example.other"}, {"environment": "Xcode"}])
def test_transaction_of_another_app_or_environment_is_refused(api_client, fields):
    token = sign_payload("active.1", fields)

    assert post_purchase(api_client, "appStore", token).json()["code"] == "purchase_invalid"


def test_signed_transaction_that_the_store_does_not_know_is_refused(api_client):
    token = sign_payload("unknown", {})

    assert post_purchase(api_client, "appStore", token).json()["code"] == "purchase_invalid"
