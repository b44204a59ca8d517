"""Reads and acknowledges subscriptions through the Google Play Developer API."""

from datetime import datetime
from functools import cache, partial
from urllib.parse import quote

import httpx
import msgspec
from django.conf import settings
from django.utils import timezone
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request as TokenRequest
from google.oauth2.service_account import Credentials

from formfern.billing.errors import PurchaseInvalidError, StoreUnavailableError
from formfern.billing.models import EntitlementSource, EntitlementStatus
from formfern.billing.subscription import Subscription
from formfern.google_api.errors import ProviderUnavailableError
from formfern.google_api.transport import REQUEST_TIMEOUT_SECONDS, send_request

PUBLISHER_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
# 410 answers a token whose subscription ended more than 60 days ago.
UNKNOWN_TOKEN_STATUS_CODES = {400, 404, 410}

# Every other state (pending, paused, on hold, expired) gives no access.
STATUSES_BY_STATE = {
    "SUBSCRIPTION_STATE_ACTIVE": EntitlementStatus.ACTIVE,
    # Renewal is switched off, but the paid period continues.
    "SUBSCRIPTION_STATE_CANCELED": EntitlementStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": EntitlementStatus.GRACE,
}


class _LineItem(msgspec.Struct, rename="camel"):
    product_id: str
    expiry_time: datetime | None = None


class _Purchase(msgspec.Struct, rename="camel"):
    subscription_state: str
    acknowledgement_state: str = ""
    linked_purchase_token: str | None = None
    line_items: list[_LineItem] = []


def fetch_subscription(purchase_token: str) -> Subscription:
    purchase = _fetch_purchase(purchase_token)
    items = [item for item in purchase.line_items if item.product_id in settings.PRO_PRODUCT_IDS]
    if not items:
        raise PurchaseInvalidError("the purchase holds no product of PRO_PRODUCT_IDS")
    status = STATUSES_BY_STATE.get(purchase.subscription_state, EntitlementStatus.EXPIRED)
    has_access = status != EntitlementStatus.EXPIRED
    is_unacknowledged = purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"
    return Subscription(
        source=EntitlementSource.GOOGLE_PLAY,
        purchase_token=purchase_token,
        product_id=items[0].product_id,
        status=status,
        expires_at=max(item.expiry_time or timezone.now() for item in items),
        # An unpaid plan change names the old token too, which then remains valid.
        replaced_purchase_token=purchase.linked_purchase_token if has_access else None,
        needs_acknowledgement=has_access and is_unacknowledged,
    )


def acknowledge_subscription(subscription: Subscription) -> None:
    """Google Play refunds a purchase that is not acknowledged within three days."""
    token = quote(subscription.purchase_token, safe="")
    path = f"subscriptions/{subscription.product_id}/tokens/{token}:acknowledge"
    _check_success(_send_authorized("POST", path, json={}))


def _fetch_purchase(purchase_token: str) -> _Purchase:
    response = _send_authorized("GET", f"subscriptionsv2/tokens/{quote(purchase_token, safe='')}")
    if response.status_code in UNKNOWN_TOKEN_STATUS_CODES:
        raise PurchaseInvalidError(f"Google Play answered status={response.status_code}")
    _check_success(response)
    try:
        return msgspec.json.decode(response.content, type=_Purchase)
    except msgspec.DecodeError as error:
        raise StoreUnavailableError("Google Play sent an unreadable reply") from error


def _check_success(response: httpx.Response) -> None:
    if not response.is_success:
        raise StoreUnavailableError(f"Google Play answered status={response.status_code}")


def _send_authorized(method: str, path: str, json: object = None) -> httpx.Response:
    application_path = f"androidpublisher/v3/applications/{settings.STORE_APPLICATION_ID}"
    url = f"{settings.GOOGLE_PLAY_URL}/{application_path}/purchases/{path}"
    headers = {"Authorization": f"Bearer {_get_access_token()}"}
    try:
        return send_request(method, url, headers=headers, json=json)
    except ProviderUnavailableError:
        # The cause is dropped because it names the URL, which holds the purchase token.
        raise StoreUnavailableError(f"Google Play did not answer method={method}") from None


def _get_access_token() -> str:
    if not settings.GOOGLE_PLAY_SERVICE_ACCOUNT:
        raise StoreUnavailableError("GOOGLE_PLAY_SERVICE_ACCOUNT is not set")
    credentials = _load_credentials()
    if not credentials.valid:
        try:
            credentials.refresh(partial(TokenRequest(), timeout=REQUEST_TIMEOUT_SECONDS))
        except GoogleAuthError as error:
            message = f"the service account's token request raised {type(error).__name__}"
            raise StoreUnavailableError(message) from error
    return str(credentials.token)


@cache
def _load_credentials() -> Credentials:
    credentials: Credentials = Credentials.from_service_account_info(
        settings.GOOGLE_PLAY_SERVICE_ACCOUNT, scopes=[PUBLISHER_SCOPE]
    )
    return credentials
