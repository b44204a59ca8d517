from datetime import timedelta

import pytest
from django.core.management import CommandError, call_command
from django.utils import timezone

from formfern.accounts.models import User
from formfern.billing.entitlements import has_pro
from tests.billing.support import Purchase
from tests.support.api_client import create_signed_in_client


def test_new_account_is_free(api_client):
    assert api_client.get("/entitlement").json() == {
        "isPro": False,
        "status": None,
        "grantedBy": None,
        "expiresAt": None,
    }


def test_command_grants_pro_to_the_named_account_only(api_client, other_api_client):
    call_command("grant_pro", " Owner@Example.com")

    assert api_client.get("/entitlement").json()["grantedBy"] == "operator"
    assert not other_api_client.get("/entitlement").json()["isPro"]


def test_grant_ends_after_its_days(user, time_machine):
    call_command("grant_pro", user.email, days=2)

    time_machine.move_to(timezone.now() + timedelta(days=2))

    assert not has_pro(user)


def test_zero_days_ends_a_grant(user):
    call_command("grant_pro", user.email)

    call_command("grant_pro", user.email, days=0)

    assert not has_pro(user)


def test_ending_a_grant_keeps_a_purchase(api_client, user):
    Purchase("googlePlay").verify_as(api_client)

    call_command("grant_pro", user.email, days=0)

    assert has_pro(user)


def test_unknown_account_grants_nothing(user):
    with pytest.raises(CommandError, match="has never signed in"):
        call_command("grant_pro", user.email, "nobody@example.com")

    assert not has_pro(user)


def test_shared_email_asks_for_the_account_id(user):
    User.objects.create(provider_user_id="42", email=user.email)

    with pytest.raises(CommandError, match="ambiguous"):
        call_command("grant_pro", user.email)


def test_development_settings_make_pro_logins_pro(db, fake_google):
    assert create_signed_in_client("pro-1@example.com").get("/entitlement").json()["isPro"]
