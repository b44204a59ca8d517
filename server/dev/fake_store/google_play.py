import jwt
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from dev.fake_google.errors import GoogleError, check_argument
from dev.fake_google.state import Json, format_timestamp
from dev.fake_google.wire_format import omit_defaults
from dev.fake_store.subscriptions import FakeSubscription, find_subscription
from dev.store_credentials import APPLICATION_ID

ACCESS_TOKEN = "ya29.fake-publisher-token"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{APPLICATION_ID}/purchases"

STATE_NAMES = {
    "active": "ACTIVE",
    "notRenewing": "CANCELED",
    "grace": "IN_GRACE_PERIOD",
    "pending": "PENDING",
    "refunded": "EXPIRED",
    "onHold": "ON_HOLD",
    "expired": "EXPIRED",
}


async def grant_access_token(request: Request) -> Response:
    """The assertion's signature is not checked, because each server process generates its key."""
    form = await request.form()
    claims = jwt.decode(str(form["assertion"]), options={"verify_signature": False})
    if claims["scope"] != "https://www.googleapis.com/auth/androidpublisher":
        return JSONResponse({"error": "invalid_scope"}, 400)
    return JSONResponse({"access_token": ACCESS_TOKEN, "expires_in": 3599, "token_type": "Bearer"})


async def get_purchase(request: Request) -> Response:
    try:
        return JSONResponse(encode_purchase(_get_subscription(request)))
    except GoogleError as error:
        return error.build_response()


async def acknowledge_purchase(request: Request) -> Response:
    try:
        subscription = _get_subscription(request)
        check_argument(request.path_params["product_id"] == subscription.product_id, "Wrong id")
        check_argument(subscription.state != "pending", "The purchase is not in a valid state")
    except GoogleError as error:
        return error.build_response()
    subscription.is_acknowledged = True
    return Response(status_code=204)


def encode_purchase(subscription: FakeSubscription) -> Json:
    acknowledgement = "ACKNOWLEDGED" if subscription.is_acknowledged else "PENDING"
    is_paid = subscription.state != "pending"
    line_item = {
        "productId": subscription.product_id,
        "expiryTime": format_timestamp(subscription.expires_at) if is_paid else None,
        "autoRenewingPlan": {"autoRenewEnabled": subscription.state in ("active", "grace")},
    }
    purchase: Json = omit_defaults(
        {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "subscriptionState": f"SUBSCRIPTION_STATE_{STATE_NAMES[subscription.state]}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
            "linkedPurchaseToken": subscription.linked_purchase_token,
            "lineItems": [line_item],
        }
    )
    return purchase


def _get_subscription(request: Request) -> FakeSubscription:
    if request.headers.get("Authorization") != f"Bearer {ACCESS_TOKEN}":
        raise GoogleError(401, "Request had invalid authentication credentials.")
    subscription = find_subscription(request.path_params["token"])
    if subscription is None:
        raise GoogleError(400, "Invalid Value")
    return subscription


routes = [
    Route("/androidpublisher/token", grant_access_token, methods=["POST"]),
    Route(PURCHASES_PATH + "/subscriptionsv2/tokens/{token}", get_purchase),
    Route(
        PURCHASES_PATH + "/subscriptions/{product_id}/tokens/{token}:acknowledge",
        acknowledge_purchase,
        methods=["POST"],
    ),
]
