"""The page that respondents fill in. It never de-duplicates."""

from functools import lru_cache
from urllib.parse import parse_qs

import msgspec
from starlette.requests import Request
from starlette.responses import HTMLResponse, RedirectResponse, Response
from starlette.routing import Route

from dev.fake_google.pages import render_page
from dev.fake_google.responder_answers import (
    Fields,
    InvalidPostError,
    find_next_page_index,
    read_answers,
    read_email,
    read_page_history,
)
from dev.fake_google.responder_form import ResponderForm, build_page_data, build_responder_form
from dev.fake_google.responses import record_response
from dev.fake_google.state import (
    ANYONE_RESPONDER_PERMISSION,
    StoredForm,
    get_current_time,
    get_state,
)
from dev.fake_google.watches import publish_response_event

LEGACY_PUBLISH_SETTINGS = {"publishState": {"isPublished": True, "isAcceptingResponses": True}}


async def handle_responder_request(request: Request) -> Response:
    responder_id = request.path_params["responder_id"]
    forms = get_state(request).forms_by_id.values()
    stored = next((form for form in forms if form.responder_id == responder_id), None)
    if stored is None:
        return render_page("message.html", status_code=404, title="File not found")
    if stored.is_trashed:
        return render_page("message.html", status_code=410, title="This file has been deleted")
    publish_state = stored.form.get("publishSettings", LEGACY_PUBLISH_SETTINGS)["publishState"]
    is_public = ANYONE_RESPONDER_PERMISSION in stored.responder_permissions
    if not (publish_state.get("isPublished") and is_public):
        return _render_sign_in_page()
    if not publish_state.get("isAcceptingResponses"):
        return RedirectResponse(f"/forms/d/e/{responder_id}/closedform", 302)
    form = _decode_form(msgspec.json.encode([stored.form, stored.web_settings]))
    if request.method == "POST":
        return await _handle_post(request, stored, form)
    return HTMLResponse(_render_first_page(form))


async def show_closed_page(request: Request) -> Response:
    return render_page("message.html", title="This form is no longer accepting responses")


async def _handle_post(request: Request, stored: StoredForm, form: ResponderForm) -> Response:
    if form.requires_sign_in():
        return _render_sign_in_page()
    fields = parse_qs((await request.body()).decode())
    page_history = [0]
    try:
        page_history = read_page_history(form, fields)
        email = read_email(form, fields)
        answers = read_answers(form, fields, page_history)
    except InvalidPostError as error:
        return _render_form(form, page_history, fields, error_message=str(error))
    next_page_index = find_next_page_index(form, page_history[-1], answers)
    if "continue" in fields and next_page_index is not None:
        return _render_form(form, [*page_history, next_page_index], fields)
    if form.web_settings.get("alwaysSendsCopy"):
        return _render_form(form, page_history, fields)
    record_response(stored, answers, email=email, time=get_current_time())
    publish_response_event(stored)
    return render_page("responder_confirmation.html", form=form)


def _render_sign_in_page() -> Response:
    return render_page("message.html", status_code=401, title="Sign in to continue")


def _render_form(
    form: ResponderForm, page_history: list[int], fields: Fields, error_message: str = ""
) -> HTMLResponse:
    """Show the last page of `page_history`. The fields of other pages become hidden inputs."""
    page_index = page_history[-1]
    entries = [entry for item in form.pages[page_index].items for entry in item.entries]
    asks_email = page_index == 0 and form.email_collection == "RESPONDER_INPUT"
    shown_names = {"pageHistory", "continue"} | ({"emailAddress"} if asks_email else set())
    for entry in entries:
        shown_names |= {entry.name, f"{entry.name}.other_option_response"}
        shown_names |= {f"{entry.name}_{component}" for component in entry.components}
    has_option_jumps = any(entry.targets for entry in entries)
    return render_page(
        "responder.html",
        status_code=400 if error_message else 200,
        form=form,
        page_history=page_history,
        page_data=build_page_data(form),
        fields=fields,
        hidden_fields={name: values for name, values in fields.items() if name not in shown_names},
        asks_email=asks_email,
        has_next_page=has_option_jumps or find_next_page_index(form, page_index, {}) is not None,
        error_message=error_message,
    )


# These two caches, keyed by content, keep the fake from being the bottleneck of a load test.
@lru_cache
def _decode_form(encoded_form_and_settings: bytes) -> ResponderForm:
    return build_responder_form(*msgspec.json.decode(encoded_form_and_settings))


@lru_cache
def _render_first_page(form: ResponderForm) -> bytes:
    return bytes(_render_form(form, [0], {}).body)


routes = [
    Route("/forms/d/e/{responder_id}/viewform", handle_responder_request),
    Route("/forms/d/e/{responder_id}/formResponse", handle_responder_request, methods=["POST"]),
    Route("/forms/d/e/{responder_id}/closedform", show_closed_page),
]
