"""A read-only view of a form, in place of Google's web editor."""

from starlette.requests import Request
from starlette.responses import Response
from starlette.routing import Route

from dev.fake_google.items import list_correct_answers, list_item_questions
from dev.fake_google.pages import render_page
from dev.fake_google.state import get_state


async def show_editor_page(request: Request) -> Response:
    stored = get_state(request).forms_by_id.get(request.path_params["form_id"])
    if stored is None:
        return render_page("message.html", status_code=404, title="File not found")
    return render_page(
        "editor.html",
        form=stored.form,
        response_count=len(stored.responses),
        list_item_questions=list_item_questions,
        list_correct_answers=list_correct_answers,
    )


routes = [Route("/forms/d/{form_id}/edit", show_editor_page)]
