import logging
from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from formfern.billing.entitlements import has_pro
from formfern.core.errors import ApiError
from formfern.forms.overview import invalidate_overview
from formfern.notifications import emails, watches
from formfern.notifications.models import ReceivedMessage, SocketConnection, Watch
from formfern.notifications.push import create_push_backend

logger = logging.getLogger(__name__)

# Pub/Sub's default retention, after which a message is never redelivered.
MESSAGE_RETENTION = timedelta(days=7)
ABANDONED_CONNECTION_AGE = timedelta(hours=1)


@shared_task
def announce_response(watch_id: int) -> None:
    watch = Watch.objects.filter(pk=watch_id).first()
    if watch is None:
        return
    invalidate_overview(watch.user_id, watch.form_id)
    registrations = watch.registrations.select_related("device_session")
    if not registrations or not has_pro(watch.user):
        return
    backend = create_push_backend()
    reached_count = sum(backend.send_new_response(registration) for registration in registrations)
    if reached_count == 0 and emails.claim_email_interval(watch):
        send_response_email.delay(watch_id)


# SMTP errors are subclasses of OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=30, max_retries=5)
def send_response_email(watch_id: int) -> None:
    if watch := Watch.objects.filter(pk=watch_id, is_email_enabled=True).first():
        emails.send_response_email(watch)


@shared_task
def renew_expiring_watches() -> None:
    for watch_id in watches.list_renewable_watches().values_list("pk", flat=True):
        renew_watch.delay(watch_id)


# The rate leaves most of the project's write quota at Google to people who are editing.
@shared_task(rate_limit="60/m")
def renew_watch(watch_id: int) -> None:
    if watch := watches.list_renewable_watches().filter(pk=watch_id).first():
        try:
            watches.renew_watch(watch)
        except ApiError as error:
            # The watch stays renewable, so the next scheduled run tries again.
            logger.warning("renewing watch_id=%s failed: %s", watch_id, error)


@shared_task
def delete_unused_records() -> None:
    now = timezone.now()
    ReceivedMessage.objects.filter(received_at__lt=now - MESSAGE_RETENTION).delete()
    SocketConnection.objects.filter(last_heartbeat_at__lt=now - ABANDONED_CONNECTION_AGE).delete()
    for watch in Watch.objects.filter(registrations=None):
        watches.delete_watch_if_unused(watch)
