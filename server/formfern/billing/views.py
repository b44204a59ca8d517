from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from formfern.billing.entitlements import summarize_entitlements
from formfern.billing.purchases import verify_purchase
from formfern.billing.serializers import EntitlementSerializer, PurchaseSerializer
from formfern.core.views import AuthenticatedView


class EntitlementView(AuthenticatedView):
    @extend_schema(operation_id="getEntitlement", responses=EntitlementSerializer)
    def get(self, request: Request) -> Response:
        return Response(EntitlementSerializer(summarize_entitlements(self.user)).data)


class PurchaseVerificationView(AuthenticatedView):
    @extend_schema(
        operation_id="verifyPurchase", request=PurchaseSerializer, responses=EntitlementSerializer
    )
    def post(self, request: Request) -> Response:
        body = PurchaseSerializer.parse_input(request.data)
        verify_purchase(self.user, store=body["store"], purchase_token=body["purchaseToken"])
        return Response(EntitlementSerializer(summarize_entitlements(self.user)).data)
