from django.db import models
from django.utils import timezone

from formfern.accounts.models import User

MAX_STORED_TOKEN_LENGTH = 2_000


class EntitlementSource(models.TextChoices):
    GOOGLE_PLAY = "googlePlay"
    APP_STORE = "appStore"
    OPERATOR = "operator"


class EntitlementStatus(models.TextChoices):
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"


class EntitlementQuerySet(models.QuerySet["Entitlement"]):
    def filter_current(self) -> "EntitlementQuerySet":
        return self.filter(expires_at__gt=timezone.now()).exclude(status=EntitlementStatus.EXPIRED)


class Entitlement(models.Model):
    """One store subscription, or an operator's grant."""

    user = models.ForeignKey(User, models.CASCADE, related_name="entitlements")
    source = models.CharField(max_length=20, choices=EntitlementSource)
    product_id = models.CharField(max_length=200, blank=True)
    # Google Play's purchase token, or the App Store's original transaction id.
    purchase_token = models.CharField(max_length=MAX_STORED_TOKEN_LENGTH, blank=True)
    # The App Store reports a sandbox purchase on a separate host.
    is_sandbox = models.BooleanField(default=False)
    status = models.CharField(max_length=20, choices=EntitlementStatus)
    expires_at = models.DateTimeField()
    verified_at = models.DateTimeField(default=timezone.now)

    objects = EntitlementQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_account_per_purchase_token",
                fields=["source", "purchase_token"],
                condition=~models.Q(source=EntitlementSource.OPERATOR),
            )
        ]

    def __str__(self) -> str:
        return f"Entitlement(user_id={self.user_id}, source={self.source})"
