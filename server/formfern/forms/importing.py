from formfern.accounts.google_credentials import can_list_drive_forms, get_google_client
from formfern.accounts.models import User
from formfern.forms.errors import (
    DriveListingRequiredError,
    FormNotImportableError,
    LinkNotRecognizedError,
)
from formfern.forms.responder_index import ResponderIndex
from formfern.forms.types import Form
from formfern.google_api.client import GoogleClient
from formfern.google_api.errors import FormNotFoundError, ProviderRejectedError
from formfern.google_api.forms import fetch_form
from formfern.google_api.links import FileLink, find_link, resolve_link


def import_form(user: User, text: str) -> Form:
    """Return the form that the link in `text` names, if `user` can edit it."""
    link = find_link(text)
    if link is None:
        raise LinkNotRecognizedError
    target = resolve_link(link)
    if target is None:
        raise FormNotImportableError
    client = get_google_client(user)
    index = ResponderIndex(client)
    form_id = target.file_id if isinstance(target, FileLink) else index.find_form_id(target)
    if form_id is None:
        raise FormNotImportableError if can_list_drive_forms(user) else DriveListingRequiredError
    form = _fetch_editable_form(client, form_id)
    index.add_form(form)
    return form


def _fetch_editable_form(client: GoogleClient, file_id: str) -> Form:
    try:
        return fetch_form(client, file_id)
    except (FormNotFoundError, ProviderRejectedError) as error:
        raise FormNotImportableError from error
