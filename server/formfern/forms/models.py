from django.db import models
from django.utils import timezone

from formfern.accounts.models import User
from formfern.core.serializers import MAX_ID_LENGTH


class FormCreation(models.Model):
    """The progress of one `POST /forms`, so that a repeat resumes it. It holds no form content."""

    user = models.ForeignKey(User, models.CASCADE)
    idempotency_key = models.CharField(max_length=MAX_ID_LENGTH)
    # Both are set just before Google is asked for the form.
    draft_digest = models.CharField(max_length=64, blank=True)
    title_digest = models.CharField(max_length=64, blank=True)
    form_id = models.CharField(max_length=MAX_ID_LENGTH, blank=True)
    is_complete = models.BooleanField(default=False)
    # A lease instead of a row lock, which would hold a database connection while Google answers.
    lease_expires_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "idempotency_key"], name="unique_form_creation_key"
            )
        ]

    def __str__(self) -> str:
        return f"FormCreation(id={self.pk})"
