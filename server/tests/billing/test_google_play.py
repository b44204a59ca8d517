from datetime import timedelta

import pytest
from django.utils import timezone

from formfern.billing.entitlements import has_pro
from formfern.billing.tasks import refresh_stale_entitlements
from tests.billing.support import Purchase


def test_purchase_is_acknowledged_once(api_client, fake_google):
    purchase = Purchase("googlePlay")

    purchase.verify_as(api_client)
    purchase.verify_as(api_client)

    assert purchase.subscription.is_acknowledged
    assert len(fake_google.list_requests(":acknowledge")) == 1


def test_failed_acknowledgement_still_grants_pro(api_client, fake_google):
    fake_google.add_fault(path_pattern=":acknowledge", status=503)

    assert Purchase("googlePlay").verify_as(api_client).json()["isPro"]


def test_scheduled_refresh_repeats_a_failed_acknowledgement(api_client, fake_google, time_machine):
    fake_google.add_fault(path_pattern=":acknowledge", status=503)
    purchase = Purchase("googlePlay")
    purchase.verify_as(api_client)

    time_machine.move_to(timezone.now() + timedelta(hours=7))
    refresh_stale_entitlements()

    assert purchase.subscription.is_acknowledged


def test_unpaid_purchase_is_neither_granted_nor_acknowledged(api_client, fake_google):
    response = Purchase("googlePlay", "pending").verify_as(api_client)

    assert not response.json()["isPro"]
    assert fake_google.list_requests(":acknowledge") == []


@pytest.mark.parametrize(("state", "expected_is_pro"), [("active", False), ("pending", True)])
def test_only_a_paid_plan_change_ends_the_old_token(
    api_client, other_api_client, user, state, expected_is_pro
):
    old_purchase, new_purchase = Purchase("googlePlay"), Purchase("googlePlay", state)
    new_purchase.subscription.linked_purchase_token = old_purchase.store_id
    old_purchase.verify_as(api_client)

    new_purchase.verify_as(other_api_client)

    assert has_pro(user) == expected_is_pro
