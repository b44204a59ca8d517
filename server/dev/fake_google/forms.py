"""The `forms` resource of the Forms API, apart from batchUpdate."""

import secrets

from dev.environment import FAKES_URL
from dev.fake_google.api import ApiCall, build_api_route
from dev.fake_google.errors import check_argument
from dev.fake_google.items import assign_missing_ids
from dev.fake_google.state import GoogleState, Json, StoredForm, get_current_time
from dev.fake_google.wire_format import omit_defaults


def store_form(state: GoogleState, owner_email: str, content: Json) -> StoredForm:
    """Store `content` under a new form id. Item and question ids are kept where present."""
    form_id = f"1{secrets.token_urlsafe(32)}"
    responder_id = f"1FAIpQLS{secrets.token_urlsafe(36)}"
    form = omit_defaults(content) | {
        "formId": form_id,
        "revisionId": generate_revision_id(),
        "responderUri": f"{FAKES_URL}/forms/d/e/{responder_id}/viewform",
    }
    info = form.setdefault("info", {})
    info.setdefault("documentTitle", info.get("title", "Untitled form"))
    for item in form.get("items", []):
        assign_missing_ids(item)
    stored = StoredForm(form, owner_email, responder_id, secrets.token_hex(8), get_current_time())
    state.forms_by_id[form_id] = stored
    return stored


def generate_revision_id() -> str:
    return secrets.token_hex(4)


def create_form(call: ApiCall) -> Json:
    info = call.body.get("info", {})
    check_argument(info.get("title"), "info.title is required")
    check_argument(
        set(call.body) == {"info"} and set(info) <= {"title", "documentTitle"},
        "Only info.title and info.documentTitle can be set when creating a form.",
    )
    is_published = call.request.query_params.get("unpublished") != "true"
    is_workspace = call.state.accounts_by_email[call.token.email].is_workspace
    content = {
        "info": {"documentTitle": "Untitled form", **info},
        "settings": {"emailCollectionType": "VERIFIED" if is_workspace else "DO_NOT_COLLECT"},
        "publishSettings": {
            "publishState": {"isPublished": is_published, "isAcceptingResponses": is_published}
        },
    }
    stored = store_form(call.state, call.token.email, content)
    stored.is_created_by_app = True
    return stored.form


def get_form(call: ApiCall) -> Json:
    return call.get_editable_form().form


def set_publish_settings(call: ApiCall) -> Json:
    form = call.get_editable_form().form
    check_argument("publishSettings" in form, "Legacy forms do not support publish settings.")
    check_argument(
        call.body.get("updateMask") in ("publishState", "*"), "updateMask must be publishState"
    )
    publish_state = omit_defaults(call.body.get("publishSettings", {}).get("publishState", {}))
    check_argument(
        publish_state.get("isPublished") or not publish_state.get("isAcceptingResponses"),
        "An unpublished form cannot accept responses.",
    )
    form["publishSettings"] = {"publishState": publish_state}
    return {"formId": form["formId"], "publishSettings": form["publishSettings"]}


routes = [
    build_api_route("forms.forms.create", create_form),
    build_api_route("forms.forms.get", get_form),
    build_api_route("forms.forms.setPublishSettings", set_publish_settings),
]
