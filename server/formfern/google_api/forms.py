"""Calls to the `forms` resource of the Forms API."""

from formfern.forms.types import Form
from formfern.google_api.client import GoogleClient
from formfern.google_api.form_decoding import GoogleJson, decode_form


def fetch_form(client: GoogleClient, form_id: str) -> Form:
    return decode_form(client.request_form_json("GET", form_id, "", GoogleJson))
