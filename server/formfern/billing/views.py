from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from formfern.billing.entitlements import summarize_entitlements
from formfern.billing.serializers import EntitlementSerializer
from formfern.core.views import AuthenticatedView


class EntitlementView(AuthenticatedView):
    @extend_schema(operation_id="getEntitlement", responses=EntitlementSerializer)
    def get(self, request: Request) -> Response:
        return Response(EntitlementSerializer(summarize_entitlements(self.user)).data)
