import re

from rest_framework import serializers

from formfern.billing.models import MAX_STORED_TOKEN_LENGTH, EntitlementSource, EntitlementStatus
from formfern.core.serializers import Serializer

# A signed App Store transaction carries its certificate chain, about 5,000 characters.
MAX_PURCHASE_TOKEN_LENGTH = 20_000
PURCHASE_TOKEN_PATTERN = re.compile(r"^[A-Za-z0-9_-][!-~]*$")


class EntitlementSerializer(Serializer):
    isPro = serializers.BooleanField(source="is_pro")
    status = serializers.ChoiceField(
        EntitlementStatus.values, allow_null=True, help_text="Null if the account never had Pro."
    )
    grantedBy = serializers.ChoiceField(EntitlementSource.values, source="source", allow_null=True)
    expiresAt = serializers.DateTimeField(source="expires_at", allow_null=True)


class PurchaseSerializer(Serializer):
    store = serializers.ChoiceField(
        [EntitlementSource.GOOGLE_PLAY.value, EntitlementSource.APP_STORE.value]
    )
    purchaseToken = serializers.RegexField(
        PURCHASE_TOKEN_PATTERN,
        max_length=MAX_PURCHASE_TOKEN_LENGTH,
        help_text="Google Play's purchase token, or StoreKit's signed transaction.",
    )

    def validate(self, attrs: dict[str, str]) -> dict[str, str]:
        is_google_play = attrs["store"] == EntitlementSource.GOOGLE_PLAY
        if is_google_play and len(attrs["purchaseToken"]) > MAX_STORED_TOKEN_LENGTH:
            message = f"exceeds {MAX_STORED_TOKEN_LENGTH} characters"
            raise serializers.ValidationError({"purchaseToken": message})
        return attrs
