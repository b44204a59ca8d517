"""The behaviour that both stores share."""

from datetime import timedelta

import pytest
from django.utils import timezone

from formfern.billing.entitlements import has_pro, summarize_entitlements
from formfern.billing.purchases import VERIFICATION_LIMIT
from formfern.billing.tasks import refresh_stale_entitlements
from tests.billing.support import STORE_PATH_PATTERN, Purchase, post_purchase
from tests.support.rate_limits import exhaust_user_limit

pytestmark = pytest.mark.parametrize("store", ["googlePlay", "appStore"])


@pytest.mark.parametrize(
    ("state", "expected_is_pro", "expected_status"),
    [
        ("active", True, "active"),
        ("notRenewing", True, "active"),
        ("grace", True, "grace"),
        ("onHold", False, "expired"),
        ("expired", False, "expired"),
        ("refunded", False, "expired"),
    ],
)
def test_store_state_decides_the_entitlement(
    api_client, store, state, expected_is_pro, expected_status
):
    entitlement = Purchase(store, state).verify_as(api_client).json()

    assert (entitlement["isPro"], entitlement["status"]) == (expected_is_pro, expected_status)


def test_repeated_verification_keeps_one_row(api_client, user, store):
    purchase = Purchase(store)

    purchase.verify_as(api_client)
    response = purchase.verify_as(api_client)

    assert response.json()["isPro"]
    assert user.entitlements.count() == 1


def test_token_reused_by_a_second_account_is_refused(api_client, other_api_client, store):
    purchase = Purchase(store)
    purchase.verify_as(api_client)

    response = purchase.verify_as(other_api_client)

    assert response.json()["code"] == "purchase_already_claimed"
    assert not other_api_client.get("/entitlement").json()["isPro"]
    assert api_client.get("/entitlement").json()["isPro"]


def test_token_of_a_deleted_account_can_be_restored(api_client, other_api_client, store):
    purchase = Purchase(store)
    purchase.verify_as(api_client)
    api_client.delete("/account")

    assert purchase.verify_as(other_api_client).json()["isPro"]


def test_unknown_token_is_refused(api_client, store):
    assert post_purchase(api_client, store, "unknown").json()["code"] == "purchase_invalid"


@pytest.mark.parametrize("token", ["", "..", "two words", "é", "x" * 20_001], ids=len)
def test_malformed_token_reaches_no_store(api_client, fake_google, store, token):
    response = post_purchase(api_client, store, token)

    assert response.json()["code"] == "invalid_request"
    assert fake_google.list_requests(STORE_PATH_PATTERN) == []


def test_verification_past_the_rate_limit_is_refused(api_client, user, store, frozen_clock):
    exhaust_user_limit(VERIFICATION_LIMIT, user)

    assert Purchase(store).verify_as(api_client).json()["code"] == "rate_limited"


def test_another_product_is_refused(api_client, store):
    purchase = Purchase(store)
    purchase.subscription.product_id = "stickers"

    assert purchase.verify_as(api_client).json()["code"] == "purchase_invalid"


@pytest.mark.parametrize(
    ("status", "body"), [(401, "error"), (429, "error"), (503, "html"), (200, "truncated")]
)
def test_failing_store_grants_nothing(api_client, user, fake_google, store, status, body):
    fake_google.add_fault(path_pattern=STORE_PATH_PATTERN, status=status, body=body)

    response = Purchase(store).verify_as(api_client)

    assert response.json()["code"] == "store_unavailable"
    assert not has_pro(user)


def test_recently_verified_entitlement_calls_no_store(api_client, fake_google, store):
    Purchase(store).verify_as(api_client)
    fake_google.clear_requests()

    assert api_client.get("/entitlement").json()["isPro"]
    assert fake_google.list_requests() == []


def test_renewal_continues_pro_without_a_gap(api_client, user, store, time_machine):
    purchase = Purchase(store)
    purchase.verify_as(api_client)

    time_machine.move_to(purchase.subscription.expires_at + timedelta(seconds=1))
    purchase.subscription.change_state("active")

    assert has_pro(user)


def test_pro_ends_without_a_renewal(api_client, user, store, time_machine):
    purchase = Purchase(store, "notRenewing")
    purchase.verify_as(api_client)

    time_machine.move_to(purchase.subscription.expires_at + timedelta(seconds=1))

    assert not has_pro(user)


def test_scheduled_refresh_ends_pro_after_a_refund(api_client, user, store, time_machine):
    purchase = Purchase(store)
    purchase.verify_as(api_client)
    purchase.subscription.change_state("refunded")

    time_machine.move_to(timezone.now() + timedelta(hours=7))
    refresh_stale_entitlements()

    assert not has_pro(user)


def test_recovered_payment_restores_pro(api_client, user, store, time_machine):
    purchase = Purchase(store, "onHold")
    purchase.verify_as(api_client)

    time_machine.move_to(timezone.now() + timedelta(days=20))
    purchase.subscription.change_state("active")

    assert has_pro(user)


def test_unreachable_store_keeps_a_paid_period(api_client, user, fake_google, store, time_machine):
    Purchase(store).verify_as(api_client)
    fake_google.add_fault(path_pattern=STORE_PATH_PATTERN, status=503, count=None)

    time_machine.move_to(timezone.now() + timedelta(days=29))

    assert summarize_entitlements(user).is_pro


def test_unreachable_store_extends_nothing(api_client, user, fake_google, store, time_machine):
    Purchase(store).verify_as(api_client)
    fake_google.add_fault(path_pattern=STORE_PATH_PATTERN, status=503, count=None)

    time_machine.move_to(timezone.now() + timedelta(days=31))

    assert not summarize_entitlements(user).is_pro


def test_missing_store_credentials_are_reported(api_client, settings, store):
    settings.GOOGLE_PLAY_SERVICE_ACCOUNT = {}
    settings.APP_STORE_PRIVATE_KEY = ""

    error = Purchase(store).verify_as(api_client).json()

    assert error["code"] == "store_unavailable"
    assert "not set" in error["message"]
