from django.db import transaction
from kombu.exceptions import OperationalError as BrokerError

from formfern.core.errors import ServerUnavailableError
from formfern.google_api.pubsub import ResponseEvent
from formfern.notifications.models import ReceivedMessage, Watch
from formfern.notifications.tasks import announce_response


def enqueue_response_event(event: ResponseEvent) -> None:
    """Hand `event` to Celery once, however often Pub/Sub delivers it."""
    watch = Watch.objects.filter(google_watch_id=event.watch_id, form_id=event.form_id).first()
    if watch is None:
        return
    try:
        # A failed hand-over rolls the record back, so that the redelivery is accepted.
        with transaction.atomic():
            _, is_first_delivery = ReceivedMessage.objects.get_or_create(
                message_id=event.message_id, defaults={"watch": watch}
            )
            if is_first_delivery:
                announce_response.delay(watch.pk)
    except BrokerError as error:
        raise ServerUnavailableError("the task broker is unavailable") from error
