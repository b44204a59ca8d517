from dataclasses import dataclass
from datetime import datetime

from formfern.billing.models import EntitlementSource, EntitlementStatus


@dataclass(frozen=True)
class Subscription:
    """A store's current verdict on one purchase."""

    source: EntitlementSource
    # Stays the same across renewals.
    purchase_token: str
    product_id: str
    status: EntitlementStatus
    expires_at: datetime
    # Google Play issues a new token when a subscription is changed or restarted.
    replaced_purchase_token: str | None = None
    needs_acknowledgement: bool = False
    is_sandbox: bool = False
