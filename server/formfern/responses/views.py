from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from formfern.accounts.google_credentials import get_google_client
from formfern.core.views import AuthenticatedView
from formfern.responses.serializers import ResponseBatchSerializer, ResponseQuerySerializer
from formfern.responses.synchronization import fetch_response_batch


class ResponseListView(AuthenticatedView):
    @extend_schema(
        operation_id="listResponses",
        parameters=[ResponseQuerySerializer],
        responses=ResponseBatchSerializer,
    )
    def get(self, request: Request, form_id: str) -> Response:
        query = ResponseQuerySerializer.parse_input(request.query_params)
        client = get_google_client(self.user)
        return Response(fetch_response_batch(client, form_id, query["cursor"]))
