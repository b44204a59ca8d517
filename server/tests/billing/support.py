import uuid

from dev.fake_store.app_store import sign_payload
from dev.fake_store.subscriptions import find_subscription

STORE_PATH_PATTERN = "/subscriptionsv2/|/inApps/"


class Purchase:
    """A subscription in one of the fake stores, and the token that the phone would hold."""

    def __init__(self, store, state="active"):
        self.store = store
        self.store_id = f"{state}.{uuid.uuid4()}"
        self.subscription = find_subscription(self.store_id)

    def verify_as(self, client):
        token = self.store_id
        if self.store == "appStore":
            token = sign_payload(token, {"environment": self.subscription.apple_environment})
        return post_purchase(client, self.store, token)


def post_purchase(client, store, token):
    return client.post("/entitlement/verify", {"store": store, "purchaseToken": token})
