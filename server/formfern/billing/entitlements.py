"""Decides whether an account has Pro."""

from dataclasses import dataclass
from datetime import datetime

from formfern.accounts.models import User
from formfern.billing.models import Entitlement, EntitlementStatus
from formfern.billing.purchases import list_stale_entitlements, refresh_entitlement


@dataclass(frozen=True)
class EntitlementSummary:
    is_pro: bool
    status: str | None = None
    source: str | None = None
    expires_at: datetime | None = None


def has_pro(user: User) -> bool:
    """Call a store only before refusing, in case the subscription has just renewed."""
    is_current = Entitlement.objects.filter(user=user).filter_current().exists()
    return is_current or summarize_entitlements(user).is_pro


def summarize_entitlements(user: User) -> EntitlementSummary:
    for entitlement in list_stale_entitlements().filter(user=user):
        refresh_entitlement(entitlement)
    entitlements = Entitlement.objects.filter(user=user).order_by("-expires_at")
    if current := entitlements.filter_current().first():
        return EntitlementSummary(
            is_pro=True, status=current.status, source=current.source, expires_at=current.expires_at
        )
    status = EntitlementStatus.EXPIRED if entitlements.exists() else None
    return EntitlementSummary(is_pro=False, status=status)
