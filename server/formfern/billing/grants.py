from datetime import timedelta

from django.utils import timezone

from formfern.accounts.models import User
from formfern.billing.models import Entitlement, EntitlementSource, EntitlementStatus

DEFAULT_GRANT_DAY_COUNT = 365


def grant_entitlement(user: User, day_count: int = DEFAULT_GRANT_DAY_COUNT) -> Entitlement:
    """Replace the operator's grant for `user`. A `day_count` of 0 ends it."""
    entitlement, _ = Entitlement.objects.update_or_create(
        user=user,
        source=EntitlementSource.OPERATOR,
        defaults={
            "status": EntitlementStatus.ACTIVE,
            "expires_at": timezone.now() + timedelta(days=day_count),
        },
    )
    return entitlement
