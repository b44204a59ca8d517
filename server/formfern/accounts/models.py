import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.utils import timezone


class User(AbstractBaseUser):
    # Google's `sub` claim. The email can change or be reassigned, so it is for display only.
    provider_user_id = models.CharField(max_length=255, unique=True)
    email = models.EmailField()
    display_name = models.TextField(blank=True)
    created_at = models.DateTimeField(auto_now_add=True)

    USERNAME_FIELD = "provider_user_id"

    objects = models.Manager["User"]()


class GoogleCredential(models.Model):
    user = models.OneToOneField(User, models.CASCADE, related_name="google_credential")
    encrypted_access_token = models.TextField()
    encrypted_refresh_token = models.TextField(blank=True)
    access_token_expires_at = models.DateTimeField()
    scopes = models.JSONField(default=list)

    def __str__(self) -> str:
        return f"GoogleCredential(user_id={self.user_id})"


class DeviceSession(models.Model):
    """One signed-in device. Its JWTs are valid only while this row exists."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, models.CASCADE, related_name="device_sessions")
    last_refreshed_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"DeviceSession(user_id={self.user_id})"


class SignInAttempt(models.Model):
    """A sign-in between `/auth/start` and `/auth/callback`."""

    state = models.CharField(max_length=64, unique=True)
    # Set when a signed-in device asks for the Drive listing scope.
    device_session = models.ForeignKey(DeviceSession, models.CASCADE, null=True)
    redirect_uri = models.TextField(blank=True)
    code_challenge = models.CharField(max_length=43, blank=True)
    # Both are set once Google has confirmed the identity.
    user = models.ForeignKey(User, models.CASCADE, null=True)
    code_digest = models.CharField(max_length=43, blank=True, db_index=True)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"SignInAttempt(id={self.pk})"
