"""Keeps each Entitlement row equal to what its store reports."""

import logging
from datetime import timedelta

from django.db.models import Q
from django.utils import timezone

from formfern.accounts.models import User
from formfern.billing import app_store, google_play
from formfern.billing.errors import (
    PurchaseAlreadyClaimedError,
    PurchaseInvalidError,
    StoreUnavailableError,
)
from formfern.billing.models import (
    Entitlement,
    EntitlementQuerySet,
    EntitlementSource,
    EntitlementStatus,
)
from formfern.billing.subscription import Subscription
from formfern.core.rate_limits import RateLimit

logger = logging.getLogger(__name__)

VERIFICATION_LIMIT = RateLimit("purchase_verifications", max_count=20)
# Bounds how long a refunded purchase keeps Pro.
REFRESH_INTERVAL = timedelta(hours=6)
# Applies from the end of a paid period until the store reports a renewal or an expiry.
RENEWAL_REFRESH_INTERVAL = timedelta(minutes=1)
# Both stores retry a failed payment for up to 60 days, and then resume the same subscription.
PAYMENT_RECOVERY_PERIOD = timedelta(days=60)


def verify_purchase(user: User, *, store: str, purchase_token: str) -> None:
    """For the App Store, `purchase_token` is StoreKit's signed transaction."""
    VERIFICATION_LIMIT.count_user_call(user.pk)
    if store == EntitlementSource.APP_STORE:
        subscription = app_store.verify_signed_transaction(purchase_token)
    else:
        subscription = google_play.fetch_subscription(purchase_token)
    _store_subscription(user.pk, subscription)


def list_stale_entitlements() -> EntitlementQuerySet:
    now = timezone.now()
    awaits_renewal = Q(
        status__in=[EntitlementStatus.ACTIVE, EntitlementStatus.GRACE],
        expires_at__lte=now,
        verified_at__lt=now - RENEWAL_REFRESH_INTERVAL,
    )
    return Entitlement.objects.exclude(source=EntitlementSource.OPERATOR).filter(
        awaits_renewal | Q(verified_at__lt=now - REFRESH_INTERVAL),
        expires_at__gt=now - PAYMENT_RECOVERY_PERIOD,
    )


def refresh_entitlement(entitlement: Entitlement) -> None:
    """Ask the store again. An unreachable store leaves `entitlement` as it is."""
    try:
        subscription = _fetch_subscription(entitlement)
    except StoreUnavailableError as error:
        logger.warning("refresh of entitlement_id=%s failed: %s", entitlement.pk, error)
    except PurchaseInvalidError:
        Entitlement.objects.filter(pk=entitlement.pk).update(
            status=EntitlementStatus.EXPIRED, verified_at=timezone.now()
        )
    else:
        _store_subscription(entitlement.user_id, subscription)


def _fetch_subscription(entitlement: Entitlement) -> Subscription:
    purchase_token = entitlement.purchase_token
    if entitlement.source == EntitlementSource.APP_STORE:
        return app_store.fetch_subscription(purchase_token, is_sandbox=entitlement.is_sandbox)
    return google_play.fetch_subscription(purchase_token)


def _store_subscription(user_id: int, subscription: Subscription) -> None:
    fields = {
        "product_id": subscription.product_id,
        "is_sandbox": subscription.is_sandbox,
        "status": subscription.status,
        "expires_at": subscription.expires_at,
        "verified_at": timezone.now(),
    }
    entitlement, _ = Entitlement.objects.update_or_create(
        source=subscription.source,
        purchase_token=subscription.purchase_token,
        defaults=fields,
        create_defaults={**fields, "user_id": user_id},
    )
    if entitlement.user_id != user_id:
        raise PurchaseAlreadyClaimedError("purchaseToken belongs to another account")
    if subscription.replaced_purchase_token:
        Entitlement.objects.filter(
            source=subscription.source, purchase_token=subscription.replaced_purchase_token
        ).update(status=EntitlementStatus.EXPIRED)
    if subscription.needs_acknowledgement:
        try:
            google_play.acknowledge_subscription(subscription)
        except StoreUnavailableError as error:
            # The next refresh finds the purchase unacknowledged and tries again.
            logger.warning("acknowledging entitlement_id=%s failed: %s", entitlement.pk, error)
