from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from formfern.forms.models import FormCreation

FORM_CREATION_RETENTION = timedelta(days=7)


@shared_task
def delete_expired_form_creations() -> None:
    FormCreation.objects.filter(created_at__lt=timezone.now() - FORM_CREATION_RETENTION).delete()
