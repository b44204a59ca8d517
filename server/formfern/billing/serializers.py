from rest_framework import serializers

from formfern.billing.models import EntitlementSource, EntitlementStatus
from formfern.core.serializers import Serializer


class EntitlementSerializer(Serializer):
    isPro = serializers.BooleanField(source="is_pro")
    status = serializers.ChoiceField(
        EntitlementStatus.values, allow_null=True, help_text="Null if the account never had Pro."
    )
    grantedBy = serializers.ChoiceField(EntitlementSource.values, source="source", allow_null=True)
    expiresAt = serializers.DateTimeField(source="expires_at", allow_null=True)
