"""Checks the fake Google Play against Google's own client and API description."""

import json

import pytest
from google.oauth2.credentials import Credentials
from googleapiclient.discovery import build
from googleapiclient.discovery_cache import get_static_doc

from dev.environment import FAKES_URL
from dev.fake_store.google_play import ACCESS_TOKEN, STATE_NAMES, encode_purchase
from tests.billing.support import Purchase


def test_official_client_can_use_the_fake(fake_google):
    purchases = build(
        "androidpublisher",
        "v3",
        credentials=Credentials(ACCESS_TOKEN),
        client_options={"api_endpoint": FAKES_URL},
        static_discovery=True,
    ).purchases()
    ids = {"packageName": "app.formfern", "token": Purchase("googlePlay").store_id}

    purchases.subscriptions().acknowledge(**ids, subscriptionId="pro_monthly", body={}).execute()

    purchase = purchases.subscriptionsv2().get(**ids).execute()
    assert purchase["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"


@pytest.mark.parametrize("state", STATE_NAMES)
def test_fake_reply_uses_only_documented_names(state):
    schemas = json.loads(get_static_doc("androidpublisher", "v3"))["schemas"]
    properties = schemas["SubscriptionPurchaseV2"]["properties"]

    reply = encode_purchase(Purchase("googlePlay", state).subscription)

    assert set(reply) <= set(properties)
    assert set(reply["lineItems"][0]) <= set(schemas["SubscriptionPurchaseLineItem"]["properties"])
    assert reply["subscriptionState"] in properties["subscriptionState"]["enum"]
