from collections.abc import Sequence
from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from formfern.billing.permissions import IsPro
from formfern.core.views import AuthenticatedView, PublicView
from formfern.google_api import pubsub
from formfern.notifications import emails, watches
from formfern.notifications.response_events import enqueue_response_event
from formfern.notifications.serializers import WatchRegistrationSerializer, WatchRequestSerializer


class WatchListView(AuthenticatedView):
    def get_permissions(self) -> Sequence[BasePermission]:
        return [IsPro() if self.request.method == "POST" else IsAuthenticated()]

    @extend_schema(operation_id="listWatches", responses=WatchRegistrationSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the forms whose notifications are on for this device."""
        registrations = watches.list_registrations(self.device_session)
        return Response(WatchRegistrationSerializer(registrations, many=True).data)

    @extend_schema(
        operation_id="registerWatch",
        request=WatchRequestSerializer,
        responses=WatchRegistrationSerializer,
    )
    def post(self, request: Request) -> Response:
        """Turn a form's notifications on for this device, or renew them for seven days."""
        body = WatchRequestSerializer.parse_input(request.data)
        registration = watches.register_device(
            self.device_session, form_id=body["formId"], push_token=body["pushToken"]
        )
        return Response(WatchRegistrationSerializer(registration).data)


class WatchView(AuthenticatedView):
    @extend_schema(operation_id="deleteWatch", responses={204: None})
    def delete(self, request: Request, registration_id: UUID) -> Response:
        watches.unregister_device(self.device_session, registration_id)
        return Response(status=204)


class PubSubWebhookView(PublicView):
    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        pubsub.verify_push_token(request.headers.get("Authorization", "").removeprefix("Bearer "))
        if event := pubsub.decode_response_event(request.data):
            enqueue_response_event(event)
        return Response(status=204)


# The signed token authorizes the POST, which mail clients send without a cookie (RFC 8058).
@csrf_exempt
@require_http_methods(["GET", "HEAD", "POST"])
def handle_unsubscribe_request(request: HttpRequest) -> HttpResponse:
    """A GET only asks for confirmation, because mail scanners open every link."""
    watch_id = emails.decode_unsubscribe_token(request.GET.get("token", ""))
    if watch_id is None:
        return render(request, "notifications/unsubscribe.html", {"step": "invalid"}, status=404)
    if request.method != "POST":
        return render(request, "notifications/unsubscribe.html", {"step": "confirm"})
    emails.disable_emails(watch_id)
    return render(request, "notifications/unsubscribe.html", {"step": "done"})
