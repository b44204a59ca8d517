"""Reads subscriptions through the App Store Server API."""

from collections.abc import Iterator
from datetime import UTC, datetime

from appstoreserverlibrary.api_client import APIError, APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from django.conf import settings
from django.utils.module_loading import import_string
from requests import RequestException

from formfern.billing.errors import PurchaseInvalidError, StoreUnavailableError
from formfern.billing.models import EntitlementSource, EntitlementStatus
from formfern.billing.subscription import Subscription
from formfern.core.database import release_database_connection


def verify_signed_transaction(signed_transaction: str) -> Subscription:
    """A bare transaction id can be guessed, so only a signed transaction proves a purchase."""
    release_database_connection()
    try:
        transaction = _decode_transaction(signed_transaction)
    except VerificationException as error:
        if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
            raise StoreUnavailableError("Apple's certificate revocation check failed") from error
        raise PurchaseInvalidError(f"purchaseToken failed with {error.status.name}") from error
    is_sandbox = transaction.environment == Environment.SANDBOX
    return fetch_subscription(str(transaction.originalTransactionId), is_sandbox=is_sandbox)


def fetch_subscription(original_transaction_id: str, *, is_sandbox: bool) -> Subscription:
    environment = Environment.SANDBOX if is_sandbox else Environment.PRODUCTION
    for item in _fetch_last_transactions(original_transaction_id, environment):
        if item.originalTransactionId == original_transaction_id:
            try:
                return _decode_subscription(item, environment)
            except VerificationException as error:
                message = f"the App Store's reply failed with {error.status.name}"
                raise StoreUnavailableError(message) from error
    raise PurchaseInvalidError("the transaction belongs to no subscription")


def _decode_transaction(signed_transaction: str) -> JWSTransactionDecodedPayload:
    """Try production, then the sandbox, in which App Review tests the release build."""
    try:
        verifier = _build_verifier(Environment.PRODUCTION)
        return verifier.verify_and_decode_signed_transaction(signed_transaction)
    except VerificationException as error:
        is_other_environment = error.status == VerificationStatus.INVALID_ENVIRONMENT
        if not (is_other_environment and settings.APP_STORE_ACCEPTS_SANDBOX):
            raise
    verifier = _build_verifier(Environment.SANDBOX)
    return verifier.verify_and_decode_signed_transaction(signed_transaction)


def _fetch_last_transactions(
    original_transaction_id: str, environment: Environment
) -> Iterator[LastTransactionsItem]:
    release_database_connection()
    try:
        response = _build_client(environment).get_all_subscription_statuses(original_transaction_id)
    except APIException as error:
        if error.api_error == APIError.TRANSACTION_ID_NOT_FOUND:
            raise PurchaseInvalidError("the App Store does not know the transaction") from error
        message = f"the App Store answered status={error.http_status_code}"
        raise StoreUnavailableError(message) from error
    except RequestException as error:
        raise StoreUnavailableError(f"the App Store call raised {type(error).__name__}") from error
    for group in response.data or []:
        yield from group.lastTransactions or []


def _decode_subscription(item: LastTransactionsItem, environment: Environment) -> Subscription:
    verifier = _build_verifier(environment)
    transaction = verifier.verify_and_decode_signed_transaction(item.signedTransactionInfo or "")
    if transaction.productId not in settings.PRO_PRODUCT_IDS:
        raise PurchaseInvalidError(f"productId={transaction.productId!r} is not a Pro product")
    match item.status:
        case Status.ACTIVE:
            status, expires_at_ms = EntitlementStatus.ACTIVE, transaction.expiresDate
        case Status.BILLING_GRACE_PERIOD:
            renewal = verifier.verify_and_decode_renewal_info(item.signedRenewalInfo or "")
            status, expires_at_ms = EntitlementStatus.GRACE, renewal.gracePeriodExpiresDate
        case _:
            status, expires_at_ms = EntitlementStatus.EXPIRED, transaction.expiresDate
    return Subscription(
        source=EntitlementSource.APP_STORE,
        purchase_token=str(item.originalTransactionId),
        product_id=str(transaction.productId),
        status=status,
        expires_at=datetime.fromtimestamp((expires_at_ms or 0) / 1000, UTC),
        is_sandbox=environment == Environment.SANDBOX,
    )


def _build_client(environment: Environment) -> AppStoreServerAPIClient:
    _check_credentials()
    client_class: type[AppStoreServerAPIClient] = import_string(settings.APP_STORE_CLIENT_CLASS)
    return client_class(
        signing_key=settings.APP_STORE_PRIVATE_KEY.encode(),
        key_id=settings.APP_STORE_KEY_ID,
        issuer_id=settings.APP_STORE_ISSUER_ID,
        bundle_id=settings.STORE_APPLICATION_ID,
        environment=environment,
    )


def _build_verifier(environment: Environment) -> SignedDataVerifier:
    _check_credentials()
    return SignedDataVerifier(
        root_certificates=settings.APP_STORE_ROOT_CERTIFICATES,
        enable_online_checks=settings.APP_STORE_CHECKS_REVOCATION,
        environment=environment,
        bundle_id=settings.STORE_APPLICATION_ID,
        app_apple_id=settings.APP_STORE_APPLE_ID,
    )


def _check_credentials() -> None:
    if not settings.APP_STORE_PRIVATE_KEY or not settings.APP_STORE_ROOT_CERTIFICATES:
        raise StoreUnavailableError("APP_STORE_PRIVATE_KEY or the root certificates are not set")
