from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from formfern.accounts.google_credentials import can_list_drive_forms, get_google_client
from formfern.core.views import AuthenticatedView
from formfern.forms.creation import create_form
from formfern.forms.edit_serializers import BatchUpdateSerializer
from formfern.forms.editing import apply_edits
from formfern.forms.importing import import_form
from formfern.forms.item_serializers import FormSerializer, PublishStateSerializer
from formfern.forms.overview import fetch_overview
from formfern.forms.publishing import set_accepting_responses
from formfern.forms.serializers import (
    DriveFormPageSerializer,
    DriveFormQuerySerializer,
    FormCreationSerializer,
    FormImportSerializer,
    FormOverviewSerializer,
    PublishStateChangeSerializer,
)
from formfern.google_api.drive import list_editable_forms
from formfern.google_api.forms import fetch_form


class FormCreationView(AuthenticatedView):
    @extend_schema(
        operation_id="createForm", request=FormCreationSerializer, responses={201: FormSerializer}
    )
    def post(self, request: Request) -> Response:
        """Create and publish a form. Any number of requests with one key leave one form."""
        draft = FormCreationSerializer.parse_input(request.data)
        idempotency_key = draft.pop("idempotencyKey")
        form = create_form(get_google_client(self.user), idempotency_key, draft)
        return Response(form, status=201)


class FormView(AuthenticatedView):
    @extend_schema(operation_id="getForm", responses=FormSerializer)
    def get(self, request: Request, form_id: str) -> Response:
        return Response(fetch_form(get_google_client(self.user), form_id))


class BatchUpdateView(AuthenticatedView):
    @extend_schema(
        operation_id="batchUpdateForm", request=BatchUpdateSerializer, responses=FormSerializer
    )
    def post(self, request: Request, form_id: str) -> Response:
        body = BatchUpdateSerializer.parse_input(request.data)
        client = get_google_client(self.user)
        return Response(apply_edits(client, form_id, body["revisionId"], body["edits"]))


class PublishStateView(AuthenticatedView):
    @extend_schema(
        operation_id="setPublishState",
        request=PublishStateChangeSerializer,
        responses=PublishStateSerializer,
    )
    def put(self, request: Request, form_id: str) -> Response:
        is_accepting = PublishStateChangeSerializer.parse_input(request.data)["acceptingResponses"]
        client = get_google_client(self.user)
        return Response(set_accepting_responses(client, form_id, is_accepting=is_accepting))


class FormOverviewView(AuthenticatedView):
    @extend_schema(operation_id="getFormOverview", responses=FormOverviewSerializer)
    def get(self, request: Request, form_id: str) -> Response:
        overview = fetch_overview(get_google_client(self.user), form_id)
        return Response(FormOverviewSerializer(overview).data)


class DriveFormListView(AuthenticatedView):
    @extend_schema(
        operation_id="listDriveForms",
        parameters=[DriveFormQuerySerializer],
        responses=DriveFormPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = DriveFormQuerySerializer.parse_input(request.query_params)
        page = list_editable_forms(
            get_google_client(self.user), search_text=query["q"], page_token=query["pageToken"]
        )
        body = {
            "forms": page.files,
            "nextPageToken": page.next_page_token,
            "canListAllForms": can_list_drive_forms(self.user),
        }
        return Response(DriveFormPageSerializer(body).data)


class FormImportView(AuthenticatedView):
    @extend_schema(
        operation_id="importForm", request=FormImportSerializer, responses=FormSerializer
    )
    def post(self, request: Request) -> Response:
        body = FormImportSerializer.parse_input(request.data)
        return Response(import_form(self.user, body["text"]))
