from datetime import timedelta

import pytest

from dev.fake_store.app_store import sign_payload
from formfern.billing.entitlements import has_pro
from tests.billing.support import Purchase, post_purchase


@pytest.fixture
def sandbox_purchase():
    purchase = Purchase("appStore")
    purchase.subscription.apple_environment = "Sandbox"
    return purchase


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


def test_sandbox_purchase_of_app_review_grants_pro(api_client, sandbox_purchase):
    assert sandbox_purchase.verify_as(api_client).json()["isPro"]


def test_sandbox_purchase_needs_no_production_access(api_client, fake_google, sandbox_purchase):
    fake_google.add_fault(path_pattern="/Production/", status=401, count=None)

    assert sandbox_purchase.verify_as(api_client).json()["isPro"]


def test_sandbox_renewal_continues_pro(api_client, user, sandbox_purchase, time_machine):
    sandbox_purchase.verify_as(api_client)

    time_machine.move_to(sandbox_purchase.subscription.expires_at + timedelta(seconds=1))
    sandbox_purchase.subscription.change_state("active")

    assert has_pro(user)


def test_operator_can_refuse_sandbox_purchases(api_client, settings, sandbox_purchase):
    settings.APP_STORE_ACCEPTS_SANDBOX = False

    assert sandbox_purchase.verify_as(api_client).json()["code"] == "purchase_invalid"
