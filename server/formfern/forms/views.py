from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from formfern.accounts.google_credentials import get_google_client
from formfern.core.views import AuthenticatedView
from formfern.forms.item_serializers import FormSerializer
from formfern.google_api.forms import fetch_form


class FormView(AuthenticatedView):
    @extend_schema(operation_id="getForm", responses=FormSerializer)
    def get(self, request: Request, form_id: str) -> Response:
        return Response(fetch_form(get_google_client(self.user), form_id))
