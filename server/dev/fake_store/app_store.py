from base64 import b64encode
from datetime import datetime, timedelta

import jwt
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from dev.fake_google.state import Json, get_current_time
from dev.fake_store.subscriptions import FakeSubscription, find_subscription
from dev.store_credentials import (
    APP_STORE_API_KEY,
    APP_STORE_SIGNING_KEY,
    APPLICATION_ID,
    build_certificate_chain,
)

STATUS_CODES = {"active": 1, "notRenewing": 1, "expired": 2, "onHold": 3, "grace": 4, "refunded": 5}
TRANSACTION_NOT_FOUND = {"errorCode": 4040010, "errorMessage": "Transaction id not found."}


def sign_payload(original_transaction_id: str, fields: Json, root_name: str = "root") -> str:
    """Return a JWS with the certificate chain in its header, as Apple signs transactions."""
    payload = {
        "originalTransactionId": original_transaction_id,
        "bundleId": APPLICATION_ID,
        "environment": "Production",
        "signedDate": _convert_to_milliseconds(get_current_time()),
        **fields,
    }
    chain = [b64encode(certificate).decode() for certificate in build_certificate_chain(root_name)]
    return jwt.encode(payload, APP_STORE_SIGNING_KEY, "ES256", headers={"x5c": chain})


async def list_subscription_statuses(request: Request) -> Response:
    if not _is_authorized(request):
        return Response("Unauthenticated", 401)
    transaction_id = request.path_params["transaction_id"]
    environment = request.path_params["environment"]
    subscription = find_subscription(transaction_id)
    if (
        subscription is None
        or subscription.state not in STATUS_CODES
        or subscription.apple_environment != environment
    ):
        return JSONResponse(TRANSACTION_NOT_FOUND, 404)
    group = {
        "subscriptionGroupIdentifier": "1",
        "lastTransactions": [_encode_last_transaction(transaction_id, subscription)],
    }
    return JSONResponse({"environment": environment, "bundleId": APPLICATION_ID, "data": [group]})


def _encode_last_transaction(transaction_id: str, subscription: FakeSubscription) -> Json:
    now = get_current_time()
    access_ends_at_ms = _convert_to_milliseconds(subscription.expires_at)
    renewal: Json = {
        "productId": subscription.product_id,
        "environment": subscription.apple_environment,
    }
    transaction = {**renewal, "expiresDate": access_ends_at_ms}
    # Unlike Google Play, Apple leaves `expiresDate` at the end of the paid period in both cases.
    if subscription.state == "grace":
        transaction["expiresDate"] = _convert_to_milliseconds(now - timedelta(days=1))
        renewal["gracePeriodExpiresDate"] = access_ends_at_ms
    if subscription.state == "refunded":
        transaction["expiresDate"] = _convert_to_milliseconds(now + timedelta(days=10))
        transaction["revocationDate"] = access_ends_at_ms
    return {
        "originalTransactionId": transaction_id,
        "status": STATUS_CODES[subscription.state],
        "signedTransactionInfo": sign_payload(transaction_id, transaction),
        "signedRenewalInfo": sign_payload(transaction_id, renewal),
    }


def _is_authorized(request: Request) -> bool:
    token = request.headers.get("Authorization", "").removeprefix("Bearer ")
    try:
        claims = jwt.decode(
            token, APP_STORE_API_KEY.public_key(), ["ES256"], audience="appstoreconnect-v1"
        )
    except jwt.InvalidTokenError:
        return False
    return claims.get("bid") == APPLICATION_ID


def _convert_to_milliseconds(time: datetime) -> int:
    return int(time.timestamp() * 1000)


# Apple has one host for each environment. Here the first path segment stands for the host.
routes = [
    Route("/{environment}/inApps/v1/subscriptions/{transaction_id}", list_subscription_statuses)
]
