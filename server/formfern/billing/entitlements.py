"""Decides whether an account has Pro."""

from dataclasses import dataclass
from datetime import datetime

from formfern.accounts.models import User
from formfern.billing.models import Entitlement, EntitlementStatus


@dataclass(frozen=True)
class EntitlementSummary:
    is_pro: bool
    status: str | None = None
    source: str | None = None
    expires_at: datetime | None = None


def has_pro(user: User) -> bool:
    return Entitlement.objects.filter(user=user).filter_current().exists()


def summarize_entitlements(user: User) -> EntitlementSummary:
    entitlements = Entitlement.objects.filter(user=user).order_by("-expires_at")
    if current := entitlements.filter_current().first():
        return EntitlementSummary(
            is_pro=True, status=current.status, source=current.source, expires_at=current.expires_at
        )
    status = EntitlementStatus.EXPIRED if entitlements.exists() else None
    return EntitlementSummary(is_pro=False, status=status)
