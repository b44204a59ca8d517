"""The email that announces responses when no device can be reached. It holds no answers."""

import logging
from datetime import timedelta

from django.conf import settings
from django.core import signing
from django.core.mail import EmailMessage
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils import timezone
from django.utils.text import Truncator

from formfern.accounts.google_credentials import get_google_client
from formfern.core.errors import ApiError
from formfern.google_api.forms import fetch_form
from formfern.notifications.models import Watch

logger = logging.getLogger(__name__)

MIN_EMAIL_INTERVAL = timedelta(hours=1)
MAX_TITLE_LENGTH = 100
UNSUBSCRIBE_SALT = "notifications.unsubscribe"


def claim_email_interval(watch: Watch) -> bool:
    """Return True to one caller per MIN_EMAIL_INTERVAL, however many workers ask at once."""
    now = timezone.now()
    unclaimed = Watch.objects.exclude(last_emailed_at__gt=now - MIN_EMAIL_INTERVAL)
    return unclaimed.filter(pk=watch.pk, is_email_enabled=True).update(last_emailed_at=now) == 1


def send_response_email(watch: Watch) -> None:
    token = signing.dumps(watch.pk, salt=UNSUBSCRIBE_SALT)
    # Django logs the path of a failed request, but not its query.
    unsubscribe_url = settings.PUBLIC_URL + reverse("unsubscribe", query={"token": token})
    form_name = _fetch_form_name(watch)
    context = {"form_name": form_name, "unsubscribe_url": unsubscribe_url}
    EmailMessage(
        subject=f"New response to {form_name}",
        body=render_to_string("notifications/response_email.txt", context),
        to=[watch.user.email],
        headers={
            "Auto-Submitted": "auto-generated",
            "List-Unsubscribe": f"<{unsubscribe_url}>",
            "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
        },
    ).send()


def decode_unsubscribe_token(token: str) -> int | None:
    """Return the id of the watch, or None if this server did not sign `token`."""
    try:
        return int(signing.loads(token, salt=UNSUBSCRIBE_SALT))
    except signing.BadSignature:
        return None


def disable_emails(watch_id: int) -> None:
    Watch.objects.filter(pk=watch_id).update(is_email_enabled=False)


def _fetch_form_name(watch: Watch) -> str:
    """The server stores no titles. Without one from Google, the email is sent all the same."""
    try:
        title = fetch_form(get_google_client(watch.user), watch.form_id)["title"]
    except ApiError as error:
        logger.warning("reading the title for watch_id=%s failed: %s", watch.pk, error)
        title = ""
    single_line_title = Truncator(" ".join(title.split())).chars(MAX_TITLE_LENGTH)
    return f"“{single_line_title}”" if single_line_title else "one of your forms"
