"""Calls to the `forms` resource of the Forms API."""

from collections.abc import Sequence

import msgspec
from django.conf import settings

from formfern.forms.edit_types import Edit
from formfern.forms.types import Form, PublishSettings
from formfern.google_api.client import GoogleClient
from formfern.google_api.edit_encoding import encode_edit
from formfern.google_api.form_decoding import GoogleJson, decode_form, decode_publish_settings

FIELDS_WITHOUT_ITEMS = "formId,revisionId,responderUri,info,settings,publishSettings"


class _BatchUpdateReply(msgspec.Struct):
    form: GoogleJson


def fetch_form(client: GoogleClient, form_id: str) -> Form:
    return decode_form(client.request_form_json("GET", form_id, "", GoogleJson))


def fetch_form_without_items(client: GoogleClient, form_id: str) -> Form:
    params = {"fields": FIELDS_WITHOUT_ITEMS}
    return decode_form(client.request_form_json("GET", form_id, "", GoogleJson, params=params))


def create_unpublished_form(client: GoogleClient, title: str) -> Form:
    form = client.request_json(
        "POST",
        f"{settings.GOOGLE_FORMS_URL}/v1/forms",
        GoogleJson,
        params={"unpublished": True},
        json={"info": {"title": title, "documentTitle": title}},
    )
    return decode_form(form)


def send_edits(
    client: GoogleClient, form_id: str, edits: Sequence[Edit], *, revision_id: str | None = None
) -> Form | None:
    """Return the updated form, or None, without a call, if `edits` change nothing."""
    requests = [request for edit in edits for request in encode_edit(edit)]
    if not requests:
        return None
    body: GoogleJson = {"requests": requests, "includeFormInResponse": True}
    if revision_id is not None:
        body["writeControl"] = {"requiredRevisionId": revision_id}
    reply = client.request_form_json("POST", form_id, ":batchUpdate", _BatchUpdateReply, json=body)
    return decode_form(reply.form)


def publish_form(client: GoogleClient, form_id: str, *, is_accepting: bool) -> PublishSettings:
    publish_state = {"isPublished": True, "isAcceptingResponses": is_accepting}
    body = {"publishSettings": {"publishState": publish_state}, "updateMask": "publishState"}
    return decode_publish_settings(
        client.request_form_json("POST", form_id, ":setPublishSettings", GoogleJson, json=body)
    )
