from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from formfern.billing.permissions import IsPro
from formfern.core.views import AuthenticatedView
from formfern.drafts.drafting import draft_form
from formfern.drafts.serializers import DraftRequestSerializer, DraftSerializer


class DraftView(AuthenticatedView):
    permission_classes = [IsPro]

    @extend_schema(
        operation_id="draftForm", request=DraftRequestSerializer, responses=DraftSerializer
    )
    def post(self, request: Request) -> Response:
        body = DraftRequestSerializer.parse_input(request.data)
        return Response(DraftSerializer(draft_form(self.user.pk, body["text"])).data)
