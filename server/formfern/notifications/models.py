import uuid

from django.db import models
from django.utils import timezone

from formfern.accounts.models import DeviceSession, User


class Watch(models.Model):
    """One user's watch on one form at Google, shared by that user's devices."""

    user = models.ForeignKey(User, models.CASCADE, related_name="watches")
    form_id = models.CharField(max_length=200)
    google_watch_id = models.CharField(max_length=200, db_index=True)
    expires_at = models.DateTimeField()
    is_email_enabled = models.BooleanField(default=True)
    last_emailed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="one_watch_per_user_and_form", fields=["user", "form_id"])
        ]

    def __str__(self) -> str:
        return f"Watch(user_id={self.user_id}, form_id={self.form_id})"


class WatchRegistration(models.Model):
    """One device's notification switch for one form."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    watch = models.ForeignKey(Watch, models.CASCADE, related_name="registrations")
    device_session = models.ForeignKey(
        DeviceSession, models.CASCADE, related_name="watch_registrations"
    )
    push_token = models.TextField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_registration_per_watch_and_device", fields=["watch", "device_session"]
            )
        ]

    def __str__(self) -> str:
        return f"WatchRegistration(watch_id={self.watch_id})"


class SocketConnection(models.Model):
    """One authenticated WebSocket. A crashed server leaves the row, so its age is what counts."""

    channel_name = models.CharField(max_length=200, primary_key=True)
    device_session = models.ForeignKey(DeviceSession, models.CASCADE)
    last_heartbeat_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"SocketConnection(channel_name={self.channel_name})"


class ReceivedMessage(models.Model):
    """A Pub/Sub message that was handed to Celery, kept to recognize its redelivery."""

    message_id = models.TextField(primary_key=True)
    watch = models.ForeignKey(Watch, models.CASCADE)
    received_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return f"ReceivedMessage(message_id={self.message_id})"
