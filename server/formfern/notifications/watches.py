"""Turns notifications on and off, and keeps the watches at Google alive."""

import logging
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from formfern.accounts.google_credentials import get_google_client
from formfern.accounts.models import DeviceSession, User
from formfern.billing.models import Entitlement
from formfern.core.errors import ApiError, NotFoundError
from formfern.google_api import watches as google_watches
from formfern.google_api.errors import FormNotFoundError
from formfern.notifications.models import Watch, WatchRegistration

logger = logging.getLogger(__name__)

MAX_WATCH_COUNT = 500
RENEWAL_WINDOW = timedelta(hours=24)
RECENT_USE_PERIOD = timedelta(days=30)


class NotificationsUnavailableError(ApiError):
    status_code = 503
    default_code = "notifications_unavailable"


class WatchLimitError(ApiError):
    status_code = 409
    default_code = "watch_limit_reached"


def list_registrations(device_session: DeviceSession) -> QuerySet[WatchRegistration]:
    return device_session.watch_registrations.select_related("watch")


def register_device(
    device_session: DeviceSession, *, form_id: str, push_token: str
) -> WatchRegistration:
    """Turn notifications on. A repeat renews the watch and replaces `push_token`."""
    user = device_session.user
    if user.watches.exclude(form_id=form_id).count() >= MAX_WATCH_COUNT:
        raise WatchLimitError(f"an account can watch at most {MAX_WATCH_COUNT} forms")
    watch_fields = _activate_google_watch(user, form_id)
    with transaction.atomic():
        watch, _ = Watch.objects.update_or_create(user=user, form_id=form_id, defaults=watch_fields)
        registration, is_created = watch.registrations.update_or_create(
            device_session=device_session, defaults={"push_token": push_token}
        )
        if is_created:
            Watch.objects.filter(pk=watch.pk).update(is_email_enabled=True)
    return registration


def unregister_device(device_session: DeviceSession, registration_id: UUID) -> None:
    registration = list_registrations(device_session).filter(pk=registration_id).first()
    if registration is None:
        raise NotFoundError(f"this device has no registration with id={registration_id}")
    registration.delete()
    delete_watch_if_unused(registration.watch)


def delete_watch_if_unused(watch: Watch) -> None:
    with transaction.atomic():
        # The row lock waits for a concurrent register_device, whose registration must survive.
        locked_watch = Watch.objects.select_for_update().filter(pk=watch.pk).first()
        if locked_watch is None or locked_watch.registrations.exists():
            return
        locked_watch.delete()
    try:
        client = get_google_client(watch.user)
        google_watches.delete_watch(client, watch.form_id, watch.google_watch_id)
    except ApiError as error:
        # Its messages are ignored from now on, and Google ends it within seven days.
        logger.warning("deleting watch_id=%s at Google failed: %s", watch.pk, error)


def list_renewable_watches() -> QuerySet[Watch]:
    """List the expiring or lapsed watches of Pro accounts that used the app recently."""
    now = timezone.now()
    recent_sessions = DeviceSession.objects.filter(last_refreshed_at__gt=now - RECENT_USE_PERIOD)
    return (
        Watch.objects.filter(expires_at__lt=now + RENEWAL_WINDOW)
        .filter(user__in=recent_sessions.values("user"))
        .filter(user__in=Entitlement.objects.filter_current().values("user"))
        .exclude(registrations=None)
    )


def renew_watch(watch: Watch) -> None:
    Watch.objects.filter(pk=watch.pk).update(**_activate_google_watch(watch.user, watch.form_id))


def _activate_google_watch(user: User, form_id: str) -> dict[str, object]:
    """Return the Watch fields that Google sets. The watch of a form that is gone is deleted."""
    if not (settings.PUBSUB_TOPIC and settings.PUBSUB_SERVICE_ACCOUNT):
        raise NotificationsUnavailableError("PUBSUB_TOPIC or PUBSUB_SERVICE_ACCOUNT is not set")
    client = get_google_client(user)
    try:
        google_watch = google_watches.activate_watch(client, form_id, settings.PUBSUB_TOPIC)
    except FormNotFoundError:
        user.watches.filter(form_id=form_id).delete()
        raise
    return {"google_watch_id": google_watch.id, "expires_at": google_watch.expire_time}
