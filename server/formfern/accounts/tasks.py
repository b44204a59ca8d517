from celery import shared_task
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from formfern.accounts.models import DeviceSession, SignInAttempt


@shared_task
def delete_expired_sign_in_records() -> None:
    now = timezone.now()
    SignInAttempt.objects.filter(expires_at__lt=now).delete()
    DeviceSession.objects.filter(last_refreshed_at__lt=now - RefreshToken.lifetime).delete()
