"""The `/_control` routes, through which tests set up and inspect the fake."""

import msgspec
from starlette.requests import Request
from starlette.responses import Response
from starlette.routing import Route

from dev.fake_google import oauth
from dev.fake_google.api import build_json_response
from dev.fake_google.faults import Fault
from dev.fake_google.forms import generate_revision_id, store_form
from dev.fake_google.items import assign_missing_ids
from dev.fake_google.responses import record_response
from dev.fake_google.state import (
    ANYONE_RESPONDER_PERMISSION,
    StoredForm,
    get_current_time,
    get_state,
)
from dev.fake_google.watches import publish_response_event
from dev.fake_google.wire_format import omit_defaults


async def create_account(request: Request) -> Response:
    """Body: `{email, name?, scopes?}`. Also returns tokens for `scopes`."""
    state, body = get_state(request), await request.json()
    account = oauth.add_account(state, body["email"], body.get("name", "Test Account"))
    account.granted_scopes |= set(body.get("scopes", []))
    tokens = oauth.issue_tokens(
        state, account.email, account.granted_scopes, has_refresh_token=True
    )
    return build_json_response({"subject": account.subject, "name": account.name, "tokens": tokens})


async def revoke_account_grant(request: Request) -> Response:
    oauth.revoke_grant(get_state(request), request.path_params["email"])
    return build_json_response({})


async def create_form(request: Request) -> Response:
    """Body: `{ownerEmail, form}`, with the optional keys read below. No rule is enforced."""
    body = await request.json()
    stored = store_form(get_state(request), body["ownerEmail"], body["form"])
    stored.responses = omit_defaults(body.get("responses", []))
    stored.editor_emails = body.get("editorEmails", [])
    stored.viewer_emails = body.get("viewerEmails", [])
    stored.responder_permissions = body.get("responderPermissions", [ANYONE_RESPONDER_PERMISSION])
    stored.web_settings = body.get("webSettings", {})
    stored.is_created_by_app = body.get("isCreatedByApp", False)
    return build_json_response(
        {
            "formId": stored.form["formId"],
            "responderUri": stored.form["responderUri"],
            "shortCode": stored.short_code,
        }
    )


async def get_form(request: Request) -> Response:
    stored = _get_stored_form(request)
    return build_json_response({"form": stored.form, "responses": stored.responses})


async def edit_form(request: Request) -> Response:
    """Replace top-level fields of the form, as an edit in the web editor would."""
    form = _get_stored_form(request).form
    form.update(omit_defaults(await request.json()), revisionId=generate_revision_id())
    for item in form.get("items", []):
        assign_missing_ids(item)
    return build_json_response({})


async def delete_form(request: Request) -> Response:
    del get_state(request).forms_by_id[request.path_params["form_id"]]
    return build_json_response({})


async def add_response(request: Request) -> Response:
    """Body: `{answers: {questionId: [value]}, email?}`. Grades and announces it like a real one."""
    stored, body = _get_stored_form(request), await request.json()
    record_response(stored, body["answers"], email=body.get("email", ""), time=get_current_time())
    publish_response_event(stored)
    return build_json_response(stored.responses[-1])


async def replace_responses(request: Request) -> Response:
    _get_stored_form(request).responses = omit_defaults((await request.json())["responses"])
    return build_json_response({})


async def add_fault(request: Request) -> Response:
    request.app.state.injector.faults.append(msgspec.json.decode(await request.body(), type=Fault))
    return build_json_response({})


async def clear_faults(request: Request) -> Response:
    request.app.state.injector.faults.clear()
    return build_json_response({})


async def list_requests(request: Request) -> Response:
    return build_json_response(list(request.app.state.injector.requests))


def _get_stored_form(request: Request) -> StoredForm:
    return get_state(request).forms_by_id[request.path_params["form_id"]]


routes = [
    Route("/_control/accounts", create_account, methods=["POST"]),
    Route("/_control/accounts/{email}/grant", revoke_account_grant, methods=["DELETE"]),
    Route("/_control/forms", create_form, methods=["POST"]),
    Route("/_control/forms/{form_id}", get_form),
    Route("/_control/forms/{form_id}", edit_form, methods=["PATCH"]),
    Route("/_control/forms/{form_id}", delete_form, methods=["DELETE"]),
    Route("/_control/forms/{form_id}/responses", add_response, methods=["POST"]),
    Route("/_control/forms/{form_id}/responses", replace_responses, methods=["PUT"]),
    Route("/_control/faults", add_fault, methods=["POST"]),
    Route("/_control/faults", clear_faults, methods=["DELETE"]),
    Route("/_control/requests", list_requests),
]
