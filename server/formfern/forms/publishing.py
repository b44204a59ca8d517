from formfern.forms.errors import LegacyFormError
from formfern.forms.types import PublishSettings
from formfern.google_api.client import GoogleClient
from formfern.google_api.forms import fetch_form_without_items, publish_form
from formfern.submissions.structure import invalidate_structure


def set_accepting_responses(
    client: GoogleClient, form_id: str, *, is_accepting: bool
) -> PublishSettings:
    """Open or close a form. Who may respond is a Drive permission, which this never changes."""
    publish_state = fetch_form_without_items(client, form_id)["publishState"]
    if publish_state == "legacy":
        raise LegacyFormError(f"form_id={form_id!r} has no publish settings")
    if publish_state == "unpublished" and not is_accepting:
        # Writing the closed state would publish the form.
        return {"publishState": "unpublished", "acceptingResponses": False}
    try:
        return publish_form(client, form_id, is_accepting=is_accepting)
    finally:
        invalidate_structure(client.user_id, form_id)
