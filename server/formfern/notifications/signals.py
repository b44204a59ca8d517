from django.db import transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver

from formfern.accounts.models import DeviceSession
from formfern.notifications.device_events import build_device_group_name, send_group_event


@receiver(post_delete, sender=DeviceSession)
def close_device_sockets(instance: DeviceSession, **kwargs: object) -> None:
    """If Redis is down, the socket's next heartbeat closes it instead."""
    group_name = build_device_group_name(instance)
    transaction.on_commit(lambda: send_group_event(group_name, {"type": "end.session"}))
