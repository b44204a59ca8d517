"""Creates a form so that failures and repeats leave exactly one in Drive, or none."""

import hashlib
import logging
from datetime import timedelta

import msgspec

from formfern.core.errors import ApiError
from formfern.forms.creation_lease import lease_creation
from formfern.forms.draft_writing import is_resumable, prepare_draft, write_draft
from formfern.forms.models import FormCreation
from formfern.forms.types import Form, FormDraft
from formfern.google_api import drive
from formfern.google_api.client import GoogleClient
from formfern.google_api.errors import FormNotFoundError
from formfern.google_api.forms import create_unpublished_form, fetch_form, publish_form
from formfern.google_api.responses import count_responses

logger = logging.getLogger(__name__)

MAX_CLOCK_SKEW = timedelta(seconds=30)


def create_form(client: GoogleClient, idempotency_key: str, draft: FormDraft) -> Form:
    """Return a published form with the content of `draft`, open to anyone with the link."""
    draft = prepare_draft(draft)
    with lease_creation(client.user_id, idempotency_key) as creation:
        form = _find_created_form(client, creation)
        if form and creation.draft_digest != _compute_digest(draft):
            _trash_superseded_form(client, form["formId"])
            form = None
        if form and creation.is_complete:
            drive.set_trashed(client, form["formId"], is_trashed=False)
            return form
        try:
            if form and is_resumable(form, draft):
                drive.set_trashed(client, form["formId"], is_trashed=False)
            else:
                form = _start_form(client, creation, draft)
            return _complete_form(client, creation, form, draft)
        except ApiError:
            _trash_incomplete_form(client, creation)
            raise


def _start_form(client: GoogleClient, creation: FormCreation, draft: FormDraft) -> Form:
    creation.draft_digest = _compute_digest(draft)
    creation.title_digest = _compute_digest(draft["title"].split())
    creation.form_id = ""
    creation.is_complete = False
    creation.save()
    form = create_unpublished_form(client, draft["title"])
    _store_form_id(creation, form["formId"])
    return form


def _complete_form(
    client: GoogleClient, creation: FormCreation, form: Form, draft: FormDraft
) -> Form:
    form = write_draft(client, form, draft)
    publish_settings = publish_form(client, form["formId"], is_accepting=True)
    drive.allow_anyone_to_respond(client, form["formId"])
    creation.is_complete = True
    creation.save(update_fields=["is_complete"])
    return {**form, **publish_settings}


def _trash_superseded_form(client: GoogleClient, form_id: str) -> None:
    """The user changed the draft after a lost reply. A form that is already in use stays."""
    if count_responses(client, form_id) == 0:
        drive.set_trashed(client, form_id, is_trashed=True)


def _trash_incomplete_form(client: GoogleClient, creation: FormCreation) -> None:
    """A repeat restores the form from the trash, and resumes it even if this fails."""
    try:
        if creation.form_id or _recover_form(client, creation):
            drive.set_trashed(client, creation.form_id, is_trashed=True)
    except ApiError as error:
        logger.warning("trashing failed: creation_id=%s, code=%s", creation.pk, error.default_code)


def _find_created_form(client: GoogleClient, creation: FormCreation) -> Form | None:
    if not creation.form_id:
        return _recover_form(client, creation) if creation.title_digest else None
    try:
        return fetch_form(client, creation.form_id)
    except FormNotFoundError:
        return None


def _recover_form(client: GoogleClient, creation: FormCreation) -> Form | None:
    """Find the empty form that Google created if its reply, with the form id, was lost."""
    for file in drive.list_editable_forms(client).files:
        is_candidate = (
            file.modified_time >= creation.created_at - MAX_CLOCK_SKEW
            and _compute_digest(file.name.split()) == creation.title_digest
            and not FormCreation.objects.filter(user_id=client.user_id, form_id=file.id).exists()
        )
        if is_candidate and _is_untouched(form := fetch_form(client, file.id)):
            _store_form_id(creation, file.id)
            return form
    return None


def _is_untouched(form: Form) -> bool:
    return form["publishState"] == "unpublished" and not (form["items"] or form["description"])


def _store_form_id(creation: FormCreation, form_id: str) -> None:
    creation.form_id = form_id
    creation.save(update_fields=["form_id"])


def _compute_digest(value: object) -> str:
    return hashlib.sha256(msgspec.json.encode(value, order="sorted")).hexdigest()
