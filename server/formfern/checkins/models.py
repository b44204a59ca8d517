from django.conf import settings
from django.db import models

from formfern.core.serializers import MAX_ID_LENGTH


class CheckIn(models.Model):
    """One tap on a guest, on one phone. It holds ids and times, and no name or answer.

    A row is never removed and an undo is never reversed, so phones can send in any order. Checking
    the guest in again adds another row.
    """

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="check_ins"
    )
    form_id = models.CharField(max_length=MAX_ID_LENGTH)
    # For a walk-in, this is also the `local_id` of its submission.
    check_in_id = models.UUIDField()
    # A response id, or the first `local_id` of a walk-in.
    guest_id = models.CharField(max_length=MAX_ID_LENGTH)
    # By the phone's clock. It is displayed, and decides no conflict.
    checked_in_at_ms = models.BigIntegerField()
    is_undone = models.BooleanField()
    is_walk_in = models.BooleanField()
    # The response that Google made of a walk-in's submission, once it is found.
    response_id = models.CharField(max_length=MAX_ID_LENGTH, blank=True)
    response_searched_at = models.DateTimeField(null=True)
    # Increases with each change in the account. Phones read the rows after their last one.
    sequence_number = models.BigIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["user", "form_id", "check_in_id"], name="unique_check_in_per_form"
            )
        ]
        indexes = [
            models.Index(fields=["user", "sequence_number"]),
            models.Index(
                fields=["user", "form_id"],
                condition=models.Q(is_walk_in=True),
                name="walk_ins_by_form",
            ),
        ]

    def __str__(self) -> str:
        return str(self.check_in_id)
