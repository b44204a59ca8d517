"""The interface between the server and a push service, and the WebSocket implementation."""

from datetime import timedelta
from typing import Protocol

from django.conf import settings
from django.utils import timezone
from django.utils.module_loading import import_string

from formfern.notifications.device_events import build_device_group_name, send_group_event
from formfern.notifications.models import SocketConnection, WatchRegistration

# The app sends a heartbeat every 25 seconds.
MAX_HEARTBEAT_AGE = timedelta(seconds=60)


class PushBackend(Protocol):
    def send_new_response(self, registration: WatchRegistration) -> bool:
        """Notify one device, and return whether it was reached. If none is, an email is sent."""


class ChannelsPushBackend:
    """Reaches a device only while the app is open, and needs no push token."""

    def send_new_response(self, registration: WatchRegistration) -> bool:
        is_connected = SocketConnection.objects.filter(
            device_session=registration.device_session,
            last_heartbeat_at__gt=timezone.now() - MAX_HEARTBEAT_AGE,
        ).exists()
        return is_connected and send_group_event(
            build_device_group_name(registration.device_session),
            {"type": "forward.response", "form_id": registration.watch.form_id},
        )


def create_push_backend() -> PushBackend:
    backend: PushBackend = import_string(settings.PUSH_BACKEND)()
    return backend
