"""The page that respondents fill in."""

from starlette.requests import Request
from starlette.responses import RedirectResponse, Response
from starlette.routing import Route

from dev.fake_google.items import list_form_questions
from dev.fake_google.pages import render_page
from dev.fake_google.responses import record_response
from dev.fake_google.state import (
    ANYONE_RESPONDER_PERMISSION,
    Json,
    StoredForm,
    get_current_time,
    get_state,
)
from dev.fake_google.watches import publish_response_event


def get_entry_name(question: Json) -> str:
    return f"entry.{int(question['questionId'], 16)}"


async def handle_responder_request(request: Request) -> Response:
    responder_id = request.path_params["responder_id"]
    forms = get_state(request).forms_by_id.values()
    stored = next((form for form in forms if form.responder_id == responder_id), None)
    if stored is None or stored.is_trashed:
        return render_page("message.html", status_code=404, title="File not found")
    legacy_settings = {"publishState": {"isPublished": True, "isAcceptingResponses": True}}
    publish_state = stored.form.get("publishSettings", legacy_settings)["publishState"]
    is_public = ANYONE_RESPONDER_PERMISSION in stored.responder_permissions
    if not (publish_state.get("isPublished") and is_public):
        return render_page("message.html", status_code=401, title="Sign in to continue")
    if not publish_state.get("isAcceptingResponses"):
        return RedirectResponse(f"/forms/d/e/{responder_id}/closedform", 302)
    if request.method == "POST":
        return await _submit_response(request, stored)
    return render_page("responder.html", form=stored.form, get_entry_name=get_entry_name)


async def show_closed_page(request: Request) -> Response:
    return render_page("message.html", title="This form is no longer accepting responses")


async def _submit_response(request: Request, stored: StoredForm) -> Response:
    fields = await request.form()
    answers = {
        question["questionId"]: [str(v) for v in fields.getlist(get_entry_name(question)) if v]
        for question in list_form_questions(stored.form)
    }
    email = str(fields.get("emailAddress", ""))
    record_response(stored, answers, email=email, time=get_current_time())
    await publish_response_event(request, stored)
    return render_page("message.html", title="Your response has been recorded.")


routes = [
    Route("/forms/d/e/{responder_id}/viewform", handle_responder_request),
    Route("/forms/d/e/{responder_id}/formResponse", handle_responder_request, methods=["POST"]),
    Route("/forms/d/e/{responder_id}/closedform", show_closed_page),
]
