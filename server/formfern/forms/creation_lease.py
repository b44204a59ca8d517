"""Lets one request at a time work on a form creation, across all server processes."""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from django.utils import timezone

from formfern.core.database import release_database_connection
from formfern.forms.errors import CreationInProgressError
from formfern.forms.models import FormCreation

# Longer than the timeouts of all the Google calls in one creation together.
LEASE_DURATION = timedelta(minutes=2)
ACQUIRE_TIMEOUT_SECONDS = 10.0
POLL_INTERVAL_SECONDS = 0.1


@contextmanager
def lease_creation(user_id: int, idempotency_key: str) -> Iterator[FormCreation]:
    creation, _ = FormCreation.objects.get_or_create(
        user_id=user_id, idempotency_key=idempotency_key
    )
    deadline = time.monotonic() + ACQUIRE_TIMEOUT_SECONDS
    while not _acquire_lease(creation):
        if time.monotonic() >= deadline:
            raise CreationInProgressError
        release_database_connection()
        time.sleep(POLL_INTERVAL_SECONDS)
    try:
        creation.refresh_from_db()
        yield creation
    finally:
        FormCreation.objects.filter(pk=creation.pk).update(lease_expires_at=None)


def _acquire_lease(creation: FormCreation) -> bool:
    now = timezone.now()
    unleased = FormCreation.objects.filter(pk=creation.pk).exclude(lease_expires_at__gt=now)
    return unleased.update(lease_expires_at=now + LEASE_DURATION) == 1
